from sqlmodel.ext.asyncio.session import AsyncSession

from app.rules.appointment_status import AppointmentSource
from app.rules.codes import generate_link_token
from dev.demo.business import DemoBusiness

# One booking in this many is made by a relative, with the customer's phone number.
RELATIVE_INTERVAL = 5


async def seed_visitor_bookings(_session: AsyncSession, demo: DemoBusiness) -> None:
    """Give each upcoming visitor booking its typed name and private link."""
    for demo_branch in demo.branches.values():
        customer_names = {customer.id: customer.name for customer in demo_branch.customers}
        bookings = [
            appointment
            for appointment in demo_branch.appointments
            if appointment.source == AppointmentSource.VISITOR and appointment.start_at > demo.now
        ]
        for number, appointment in enumerate(bookings, start=1):
            name = customer_names[appointment.customer_id]
            is_relative = number % RELATIVE_INTERVAL == 0
            appointment.visitor_name = f"Robin {name.split()[-1]}" if is_relative else name
            appointment.visitor_token = generate_link_token()
