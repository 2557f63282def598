"""Demo data around a given date: a fitness brand with three branches and a salon with one."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.base import generate_id
from app.models.organization import Organization
from app.services.auth.users import get_or_create_user_id
from dev.demo.appointments import seed_appointments
from dev.demo.attendance import seed_attendance
from dev.demo.availability import seed_availability
from dev.demo.back_office import seed_back_office
from dev.demo.branches import seed_branches
from dev.demo.business import DemoBusiness
from dev.demo.catalog import seed_catalog
from dev.demo.classes import seed_classes
from dev.demo.contracts import seed_contracts
from dev.demo.customers import seed_customers
from dev.demo.messaging import seed_messaging
from dev.demo.notifications import seed_notifications
from dev.demo.payroll import seed_payroll
from dev.demo.sales import seed_sales
from dev.demo.sales_operations import seed_sales_operations
from dev.demo.staff import OWNER, seed_staff
from dev.demo.visitors import seed_visitor_bookings


async def seed_demo_business(session: AsyncSession, email_domain: str, now: datetime) -> None:
    owner_user_id = await get_or_create_user_id(session, OWNER.get_email(email_domain), now)
    organization = Organization(creator_user_id=owner_user_id, created_at=now)
    session.add(organization)
    await session.flush()

    demo = DemoBusiness(organization, email_domain, now)
    owner_id = generate_id()
    await seed_branches(session, demo, owner_id)
    await seed_staff(session, demo, owner_id)
    for seed_area in (
        seed_catalog,
        seed_availability,
        seed_attendance,
        seed_payroll,
        seed_customers,
        seed_classes,
        seed_appointments,
        seed_messaging,
        seed_visitor_bookings,
        seed_sales,
        seed_sales_operations,
        seed_contracts,
        seed_notifications,
        seed_back_office,
    ):
        await seed_area(session, demo)
        await session.flush()
