"""Products, balances with their ledger, orders, refunds and invoices."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004_sales"
down_revision = "0003_notifications"


def upgrade() -> None:
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("program", "ticket", name="prepaidkind", native_enum=False, length=50),
            nullable=False,
        ),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.Column("validity_days", sa.Integer(), nullable=False),
        sa.Column("service_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.CheckConstraint("price >= 0", name=op.f("ck_products_price_not_negative")),
        sa.CheckConstraint("use_count > 0", name=op.f("ck_products_use_count_positive")),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_products_brand_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(op.f("ix_products_brand_id"), "products", ["brand_id"], unique=False)
    op.create_table(
        "invoice_counters",
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("prefix", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_invoice_counters_branch_id")
        ),
        sa.PrimaryKeyConstraint("branch_id", name=op.f("pk_invoice_counters")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "appointment", "program", "ticket", name="orderkind", native_enum=False, length=50
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open", "paid", "void", "refunded", name="orderstatus", native_enum=False, length=50
            ),
            nullable=False,
        ),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column(
            "product_terms",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("subtotal", sa.Numeric(), nullable=False),
        sa.Column("discount", sa.Numeric(), nullable=False),
        sa.Column("discount_percent", sa.Numeric(), nullable=True),
        sa.Column("total", sa.Numeric(), nullable=False),
        sa.Column("refunded_total", sa.Numeric(), nullable=False),
        sa.Column(
            "tender",
            sa.Enum(
                "cash",
                "terminal",
                "transfer",
                "ticket",
                "program",
                name="tender",
                native_enum=False,
                length=50,
            ),
            nullable=True,
        ),
        sa.Column("cash_received", sa.Numeric(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("effective_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("paid_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("paid_by_id", sa.Uuid(), nullable=True),
        sa.Column("voided_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.CheckConstraint(
            "discount BETWEEN 0 AND subtotal", name=op.f("ck_orders_discount_within_subtotal")
        ),
        sa.CheckConstraint(
            "refunded_total BETWEEN 0 AND total", name=op.f("ck_orders_refunds_within_total")
        ),
        sa.CheckConstraint("total = subtotal - discount", name=op.f("ck_orders_total_matches")),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_orders_appointment_id")
        ),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_orders_branch_id")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_orders_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["paid_by_id"], ["employees.id"], name=op.f("fk_orders_paid_by_id")
        ),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_orders_product_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["employees.id"], name=op.f("fk_orders_staff_id")),
        sa.ForeignKeyConstraint(
            ["voided_by_id"], ["employees.id"], name=op.f("fk_orders_voided_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
    )
    op.create_index(op.f("ix_orders_appointment_id"), "orders", ["appointment_id"], unique=False)
    op.create_index(
        op.f("ix_orders_branch_id_effective_at_id"),
        "orders",
        ["branch_id", "effective_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_branch_id_kind_effective_at"),
        "orders",
        ["branch_id", "kind", "effective_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_branch_id_status_effective_at"),
        "orders",
        ["branch_id", "status", "effective_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_customer_id_effective_at"),
        "orders",
        ["customer_id", "effective_at"],
        unique=False,
    )
    op.create_index(op.f("ix_orders_product_id"), "orders", ["product_id"], unique=False)
    op.create_index(
        op.f("ix_orders_staff_id_effective_at"),
        "orders",
        ["staff_id", "effective_at"],
        unique=False,
    )
    op.create_index(
        "uq_orders_appointment_id_not_void",
        "orders",
        ["appointment_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'void'"),
    )
    op.create_table(
        "balances",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("program", "ticket", name="prepaidkind", native_enum=False, length=50),
            nullable=False,
        ),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("transferred_from_id", sa.Uuid(), nullable=True),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("service_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("uses_total", sa.Integer(), nullable=False),
        sa.Column("uses_left", sa.Integer(), nullable=False),
        sa.Column("value", sa.Numeric(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("uses_left >= 0", name=op.f("ck_balances_uses_left_not_negative")),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_balances_brand_id")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_balances_customer_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_balances_order_id")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_balances_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["transferred_from_id"], ["balances.id"], name=op.f("fk_balances_transferred_from_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_balances")),
        sa.UniqueConstraint("order_id", name=op.f("uq_balances_order_id")),
    )
    op.create_index(
        op.f("ix_balances_brand_id_kind_expires_on_id"),
        "balances",
        ["brand_id", "kind", "expires_on", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_balances_customer_id"), "balances", ["customer_id"], unique=False)
    op.create_index(op.f("ix_balances_product_id"), "balances", ["product_id"], unique=False)
    op.create_index(
        op.f("ix_balances_transferred_from_id"), "balances", ["transferred_from_id"], unique=False
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("number", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("brand_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("branch_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("branch_address", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("buyer_tax_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("subtotal", sa.Numeric(), nullable=False),
        sa.Column("discount", sa.Numeric(), nullable=False),
        sa.Column("total", sa.Numeric(), nullable=False),
        sa.Column("issued_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("voided_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("void_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_invoices_branch_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_invoices_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint(
            "branch_id", "sequence_number", name=op.f("uq_invoices_branch_id_sequence_number")
        ),
    )
    op.create_index(op.f("ix_invoices_order_id"), "invoices", ["order_id"], unique=False)
    op.create_index(
        "uq_invoices_order_id_not_void",
        "invoices",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("voided_at IS NULL"),
    )
    op.create_table(
        "order_lines",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=True),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("unit_price", sa.Numeric(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("net_amount", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["service_id"], ["service_items.id"], name=op.f("fk_order_lines_service_id")
        ),
        sa.PrimaryKeyConstraint("order_id", "position", name=op.f("pk_order_lines")),
    )
    op.create_index(op.f("ix_order_lines_service_id"), "order_lines", ["service_id"], unique=False)
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column(
            "tender",
            sa.Enum(
                "cash",
                "terminal",
                "transfer",
                "ticket",
                "program",
                name="tender",
                native_enum=False,
                length=50,
            ),
            nullable=False,
        ),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("amount >= 0", name=op.f("ck_refunds_amount_not_negative")),
        sa.ForeignKeyConstraint(["actor_id"], ["employees.id"], name=op.f("fk_refunds_actor_id")),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_refunds_branch_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_refunds_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
    )
    op.create_index(
        op.f("ix_refunds_branch_id_created_at"),
        "refunds",
        ["branch_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_refunds_order_id"), "refunds", ["order_id"], unique=False)
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("balance_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "sale",
                "sale_voided",
                "sale_refunded",
                "redemption",
                "redemption_voided",
                "redemption_refunded",
                "transfer_in",
                "transfer_out",
                name="ledgerreason",
                native_enum=False,
                length=50,
            ),
            nullable=False,
        ),
        sa.Column("use_change", sa.Integer(), nullable=False),
        sa.Column("uses_left", sa.Integer(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("counterpart_balance_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("uses_left >= 0", name=op.f("ck_ledger_entries_uses_left_not_negative")),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["employees.id"], name=op.f("fk_ledger_entries_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["balance_id"], ["balances.id"], name=op.f("fk_ledger_entries_balance_id")
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_ledger_entries_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["counterpart_balance_id"],
            ["balances.id"],
            name=op.f("fk_ledger_entries_counterpart_balance_id"),
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_ledger_entries_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        op.f("ix_ledger_entries_balance_id"), "ledger_entries", ["balance_id"], unique=False
    )
    op.create_index(
        op.f("ix_ledger_entries_order_id"), "ledger_entries", ["order_id"], unique=False
    )
    op.add_column(
        "appointments",
        sa.Column(
            "payment_status",
            sa.Enum(
                "unpaid", "paid", "refunded", name="paymentstatus", native_enum=False, length=50
            ),
            nullable=False,
            server_default="unpaid",
        ),
    )
    op.create_index(
        "ix_appointments_prepaid",
        "appointments",
        ["end_at"],
        unique=False,
        postgresql_where=sa.text(
            "appointments.payment_status = 'paid' AND appointments.status = 'checked_in'"
        ),
    )
    op.create_index(
        "ix_appointments_unpaid",
        "appointments",
        ["branch_id", "start_at"],
        unique=False,
        postgresql_where=sa.text(
            "appointments.payment_status = 'unpaid' "
            "AND appointments.status NOT IN ('cancelled', 'no_show')"
        ),
    )
    op.create_index(
        op.f("ix_service_items_service_key"), "service_items", ["service_key"], unique=False
    )
    for table_name in ("ledger_entries", "refunds"):
        op.execute(
            f"CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON {table_name} "
            "FOR EACH ROW EXECUTE FUNCTION refuse_row_change()"
        )
    op.execute(
        "CREATE TRIGGER refuse_delete BEFORE DELETE ON invoices "
        "FOR EACH ROW EXECUTE FUNCTION refuse_row_change()"
    )
    op.execute(
        """
        CREATE TRIGGER refuse_edit BEFORE UPDATE ON invoices FOR EACH ROW
        WHEN (
            OLD.voided_at IS NOT NULL
            OR to_jsonb(OLD) - 'voided_at' - 'void_reason'
                <> to_jsonb(NEW) - 'voided_at' - 'void_reason'
        )
        EXECUTE FUNCTION refuse_row_change()
        """
    )
