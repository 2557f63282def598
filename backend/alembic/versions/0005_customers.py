"""Customer search indexes, versions and anonymization."""

import sqlalchemy as sa
from alembic import op

revision = "0005_customers"
down_revision = "0004_sales"


def upgrade() -> None:
    op.add_column(
        "customers", sa.Column("version", sa.Integer(), nullable=False, server_default="1")
    )
    op.add_column(
        "customers",
        sa.Column("is_anonymized", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.execute(
        "UPDATE customers SET search_name = translate(search_name, 'øđłı’', 'odli''') "
        "WHERE search_name ~ '[øđłı’]'"
    )

    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    for column_name in ("search_name", "phone"):
        op.create_index(
            f"ix_customers_{column_name}_trigrams",
            "customers",
            [column_name],
            postgresql_using="gin",
            postgresql_ops={column_name: "gin_trgm_ops"},
        )
    op.create_index(
        "ix_customers_search_name_characters",
        "customers",
        [sa.text("string_to_array(search_name, NULL)")],
        postgresql_using="gin",
    )
