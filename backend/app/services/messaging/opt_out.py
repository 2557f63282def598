"""Opting a customer out of a brand's messages, by staff or through the link in a message."""

from dataclasses import dataclass
from urllib.parse import urljoin
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import Settings
from app.errors import ErrorCode, UnrecognizedCodeError
from app.models.customers import Customer
from app.models.messaging import Message
from app.models.organization import Brand
from app.rules.languages import Language
from app.schemas.customers import CustomerDetail
from app.services.context import BranchAccess
from app.services.customers.profiles import get_customer, publish_customer_change
from app.services.customers.scope import load_customer
from app.services.visitors.links import SITE_PATH


@dataclass(frozen=True)
class OptOutLink:
    customer: Customer
    branch_id: UUID
    brand_name: str
    message_language: Language


def build_opt_out_path(token: str) -> str:
    return f"{SITE_PATH}/messages/{token}/preferences"


def build_opt_out_url(settings: Settings, token: str) -> str:
    return urljoin(str(settings.public_url), build_opt_out_path(token))


async def set_opt_out(
    session: AsyncSession, access: BranchAccess, customer_id: UUID, *, is_opted_out: bool
) -> CustomerDetail:
    customer = await load_customer(session, access, customer_id)
    customer.is_opted_out = is_opted_out
    await publish_customer_change(session, access.branch_id, customer)
    return await get_customer(session, access, customer_id)


async def load_opt_out_link(session: AsyncSession, token: str) -> OptOutLink:
    """A link works while the messaging module is disabled, since it may be enabled again."""
    statement = (
        select(Customer, Message.branch_id, Brand.name, col(Message.language))
        .join(Message, col(Message.customer_id) == Customer.id)
        .join(Brand, col(Brand.id) == Customer.brand_id)
        .where(Message.opt_out_token == token)
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise UnrecognizedCodeError(ErrorCode.NOT_FOUND, "token matches no message")
    return OptOutLink(*row)


async def set_opt_out_by_link(session: AsyncSession, token: str, *, is_opted_out: bool) -> None:
    link = await load_opt_out_link(session, token)
    link.customer.is_opted_out = is_opted_out
    await publish_customer_change(session, link.branch_id, link.customer)
