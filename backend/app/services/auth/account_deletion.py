"""Deleting a user's own account. Their employers keep the employment records."""

from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.auth import SignInCode, User
from app.models.notifications import Notification
from app.models.organization import Branch, Brand, Employee
from app.rules.permissions import Module
from app.services.auth.devices import sign_out_all_devices
from app.services.context import UserAccess
from app.services.organization.default_merchant import CANDIDATES_QUERY
from app.services.organization.events import publish_brand_change, publish_employee_change
from app.services.organization.guards import lock_organization
from app.services.queries import fetch_rows

CUSTOMER_FACING_MODULES = (Module.VISITOR_BOOKING, Module.MESSAGING)


async def delete_account(session: AsyncSession, user: UserAccess) -> None:
    statement = (
        select(Employee)
        .where(Employee.user_id == user.user_id)
        .order_by(col(Employee.organization_id))
    )
    for employee in (await session.exec(statement)).all():
        await lock_organization(session, employee.organization_id)
        held_brands_query = select(Brand).where(Brand.default_merchant_id == employee.id)
        for brand in (await session.exec(held_brands_query)).all():
            await _require_no_merchant_candidate(session, brand)
            await _disable_customer_facing_modules(session, brand.id)
        await publish_employee_change(session, employee)

    await sign_out_all_devices(session, user.user_id)
    await session.exec(delete(SignInCode).where(col(SignInCode.email) == user.email))
    await session.exec(delete(Notification).where(col(Notification.user_id) == user.user_id))
    # Clearing `first_signed_in_at` lets an employer link the employee to another address.
    await session.exec(
        update(User).where(col(User.id) == user.user_id).values(email=None, first_signed_in_at=None)
    )


async def _require_no_merchant_candidate(session: AsyncSession, brand: Brand) -> None:
    statement = CANDIDATES_QUERY.where(
        col(Branch.brand_id) == brand.id, col(Employee.id) != brand.default_merchant_id
    )
    if await fetch_rows(session, statement.limit(1)):
        raise ConflictError(
            ErrorCode.BRAND_TRANSFER_REQUIRED,
            f"brand_id={brand.id} has other employees and needs a default merchant",
            brand=brand.name,
        )


async def _disable_customer_facing_modules(session: AsyncSession, brand_id: UUID) -> None:
    for branch in await session.exec(select(Branch).where(Branch.brand_id == brand_id)):
        branch.modules = {**branch.modules, **dict.fromkeys(CUSTOMER_FACING_MODULES, False)}
    await publish_brand_change(session, brand_id)
