"""The keys by which an import recognizes the balances that it created."""

import sqlalchemy as sa
from alembic import op

revision = "0012_imports"
down_revision = "0011_classes"


def upgrade() -> None:
    op.add_column("balances", sa.Column("import_customer_key", sa.String(), nullable=True))
    op.add_column("balances", sa.Column("import_balance_key", sa.String(), nullable=True))
