"""The index of deleted customers lists them by brand."""

from alembic import op

revision = "0026_anonymized_by_brand"
down_revision = "0025_narrow_invalidation"


def upgrade() -> None:
    op.drop_index("ix_customers_anonymized")
    op.create_index(
        "ix_customers_anonymized", "customers", ["brand_id", "id"], postgresql_where="is_anonymized"
    )
