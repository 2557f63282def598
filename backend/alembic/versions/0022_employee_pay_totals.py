"""Each employee's estimated pay joins the stored totals, which replace the month summaries."""

import sqlalchemy as sa
from alembic import op

revision = "0022_employee_pay_totals"
down_revision = "0021_customer_search"

# The columns of an employee that the totals depend on.
INPUT_COLUMNS = "hire_date, last_day, employment_gaps, home_branch_id"


def upgrade() -> None:
    op.drop_table("cached_month_summaries")
    # Both tables hold only derived rows, which the job computes again.
    op.execute("TRUNCATE employee_totals")
    op.execute("INSERT INTO employee_invalidations (employee_id) SELECT id FROM employees")
    op.drop_column("employee_totals", "totals")
    op.drop_column("employee_totals", "worked_minutes_by_day")
    op.add_column("employee_totals", sa.Column("currency", sa.String(), nullable=False))
    op.add_column("employee_totals", sa.Column("summary", sa.JSON()))
    replace_employee_update_triggers()


def replace_employee_update_triggers() -> None:
    op.execute("DROP TRIGGER invalidate_totals_on_update_old ON employees")
    op.execute("DROP TRIGGER invalidate_totals_on_update_new ON employees")
    op.execute(
        "CREATE FUNCTION invalidate_totals_of_employment() RETURNS trigger LANGUAGE plpgsql AS $$ "
        "BEGIN INSERT INTO employee_invalidations (employee_id) VALUES (NEW.id); RETURN NULL; "
        "END $$"
    )
    op.execute(
        f"CREATE TRIGGER invalidate_totals_on_update AFTER UPDATE OF {INPUT_COLUMNS} ON employees "
        "FOR EACH ROW EXECUTE FUNCTION invalidate_totals_of_employment()"
    )
