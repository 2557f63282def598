from app.models.payroll import Settlement
from app.rules.permissions import Module, Permission
from tests.api.access.table import Level, RecordId, RouteCase
from tests.support.attendance import MARCH, build_pay_terms_body, create_paid_employee


async def create_owner_settlement(branch):
    settlement = Settlement(employee_id=branch.owner.id, month=MARCH, calculation={})
    return await branch.server.insert_row(settlement)


def define_case(operation_id, permission, path, body=None):
    return RouteCase(operation_id, permission, Module.PAYROLL, path=path, body=body)


EMPLOYEE_PATH = {"employee_id": RecordId("employee", Level.BRANCH, create_paid_employee)}
TERMS_PATH = EMPLOYEE_PATH | {"first_month": "2026-01"}
MONTH_PATH = {"month": MARCH}
OWN_MONTH = RecordId("settlement", Level.ORGANIZATION, create_owner_settlement, attribute="month")

CASES = [
    define_case("list_pay_terms", Permission.SALARIES_MANAGE, EMPLOYEE_PATH),
    define_case("save_pay_terms", Permission.SALARIES_MANAGE, TERMS_PATH, build_pay_terms_body()),
    define_case("remove_pay_terms", Permission.SALARIES_MANAGE, TERMS_PATH),
    define_case("get_payslip", Permission.SALARIES_MANAGE, EMPLOYEE_PATH | MONTH_PATH),
    define_case("confirm_payslip", Permission.PAYSLIPS_OWN, {"month": OWN_MONTH}, {"version": 1}),
    define_case("get_branch_settlement", Permission.SETTLEMENTS_LOCK, MONTH_PATH),
    define_case("send_payslips", Permission.SETTLEMENTS_LOCK, MONTH_PATH),
    define_case("lock_month", Permission.SETTLEMENTS_LOCK, MONTH_PATH),
    define_case("unlock_month", Permission.SETTLEMENTS_UNLOCK, MONTH_PATH, {"reason": "Mistake"}),
]
