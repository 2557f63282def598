from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from app.api.dependencies import DatabaseSession, MemberAccess, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.common import Month
from app.schemas.events import Topic
from app.schemas.payroll import BranchSettlementResponse, PayslipConfirmation, PayslipResponse
from app.schemas.punches import AuditedChangeRequest
from app.services.context import BranchAccess
from app.services.payroll import payslips, settlements

router = create_branch_router(Topic.PAYROLL)

PayslipAccess = Annotated[BranchAccess, require_permission(Permission.PAYSLIPS_OWN, Module.PAYROLL)]
LockAccess = Annotated[
    BranchAccess, require_permission(Permission.SETTLEMENTS_LOCK, Module.PAYROLL)
]
UnlockAccess = Annotated[
    BranchAccess, require_permission(Permission.SETTLEMENTS_UNLOCK, Module.PAYROLL)
]


@router.get("/employees/{employee_id}/payslips/{month}")
async def get_payslip(
    employee_id: UUID, month: Month, session: DatabaseSession, access: MemberAccess
) -> PayslipResponse:
    """Requires `payslips_own` for the caller, and otherwise `salaries_manage`."""
    access.require_module(Module.PAYROLL)
    return await payslips.get_payslip(session, access, employee_id, month)


@router.post("/payslips/{month}/confirmation", status_code=HTTPStatus.NO_CONTENT)
async def confirm_payslip(
    month: Month, body: PayslipConfirmation, session: DatabaseSession, access: PayslipAccess
) -> None:
    await payslips.confirm_payslip(session, access, month, body.version)


@router.get("/settlements/{month}")
async def get_branch_settlement(
    month: Month, session: DatabaseSession, access: LockAccess
) -> BranchSettlementResponse:
    return await settlements.get_branch_settlement(session, access, month)


@router.post("/settlements/{month}/send", status_code=HTTPStatus.NO_CONTENT)
async def send_payslips(month: Month, session: DatabaseSession, access: LockAccess) -> None:
    await settlements.send_payslips(session, access, month)


@router.post("/settlements/{month}/lock", status_code=HTTPStatus.NO_CONTENT)
async def lock_month(month: Month, session: DatabaseSession, access: LockAccess) -> None:
    await settlements.lock_month(session, access, month)


@router.post("/settlements/{month}/unlock", status_code=HTTPStatus.NO_CONTENT)
async def unlock_month(
    month: Month, body: AuditedChangeRequest, session: DatabaseSession, access: UnlockAccess
) -> None:
    await settlements.unlock_month(session, access, month, body.reason)
