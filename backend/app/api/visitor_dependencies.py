"""The access checks and rate limits shared by the visitor's API routes and web pages."""

from typing import Annotated

from fastapi import Depends

from app.api.dependencies import DatabaseSession, RequestTime, limit_per_address
from app.schemas.common import ShortText
from app.services.visitors import access
from app.services.visitors.access import VisitorAccess

REQUEST_LIMIT = limit_per_address(access.REQUESTS_PER_ADDRESS)
BOOKING_LIMIT = limit_per_address(access.BOOKINGS_PER_ADDRESS)


async def get_code_access(
    booking_code: ShortText, session: DatabaseSession, now: RequestTime
) -> VisitorAccess:
    return await access.load_access_by_code(session, booking_code, now)


async def get_link_access(
    token: ShortText, session: DatabaseSession, now: RequestTime
) -> VisitorAccess:
    return await access.load_access_by_token(session, token, now)


BookingCodeAccess = Annotated[VisitorAccess, Depends(get_code_access)]
PrivateLinkAccess = Annotated[VisitorAccess, Depends(get_link_access)]
