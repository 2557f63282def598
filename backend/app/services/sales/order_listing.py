"""The orders list with its filters."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.customers import Customer
from app.models.orders import Order, OrderLine
from app.models.organization import Employee
from app.rules.orders import ORDER_KIND_MODULES
from app.schemas.common import Instant, Page
from app.schemas.orders import (
    OrderFilter,
    OrderListQuery,
    OrderStaffOption,
    OrderSummary,
)
from app.services.context import BranchAccess, BranchContext
from app.services.customers.scope import load_unlocked_customer
from app.services.organization.employees import build_branch_staff_filter, build_organization_filter
from app.services.pagination import SortKey, fetch_page
from app.services.queries import (
    build_date_filters,
    fetch_models,
    get_response_columns,
    load_entity,
)
from app.services.sales.order_scope import build_order_scope
from app.services.sales.products import load_product

NEWEST_FIRST = SortKey(
    [col(Order.effective_at), col(Order.id)], tuple[Instant, UUID], is_descending=True
)

# Subqueries run only for the rows of the page, whereas a join may run before the sort.
TITLE_QUERY = select(col(OrderLine.name)).where(
    col(OrderLine.order_id) == Order.id, col(OrderLine.position) == 0
)
CUSTOMER_NAME_QUERY = select(col(Customer.name)).where(col(Customer.id) == Order.customer_id)
SUMMARY_QUERY = select(
    *get_response_columns(Order, OrderSummary),
    TITLE_QUERY.scalar_subquery().label("title"),
    CUSTOMER_NAME_QUERY.scalar_subquery().label("customer_name"),
)


async def list_orders(
    session: AsyncSession, access: BranchAccess, query: OrderListQuery
) -> Page[OrderSummary]:
    conditions = await prepare_order_filters(session, access, query)
    statement = SUMMARY_QUERY.where(build_order_scope(access), *conditions)
    return await fetch_page(session, OrderSummary, statement, NEWEST_FIRST, query)


async def list_order_staff(session: AsyncSession, context: BranchContext) -> list[OrderStaffOption]:
    statement = (
        select(*get_response_columns(Employee, OrderStaffOption))
        .where(_build_staff_scope(context))
        .order_by(col(Employee.name), col(Employee.id))
    )
    return await fetch_models(session, OrderStaffOption, statement)


def _build_staff_scope(context: BranchContext) -> ColumnElement[bool]:
    """Match the branch's employees, and anyone else who is credited with one of its orders."""
    # One index lookup each, whereas EXISTS can be planned as a scan of all the branch's orders.
    latest_time_query = select(func.max(col(Order.effective_at))).where(
        col(Order.staff_id) == Employee.id, col(Order.branch_id) == context.branch_id
    )
    has_order = latest_time_query.scalar_subquery().is_not(None)
    is_in_organization = build_organization_filter(context)
    return is_in_organization & (build_branch_staff_filter(context.branch_id) | has_order)


async def prepare_order_filters(
    session: AsyncSession, access: BranchAccess, query: OrderFilter
) -> list[ColumnElement[bool]]:
    conditions = []
    # The planner cannot match the partial indexes on `kind` and `status` against a parameter.
    if query.kind:
        access.require_module(ORDER_KIND_MODULES[query.kind])
        conditions.append(col(Order.kind) == literal(query.kind.value, literal_execute=True))
    if query.status:
        conditions.append(col(Order.status) == literal(query.status.value, literal_execute=True))
    if query.tender:
        conditions.append(col(Order.tender) == query.tender)
    if query.customer_id:
        customer = await load_unlocked_customer(session, access, query.customer_id)
        conditions.append(col(Order.customer_id) == customer.id)
    if query.staff_id:
        staff = await load_entity(session, Employee, query.staff_id, _build_staff_scope(access))
        conditions.append(col(Order.staff_id) == staff.id)
    if query.product_id:
        product = await load_product(session, access, query.product_id)
        conditions.append(col(Order.product_id) == product.id)
    return conditions + build_date_filters(
        col(Order.effective_at), query.first_date, query.last_date, access.timezone
    )
