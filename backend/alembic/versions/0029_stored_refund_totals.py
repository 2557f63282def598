"""Refunds have stored totals, so a row of `branch_totals` names its source instead of a report."""

from alembic import op

revision = "0029_stored_refund_totals"
down_revision = "0028_coach_index_brand"

INVALIDATE_BRANCH = "INSERT INTO branch_invalidations (branch_id, instant)"


def upgrade() -> None:
    op.alter_column("branch_totals", "report_group", new_column_name="source_name")

    # Refunds are append-only, and a refunded order keeps its total and its lines.
    create_trigger(
        "invalidate_totals_of_refunds",
        "INSERT ON refunds FOR EACH ROW",
        "VALUES (NEW.branch_id, NEW.created_at)",
    )
    create_trigger(
        "invalidate_totals_of_refunded_orders",
        "UPDATE OF staff_id ON orders FOR EACH ROW WHEN (OLD.staff_id <> NEW.staff_id)",
        "SELECT branch_id, created_at FROM refunds WHERE order_id = NEW.id",
    )
    # A null instant would also recompute each month that has no refund.
    op.execute(f"{INVALIDATE_BRANCH} SELECT branch_id, created_at FROM refunds")


def create_trigger(name: str, event: str, instants_query: str) -> None:
    op.execute(
        f"CREATE FUNCTION {name}() RETURNS trigger LANGUAGE plpgsql AS $$ "
        f"BEGIN {INVALIDATE_BRANCH} {instants_query}; RETURN NULL; END $$"
    )
    op.execute(f"CREATE TRIGGER {name} AFTER {event} EXECUTE FUNCTION {name}()")
