"""An update invalidates report totals only if it sets a column that a report reads."""

from alembic import op

revision = "0025_narrow_invalidation"
down_revision = "0024_account_deletion"

INVALIDATE_BRANCH = "INSERT INTO branch_invalidations (branch_id, instant)"
CHANGED_ROWS = "WITH changed_rows AS (SELECT OLD.* UNION ALL SELECT NEW.*)"


def upgrade() -> None:
    replace_update_triggers(
        "appointments",
        "id, branch_id, start_at, status, staff_id, source",
        "SELECT DISTINCT branch_id, start_at FROM changed_rows",
    )
    # An order's `version` changes with its lines. Its writer holds the lock of its appointment, so
    # `start_at` cannot change meanwhile.
    replace_update_triggers(
        "orders",
        "id, branch_id, effective_at, status, staff_id, appointment_id, product_id, tender, total, "
        "refunded_total, version",
        """
        SELECT branch_id, effective_at FROM changed_rows
        UNION
        SELECT branch_id,
               coalesce((SELECT start_at FROM appointments WHERE id = appointment_id), effective_at)
        FROM changed_rows
        """,
    )


def replace_update_triggers(table_name: str, input_columns: str, instants_query: str) -> None:
    op.execute(f"DROP TRIGGER invalidate_totals_on_update_old ON {table_name}")
    op.execute(f"DROP TRIGGER invalidate_totals_on_update_new ON {table_name}")
    function_name = f"invalidate_totals_of_updated_{table_name}"
    op.execute(
        f"CREATE FUNCTION {function_name}() RETURNS trigger LANGUAGE plpgsql AS $$ "
        f"BEGIN {CHANGED_ROWS} {INVALIDATE_BRANCH} {instants_query}; RETURN NULL; END $$"
    )
    op.execute(
        f"CREATE TRIGGER invalidate_totals_on_update AFTER UPDATE OF {input_columns} "
        f"ON {table_name} FOR EACH ROW EXECUTE FUNCTION {function_name}()"
    )
