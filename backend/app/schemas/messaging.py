from datetime import datetime
from uuid import UUID

from pydantic import Field, field_validator

from app.errors import ErrorCode
from app.rules.messages import (
    STAFF_SENT_KINDS,
    ChannelType,
    FailureReason,
    MessageKind,
    MessageStatus,
)
from app.schemas.common import (
    IdempotentRequest,
    LongText,
    Name,
    PageQuery,
    RequestModel,
    ResponseModel,
)


class ChannelOption(ResponseModel):
    credential_ref: str
    type: ChannelType


class ChannelSettingsRequest(RequestModel):
    """A null `credential_ref` disconnects the branch."""

    credential_ref: Name | None
    disabled_kinds: list[MessageKind] = Field(max_length=len(MessageKind))

    @field_validator("disabled_kinds")
    @classmethod
    def require_automatic_kinds(cls, kinds: list[MessageKind]) -> list[MessageKind]:
        if STAFF_SENT_KINDS.intersection(kinds):
            raise ValueError("only automatic kinds can be disabled")
        return sorted(set(kinds))


class ChannelSettingsResponse(ResponseModel):
    """The operator needs `organization_id` to add an entry to `options`."""

    organization_id: UUID
    options: list[ChannelOption]
    credential_ref: str | None
    disabled_kinds: list[MessageKind]


class ChannelTestRequest(IdempotentRequest):
    customer_id: UUID


class MessageCreateRequest(IdempotentRequest):
    customer_id: UUID
    body: LongText = Field(min_length=1)


class MessageListQuery(PageQuery):
    status: MessageStatus | None = None
    customer_id: UUID | None = None


class MessageResponse(ResponseModel):
    """`will_retry` means that the server will attempt a failed message again by itself."""

    id: UUID
    customer_id: UUID
    customer_name: str
    sender_name: str | None
    kind: MessageKind
    channel_type: ChannelType
    body: str
    status: MessageStatus
    failure_reason: FailureReason | None
    error_text: str
    will_retry: bool
    created_at: datetime
    sent_at: datetime | None


class Reachability(ResponseModel):
    """`refusal_code` is the code with which a message to the customer would be refused now."""

    channel_type: ChannelType | None
    refusal_code: ErrorCode | None


class OptOutRequest(RequestModel):
    is_opted_out: bool
