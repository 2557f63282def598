"""Punches, requests, leave types, pay terms and settlements."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006_attendance"
down_revision = "0005_customers"


def upgrade() -> None:
    op.create_table(
        "leave_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("paid_percent", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "paid_percent BETWEEN 0 AND 100", name=op.f("ck_leave_types_paid_percent")
        ),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_leave_types_brand_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leave_types")),
    )
    op.create_index(op.f("ix_leave_types_brand_id"), "leave_types", ["brand_id"], unique=False)
    op.create_table(
        "pay_terms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("first_month", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("monthly_salary", sa.Numeric(), nullable=False),
        sa.Column("hourly_overtime_rate", sa.Numeric(), nullable=False),
        sa.Column("working_weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("minutes_per_day", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "cardinality(working_weekdays) > 0", name=op.f("ck_pay_terms_has_working_weekday")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_pay_terms_employee_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pay_terms")),
        sa.UniqueConstraint(
            "employee_id", "first_month", name=op.f("uq_pay_terms_employee_id_first_month")
        ),
    )
    op.create_table(
        "punches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "slot1",
                "slot2",
                "slot3",
                "slot4",
                "slot5",
                "slot6",
                "ot_start",
                "ot_end",
                name="punchkind",
                native_enum=False,
                length=50,
            ),
            nullable=False,
        ),
        sa.Column("punched_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("is_late", sa.Boolean(), nullable=False),
        sa.Column("edit_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_punches_branch_id")),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_punches_employee_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_punches")),
    )
    op.create_index(
        op.f("ix_punches_branch_id_punched_at"),
        "punches",
        ["branch_id", "punched_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_punches_employee_id_work_date"),
        "punches",
        ["employee_id", "work_date"],
        unique=False,
    )
    op.create_index(
        "uq_punches_slot",
        "punches",
        ["employee_id", "work_date", "kind"],
        unique=True,
        postgresql_where=sa.text("kind NOT IN ('ot_start', 'ot_end')"),
    )
    op.create_table(
        "settlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("month", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("calculation", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("confirmed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("is_locked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_settlements_employee_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_settlements")),
        sa.UniqueConstraint("employee_id", "month", name=op.f("uq_settlements_employee_id_month")),
    )
    op.create_table(
        "attendance_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "leave", "overtime", "correction", name="requestkind", native_enum=False, length=50
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "withdrawn",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=50,
            ),
            nullable=False,
        ),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=True),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("leave_type_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("paid_percent", sa.Integer(), nullable=True),
        sa.Column("start_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("end_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("punch_id", sa.Uuid(), nullable=True),
        sa.Column(
            "punch_kind",
            sa.Enum(
                "slot1",
                "slot2",
                "slot3",
                "slot4",
                "slot5",
                "slot6",
                "ot_start",
                "ot_end",
                name="punchkind",
                native_enum=False,
                length=50,
            ),
            nullable=True,
        ),
        sa.Column("punched_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("decided_by_id", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("decision_note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.CheckConstraint(
            "first_date <= last_date", name=op.f("ck_attendance_requests_dates_in_order")
        ),
        sa.CheckConstraint(
            "start_at < end_at", name=op.f("ck_attendance_requests_start_before_end")
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_attendance_requests_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["decided_by_id"], ["employees.id"], name=op.f("fk_attendance_requests_decided_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_attendance_requests_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["punch_id"],
            ["punches.id"],
            name=op.f("fk_attendance_requests_punch_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_requests")),
    )
    op.create_index(
        op.f("ix_attendance_requests_employee_id_end_at"),
        "attendance_requests",
        ["employee_id", "end_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendance_requests_employee_id_last_date"),
        "attendance_requests",
        ["employee_id", "last_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendance_requests_punch_id"), "attendance_requests", ["punch_id"], unique=False
    )
    op.create_index(
        op.f("ix_attendance_requests_status_employee_id"),
        "attendance_requests",
        ["status", "employee_id"],
        unique=False,
    )
    op.add_column("employees", sa.Column("last_day", sa.Date(), nullable=True))
    op.add_column(
        "employees", sa.Column("clock_mode", sa.Integer(), nullable=False, server_default="4")
    )
    op.execute("""
        INSERT INTO leave_types (id, brand_id, name, paid_percent)
        SELECT gen_random_uuid(), brands.id, defaults.name, defaults.paid_percent
        FROM brands, (VALUES ('Annual leave', 100), ('Sick leave', 50), ('Personal leave', 0))
            AS defaults (name, paid_percent)
    """)
