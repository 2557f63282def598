"""A customer's appointments."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import IS_PAYMENT_OUTSTANDING, Appointment
from app.rules.appointment_status import OPEN_STATUSES
from app.schemas.appointments import AppointmentSummary
from app.schemas.common import Page
from app.schemas.customers import AppointmentSubset, CustomerAppointmentsQuery
from app.services.appointments.reads import EARLIEST_START_FIRST, LATEST_START_FIRST, SUMMARY_QUERY
from app.services.appointments.scope import build_appointment_scope
from app.services.context import BranchAccess
from app.services.customers.scope import load_unlocked_customer
from app.services.pagination import fetch_page


async def list_customer_appointments(
    session: AsyncSession, access: BranchAccess, customer_id: UUID, query: CustomerAppointmentsQuery
) -> Page[AppointmentSummary]:
    customer = await load_unlocked_customer(session, access, customer_id)
    statement = SUMMARY_QUERY.where(
        col(Appointment.customer_id) == customer.id, build_appointment_scope(access)
    )
    if query.subset == AppointmentSubset.UPCOMING:
        statement = statement.where(
            col(Appointment.status).in_(OPEN_STATUSES), col(Appointment.end_at) > access.now
        )
    elif query.subset == AppointmentSubset.UNPAID:
        statement = statement.where(IS_PAYMENT_OUTSTANDING)
    sort_key = EARLIEST_START_FIRST if query.subset else LATEST_START_FIRST
    return await fetch_page(session, AppointmentSummary, statement, sort_key, query)
