"""What the checkout screen starts from: the lines, the usable balances and any contract."""

from babel.numbers import get_currency_precision
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.catalog import ServiceItem
from app.models.customers import Customer
from app.rules.balances import covers_service
from app.rules.local_time import get_local_date
from app.rules.program_suspensions import is_suspended_on
from app.schemas.balances import BalanceSummary
from app.schemas.checkout import CheckoutDraft, CheckoutTarget
from app.services.appointments.reads import load_summaries
from app.services.context import BranchAccess
from app.services.sales.balances import list_usable_balances
from app.services.sales.carts import load_cart
from app.services.sales.order_lines import get_discount
from app.services.sales.sale_contracts import find_sale_contract


async def get_checkout_draft(
    session: AsyncSession, access: BranchAccess, target: CheckoutTarget
) -> CheckoutDraft:
    """Takes the locks of a checkout, so it waits for one in progress and reports its result."""
    cart = await load_cart(session, access, target)
    order, (main_line, *extra_lines) = cart.order, cart.lines
    customer = await session.get_one(Customer, order.customer_id)
    appointment, balances, preselected_balance_id = None, [], None
    if cart.appointment and cart.service:
        [appointment] = await load_summaries(session, [cart.appointment.id])
        balances = await _list_covering_balances(session, access, cart.appointment, cart.service)
        # A visitor who typed another name may not be the customer who owns the balances.
        if balances and appointment.visitor_name is None:
            preselected_balance_id = balances[0].id
    contract = await find_sale_contract(session, access, cart)
    return CheckoutDraft(
        kind=order.kind,
        order_id=cart.stored_order_id,
        order_version=order.version,
        customer_id=customer.id,
        customer_name=customer.name,
        appointment=appointment,
        product_terms=order.product_terms,
        main_line=main_line,
        extra_lines=extra_lines,
        discount=get_discount(order) if order.discount else None,
        balances=balances,
        preselected_balance_id=preselected_balance_id,
        minor_unit_digits=get_currency_precision(access.currency),
        contract=contract.draft if contract else None,
    )


async def _list_covering_balances(
    session: AsyncSession, access: BranchAccess, appointment: Appointment, service: ServiceItem
) -> list[BalanceSummary]:
    visit_date = get_local_date(appointment.start_at, access.timezone)
    return [
        balance
        for balance in await list_usable_balances(session, access, appointment.customer_id)
        if covers_service(balance.service_keys, service.service_key)
        and not is_suspended_on(balance, visit_date)
    ]
