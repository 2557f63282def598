from dataclasses import dataclass
from uuid import uuid4

from sqlmodel import select

from app.models.appointments import Appointment
from app.models.catalog import ServiceItem
from app.models.customers import Customer
from tests.support.server import DEFAULT_DATE, ApiClient, get_instant

VISITOR_PHONE = "+886900123456"


@dataclass
class Visitor:
    """A person without a login who books `service` with a branch's booking code."""

    client: ApiClient
    booking_code: str
    service: ServiceItem

    async def get_catalog(self):
        return await self.client.get(f"/public/branches/{self.booking_code}")

    async def list_slots(self, date=DEFAULT_DATE, **params):
        params = {"service_id": self.service.id, "date": date} | params
        return await self.client.get(
            f"/public/branches/{self.booking_code}/open-slots", params=params
        )

    async def book_slot(self, time="10:00", date=DEFAULT_DATE, **overrides):
        body = {
            "idempotency_key": uuid4(),
            "service_id": self.service.id,
            "staff_id": None,
            "start_at": get_instant(time, date),
            "name": "Ivy Lin",
            "phone": VISITOR_PHONE,
        } | overrides
        return await self.client.post(f"/public/branches/{self.booking_code}/bookings", json=body)

    async def get_booking(self, booking):
        return await self.client.get(f"/public/bookings/{booking['token']}")

    async def get_calendar_file(self, booking):
        return await self.client.get(f"/public/bookings/{booking['token']}/booking.ics")

    async def cancel_booking(self, booking):
        return await self.client.post(f"/public/bookings/{booking['token']}/cancel")


async def open_page(visitor, **params):
    return await visitor.client.get(f"/book/{visitor.booking_code}", params=params)


async def submit_form(visitor, time="10:00", **overrides):
    return await visitor.client.post(
        f"/book/{visitor.booking_code}",
        params={"service_id": visitor.service.id, "start_at": get_instant(time).isoformat()},
        data={"idempotency_key": uuid4(), "name": "Ivy Lin", "phone": "0900123456"} | overrides,
        follow_redirects=True,
    )


async def list_stored_appointments(branch):
    statement = select(Appointment).where(Appointment.branch_id == branch.id)
    return await branch.server.fetch_all(statement.order_by(Appointment.id))


async def list_stored_customers(branch):
    return await branch.server.fetch_all(
        select(Customer).where(Customer.brand_id == branch.brand.id)
    )
