from typing import Annotated

from app.api.dependencies import AppRuntime, DatabaseSession, MemberAccess, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.events import Topic
from app.schemas.visitors import BookingSettingsRequest, BookingSettingsResponse
from app.services.context import BranchAccess
from app.services.visitors import booking_settings

router = create_branch_router(Topic.AVAILABILITY, "/booking-settings")

EditAccess = Annotated[
    BranchAccess, require_permission(Permission.SETTINGS_EDIT, Module.VISITOR_BOOKING)
]


@router.get("")
async def get_booking_settings(
    session: DatabaseSession, runtime: AppRuntime, access: MemberAccess
) -> BookingSettingsResponse:
    """Needs no permission, because the code is printed on a public poster."""
    access.require_module(Module.VISITOR_BOOKING)
    return await booking_settings.get_booking_settings(session, runtime.settings, access)


@router.put("")
async def update_booking_settings(
    body: BookingSettingsRequest, session: DatabaseSession, runtime: AppRuntime, access: EditAccess
) -> BookingSettingsResponse:
    await booking_settings.update_booking_settings(session, access, body)
    return await booking_settings.get_booking_settings(session, runtime.settings, access)


@router.post("/code")
async def regenerate_booking_code(
    session: DatabaseSession, runtime: AppRuntime, access: EditAccess
) -> BookingSettingsResponse:
    """Replace the code. Printed posters stop working; bookings and their private links stay."""
    await booking_settings.regenerate_booking_code(session, access)
    return await booking_settings.get_booking_settings(session, runtime.settings, access)
