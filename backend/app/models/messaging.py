from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from app.models.base import Entity, create_enum_type
from app.rules.codes import generate_link_token
from app.rules.languages import Language
from app.rules.messages import ChannelType, FailureReason, MessageKind, MessageStatus


class BranchChannel(Entity, table=True):
    """How a branch messages customers. `credential_ref` names an entry of the server's settings."""

    __tablename__ = "message_channels"

    branch_id: UUID = Field(foreign_key="branches.id", unique=True)
    type: ChannelType = Field(sa_type=create_enum_type(ChannelType))
    credential_ref: str
    disabled_kinds: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))


class Message(Entity, table=True):
    """One message to a customer, with the outcome of its latest attempt."""

    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "branch_id", "created_at", "id"),
        Index(None, "branch_id", "status", "created_at", "id"),
        Index(None, "customer_id", "created_at"),
    )

    branch_id: UUID = Field(foreign_key="branches.id")
    customer_id: UUID = Field(foreign_key="customers.id")
    # Set when the message is about exactly one appointment, with the start that its body names.
    appointment_id: UUID | None = Field(
        default=None, foreign_key="appointments.id", ondelete="SET NULL", index=True
    )
    appointment_start_at: datetime | None = None
    # Null for an automatic message.
    sender_id: UUID | None = Field(default=None, foreign_key="employees.id")
    kind: MessageKind = Field(sa_type=create_enum_type(MessageKind))
    channel_type: ChannelType = Field(sa_type=create_enum_type(ChannelType))
    body: str
    language: Language = Field(default=Language.ENGLISH, sa_type=create_enum_type(Language))
    status: MessageStatus = Field(
        default=MessageStatus.QUEUED, sa_type=create_enum_type(MessageStatus)
    )
    failure_reason: FailureReason | None = Field(
        default=None, sa_type=create_enum_type(FailureReason)
    )
    error_text: str = ""
    # True while the outbox has a further attempt for a failed message.
    will_retry: bool = False
    manual_retry_count: int = 0
    # The secret in the link with which the customer opts out.
    opt_out_token: str = Field(default_factory=generate_link_token, unique=True)
    created_at: datetime
    sent_at: datetime | None = None
