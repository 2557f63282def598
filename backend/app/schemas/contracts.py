from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.rules.contracts import Placeholder, SigningOrigin, TemplateKind
from app.schemas.auth import BranchResponse, BrandResponse
from app.schemas.common import (
    MULTILINE_PATTERN,
    IdempotentRequest,
    Name,
    RequestModel,
    ResponseModel,
    ShortText,
    Version,
)

SignatureImage = Annotated[
    str, Field(max_length=500_000, pattern=r"^data:image/png;base64,[A-Za-z0-9+/=]+$")
]


class TemplateContent(RequestModel):
    title: Name
    body: str = Field(min_length=1, max_length=15_000, pattern=MULTILINE_PATTERN)


class TemplateRequest(TemplateContent):
    kind: TemplateKind


class TemplateCreateRequest(TemplateRequest, IdempotentRequest):
    pass


class TemplateUpdateRequest(TemplateContent):
    version: Version


class TemplateArchiveRequest(RequestModel):
    is_archived: bool


class TemplateOrderRequest(RequestModel):
    template_ids: list[UUID] = Field(max_length=200)


class TemplateSummary(ResponseModel):
    id: UUID
    title: str
    is_archived: bool


class TemplateResponse(TemplateSummary):
    kind: TemplateKind
    body: str
    version: int


class TemplateGroup(ResponseModel):
    """A brand's templates of one kind, in order, and the placeholders that they may use."""

    kind: TemplateKind
    placeholders: list[Placeholder]
    templates: list[TemplateResponse]


class ContractDraft(ResponseModel):
    """A text to sign: `text_parts` joined by the signer's name. `digest` identifies it."""

    title: str
    text_parts: list[str]
    digest: str


class Signature(RequestModel):
    """`digest` is that of the draft which the signer was shown."""

    digest: ShortText
    image: SignatureImage


class NamedSignature(Signature):
    signer_name: Name


class SigningRequest(IdempotentRequest):
    template_id: UUID
    signature: NamedSignature


class ContractSummary(ResponseModel):
    id: UUID
    title: str
    signer_name: str
    origin: SigningOrigin
    signed_at: datetime


class ContractDetail(ContractSummary):
    """`branch` is where it was signed. `signature_image` is a data URI."""

    text: str
    brand: BrandResponse
    branch: BranchResponse
    signature_image: str


class OnboardingDocument(ResponseModel):
    """Only the next document to sign has a `draft`."""

    template_id: UUID
    title: str
    is_signed: bool
    draft: ContractDraft | None = None
