from typing import Annotated

from fastapi import Query

from app.api.dependencies import DatabaseSession, ScheduleAccess
from app.api.routing import create_branch_router
from app.schemas.common import LocalDate
from app.schemas.events import Topic
from app.schemas.schedule import DayScheduleResponse, OpenSlotResponse, OpenSlotsQuery, StaffMember
from app.services.appointments import schedule

router = create_branch_router(Topic.APPOINTMENTS)


@router.get("/schedule")
async def get_day_schedule(
    date: LocalDate, session: DatabaseSession, access: ScheduleAccess
) -> DayScheduleResponse:
    return await schedule.get_day_schedule(session, access, date)


@router.get("/open-slots")
async def list_open_slots(
    query: Annotated[OpenSlotsQuery, Query()], session: DatabaseSession, access: ScheduleAccess
) -> list[OpenSlotResponse]:
    return await schedule.list_open_slots(session, access, query)


@router.get("/staff")
async def list_bookable_staff(
    session: DatabaseSession, access: ScheduleAccess
) -> list[StaffMember]:
    return await schedule.list_visible_staff(session, access)
