from typing import Annotated

from fastapi import Query

from app.api.dependencies import DatabaseSession, ScheduleAccess
from app.api.routing import create_branch_router
from app.schemas.appointments import AppointmentSummary
from app.schemas.common import LocalDate, Page
from app.schemas.events import Topic
from app.schemas.schedule import (
    AppointmentListQuery,
    DayScheduleResponse,
    MonthDay,
    MonthScheduleQuery,
    OpenSlotResponse,
    OpenSlotsQuery,
    ScheduleEntryPage,
    ScheduleListQuery,
    SlotConflictQuery,
    SlotConflictResponse,
    StaffMember,
)
from app.services.appointments import listing, schedule

router = create_branch_router(Topic.APPOINTMENTS)


@router.get("/schedule")
async def get_day_schedule(
    date: LocalDate, session: DatabaseSession, access: ScheduleAccess
) -> DayScheduleResponse:
    return await schedule.get_day_schedule(session, access, date)


@router.get("/schedule/month")
async def get_month_schedule(
    query: Annotated[MonthScheduleQuery, Query()], session: DatabaseSession, access: ScheduleAccess
) -> list[MonthDay]:
    return await listing.get_month_schedule(session, access, query)


@router.get("/schedule/entries")
async def list_schedule_entries(
    query: Annotated[ScheduleListQuery, Query()], session: DatabaseSession, access: ScheduleAccess
) -> ScheduleEntryPage:
    return await listing.list_schedule_entries(session, access, query)


@router.get("/appointments")
async def list_appointments(
    query: Annotated[AppointmentListQuery, Query()],
    session: DatabaseSession,
    access: ScheduleAccess,
) -> Page[AppointmentSummary]:
    return await listing.list_appointments(session, access, query)


@router.get("/open-slots")
async def list_open_slots(
    query: Annotated[OpenSlotsQuery, Query()], session: DatabaseSession, access: ScheduleAccess
) -> list[OpenSlotResponse]:
    return await schedule.list_open_slots(session, access, query)


@router.get("/slot-conflict")
async def get_slot_conflict(
    query: Annotated[SlotConflictQuery, Query()], session: DatabaseSession, access: ScheduleAccess
) -> SlotConflictResponse:
    return await schedule.get_slot_conflict(session, access, query)


@router.get("/staff")
async def list_bookable_staff(
    session: DatabaseSession, access: ScheduleAccess
) -> list[StaffMember]:
    return await schedule.list_visible_staff(session, access)
