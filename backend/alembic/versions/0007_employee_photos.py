"""Employee photos."""

import sqlalchemy as sa
from alembic import op

revision = "0007_employee_photos"
down_revision = "0006_attendance"


def upgrade() -> None:
    op.add_column("employees", sa.Column("photo_file_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_employees_photo_file_id"), "employees", "stored_files", ["photo_file_id"], ["id"]
    )
