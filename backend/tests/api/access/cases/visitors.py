from dataclasses import replace
from functools import partial
from types import SimpleNamespace
from uuid import uuid4

from app.rules.permissions import Module, Permission
from tests.api.access.records import CLASS_SESSION_ID, EMPLOYEE_ID, SERVICE_ID
from tests.api.access.table import Audience, Level, RecordId, RouteCase
from tests.support.catalog import create_service
from tests.support.classes import create_class_service
from tests.support.organization import create_employee
from tests.support.server import DEFAULT_DATE, get_body, get_instant
from tests.support.visitors import VISITOR_PHONE, Visitor


async def get_branch_row(branch):
    return branch.row


async def create_visitor_booking(branch):
    await create_employee(branch)
    service = await create_service(branch)
    visitor = Visitor(branch.server.create_client(), branch.row.booking_code, service)
    return SimpleNamespace(**get_body(await visitor.book_slot()))


CODE_PATH = {"booking_code": RecordId("booking_code", None, get_branch_row, "booking_code")}
TOKEN_PATH = {"token": RecordId("token", None, create_visitor_booking, "token")}
CLASS_SERVICE_ID = RecordId("service", Level.BRANCH, create_class_service)
# Staff from elsewhere have no slots: see test_visitor_sees_no_slots_of_staff_from_elsewhere.
SLOTS_QUERY = {
    "service_id": SERVICE_ID,
    "staff_id": replace(EMPLOYEE_ID, level=None),
    "date": DEFAULT_DATE,
}
SELECTION = {
    "service_id": SERVICE_ID,
    "staff_id": replace(EMPLOYEE_ID, not_found_code="slot_unavailable"),
}
BOOKING_BODY = {
    "idempotency_key": uuid4(),
    "start_at": get_instant("10:00"),
    "name": "Ivy Lin",
    "phone": VISITOR_PHONE,
}
CLASS_SELECTION = {
    "service_id": CLASS_SERVICE_ID,
    "staff_id": None,
    "class_session_id": replace(
        CLASS_SESSION_ID, not_found_code="slot_unavailable", parents={"service": CLASS_SERVICE_ID}
    ),
}

define_public_case = partial(RouteCase, requirement=Audience.ANYONE, path=CODE_PATH)

CASES = [
    define_public_case("get_visitor_catalog"),
    define_public_case("list_visitor_slots", query=SLOTS_QUERY),
    define_public_case("get_visitor_contract", query={"service_id": SERVICE_ID}),
    define_public_case("create_visitor_booking", body=BOOKING_BODY | SELECTION),
    define_public_case("create_visitor_booking", body=BOOKING_BODY | CLASS_SELECTION),
    define_public_case("get_visitor_booking", path=TOKEN_PATH),
    define_public_case("cancel_visitor_booking", path=TOKEN_PATH),
    define_public_case("get_calendar_file", path=TOKEN_PATH),
    RouteCase("get_booking_settings", Audience.BRANCH_MEMBER, Module.VISITOR_BOOKING),
    RouteCase("regenerate_booking_code", Permission.SETTINGS_EDIT, Module.VISITOR_BOOKING),
    RouteCase(
        "update_booking_settings",
        Permission.SETTINGS_EDIT,
        Module.VISITOR_BOOKING,
        body={"slot_interval_minutes": 15, "booking_window_days": 30},
    ),
]
