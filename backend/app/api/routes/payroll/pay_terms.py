from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from app.api.dependencies import DatabaseSession, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.common import Month
from app.schemas.events import Topic
from app.schemas.payroll import PayTermsRequest, PayTermsResponse
from app.services.context import BranchAccess
from app.services.payroll import pay_terms

router = create_branch_router(Topic.PAYROLL, "/employees/{employee_id}/pay-terms")

SalaryAccess = Annotated[
    BranchAccess, require_permission(Permission.SALARIES_MANAGE, Module.PAYROLL)
]


@router.get("")
async def list_pay_terms(
    employee_id: UUID, session: DatabaseSession, access: SalaryAccess
) -> list[PayTermsResponse]:
    return await pay_terms.list_pay_terms(session, access, employee_id)


@router.put("/{first_month}")
async def save_pay_terms(
    employee_id: UUID,
    first_month: Month,
    body: PayTermsRequest,
    session: DatabaseSession,
    access: SalaryAccess,
) -> PayTermsResponse:
    return await pay_terms.save_pay_terms(session, access, employee_id, first_month, body)


@router.delete("/{first_month}", status_code=HTTPStatus.NO_CONTENT)
async def remove_pay_terms(
    employee_id: UUID, first_month: Month, session: DatabaseSession, access: SalaryAccess
) -> None:
    await pay_terms.remove_pay_terms(session, access, employee_id, first_month)
