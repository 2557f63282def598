from fastapi import APIRouter

from app.api.dependencies import AcceptedLanguage, AppRuntime, DatabaseSession
from app.api.visitor_dependencies import (
    BOOKING_LIMIT,
    BookingCodeAccess,
)
from app.schemas.visitors import (
    VisitorBooking,
    VisitorBookingRequest,
)
from app.services.visitors import booking, private_link

# This limit is stricter than that of other visitor requests, so it replaces it.
router = APIRouter(prefix="/public", dependencies=[BOOKING_LIMIT])


@router.post("/branches/{booking_code}/bookings")
async def create_visitor_booking(
    body: VisitorBookingRequest,
    session: DatabaseSession,
    runtime: AppRuntime,
    access: BookingCodeAccess,
    language: AcceptedLanguage,
) -> VisitorBooking:
    token = await booking.create_visitor_booking(session, access, body, language)
    return await private_link.get_visitor_booking(session, runtime.settings, access, token)
