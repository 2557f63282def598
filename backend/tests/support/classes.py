from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4
from zoneinfo import ZoneInfo

from app.models.classes import ClassSession, WaitlistEntry
from app.rules.local_time import format_local_time
from tests.support.appointments import create_appointment, get_appointment
from tests.support.catalog import create_service
from tests.support.customers import create_customer
from tests.support.messaging import list_messages
from tests.support.organization import create_employee
from tests.support.sales import CASH, check_out_visit
from tests.support.server import DEFAULT_DATE, get_body, get_instant


async def create_class_service(branch, **values):
    return await create_service(branch, **{"name": "Mat Pilates", "class_capacity": 12} | values)


async def create_class_session(
    branch, time="10:00", date=DEFAULT_DATE, *, staff=None, service=None, capacity=2, **values
):
    """Insert a session without any check. Records that are not given are created."""
    start_at = get_instant(time, date)
    class_session = ClassSession(
        branch_id=branch.id,
        service_id=(service or await create_class_service(branch)).id,
        staff_id=(staff or await create_employee(branch)).id,
        start_at=start_at,
        end_at=start_at + timedelta(hours=1),
        capacity=capacity,
        created_at=branch.server.now,
        **values,
    )
    return await branch.server.insert_row(class_session)


async def create_seat(branch, class_session=None):
    """Insert a seat without any check."""
    class_session = class_session or await create_class_session(branch)
    time = format_local_time(class_session.start_at, ZoneInfo(branch.row.timezone))
    return await create_appointment(branch, time, class_session_id=class_session.id)


async def create_waitlist_entry(branch):
    """Insert an entry for a session that has free seats."""
    entry = WaitlistEntry(
        class_session_id=(await create_class_session(branch)).id,
        customer_id=(await create_customer(branch)).id,
        created_at=branch.server.now,
    )
    return await branch.server.insert_row(entry)


def build_class_body(service, staff, time="10:00", date=DEFAULT_DATE, **overrides):
    return {
        "idempotency_key": uuid4(),
        "service_id": service.id,
        "staff_id": staff.id,
        "resource_id": None,
        "start_at": get_instant(time, date),
        "capacity": 12,
        "repeat_week_count": 0,
    } | overrides


async def enroll_customer(client, class_session, customer, **overrides):
    body = {"idempotency_key": uuid4(), "customer_id": customer.id} | overrides
    return await client.post(f"/class-sessions/{class_session.id}/enrollments", json=body)


async def enroll_new_customers(branch, class_session, *names):
    """Fill the seats and then the waitlist. Return the roster's seats, which are in name order."""
    for name in names:
        customer = await create_customer(branch, name)
        response = await enroll_customer(
            branch.owner.client, class_session, customer, should_join_waitlist=True
        )
    return get_body(response)["seats"]


async def get_roster(client, class_session):
    return get_body(await client.get(f"/class-sessions/{class_session.id}"))


async def list_booked_names(client, class_session):
    seats = (await get_roster(client, class_session))["seats"]
    return [seat["customer_name"] for seat in seats if seat["status"] == "booked"]


async def list_waiting_names(client, class_session):
    return [
        entry["customer_name"] for entry in (await get_roster(client, class_session))["waitlist"]
    ]


async def update_class(client, class_session, **changes):
    body = class_session.model_dump() | changes
    return await client.put(f"/class-sessions/{class_session.id}", json=body)


async def cancel_class(client, class_session_id, **overrides):
    body = {"version": 1} | overrides
    return await client.post(f"/class-sessions/{class_session_id}/cancel", json=body)


async def change_seat(client, seat, action):
    return await client.post(f"/appointments/{seat['id']}/{action}")


async def check_out_seat(client, seat, payment=CASH):
    appointment = SimpleNamespace(**await get_appointment(client, seat["id"]))
    return get_body(await check_out_visit(client, appointment, payment))


async def list_message_recipients(client, kind):
    messages = await list_messages(client)
    return sorted(message["customer_name"] for message in messages if message["kind"] == kind)
