from functools import partial
from uuid import uuid4

from app.rules.appointment_status import AppointmentStatus
from app.rules.permissions import Module, Permission
from tests.api.access.records import (
    APPOINTMENT_ID,
    CUSTOMER_ID,
    EMPLOYEE_ID,
    RESOURCE_ID,
    SERVICE_ID,
)
from tests.api.access.table import Level, RecordId, RouteCase
from tests.support.appointments import create_appointment
from tests.support.server import DEFAULT_DATE, get_instant

STARTED_ID = RecordId("appointment", Level.BRANCH, partial(create_appointment, time="07:00"))
CANCELLED_ID = RecordId(
    "appointment", Level.BRANCH, partial(create_appointment, status=AppointmentStatus.CANCELLED)
)

POSITION = {"staff_id": EMPLOYEE_ID, "resource_id": RESOURCE_ID, "start_at": get_instant("14:00")}
FIELDS = POSITION | {"customer_id": CUSTOMER_ID, "service_id": SERVICE_ID, "notes": ""}
PATH = {"appointment_id": APPOINTMENT_ID}

define_case = partial(
    RouteCase, requirement=Permission.APPOINTMENTS_OWN, module=Module.APPOINTMENTS
)

CASES = [
    define_case("get_day_schedule", query={"date": DEFAULT_DATE}),
    define_case("list_bookable_staff"),
    define_case(
        "list_open_slots",
        query={
            "date": DEFAULT_DATE,
            "service_id": SERVICE_ID,
            "staff_id": EMPLOYEE_ID,
            "resource_id": RESOURCE_ID,
            "appointment_id": APPOINTMENT_ID,
        },
    ),
    define_case(
        "get_slot_conflict",
        query=POSITION | {"service_id": SERVICE_ID, "appointment_id": APPOINTMENT_ID},
    ),
    define_case("create_appointment", body=FIELDS | {"idempotency_key": uuid4()}),
    define_case("get_appointment", path=PATH),
    define_case("update_appointment", path=PATH, body=FIELDS | {"version": 1}),
    define_case("move_appointment", path=PATH, body=POSITION | {"version": 1}),
    define_case("cancel_appointment", requirement=Permission.APPOINTMENTS_CANCEL, path=PATH),
    define_case("mark_no_show", path={"appointment_id": STARTED_ID}),
    define_case("complete_appointment", path={"appointment_id": STARTED_ID}),
    define_case("restore_appointment", path={"appointment_id": CANCELLED_ID}),
]
