"""The access checks and rate limits shared by the visitor's API routes and web pages."""

from typing import Annotated

from fastapi import Depends, Request

from app.api.dependencies import DatabaseSession, RequestTime, limit_per_address
from app.rules.languages import Language
from app.rules.permissions import Module
from app.schemas.common import ShortText
from app.services.visitors import access
from app.services.visitors.access import VisitorAccess

REQUEST_LIMIT = limit_per_address(access.REQUESTS_PER_ADDRESS)
BOOKING_LIMIT = limit_per_address(access.BOOKINGS_PER_ADDRESS)


async def get_code_access(
    booking_code: ShortText, request: Request, session: DatabaseSession, now: RequestTime
) -> VisitorAccess:
    visitor = await access.load_access_by_code(session, booking_code, now)
    request.state.brand_language = visitor.brand_language
    visitor.require_module(Module.APPOINTMENTS)
    visitor.require_module(Module.VISITOR_BOOKING)
    return visitor


async def get_link_access(
    token: ShortText, request: Request, session: DatabaseSession, now: RequestTime
) -> VisitorAccess:
    """A private link outlives the visitor booking module, because its appointment does."""
    visitor = await access.load_access_by_token(session, token, now)
    request.state.brand_language = visitor.brand_language
    visitor.require_module(Module.APPOINTMENTS)
    return visitor


def find_brand_language(request: Request) -> Language | None:
    """Return None until a booking code or a private link has identified the brand."""
    return getattr(request.state, "brand_language", None)


BookingCodeAccess = Annotated[VisitorAccess, Depends(get_code_access)]
PrivateLinkAccess = Annotated[VisitorAccess, Depends(get_link_access)]
