from app.rules.permissions import Module, Permission
from tests.api.access.cases.attendance import LEAVE_TYPE_ID
from tests.api.access.records import EMPLOYEE_ID, REASSIGNMENTS
from tests.api.access.table import RouteCase
from tests.support.leave_reassignments import build_leave_reassignment_body, build_preview_query

QUERY = build_preview_query(EMPLOYEE_ID)
BODY = build_leave_reassignment_body(EMPLOYEE_ID, leave_type_id=LEAVE_TYPE_ID)

CASES = [
    RouteCase(
        "preview_leave_reassignment", Permission.APPOINTMENTS_ALL, Module.APPOINTMENTS, query=QUERY
    ),
    *(
        RouteCase(
            "apply_leave_reassignment",
            Permission.APPOINTMENTS_ALL,
            Module.APPOINTMENTS,
            body=BODY | {"reassignments": [reassignment]},
        )
        for reassignment in REASSIGNMENTS
    ),
    RouteCase(
        "apply_leave_reassignment", Permission.REQUESTS_APPROVE, Module.ATTENDANCE, body=BODY
    ),
]
