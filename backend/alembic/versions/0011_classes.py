"""Class sessions, their seats and their waitlists."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0011_classes"
down_revision = "0010_messaging"


def upgrade() -> None:
    op.add_column("service_items", sa.Column("class_capacity", sa.Integer()))

    op.create_table(
        "class_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("branch_id", sa.Uuid(), sa.ForeignKey("branches.id"), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("service_id", sa.Uuid(), sa.ForeignKey("service_items.id"), nullable=False),
        sa.Column("staff_id", sa.Uuid(), sa.ForeignKey("employees.id"), nullable=False),
        sa.Column("resource_id", sa.Uuid(), sa.ForeignKey("resources.id"), index=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("start_at < end_at", name="start_before_end"),
        sa.CheckConstraint("capacity > 0", name="capacity_positive"),
        postgresql.ExcludeConstraint(
            (sa.column("staff_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            where=sa.text("NOT is_cancelled"),
            name="ex_class_sessions_staff_overlap",
        ),
    )
    for column_name in ("branch_id", "staff_id", "service_id"):
        op.create_index(
            f"ix_class_sessions_{column_name}_start_at", "class_sessions", [column_name, "start_at"]
        )

    op.create_table(
        "waitlist_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "class_session_id",
            sa.Uuid(),
            sa.ForeignKey("class_sessions.id"),
            nullable=False,
            index=True,
        ),
        sa.Column(
            "customer_id", sa.Uuid(), sa.ForeignKey("customers.id"), nullable=False, index=True
        ),
        sa.Column("visitor_name", sa.String()),
        sa.Column("visitor_token", sa.String(), unique=True),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), sa.ForeignKey("employees.id")),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )

    op.add_column(
        "appointments", sa.Column("class_session_id", sa.Uuid(), sa.ForeignKey("class_sessions.id"))
    )
    op.create_index(
        "ix_appointments_class_session_id",
        "appointments",
        ["class_session_id"],
        postgresql_where=sa.text("class_session_id IS NOT NULL"),
    )
    op.create_check_constraint(
        "seat_without_resource", "appointments", "class_session_id IS NULL OR resource_id IS NULL"
    )
    op.execute(
        """
        ALTER TABLE appointments
            DROP CONSTRAINT ex_appointments_staff_overlap,
            ADD CONSTRAINT ex_appointments_staff_overlap
                EXCLUDE USING gist (staff_id WITH =, tstzrange(start_at, end_at) WITH &&)
                WHERE (status NOT IN ('cancelled', 'no_show') AND class_session_id IS NULL)
        """
    )
