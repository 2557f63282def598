from uuid import uuid4

from tests.support.server import DEFAULT_DATE, get_instant


def build_preview_query(staff_id, start_time="00:00"):
    return {
        "staff_id": staff_id,
        "start_at": get_instant(start_time).isoformat(),
        "end_at": get_instant("23:59").isoformat(),
    }


def build_leave_reassignment_body(staff_id, **overrides):
    return {
        "idempotency_key": uuid4(),
        "staff_id": staff_id,
        "first_date": DEFAULT_DATE,
        "last_date": DEFAULT_DATE,
        "leave_type_id": None,
        "reassignments": [],
        "customer_message": "",
    } | overrides


def build_class_reassignment(class_session, staff):
    """`staff=None` cancels."""
    return {"class_session_id": class_session.id, "version": 1, "staff_id": staff and staff.id}
