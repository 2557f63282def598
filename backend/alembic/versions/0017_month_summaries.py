"""A cache of each employee's monthly totals and estimated pay."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0017_month_summaries"
down_revision = "0016_anonymized_index"


def upgrade() -> None:
    op.create_table(
        "cached_month_summaries",
        sa.Column("employee_id", sa.Uuid(), sa.ForeignKey("employees.id"), primary_key=True),
        sa.Column("month", sa.String(), primary_key=True),
        sa.Column("summary", JSONB(), nullable=False),
        sa.Column("timezone", sa.String(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
