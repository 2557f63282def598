"""Indexes that keep a customer search fast however many customers match."""

import sqlalchemy as sa
from alembic import op

revision = "0021_customer_search"
down_revision = "0020_balance_indexes"

CREATE_NGRAM_FUNCTION = """
    CREATE FUNCTION list_ngrams(value text) RETURNS text[]
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN ARRAY(
        SELECT substr(value, start_index, ngram_length)
        FROM generate_series(1, length(value)) start_index, (VALUES (1), (2)) lengths (ngram_length)
    )
"""


def upgrade() -> None:
    for name in (
        "brand_id_search_name_id",
        "coach_id",
        "search_name_characters",
        "search_name_trigrams",
    ):
        op.drop_index(f"ix_customers_{name}", "customers")
    for column_name in ("search_name", "phone"):
        op.alter_column("customers", column_name, type_=sa.String(collation="C"))

    op.execute(CREATE_NGRAM_FUNCTION)
    op.create_index(
        "ix_customers_search_name_ngrams",
        "customers",
        [sa.text("list_ngrams(search_name)")],
        postgresql_using="gin",
    )
    op.create_index(
        "ix_customers_brand_id_search_name_id",
        "customers",
        ["brand_id", "search_name", "id"],
        postgresql_include=["name", "phone", "is_anonymized"],
    )
    op.create_index("ix_customers_coach_id_id", "customers", ["coach_id", "id"])
    op.create_index(
        "ix_appointments_staff_id_customer_id", "appointments", ["staff_id", "customer_id"]
    )
    # Changing a column's type discards its statistics.
    op.execute("ANALYZE customers")
