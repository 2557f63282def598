"""Resolves the branch that a booking code or a private link admits a visitor to."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import bindparam, select, union_all
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, UnrecognizedCodeError
from app.models.appointments import Appointment
from app.models.classes import ClassSession, WaitlistEntry
from app.models.organization import Branch, Brand
from app.rules.codes import normalize_code
from app.schemas.visitors import VisitorBranch, VisitorBrand
from app.services.auth.branch_context import BRANCH_CONTEXT_QUERY, build_branch_context
from app.services.context import BranchContext
from app.services.queries import ResultRow, fetch_rows
from app.services.rate_limits import RateLimit

# The visitors on a branch's Wi-Fi share one client address.
REQUESTS_PER_ADDRESS = RateLimit("visitor_requests_per_address", 300, timedelta(minutes=10))
BOOKINGS_PER_ADDRESS = RateLimit("visitor_bookings_per_address", 20, timedelta(hours=1))

BRANCH_QUERY = BRANCH_CONTEXT_QUERY.add_columns(
    col(Branch.name),
    col(Branch.address),
    col(Branch.booking_window_days),
    col(Brand.name).label("brand_name"),
    col(Brand.logo_file_id),
    col(Brand.primary_color),
)
CODE_BRANCH_QUERY = BRANCH_QUERY.where(col(Branch.booking_code) == bindparam("code"))

TOKEN_BRANCH_IDS = union_all(
    select(col(Appointment.branch_id)).where(col(Appointment.visitor_token) == bindparam("token")),
    select(col(ClassSession.branch_id))
    .join(WaitlistEntry)
    .where(col(WaitlistEntry.visitor_token) == bindparam("token")),
)
TOKEN_BRANCH_QUERY = BRANCH_QUERY.where(col(Branch.id).in_(TOKEN_BRANCH_IDS))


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
    rows = await fetch_rows(session, CODE_BRANCH_QUERY, {"code": normalize_code(booking_code)})
    if not rows:
        raise UnrecognizedCodeError(
            ErrorCode.BOOKING_CODE_NOT_RECOGNIZED, "booking_code matches no branch"
        )
    return _build_access(rows[0], now)


async def load_access_by_token(session: AsyncSession, token: str, now: datetime) -> VisitorAccess:
    rows = await fetch_rows(session, TOKEN_BRANCH_QUERY, {"token": token})
    if not rows:
        raise UnrecognizedCodeError(
            ErrorCode.BOOKING_LINK_NOT_RECOGNIZED, "token matches no appointment or waitlist entry"
        )
    return _build_access(rows[0], now)


def _build_access(row: ResultRow, now: datetime) -> VisitorAccess:
    return VisitorAccess(
        **vars(build_branch_context(row, now)),
        brand=VisitorBrand.model_validate({**row._asdict(), "name": row.brand_name}),
        branch=VisitorBranch.model_validate(row),
        booking_window_days=row.booking_window_days,
    )
