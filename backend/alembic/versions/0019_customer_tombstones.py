"""Digests by which an import recognizes deleted customers."""

import sqlalchemy as sa
from alembic import op

revision = "0019_customer_tombstones"
down_revision = "0018_reason_erasure"


def upgrade() -> None:
    op.create_table(
        "customer_tombstones",
        sa.Column("brand_id", sa.Uuid(), sa.ForeignKey("brands.id"), primary_key=True),
        sa.Column("digest", sa.LargeBinary(), primary_key=True),
    )
