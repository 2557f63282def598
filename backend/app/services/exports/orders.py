from sqlalchemy import Text, case, cast, func, literal, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.invoices import Invoice
from app.models.orders import Order, OrderLine
from app.models.organization import Employee
from app.rules.audit import AuditAction
from app.rules.orders import MONEY_TENDERS, OrderStatus
from app.schemas.orders import OrderFilter
from app.services.context import BranchAccess
from app.services.exports.exporting import export_query
from app.services.queries import RowQuery
from app.services.sales.order_listing import CUSTOMER_NAME_QUERY, prepare_order_filters
from app.services.sales.order_scope import build_order_scope

LINE_TEXT = case(
    (col(OrderLine.quantity) == 1, col(OrderLine.name)),
    else_=col(OrderLine.name).concat(" × ").concat(cast(col(OrderLine.quantity), Text)),
)
ITEMS_QUERY = select(
    func.aggregate_strings(LINE_TEXT, ", ").aggregate_order_by(col(OrderLine.position))
).where(col(OrderLine.order_id) == Order.id)
INVOICE_NUMBER_QUERY = select(col(Invoice.number)).where(
    col(Invoice.order_id) == Order.id, col(Invoice.voided_at).is_(None)
)
HAS_TAKEN_MONEY = col(Order.tender).in_(MONEY_TENDERS) & (col(Order.status) != OrderStatus.VOID)

ORDERS_QUERY: RowQuery = (
    select(
        col(Order.effective_at).label("date"),
        CUSTOMER_NAME_QUERY.label("customer_name"),
        ITEMS_QUERY.label("items"),
        col(Order.kind),
        col(Order.status),
        col(Order.tender),
        col(Employee.name).label("employee_name"),
        INVOICE_NUMBER_QUERY.label("invoice_number"),
        col(Order.subtotal),
        col(Order.discount),
        col(Order.total),
        case((HAS_TAKEN_MONEY, col(Order.total)), else_=0).label("taken"),
        col(Order.refunded_total).label("refunded"),
    )
    .join_from(Order, Employee, col(Employee.id) == Order.staff_id)
    .order_by(col(Order.effective_at), col(Order.id))
)


async def export_orders(
    session: AsyncSession, access: BranchAccess, order_filter: OrderFilter
) -> bytes:
    conditions = await prepare_order_filters(session, access, order_filter)
    statement = ORDERS_QUERY.add_columns(literal(access.currency).label("currency")).where(
        build_order_scope(access), *conditions
    )
    dates = order_filter.model_dump(include={"first_date", "last_date"}, exclude_none=True)
    return await export_query(
        session, access, AuditAction.ORDERS_EXPORTED, "orders", statement, **dates
    )
