"""Two classes at Riverside: today one has free seats, and the other has a waitlist."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.base import generate_id
from app.models.catalog import Resource, ServiceCategory, ServiceItem
from app.models.classes import ClassSession, WaitlistEntry
from app.rules.availability import BusyKind, BusyPeriod
from app.rules.conflicts import find_conflict
from app.rules.intervals import Interval
from app.rules.local_time import get_instant, get_local_date
from app.rules.money import round_money
from app.rules.slots import build_booking
from dev.demo.appointments import FUTURE_DAY_COUNT, build_empty_calendar, choose_status
from dev.demo.business import DEMO_TIMEZONE, DemoBranch, DemoBusiness

PAST_DAY_COUNT = 7


@dataclass(frozen=True)
class DemoClass:
    """`request_count` customers ask for a seat today, and fewer on the days ahead."""

    name: str
    price: int
    coach_username: str
    start_minute: int
    capacity: int
    request_count: int


CLASSES = [
    DemoClass("Mat Pilates", 600, "jonas", 13 * 60 + 30, capacity=12, request_count=9),
    DemoClass("HIIT circuit", 500, "priya", 17 * 60, capacity=6, request_count=8),
]


async def seed_classes(session: AsyncSession, demo: DemoBusiness) -> None:
    """Runs before the appointments are seeded, which avoid the classes and store their seats."""
    demo_branch = demo.branches["Riverside"]
    category = ServiceCategory(branch_id=demo_branch.branch.id, name="Classes")
    hall = Resource(branch_id=demo_branch.branch.id, name="Main hall", capacity=1)
    session.add_all([category, hall])
    await session.flush()
    for demo_class in CLASSES:
        service = ServiceItem(
            branch_id=demo_branch.branch.id,
            category_id=category.id,
            name=demo_class.name,
            duration_minutes=60,
            price=round_money(Decimal(demo_class.price), demo_branch.brand.currency),
            class_capacity=demo_class.capacity,
        )
        demo_branch.services.append(service)
        session.add(service)
        await session.flush()
        class_sessions = _schedule_daily_sessions(demo, demo_branch, demo_class, service, hall)
        session.add_all(class_sessions)
        await session.flush()
        for class_session in class_sessions:
            session.add_all(_fill_roster(demo, demo_branch, demo_class, service, class_session))


def _schedule_daily_sessions(
    demo: DemoBusiness,
    demo_branch: DemoBranch,
    demo_class: DemoClass,
    service: ServiceItem,
    hall: Resource,
) -> list[ClassSession]:
    """Each weekday is one series."""
    coach_id = demo.employees[demo_class.coach_username].id
    calendar = build_empty_calendar(demo_branch)
    series_ids: dict[int, UUID] = defaultdict(generate_id)
    class_sessions = []
    for day_offset in range(-PAST_DAY_COUNT, FUTURE_DAY_COUNT + 1):
        local_date = demo.today + timedelta(days=day_offset)
        start_at = get_instant(local_date, demo_class.start_minute, DEMO_TIMEZONE)
        booking = build_booking(service, coach_id, start_at)
        if find_conflict(calendar, booking):
            continue
        period = BusyPeriod(BusyKind.APPOINTMENT, booking.interval)
        demo_branch.staff_calendars[coach_id].add_period(period)
        class_sessions.append(
            ClassSession(
                branch_id=service.branch_id,
                series_id=series_ids[local_date.weekday()],
                service_id=service.id,
                staff_id=coach_id,
                resource_id=hall.id,
                start_at=start_at,
                end_at=booking.interval.end,
                capacity=demo_class.capacity,
                created_at=demo.now - timedelta(days=30),
            )
        )
    return class_sessions


def _fill_roster(
    demo: DemoBusiness,
    demo_branch: DemoBranch,
    demo_class: DemoClass,
    service: ServiceItem,
    class_session: ClassSession,
) -> list[WaitlistEntry]:
    """Add the seats to `demo_branch.appointments`, and return the waitlist."""
    days_ahead = max((get_local_date(class_session.start_at, DEMO_TIMEZONE) - demo.today).days, 0)
    request_count = max(demo_class.request_count - days_ahead, 0)
    customers = demo.random.sample(demo_branch.customers, request_count)
    values: dict[str, Any] = {
        "class_session_id": class_session.id,
        "created_by_id": demo.employees["dana"].id,
        "created_at": min(class_session.start_at, demo.now) - timedelta(days=2),
    }
    demo_branch.appointments += [
        Appointment(
            **values,
            **class_session.model_dump(
                include={"branch_id", "service_id", "staff_id", "start_at", "end_at"}
            ),
            customer_id=customer.id,
            status=choose_status(demo, Interval(class_session.start_at, class_session.end_at)),
            price=service.price,
        )
        for customer in customers[: class_session.capacity]
    ]
    if class_session.start_at <= demo.now:
        return []
    return [
        WaitlistEntry(**values, customer_id=customer.id)
        for customer in customers[class_session.capacity :]
    ]
