from functools import partial
from uuid import uuid4

from app.rules.permissions import Permission
from tests.api.access.cases.appointments import POSITION, define_case
from tests.api.access.records import CLASS_SESSION_ID, CUSTOMER_ID, EMPLOYEE_ID
from tests.api.access.table import Level, RecordId
from tests.support.classes import (
    create_class_service,
    create_class_session,
    create_seat,
    create_waitlist_entry,
)
from tests.support.server import DEFAULT_DATE

CLASS_SERVICE = {"service_id": RecordId("service", Level.BRANCH, create_class_service)}
CLASS_SESSION = {"class_session_id": CLASS_SESSION_ID}
ENTRY_PATH = {"entry_id": RecordId("waitlist_entry", Level.BRANCH, create_waitlist_entry)}
STARTED_CLASS_ID = RecordId(
    "class_session", Level.BRANCH, partial(create_class_session, time="07:00")
)
SEAT_ID = RecordId("seat", Level.BRANCH, create_seat, parents={"class_session": STARTED_CLASS_ID})

IDEMPOTENCY_KEY = {"idempotency_key": uuid4()}
FIELDS = POSITION | {"capacity": 12}

CASES = [
    define_case(
        "list_schedule_entries", query={"first_date": DEFAULT_DATE, "staff_ids": [EMPLOYEE_ID]}
    ),
    define_case("list_open_slots", query={"date": DEFAULT_DATE} | CLASS_SERVICE | CLASS_SESSION),
    define_case("get_slot_conflict", query=POSITION | CLASS_SERVICE | CLASS_SESSION),
    define_case(
        "create_class_sessions",
        body=FIELDS | CLASS_SERVICE | IDEMPOTENCY_KEY | {"repeat_week_count": 1},
    ),
    define_case("get_class_session", path=CLASS_SESSION),
    define_case("update_class_session", path=CLASS_SESSION, body=FIELDS | {"version": 1}),
    define_case(
        "cancel_class_session",
        requirement=Permission.APPOINTMENTS_CANCEL,
        path=CLASS_SESSION,
        body={"version": 1},
    ),
    define_case(
        "complete_class_session",
        path={"class_session_id": STARTED_CLASS_ID},
        body={"attended_seat_ids": [SEAT_ID]},
    ),
    define_case(
        "enroll_customer", path=CLASS_SESSION, body={"customer_id": CUSTOMER_ID} | IDEMPOTENCY_KEY
    ),
    define_case("promote_waitlist_entry", path=ENTRY_PATH),
    define_case(
        "withdraw_waitlist_entry", requirement=Permission.APPOINTMENTS_CANCEL, path=ENTRY_PATH
    ),
]
