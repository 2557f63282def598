"""The language of a brand, of a message and of a visitor's booking."""

import sqlalchemy as sa
from alembic import op

revision = "0023_languages"
down_revision = "0022_employee_pay_totals"


def upgrade() -> None:
    for table_name in ("brands", "messages"):
        op.add_column(
            table_name, sa.Column("language", sa.String(50), nullable=False, server_default="en")
        )
    for table_name in ("appointments", "waitlist_entries"):
        op.add_column(table_name, sa.Column("visitor_language", sa.String(50)))
