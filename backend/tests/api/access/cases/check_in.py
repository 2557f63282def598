from functools import partial

from app.rules.appointment_status import AppointmentStatus
from app.rules.permissions import Module, Permission
from tests.api.access.table import Level, RecordId, RouteCase
from tests.support.appointments import create_appointment

create_due_appointment = partial(create_appointment, time="08:30")

DUE_ID = RecordId("appointment", Level.BRANCH, create_due_appointment)
DUE_CODE = RecordId(
    "code", Level.BRAND, create_due_appointment, "check_in_code", "code_not_recognized"
)
CHECKED_IN_ID = RecordId(
    "appointment", Level.BRANCH, partial(create_appointment, status=AppointmentStatus.CHECKED_IN)
)

define_case = partial(
    RouteCase, requirement=Permission.APPOINTMENTS_CHECK_IN, module=Module.APPOINTMENTS
)

CASES = [
    define_case("check_in_by_code", body={"code": DUE_CODE}),
    define_case("check_in_appointment", path={"appointment_id": DUE_ID}),
    define_case("undo_check_in", path={"appointment_id": CHECKED_IN_ID}),
]
