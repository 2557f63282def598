"""Indexes that list a brand's balances of both kinds, and the nearly used up ones, by expiry."""

from alembic import op

revision = "0020_balance_indexes"
down_revision = "0019_customer_tombstones"


def upgrade() -> None:
    op.create_index(
        "ix_balances_brand_id_expires_on_id", "balances", ["brand_id", "expires_on", "id"]
    )
    op.create_index(
        "ix_balances_nearly_used_up",
        "balances",
        ["brand_id", "expires_on", "id"],
        postgresql_where="uses_left BETWEEN 1 AND 2 AND uses_left < uses_total",
    )
