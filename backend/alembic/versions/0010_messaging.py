"""Message channels, the message log and customer opt-out."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010_messaging"
down_revision = "0009_back_office"


def upgrade() -> None:
    op.create_table(
        "message_channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("webhook", "email", name="channeltype", native_enum=False, length=50),
            nullable=False,
        ),
        sa.Column("credential_ref", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("disabled_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_message_channels_branch_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message_channels")),
        sa.UniqueConstraint("branch_id", name=op.f("uq_message_channels_branch_id")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("appointment_start_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "booking",
                "move",
                "cancellation",
                "reminder",
                "manual",
                "test",
                name="messagekind",
                native_enum=False,
                length=50,
            ),
            nullable=False,
        ),
        sa.Column(
            "channel_type",
            sa.Enum("webhook", "email", name="channeltype", native_enum=False, length=50),
            nullable=False,
        ),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "sent",
                "failed",
                "skipped",
                name="messagestatus",
                native_enum=False,
                length=50,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "unreachable",
                "rejected",
                "no_email",
                "no_channel",
                "opted_out",
                "outdated",
                name="failurereason",
                native_enum=False,
                length=50,
            ),
            nullable=True,
        ),
        sa.Column("error_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("will_retry", sa.Boolean(), nullable=False),
        sa.Column("manual_retry_count", sa.Integer(), nullable=False),
        sa.Column("opt_out_token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["appointment_id"],
            ["appointments.id"],
            name=op.f("fk_messages_appointment_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_messages_branch_id")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_messages_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["employees.id"], name=op.f("fk_messages_sender_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("opt_out_token", name=op.f("uq_messages_opt_out_token")),
    )
    op.create_index(
        op.f("ix_messages_appointment_id"), "messages", ["appointment_id"], unique=False
    )
    op.create_index(
        op.f("ix_messages_branch_id_created_at_id"),
        "messages",
        ["branch_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_branch_id_status_created_at_id"),
        "messages",
        ["branch_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_customer_id_created_at"),
        "messages",
        ["customer_id", "created_at"],
        unique=False,
    )
    op.add_column(
        "customers",
        sa.Column("is_opted_out", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
