"""A deleted account has no email address."""

from alembic import op

revision = "0024_account_deletion"
down_revision = "0023_languages"


def upgrade() -> None:
    op.alter_column("users", "email", nullable=True)
