from uuid import uuid4

from app.rules.permissions import Permission
from tests.api.access.cases.appointments import define_case
from tests.api.access.records import APPOINTMENT_ID, CUSTOMER_ID, EMPLOYEE_ID, SERVICE_ID
from tests.api.access.table import Level, RecordId, RouteCase
from tests.support.availability import create_blocked_time, create_closure
from tests.support.organization import create_employee
from tests.support.server import DEFAULT_DATE, get_instant


async def create_working_employee(branch):
    """Also moves the clock into the opening hours, where a walk-in can start."""
    branch.server.set_time(get_instant("10:00"))
    return await create_employee(branch)


WORKING_EMPLOYEE_ID = RecordId("employee", Level.BRANCH, create_working_employee)
BLOCKED_TIME_PATH = {"blocked_time_id": RecordId("blocked_time", Level.BRANCH, create_blocked_time)}
CLOSURE_PATH = {"closure_id": RecordId("closure", Level.BRANCH, create_closure)}
EMPLOYEE_PATH = {"employee_id": EMPLOYEE_ID}

IDEMPOTENCY_KEY = {"idempotency_key": uuid4()}
COPY_OPTIONS = {"appointment_ids": [APPOINTMENT_ID], "week_count": 1}
BLOCKED_TIME = {
    "staff_id": EMPLOYEE_ID,
    "start_at": get_instant("14:00"),
    "end_at": get_instant("15:00"),
    "reason": "",
}
CLOSURE = {"first_date": DEFAULT_DATE, "last_date": DEFAULT_DATE, "reason": ""}
WALK_IN = {
    "customer_id": CUSTOMER_ID,
    "customer_name": "Hana Sato",
    "service_id": SERVICE_ID,
    "staff_id": WORKING_EMPLOYEE_ID,
}

CASES = [
    define_case(
        "list_appointments",
        query={"first_date": DEFAULT_DATE, "staff_ids": [EMPLOYEE_ID], "service_id": SERVICE_ID},
    ),
    define_case("get_month_schedule", query={"date": DEFAULT_DATE, "staff_ids": [EMPLOYEE_ID]}),
    define_case("preview_copies", query=COPY_OPTIONS),
    define_case("copy_appointments", body=COPY_OPTIONS | IDEMPOTENCY_KEY),
    define_case("list_walk_in_staff", query={"service_id": SERVICE_ID}),
    define_case("create_walk_in", body=WALK_IN | IDEMPOTENCY_KEY),
    define_case(
        "get_staff_availability", requirement=Permission.EMPLOYEES_EDIT, path=EMPLOYEE_PATH
    ),
    define_case(
        "update_staff_availability",
        requirement=Permission.EMPLOYEES_EDIT,
        path=EMPLOYEE_PATH,
        body={"weekly_hours": None, "service_ids": [SERVICE_ID]},
    ),
    define_case("create_blocked_time", body=BLOCKED_TIME | IDEMPOTENCY_KEY),
    define_case("update_blocked_time", path=BLOCKED_TIME_PATH, body=BLOCKED_TIME),
    define_case("remove_blocked_time", path=BLOCKED_TIME_PATH),
    RouteCase("list_closures", Permission.SETTINGS_EDIT),
    RouteCase("create_closure", Permission.SETTINGS_EDIT, body=CLOSURE | IDEMPOTENCY_KEY),
    RouteCase("update_closure", Permission.SETTINGS_EDIT, path=CLOSURE_PATH, body=CLOSURE),
    RouteCase("remove_closure", Permission.SETTINGS_EDIT, path=CLOSURE_PATH),
]
