"""The one way in which a signed contract is stored."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.contracts import SignedContract
from app.rules.contracts import SigningOrigin
from app.schemas.contracts import ContractDraft, NamedSignature
from app.schemas.events import EventType
from app.services.context import BranchContext
from app.services.contracts.signature_images import encode_signature
from app.services.events import publish_event
from app.services.files import store_webp


@dataclass(frozen=True)
class PendingContract:
    template_id: UUID
    draft: ContractDraft
    origin: SigningOrigin


async def sign_contract(
    session: AsyncSession,
    context: BranchContext,
    contract: PendingContract,
    signature: NamedSignature | None,
    *,
    customer_id: UUID | None = None,
    employee_id: UUID | None = None,
    order_id: UUID | None = None,
) -> None:
    """Refuse unless `signature` was given for exactly the text of `contract.draft`."""
    draft = contract.draft
    if signature is None:
        raise ConflictError(
            ErrorCode.CONTRACT_REQUIRED,
            f"signature is required for template_id={contract.template_id}",
            title=draft.title,
        )
    if signature.digest != draft.digest:
        raise ConflictError(
            ErrorCode.CONTRACT_CHANGED,
            f"signature.digest={signature.digest} differs from digest={draft.digest}",
        )
    image_content = await asyncio.to_thread(encode_signature, signature.image)
    session.add(
        SignedContract(
            template_id=contract.template_id,
            branch_id=context.branch_id,
            customer_id=customer_id,
            employee_id=employee_id,
            order_id=order_id,
            origin=contract.origin,
            title=draft.title,
            text=signature.signer_name.join(draft.text_parts),
            signer_name=signature.signer_name,
            signature_file_id=await store_webp(session, image_content, is_public=False),
            signed_at=context.now,
        )
    )
    await publish_event(session, EventType.CONTRACT_CHANGED, context.branch_id)
