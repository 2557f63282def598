from typing import Annotated
from uuid import UUID

from fastapi import Query

from app.api.dependencies import DatabaseSession, EmployeesAccess
from app.api.routing import create_branch_router
from app.schemas.departures import DeparturePreview, DepartureRequest, DepartureTerms
from app.schemas.employees import EmployeeDetail
from app.schemas.events import Topic
from app.services.organization import departures

router = create_branch_router(Topic.EMPLOYEES, "/employees/{employee_id}/departure")


@router.get("/preview")
async def preview_departure(
    employee_id: UUID,
    query: Annotated[DepartureTerms, Query()],
    session: DatabaseSession,
    access: EmployeesAccess,
) -> DeparturePreview:
    return await departures.preview_departure(session, access, employee_id, query)


@router.put("")
async def end_employment(
    employee_id: UUID, body: DepartureRequest, session: DatabaseSession, access: EmployeesAccess
) -> EmployeeDetail:
    return await departures.end_employment(session, access, employee_id, body)


@router.delete("")
async def cancel_departure(
    employee_id: UUID, session: DatabaseSession, access: EmployeesAccess
) -> EmployeeDetail:
    return await departures.cancel_departure(session, access, employee_id)
