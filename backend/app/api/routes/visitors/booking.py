from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from app.api.dependencies import AppRuntime, DatabaseSession
from app.api.visitor_dependencies import (
    REQUEST_LIMIT,
    BookingCodeAccess,
    PrivateLinkAccess,
)
from app.schemas.visitors import (
    VisitorBooking,
    VisitorCatalog,
    VisitorContract,
    VisitorSlots,
    VisitorSlotsQuery,
)
from app.services.visitors import catalog, contracts, private_link, slots
from app.services.visitors.calendar_file import build_calendar_file

router = APIRouter(prefix="/public", dependencies=[REQUEST_LIMIT])


@router.get("/branches/{booking_code}")
async def get_visitor_catalog(
    session: DatabaseSession, access: BookingCodeAccess
) -> VisitorCatalog:
    return await catalog.get_visitor_catalog(session, access)


@router.get("/branches/{booking_code}/open-slots")
async def list_visitor_slots(
    query: Annotated[VisitorSlotsQuery, Query()],
    session: DatabaseSession,
    access: BookingCodeAccess,
) -> VisitorSlots:
    return await slots.list_visitor_slots(session, access, query)


@router.get("/branches/{booking_code}/contract")
async def get_visitor_contract(
    service_id: UUID, session: DatabaseSession, access: BookingCodeAccess
) -> VisitorContract:
    return VisitorContract(draft=await contracts.find_visitor_draft(session, access, service_id))


@router.get("/bookings/{token}")
async def get_visitor_booking(
    token: str, session: DatabaseSession, runtime: AppRuntime, access: PrivateLinkAccess
) -> VisitorBooking:
    return await private_link.get_visitor_booking(session, runtime.settings, access, token)


@router.post("/bookings/{token}/cancel")
async def cancel_visitor_booking(
    token: str, session: DatabaseSession, runtime: AppRuntime, access: PrivateLinkAccess
) -> VisitorBooking:
    await private_link.cancel_visitor_booking(session, access, token)
    return await private_link.get_visitor_booking(session, runtime.settings, access, token)


@router.get("/bookings/{token}/booking.ics", response_class=Response)
async def get_calendar_file(
    token: str, session: DatabaseSession, runtime: AppRuntime, access: PrivateLinkAccess
) -> Response:
    visitor_booking = await private_link.get_visitor_booking(
        session, runtime.settings, access, token
    )
    content = build_calendar_file(visitor_booking, access.now)
    return Response(content, media_type="text/calendar", headers={"Cache-Control": "no-store"})
