"""Resolves the branch that a booking code or a private link admits a visitor to."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, UnrecognizedCodeError
from app.models.appointments import Appointment
from app.models.organization import Branch, Brand
from app.rules.codes import normalize_code
from app.rules.permissions import Module, get_enabled_modules
from app.schemas.visitors import VisitorBranch, VisitorBrand
from app.services.context import BranchContext
from app.services.rate_limits import RateLimit

# The visitors on a branch's Wi-Fi share one client address.
REQUESTS_PER_ADDRESS = RateLimit("visitor_requests_per_address", 300, timedelta(minutes=10))
BOOKINGS_PER_ADDRESS = RateLimit("visitor_bookings_per_address", 20, timedelta(hours=1))

BRANCH_QUERY = select(Branch, Brand).join_from(Branch, Brand)


@dataclass(frozen=True, kw_only=True)
class VisitorAccess(BranchContext):
    """A person without a login, at one branch."""

    brand: VisitorBrand
    branch: VisitorBranch
    booking_window_days: int

    @property
    def last_bookable_date(self) -> date:
        return self.today + timedelta(days=self.booking_window_days)


async def load_access_by_code(
    session: AsyncSession, booking_code: str, now: datetime
) -> VisitorAccess:
    statement = BRANCH_QUERY.where(Branch.booking_code == normalize_code(booking_code))
    row = (await session.exec(statement)).first()
    if row is None:
        raise UnrecognizedCodeError(
            ErrorCode.BOOKING_CODE_NOT_RECOGNIZED, "booking_code matches no branch"
        )
    access = _build_access(*row, now)
    access.require_module(Module.APPOINTMENTS)
    access.require_module(Module.VISITOR_BOOKING)
    return access


async def load_access_by_token(session: AsyncSession, token: str, now: datetime) -> VisitorAccess:
    """A private link outlives the visitor booking module, because its appointment does."""
    statement = BRANCH_QUERY.join(Appointment, col(Appointment.branch_id) == Branch.id).where(
        Appointment.visitor_token == token
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise UnrecognizedCodeError(
            ErrorCode.BOOKING_LINK_NOT_RECOGNIZED, "token matches no appointment"
        )
    access = _build_access(*row, now)
    access.require_module(Module.APPOINTMENTS)
    return access


def _build_access(branch: Branch, brand: Brand, now: datetime) -> VisitorAccess:
    return VisitorAccess(
        organization_id=brand.organization_id,
        brand_id=brand.id,
        branch_id=branch.id,
        timezone=ZoneInfo(branch.timezone),
        currency=brand.currency,
        phone_region=brand.phone_region,
        slot_interval_minutes=branch.slot_interval_minutes,
        modules=get_enabled_modules(branch.modules),
        now=now,
        brand=VisitorBrand.model_validate(brand),
        branch=VisitorBranch.model_validate(branch),
        booking_window_days=branch.booking_window_days,
    )
