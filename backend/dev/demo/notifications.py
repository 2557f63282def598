from datetime import timedelta

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.notifications import Notification
from app.models.organization import Brand, Employee
from app.rules.appointment_status import AppointmentSource, AppointmentStatus
from app.rules.local_time import format_local_time, get_instant, get_local_date
from app.rules.notifications import LinkTarget, NotificationKind
from app.services.auth.branch_context import BRANCH_CONTEXT_QUERY, build_branch_context
from app.services.notifications.day_summary import send_day_summary
from app.services.queries import fetch_rows
from dev.demo.business import DEMO_TIMEZONE, DemoBranch, DemoBusiness

# Each coach's inbox: the kind, the status and source of its appointment, and its age in minutes.
INBOX_PLAN = [
    (
        NotificationKind.APPOINTMENT_BOOKED_BY_VISITOR,
        AppointmentStatus.BOOKED,
        AppointmentSource.VISITOR,
        12,
    ),
    (
        NotificationKind.APPOINTMENT_CHECKED_IN,
        AppointmentStatus.CHECKED_IN,
        AppointmentSource.STAFF,
        48,
    ),
    (NotificationKind.APPOINTMENT_MOVED, AppointmentStatus.BOOKED, AppointmentSource.STAFF, 95),
    (
        NotificationKind.APPOINTMENT_BOOKED,
        AppointmentStatus.COMPLETED,
        AppointmentSource.STAFF,
        1190,
    ),
    (
        NotificationKind.APPOINTMENT_CANCELLED,
        AppointmentStatus.CANCELLED,
        AppointmentSource.STAFF,
        10_000,
    ),
]
UNREAD_AGE = timedelta(hours=1)


async def seed_notifications(session: AsyncSession, demo: DemoBusiness) -> None:
    for demo_branch in demo.branches.values():
        for employee in demo_branch.home_staff:
            session.add_all(_build_inbox(demo, demo_branch, employee))

    yesterday = demo.today - timedelta(days=1)
    sent_at = get_instant(yesterday, 21 * 60, DEMO_TIMEZONE)
    statement = BRANCH_CONTEXT_QUERY.where(col(Brand.organization_id) == demo.organization.id)
    for row in await fetch_rows(session, statement):
        await send_day_summary(session, build_branch_context(row, sent_at), yesterday)


def _build_inbox(
    demo: DemoBusiness, demo_branch: DemoBranch, employee: Employee
) -> list[Notification]:
    customer_names = {customer.id: customer.name for customer in demo_branch.customers}
    service_names = {service.id: service.name for service in demo_branch.services}
    notifications = []
    for kind, status, source, age_minutes in INBOX_PLAN:
        created_at = demo.now - timedelta(minutes=age_minutes)
        candidates = [
            appointment
            for appointment in demo_branch.appointments
            if (appointment.staff_id, appointment.status, appointment.source)
            == (employee.id, status, source)
            and appointment.end_at > created_at
        ]
        if not candidates:
            continue
        appointment = min(candidates, key=lambda candidate: candidate.start_at)
        notifications.append(
            Notification(
                user_id=employee.user_id,
                employee_id=employee.id,
                branch_id=appointment.branch_id,
                kind=kind,
                params={
                    "customer_name": customer_names[appointment.customer_id],
                    "service_name": service_names[appointment.service_id],
                    "date": get_local_date(appointment.start_at, DEMO_TIMEZONE).isoformat(),
                    "time": format_local_time(appointment.start_at, DEMO_TIMEZONE),
                },
                link={"target": LinkTarget.APPOINTMENT, "record_id": str(appointment.id)},
                customer_id=appointment.customer_id,
                is_read=demo.now - created_at > UNREAD_AGE,
                created_at=created_at,
            )
        )
    return notifications
