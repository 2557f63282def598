"""Contract templates and signed contracts."""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "0008_contracts"
down_revision = "0007_employee_photos"


def upgrade() -> None:
    op.create_table(
        "contract_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("customer", "onboarding", name="templatekind", native_enum=False, length=50),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name=op.f("fk_contract_templates_brand_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract_templates")),
    )
    op.create_index(
        op.f("ix_contract_templates_brand_id"), "contract_templates", ["brand_id"], unique=False
    )
    op.create_table(
        "signed_contracts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("employee_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column(
            "origin",
            sa.Enum(
                "staff_phone",
                "sale",
                "visitor_booking",
                "onboarding",
                name="signingorigin",
                native_enum=False,
                length=50,
            ),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("signer_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("signature_file_id", sa.Uuid(), nullable=True),
        sa.Column("signed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(customer_id, employee_id) = 1",
            name=op.f("ck_signed_contracts_one_signer"),
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_signed_contracts_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_signed_contracts_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_signed_contracts_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_signed_contracts_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["signature_file_id"],
            ["stored_files.id"],
            name=op.f("fk_signed_contracts_signature_file_id"),
        ),
        sa.ForeignKeyConstraint(
            ["template_id"], ["contract_templates.id"], name=op.f("fk_signed_contracts_template_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signed_contracts")),
        sa.UniqueConstraint(
            "employee_id", "template_id", name=op.f("uq_signed_contracts_employee_id_template_id")
        ),
        sa.UniqueConstraint("order_id", name=op.f("uq_signed_contracts_order_id")),
    )
    op.create_index(
        op.f("ix_signed_contracts_customer_id"), "signed_contracts", ["customer_id"], unique=False
    )
    op.create_index(
        op.f("ix_signed_contracts_signature_file_id"),
        "signed_contracts",
        ["signature_file_id"],
        unique=False,
    )
    op.add_column("products", sa.Column("contract_template_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_products_contract_template_id"),
        "products",
        "contract_templates",
        ["contract_template_id"],
        ["id"],
    )
    op.add_column("service_items", sa.Column("contract_template_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_service_items_contract_template_id"),
        "service_items",
        "contract_templates",
        ["contract_template_id"],
        ["id"],
    )
    op.execute(
        """
        CREATE TRIGGER refuse_edit BEFORE UPDATE ON signed_contracts FOR EACH ROW
        WHEN (
            OLD.customer_id IS NULL
            OR to_jsonb(NEW)
                <> to_jsonb(OLD) || '{"text": "", "signer_name": "", "signature_file_id": null}'
        )
        EXECUTE FUNCTION refuse_row_change()
        """
    )
    op.execute(
        "CREATE TRIGGER refuse_delete BEFORE DELETE ON signed_contracts FOR EACH ROW "
        "WHEN (OLD.signature_file_id IS NOT NULL) EXECUTE FUNCTION refuse_row_change()"
    )
    op.execute(
        "CREATE TRIGGER refuse_edit BEFORE UPDATE ON stored_files "
        "FOR EACH ROW EXECUTE FUNCTION refuse_row_change()"
    )
