"""An entry of `branch_totals` holds all values of a dimension. The job recomputes the rows."""

from alembic import op

revision = "0030_totals_by_dimension"
down_revision = "0029_stored_refund_totals"


def upgrade() -> None:
    op.execute("TRUNCATE branch_totals")
    op.execute("INSERT INTO branch_invalidations (branch_id) SELECT id FROM branches")
