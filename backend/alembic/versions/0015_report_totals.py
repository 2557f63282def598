"""Stored totals for reports, and the triggers that invalidate them."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0015_report_totals"
down_revision = "0014_order_staff_index"

INVALIDATE_BRANCH = "INSERT INTO branch_invalidations (branch_id, instant)"
INVALIDATE_EMPLOYEE = "INSERT INTO employee_invalidations (employee_id, month)"

# For each table, the statement that invalidates the totals of its `changed_rows`.
INVALIDATION_STATEMENTS = {
    "appointments": f"{INVALIDATE_BRANCH} SELECT DISTINCT branch_id, start_at FROM changed_rows",
    # An order's writer holds the lock of its appointment, so `start_at` cannot change meanwhile.
    "orders": f"""
        {INVALIDATE_BRANCH}
        SELECT branch_id, effective_at FROM changed_rows
        UNION
        SELECT branch_id,
               coalesce((SELECT start_at FROM appointments WHERE id = appointment_id), effective_at)
        FROM changed_rows
    """,
    "punches": f"""
        {INVALIDATE_EMPLOYEE}
        SELECT DISTINCT employee_id, to_char(work_date, 'YYYY-MM') FROM changed_rows
    """,
    "attendance_requests": f"""
        {INVALIDATE_EMPLOYEE}
        SELECT DISTINCT employee_id, to_char(first_date + day_offset, 'YYYY-MM')
        FROM changed_rows, generate_series(0, last_date - first_date) day_offset
    """,
    "pay_terms": f"{INVALIDATE_EMPLOYEE} SELECT employee_id, NULL FROM changed_rows",
    "employees": f"{INVALIDATE_EMPLOYEE} SELECT id, NULL FROM changed_rows",
}
ROW_TRANSITIONS = [("insert", "new"), ("update", "old"), ("update", "new"), ("delete", "old")]


def upgrade() -> None:
    create_branch_tables()
    create_employee_tables()
    for table_name, statement in INVALIDATION_STATEMENTS.items():
        create_statement_triggers(table_name, statement)
    create_timezone_trigger()
    op.execute(f"{INVALIDATE_BRANCH} SELECT id, NULL FROM branches")
    op.execute(f"{INVALIDATE_EMPLOYEE} SELECT id, NULL FROM employees")


def create_branch_tables() -> None:
    op.create_table(
        "branch_totals",
        sa.Column("branch_id", sa.Uuid(), primary_key=True),
        sa.Column("report_group", sa.String(50), primary_key=True),
        sa.Column("local_date", sa.Date(), primary_key=True),
        sa.Column("entries", postgresql.JSONB(), nullable=False),
    )
    op.create_table(
        "branch_invalidations",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        sa.Column("branch_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("instant", sa.DateTime(timezone=True)),
    )


def create_employee_tables() -> None:
    op.create_table(
        "employee_totals",
        sa.Column("employee_id", sa.Uuid(), primary_key=True),
        sa.Column("month", sa.String(), primary_key=True),
        sa.Column("timezone", sa.String(), nullable=False),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), index=True),
        sa.Column("totals", postgresql.JSONB()),
        sa.Column("worked_minutes_by_day", postgresql.ARRAY(sa.Integer()), nullable=False),
    )
    op.create_table(
        "employee_invalidations",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        sa.Column("employee_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("month", sa.String()),
    )


def create_trigger_function(table_name: str, statement: str) -> None:
    op.execute(
        f"CREATE FUNCTION invalidate_totals_of_{table_name}() RETURNS trigger LANGUAGE plpgsql "
        f"AS $$ BEGIN {statement}; RETURN NULL; END $$"
    )


def create_statement_triggers(table_name: str, statement: str) -> None:
    create_trigger_function(table_name, statement)
    for event, row_version in ROW_TRANSITIONS:
        op.execute(
            f"CREATE TRIGGER invalidate_totals_on_{event}_{row_version} "
            f"AFTER {event} ON {table_name} REFERENCING {row_version} TABLE AS changed_rows "
            f"FOR EACH STATEMENT EXECUTE FUNCTION invalidate_totals_of_{table_name}()"
        )


def create_timezone_trigger() -> None:
    create_trigger_function("branches", f"{INVALIDATE_BRANCH} VALUES (NEW.id, NULL)")
    op.execute(
        "CREATE TRIGGER invalidate_totals AFTER UPDATE ON branches FOR EACH ROW "
        "WHEN (OLD.timezone <> NEW.timezone) EXECUTE FUNCTION invalidate_totals_of_branches()"
    )
