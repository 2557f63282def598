"""The index of a coach's customers holds their brand, so that counting them reads no rows."""

from alembic import op

revision = "0028_coach_index_brand"
down_revision = "0027_cheaper_indexes"


def upgrade() -> None:
    op.drop_index("ix_customers_coach_id_id")
    op.create_index(
        "ix_customers_coach_id_id", "customers", ["coach_id", "id"], postgresql_include=["brand_id"]
    )
