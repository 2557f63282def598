"""Invalidations are indexed in time order, and a typical order has three fewer index entries."""

import sqlalchemy as sa
from alembic import op

revision = "0027_cheaper_indexes"
down_revision = "0026_anonymized_by_brand"


def upgrade() -> None:
    op.drop_index("ix_branch_invalidations_branch_id")
    op.create_index(
        "ix_branch_invalidations_branch_id_instant",
        "branch_invalidations",
        ["branch_id", sa.text("instant NULLS FIRST")],
    )

    op.drop_index("ix_orders_appointment_id")
    op.drop_index("uq_orders_appointment_id_not_void")
    op.create_index(
        "uq_orders_appointment_id_not_void",
        "orders",
        ["appointment_id", sa.text("nullif(status = 'void', true)")],
        unique=True,
    )

    op.drop_index("ix_orders_branch_id_status_effective_at")
    op.create_index(
        "ix_orders_branch_id_status_effective_at",
        "orders",
        ["branch_id", "status", "effective_at"],
        postgresql_where="status <> 'paid'",
    )
    op.drop_index("ix_orders_branch_id_kind_effective_at")
    op.create_index(
        "ix_orders_branch_id_kind_effective_at",
        "orders",
        ["branch_id", "kind", "effective_at"],
        postgresql_where="kind <> 'appointment'",
    )
