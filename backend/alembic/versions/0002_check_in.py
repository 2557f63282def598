"""Check-in times, and the names and private links of visitor bookings."""

import sqlalchemy as sa
from alembic import op
from sqlmodel.sql.sqltypes import AutoString, UTCDateTime

revision = "0002_check_in"
down_revision = "0001_foundation"


def upgrade() -> None:
    op.add_column("appointments", sa.Column("checked_in_at", UTCDateTime(), nullable=True))
    op.add_column("appointments", sa.Column("visitor_name", AutoString(), nullable=True))
    op.add_column("appointments", sa.Column("visitor_token", AutoString(), nullable=True))
    op.create_index(
        op.f("ix_appointments_visitor_token"),
        "appointments",
        ["visitor_token"],
        unique=True,
        postgresql_where=sa.text("visitor_token IS NOT NULL"),
    )
