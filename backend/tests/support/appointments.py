from datetime import timedelta
from uuid import uuid4

from app.models.appointments import Appointment
from tests.support.catalog import create_service
from tests.support.customers import create_customer
from tests.support.organization import create_employee
from tests.support.server import DEFAULT_DATE, get_body, get_instant


async def create_appointment(
    branch, time="10:00", date=DEFAULT_DATE, *, staff=None, service=None, customer=None, **values
):
    """Insert an appointment without any check. Records that are not given are created."""
    service = service or await create_service(branch)
    start_at = get_instant(time, date, branch.row.timezone)
    appointment = Appointment(
        branch_id=branch.id,
        customer_id=(customer or await create_customer(branch)).id,
        service_id=service.id,
        staff_id=(staff or await create_employee(branch)).id,
        start_at=start_at,
        end_at=start_at + timedelta(minutes=service.duration_minutes),
        created_at=branch.server.now,
        **{"price": service.price} | values,
    )
    return await branch.server.insert_row(appointment)


def build_booking_body(customer, service, staff, start_at, **overrides):
    return {
        "idempotency_key": uuid4(),
        "customer_id": customer.id,
        "service_id": service.id,
        "staff_id": staff.id,
        "resource_id": None,
        "start_at": start_at,
        "notes": "",
    } | overrides


async def get_appointment(client, appointment_id):
    return get_body(await client.get(f"/appointments/{appointment_id}"))


async def get_day_schedule(client, date=DEFAULT_DATE):
    return get_body(await client.get("/schedule", params={"date": date}))


async def list_open_slots(client, service, date=DEFAULT_DATE, **params):
    params = {"date": date, "service_id": service.id} | params
    return get_body(await client.get("/open-slots", params=params))
