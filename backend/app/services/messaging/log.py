"""Reading the branch's messages to the customers within the caller's scope."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.customers import Customer
from app.models.messaging import Message
from app.models.organization import Employee
from app.schemas.common import Instant, Page
from app.schemas.messaging import MessageListQuery, MessageResponse
from app.services.context import BranchAccess
from app.services.customers.scope import build_customer_id_filter, load_unlocked_customer
from app.services.pagination import SortKey, fetch_page
from app.services.queries import fetch_models, get_response_columns, require_found

NEWEST_FIRST = SortKey(
    [col(Message.created_at), col(Message.id)], tuple[Instant, UUID], is_descending=True
)

MESSAGES_QUERY = select(
    *get_response_columns(Message, MessageResponse),
    select(col(Customer.name))
    .where(col(Customer.id) == Message.customer_id)
    .label("customer_name"),
    select(col(Employee.name)).where(col(Employee.id) == Message.sender_id).label("sender_name"),
)


def build_message_scope(access: BranchAccess) -> ColumnElement[bool]:
    is_at_branch = col(Message.branch_id) == access.branch_id
    return is_at_branch & build_customer_id_filter(access, col(Message.customer_id))


async def list_messages(
    session: AsyncSession, access: BranchAccess, query: MessageListQuery
) -> Page[MessageResponse]:
    statement = MESSAGES_QUERY.where(build_message_scope(access))
    if query.status:
        statement = statement.where(col(Message.status) == query.status)
    if query.customer_id:
        customer = await load_unlocked_customer(session, access, query.customer_id)
        statement = statement.where(col(Message.customer_id) == customer.id)
    return await fetch_page(session, MessageResponse, statement, NEWEST_FIRST, query)


async def get_message(
    session: AsyncSession, access: BranchAccess, message_id: UUID
) -> MessageResponse:
    statement = MESSAGES_QUERY.where(col(Message.id) == message_id, build_message_scope(access))
    messages = await fetch_models(session, MessageResponse, statement)
    return require_found(messages, "Message", message_id)
