from typing import Annotated

from fastapi import Query, params

from app.api.dependencies import DatabaseSession, MemberAccess
from app.api.routing import create_branch_router
from app.rules.permissions import ReportGroup
from app.schemas.events import Topic
from app.schemas.reports import (
    AppointmentsReport,
    AttendanceReport,
    PerformanceReport,
    ReportQuery,
    RevenueReport,
)
from app.services.reports import appointments, attendance, performance, revenue
from app.services.reports.scope import ReportScope, load_report_scope

router = create_branch_router(Topic.REPORTS, "/reports")


def require_report_group(group: ReportGroup) -> params.Depends:
    async def load_scope(
        query: Annotated[ReportQuery, Query()], session: DatabaseSession, access: MemberAccess
    ) -> ReportScope:
        return await load_report_scope(session, access, group, query)

    return params.Depends(load_scope)


@router.get("/revenue")
async def get_revenue_report(
    session: DatabaseSession,
    scope: Annotated[ReportScope, require_report_group(ReportGroup.REVENUE)],
) -> RevenueReport:
    return await revenue.get_revenue_report(session, scope)


@router.get("/appointments")
async def get_appointments_report(
    session: DatabaseSession,
    scope: Annotated[ReportScope, require_report_group(ReportGroup.APPOINTMENTS)],
) -> AppointmentsReport:
    return await appointments.get_appointments_report(session, scope)


@router.get("/performance")
async def get_performance_report(
    session: DatabaseSession,
    scope: Annotated[ReportScope, require_report_group(ReportGroup.PERFORMANCE)],
) -> PerformanceReport:
    return await performance.get_performance_report(session, scope)


@router.get("/attendance")
async def get_attendance_report(
    session: DatabaseSession,
    scope: Annotated[ReportScope, require_report_group(ReportGroup.ATTENDANCE)],
) -> AttendanceReport:
    return await attendance.get_attendance_report(session, scope)
