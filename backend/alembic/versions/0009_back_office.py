"""Languages, signed-in devices, rehires, seller tax IDs and the audit log's indexes."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009_back_office"
down_revision = "0008_contracts"

AUDIT_INDEXES = [
    ["branch_id", "created_at", "id"],
    ["branch_id", "action", "created_at"],
    ["branch_id", "actor_id", "created_at"],
]


def upgrade() -> None:
    op.add_column(
        "users", sa.Column("language", sa.String(50), nullable=False, server_default="en")
    )
    op.add_column("users", sa.Column("first_signed_in_at", sa.DateTime(timezone=True)))
    # Sign-out leaves no row, so any existing user may have signed in.
    op.execute("UPDATE users SET first_signed_in_at = created_at")

    op.add_column(
        "user_sessions", sa.Column("device_name", sa.String(), nullable=False, server_default="")
    )
    op.add_column("user_sessions", sa.Column("last_used_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE user_sessions SET last_used_at = created_at")
    op.alter_column("user_sessions", "last_used_at", nullable=False)

    op.add_column(
        "brands",
        sa.Column(
            "is_setup_checklist_hidden", sa.Boolean(), nullable=False, server_default=sa.false()
        ),
    )
    op.add_column("branches", sa.Column("tax_id", sa.String(), nullable=False, server_default=""))
    op.add_column(
        "invoices", sa.Column("seller_tax_id", sa.String(), nullable=False, server_default="")
    )
    op.add_column(
        "employees",
        sa.Column("employment_gaps", postgresql.JSONB(), nullable=False, server_default="[]"),
    )

    op.drop_index("ix_audit_entries_branch_id_id", "audit_entries")
    for column_names in AUDIT_INDEXES:
        op.create_index(f"ix_audit_entries_{'_'.join(column_names)}", "audit_entries", column_names)
