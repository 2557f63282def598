from app.api.dependencies import DatabaseSession, MemberAccess, SettingsAccess
from app.api.routing import create_branch_router
from app.schemas.events import Topic
from app.schemas.organization import (
    AffectedAppointmentsResponse,
    BusinessHoursRequest,
    BusinessHoursResponse,
)
from app.services.organization import branches, business_hours

router = create_branch_router(Topic.AVAILABILITY, "/business-hours")


@router.get("")
async def get_business_hours(
    session: DatabaseSession, access: MemberAccess
) -> BusinessHoursResponse:
    weekly_hours = await business_hours.load_weekly_hours(session, access.branch_id)
    return BusinessHoursResponse(weekly_hours=weekly_hours)


@router.put("")
async def update_business_hours(
    body: BusinessHoursRequest, session: DatabaseSession, access: SettingsAccess
) -> AffectedAppointmentsResponse:
    return await branches.update_business_hours(session, access, body.weekly_hours)
