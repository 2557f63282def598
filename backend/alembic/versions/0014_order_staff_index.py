"""An index that finds an employee's orders at one branch."""

from alembic import op

revision = "0014_order_staff_index"
down_revision = "0013_sales_operations"


def upgrade() -> None:
    op.create_index(
        "ix_orders_staff_id_branch_id_effective_at",
        "orders",
        ["staff_id", "branch_id", "effective_at"],
    )
    op.drop_index("ix_orders_staff_id_effective_at", "orders")
