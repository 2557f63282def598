from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.customers import Customer
from app.rules.customer_details import normalize_phone, normalize_search_text
from app.rules.permissions import Permission
from app.schemas.customers import CustomerCreateRequest, CustomerSummary
from app.services.context import BranchAccess, BranchContext
from app.services.customers.scope import load_customer
from app.services.idempotency import claim_request


def build_customer(context: BranchContext, name: str, phone: str) -> Customer:
    return Customer(
        brand_id=context.brand_id,
        name=name,
        search_name=normalize_search_text(name),
        phone=normalize_phone(phone, context.phone_region) if phone else None,
        created_at=context.now,
    )


async def create_customer(
    session: AsyncSession, access: BranchAccess, request: CustomerCreateRequest
) -> CustomerSummary:
    claim = await claim_request(session, access.branch_id, request, access.now)
    if not claim.is_repeat:
        customer = build_customer(access, request.name, request.phone)
        customer.id = claim.result_id
        if Permission.CUSTOMERS_ALL not in access.permissions:
            # Otherwise the new customer would be outside the creator's own scope.
            customer.coach_id = access.employee_id
        session.add(customer)
    return CustomerSummary.model_validate(await load_customer(session, access, claim.result_id))
