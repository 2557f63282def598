"""The contract that a visitor signs while booking. It never reads the matched customer."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.catalog import ServiceItem
from app.rules.contracts import SigningOrigin
from app.schemas.contracts import ContractDraft, NamedSignature
from app.schemas.visitors import VisitorBookingRequest
from app.services.catalog.service_items import load_active_service
from app.services.contracts.drafts import build_item_values, find_required_template, prepare_draft
from app.services.contracts.signing import PendingContract, sign_contract
from app.services.visitors.access import VisitorAccess


async def find_visitor_draft(
    session: AsyncSession, access: VisitorAccess, service_id: UUID
) -> ContractDraft | None:
    service = await load_active_service(session, access, service_id)
    contract = await _find_contract(session, access, service)
    return contract.draft if contract else None


async def sign_required_contract(
    session: AsyncSession,
    access: VisitorAccess,
    service: ServiceItem,
    request: VisitorBookingRequest,
    customer_id: UUID,
) -> None:
    if contract := await _find_contract(session, access, service):
        signature = None
        if request.signature:
            signature = NamedSignature(**request.signature.model_dump(), signer_name=request.name)
        await sign_contract(session, access, contract, signature, customer_id=customer_id)


async def _find_contract(
    session: AsyncSession, access: VisitorAccess, service: ServiceItem
) -> PendingContract | None:
    template = await find_required_template(session, access, service.contract_template_id)
    if template is None:
        return None
    values = build_item_values(access, service.name, service.price)
    draft = await prepare_draft(session, access, template, values)
    return PendingContract(template.id, draft, SigningOrigin.VISITOR_BOOKING)
