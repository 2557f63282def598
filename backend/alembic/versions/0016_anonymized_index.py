"""An index that lists the deleted customers whose rows stay."""

from alembic import op

revision = "0016_anonymized_index"
down_revision = "0015_report_totals"


def upgrade() -> None:
    op.create_index(
        "ix_customers_anonymized", "customers", ["id"], postgresql_where="is_anonymized"
    )
