"""Append-only tables accept one edit: erasing the reason in a deleted customer's record."""

import sqlalchemy as sa
from alembic import op

revision = "0018_reason_erasure"
down_revision = "0017_month_summaries"

# By table: the column that leads to the customer, and the only row that an update may produce.
ERASURES = {
    "refunds": ("order_id", """to_jsonb(OLD) || '{"reason": ""}'"""),
    "ledger_entries": ("balance_id", """to_jsonb(OLD) || '{"note": null}'"""),
    "audit_entries": ("entity_id", "to_jsonb(OLD) #- '{details, reason}'"),
}


def upgrade() -> None:
    op.create_index(
        "ix_audit_entries_with_reason",
        "audit_entries",
        ["entity_id"],
        postgresql_where=sa.text("details ? 'reason'"),
    )
    op.execute(
        """
        CREATE FUNCTION has_deleted_customer(record_id uuid) RETURNS boolean LANGUAGE sql STABLE
        AS $$
            SELECT EXISTS (
                SELECT FROM customers WHERE is_anonymized AND id IN (
                    SELECT customer_id FROM orders WHERE id = record_id
                    UNION ALL
                    SELECT customer_id FROM balances WHERE id = record_id
                    UNION ALL
                    SELECT customer_id FROM orders JOIN invoices ON invoices.order_id = orders.id
                    WHERE invoices.id = record_id
                )
            )
        $$
        """
    )
    for table_name, (id_column, erased_row) in ERASURES.items():
        op.execute(f"DROP TRIGGER append_only ON {table_name}")
        op.execute(
            f"CREATE TRIGGER refuse_delete BEFORE DELETE ON {table_name} "
            "FOR EACH ROW EXECUTE FUNCTION refuse_row_change()"
        )
        op.execute(
            f"CREATE TRIGGER refuse_edit BEFORE UPDATE ON {table_name} FOR EACH ROW "
            f"WHEN (to_jsonb(NEW) <> ({erased_row}) OR NOT has_deleted_customer(OLD.{id_column})) "
            "EXECUTE FUNCTION refuse_row_change()"
        )
    op.execute(
        """
        CREATE OR REPLACE TRIGGER refuse_edit BEFORE UPDATE ON invoices FOR EACH ROW
        WHEN (
            CASE WHEN OLD.voided_at IS NULL THEN
                to_jsonb(OLD) - 'voided_at' - 'void_reason'
                    <> to_jsonb(NEW) - 'voided_at' - 'void_reason'
            ELSE
                to_jsonb(NEW) <> to_jsonb(OLD) || '{"void_reason": ""}'
                OR NOT has_deleted_customer(OLD.order_id)
            END
        )
        EXECUTE FUNCTION refuse_row_change()
        """
    )
