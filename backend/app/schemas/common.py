"""Base classes and field types shared by request and response models."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    WithJsonSchema,
)

from app.errors import ErrorCode, ErrorParam

ItemT = TypeVar("ItemT")

# PostgreSQL cannot store NUL, and a line break in a name could end an email header.
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f]*$"
MULTILINE_PATTERN = r"^[^\x00]*$"

# No request names a later instant, so it also ends an interval without an upper bound.
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)

Name = Annotated[str, Field(min_length=1, max_length=100, pattern=SINGLE_LINE_PATTERN)]
ShortText = Annotated[str, Field(max_length=200, pattern=SINGLE_LINE_PATTERN)]
Reason = Annotated[str, Field(min_length=1, max_length=200, pattern=SINGLE_LINE_PATTERN)]
LongText = Annotated[str, Field(max_length=2000, pattern=MULTILINE_PATTERN)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]

# The version of a record that the caller read. It fits PostgreSQL's `integer`.
Version = Annotated[int, Field(ge=0, lt=2**31)]

LocalDate = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(2200, 1, 1))]
# YYYY-MM, within the range of `LocalDate`.
Month = Annotated[str, Field(pattern=r"^(19[7-9][0-9]|2[01][0-9]{2})-(0[1-9]|1[0-2])$")]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=MAX_INSTANT),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]

# Amounts are decimal strings in JSON. `MoneyInput` is for requests, `Money` for responses.
MoneyInput = Annotated[
    Decimal,
    Field(ge=0, lt=10**10, decimal_places=4),
    WithJsonSchema({"type": "string", "pattern": r"^\d{1,10}(\.\d{1,4})?$"}),
]
Money = Annotated[Decimal, PlainSerializer(lambda amount: f"{amount:f}", str, when_used="json")]


class RequestModel(BaseModel):
    model_config = ConfigDict(str_strip_whitespace=True)


class IdempotentRequest(RequestModel):
    """A request that is carried out once, however often it is sent with the same key."""

    idempotency_key: UUID


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=4000)
    limit: int = Field(default=50, ge=1, le=200)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str
    params: dict[str, ErrorParam]
