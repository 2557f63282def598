from uuid import uuid4

from app.rules.permissions import Module, Permission
from tests.api.access.records import EMPLOYEE_ID
from tests.api.access.table import Level, RecordId, RouteCase
from tests.support.attendance import (
    MARCH,
    build_clock_body,
    build_manual_punch_body,
    create_leave_type,
    create_overtime_request,
    create_punch,
)
from tests.support.server import DEFAULT_DATE


async def get_branch(branch):
    return branch


def define_case(operation_id, permission, **request_parts):
    return RouteCase(operation_id, permission, Module.ATTENDANCE, **request_parts)


# The caller reaches their own records from every branch of their organization.
OWN_PUNCH_ID = RecordId(
    "punch", Level.ORGANIZATION, lambda branch: create_punch(branch, branch.owner)
)
OWN_REQUEST_ID = RecordId(
    "request", Level.ORGANIZATION, lambda branch: create_overtime_request(branch, branch.owner)
)
LEAVE_TYPE_ID = RecordId("leave_type", Level.BRAND, create_leave_type)

EMPLOYEE_PATH = {"employee_id": EMPLOYEE_ID}
MONTH_PATH = {"month": MARCH}
PUNCH_PATH = {"punch_id": RecordId("punch", Level.BRANCH, create_punch)}
REQUEST_PATH = {"request_id": RecordId("request", Level.BRANCH, create_overtime_request)}
LEAVE_TYPE_PATH = {"leave_type_id": LEAVE_TYPE_ID}

PUNCH = build_manual_punch_body("slot1", "07:30")
SUBMISSION = {"idempotency_key": uuid4(), "reason": "Reason"}
LEAVE = {"leave_type_id": LEAVE_TYPE_ID, "first_date": DEFAULT_DATE, "last_date": DEFAULT_DATE}
OVERTIME = {"work_date": DEFAULT_DATE, "minutes": 60}
DECISION = {"status": "approved", "note": ""}
LEAVE_TYPE = {"name": "Study leave", "paid_percent": 25}
EMPLOYMENT = {
    "hire_date": "2026-02-01",
    "clock_mode": 6,
    "home_branch_id": RecordId("branch", Level.BRANCH, get_branch),
}

CASES = [
    define_case("get_clock", Permission.PUNCHES_OWN),
    define_case("record_punch", Permission.PUNCHES_OWN, body=build_clock_body("slot1", "08:00")),
    define_case("list_team_attendance", Permission.PUNCHES_EDIT, path=MONTH_PATH),
    define_case("get_attendance_month", Permission.PUNCHES_EDIT, path=EMPLOYEE_PATH | MONTH_PATH),
    define_case("add_punch", Permission.PUNCHES_EDIT, path=EMPLOYEE_PATH, body=PUNCH),
    define_case("update_punch", Permission.PUNCHES_EDIT, path=PUNCH_PATH, body=PUNCH),
    define_case("remove_punch", Permission.PUNCHES_EDIT, path=PUNCH_PATH, body={"reason": "Typo"}),
    define_case("list_own_requests", Permission.REQUESTS_OWN),
    define_case("list_own_leave_types", Permission.REQUESTS_OWN),
    define_case("request_leave", Permission.REQUESTS_OWN, body=SUBMISSION | LEAVE),
    define_case("request_overtime", Permission.REQUESTS_OWN, body=SUBMISSION | OVERTIME),
    define_case(
        "request_correction", Permission.REQUESTS_OWN, body=PUNCH | {"punch_id": OWN_PUNCH_ID}
    ),
    define_case("withdraw_request", Permission.REQUESTS_OWN, path={"request_id": OWN_REQUEST_ID}),
    define_case("get_attendance_request", Permission.REQUESTS_APPROVE, path=REQUEST_PATH),
    define_case("decide_request", Permission.REQUESTS_APPROVE, path=REQUEST_PATH, body=DECISION),
    define_case("list_approvals", Permission.REQUESTS_APPROVE),
    define_case("list_approval_counts", Permission.REQUESTS_APPROVE),
    define_case("list_leave_types", Permission.SETTINGS_EDIT),
    define_case("create_leave_type", Permission.SETTINGS_EDIT, body=LEAVE_TYPE),
    define_case(
        "update_leave_type", Permission.SETTINGS_EDIT, path=LEAVE_TYPE_PATH, body=LEAVE_TYPE
    ),
    define_case("remove_leave_type", Permission.SETTINGS_EDIT, path=LEAVE_TYPE_PATH),
    RouteCase("get_employee", Permission.EMPLOYEES_EDIT, path=EMPLOYEE_PATH),
    RouteCase("update_employment", Permission.EMPLOYEES_EDIT, path=EMPLOYEE_PATH, body=EMPLOYMENT),
]
