"""Each export needs `data_export` and the access that reading its data needs.

They are POST routes because each one writes an audit entry.
"""

from typing import Annotated

from fastapi import Query, Response

from app.api.dependencies import CheckoutAccess, DatabaseSession, MemberAccess, require_permission
from app.api.routes.attendance.punches import TeamAccess
from app.api.routes.customers.customers import CustomersAccess
from app.api.routes.payroll.settlements import LockAccess
from app.api.routing import create_branch_router
from app.rules.permissions import Permission, ReportGroup
from app.schemas.common import Month
from app.schemas.events import Topic
from app.schemas.orders import OrderFilter
from app.schemas.reports import ReportQuery
from app.services.exports import attendance, customers, orders, payroll, prepaid, reports

router = create_branch_router(
    Topic.REPORTS, "/exports", [require_permission(Permission.DATA_EXPORT)]
)


class WorkbookResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


@router.post("/customers", response_class=WorkbookResponse)
async def export_customers(
    session: DatabaseSession, access: CustomersAccess, is_own: bool = False
) -> Response:
    return WorkbookResponse(await customers.export_customers(session, access, is_own=is_own))


@router.post("/orders", response_class=WorkbookResponse)
async def export_orders(
    query: Annotated[OrderFilter, Query()], session: DatabaseSession, access: CheckoutAccess
) -> Response:
    return WorkbookResponse(await orders.export_orders(session, access, query))


@router.post("/attendance/{month}", response_class=WorkbookResponse)
async def export_attendance(month: Month, session: DatabaseSession, access: TeamAccess) -> Response:
    return WorkbookResponse(await attendance.export_attendance(session, access, month))


@router.post("/payroll/{month}", response_class=WorkbookResponse)
async def export_payroll(month: Month, session: DatabaseSession, access: LockAccess) -> Response:
    access.require_permission(Permission.SALARIES_MANAGE)
    return WorkbookResponse(await payroll.export_payroll(session, access, month))


@router.post("/prepaid", response_class=WorkbookResponse)
async def export_prepaid_report(session: DatabaseSession, access: CustomersAccess) -> Response:
    return WorkbookResponse(await prepaid.export_prepaid_report(session, access))


@router.post("/reports/{group}", response_class=WorkbookResponse)
async def export_report(
    group: ReportGroup,
    query: Annotated[ReportQuery, Query()],
    session: DatabaseSession,
    access: MemberAccess,
) -> Response:
    return WorkbookResponse(await reports.export_report(session, access, group, query))
