"""Program suspensions, customer merges and cash reconciliations."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0013_sales_operations"
down_revision = "0012_imports"


def upgrade() -> None:
    add_program_suspensions()
    add_customer_merges()
    add_cash_reconciliations()


def add_program_suspensions() -> None:
    for table_name in ("balances", "ledger_entries"):
        op.add_column(table_name, sa.Column("suspension_first_date", sa.Date()))
        op.add_column(table_name, sa.Column("suspension_last_date", sa.Date()))
    op.add_column("ledger_entries", sa.Column("expires_on", sa.Date()))
    op.add_column("ledger_entries", sa.Column("note", sa.String()))


def add_customer_merges() -> None:
    op.add_column(
        "customers",
        sa.Column("merged_into_id", sa.Uuid(), sa.ForeignKey("customers.id", ondelete="CASCADE")),
    )
    op.create_index("ix_customers_merged_into_id", "customers", ["merged_into_id"])
    op.execute(
        """
        CREATE FUNCTION get_merge_target_id(customer_id uuid) RETURNS uuid LANGUAGE sql STABLE
        AS $$ SELECT merged_into_id FROM customers WHERE id = customer_id $$
        """
    )
    op.execute(
        """
        CREATE OR REPLACE TRIGGER refuse_edit BEFORE UPDATE ON signed_contracts FOR EACH ROW
        WHEN (
            OLD.customer_id IS NULL
            OR to_jsonb(NEW) NOT IN (
                to_jsonb(OLD) || '{"text": "", "signer_name": "", "signature_file_id": null}',
                to_jsonb(OLD)
                    || jsonb_build_object('customer_id', get_merge_target_id(OLD.customer_id))
            )
        )
        EXECUTE FUNCTION refuse_row_change()
        """
    )
    op.execute(
        "UPDATE roles SET permissions = array_append(permissions, 'customers_merge') "
        "WHERE permissions @> '{customers_all, balances_adjust}'"
    )


def add_cash_reconciliations() -> None:
    op.create_table(
        "cash_reconciliations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("branch_id", sa.Uuid(), sa.ForeignKey("branches.id"), nullable=False),
        sa.Column("actor_id", sa.Uuid(), sa.ForeignKey("employees.id"), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("tender_totals", postgresql.JSONB(), nullable=False),
        sa.Column("revenue", sa.Numeric(), nullable=False),
        sa.Column("opening_float", sa.Numeric(), nullable=False),
        sa.Column("expected_cash", sa.Numeric(), nullable=False),
        sa.Column("counted_cash", sa.Numeric(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(
        "ix_cash_reconciliations_branch_id_business_date_id",
        "cash_reconciliations",
        ["branch_id", "business_date", "id"],
    )
    op.execute(
        "CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON cash_reconciliations "
        "FOR EACH ROW EXECUTE FUNCTION refuse_row_change()"
    )
    op.execute(
        "UPDATE roles SET permissions = array_append(permissions, 'cash_reconcile') "
        "WHERE permissions @> '{customers_all, orders_checkout}'"
    )
