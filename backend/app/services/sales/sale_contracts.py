from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.contracts import SignedContract
from app.models.customers import Customer
from app.rules.contracts import Placeholder, SigningOrigin
from app.services.context import BranchAccess
from app.services.contracts.drafts import build_item_values, find_required_template, prepare_draft
from app.services.contracts.signing import PendingContract
from app.services.queries import has_matching_row
from app.services.sales.carts import Cart


async def find_sale_contract(
    session: AsyncSession, access: BranchAccess, cart: Cart
) -> PendingContract | None:
    """Return the contract that must still be signed before the order of `cart` is paid."""
    if cart.product is None:
        return None
    order, main_line = cart.order, cart.lines[0]
    template = await find_required_template(session, access, cart.product.contract_template_id)
    if template is None or await has_matching_row(
        session, col(SignedContract.order_id) == order.id
    ):
        return None
    customer = await session.get_one(Customer, order.customer_id)
    values = {
        Placeholder.NAME: customer.name,
        **build_item_values(access, main_line.name, main_line.unit_price),
    }
    draft = await prepare_draft(session, access, template, values)
    return PendingContract(template.id, draft, SigningOrigin.SALE)
