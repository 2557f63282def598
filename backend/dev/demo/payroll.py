"""Pay terms. At Riverside, the month before last is locked and last month awaits confirmation."""

from decimal import Decimal

from sqlalchemy import update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.payroll import PayTerms, Settlement
from app.rules.local_time import get_instant, get_month
from app.services.auth.access import load_access_by_branch
from app.services.payroll.settlements import lock_month, send_payslips
from dev.demo.attendance import WORKING_WEEKDAYS, get_month_start
from dev.demo.business import DEMO_TIMEZONE, DemoBusiness
from dev.demo.staff import OWNER

SALARIES = {"mia": 52000, "ravi": 50000, "jonas": 42000, "dana": 34000, "theo": 28000}
DEFAULT_SALARY = 38000
CONFIRMED_USERNAMES = ["dana", "priya", "theo"]


async def seed_payroll(session: AsyncSession, demo: DemoBusiness) -> None:
    earlier_month_start = get_month_start(demo, months_back=2)
    last_month_start = get_month_start(demo, months_back=1)
    session.add_all(
        PayTerms(
            employee_id=employee.id,
            first_month=get_month(earlier_month_start),
            currency="TWD",
            monthly_salary=Decimal(f"{SALARIES.get(username, DEFAULT_SALARY)}.00"),
            hourly_overtime_rate=Decimal("300.00"),
            working_weekdays=WORKING_WEEKDAYS,
            minutes_per_day=8 * 60,
        )
        for username, employee in demo.employees.items()
        if username != OWNER.username
    )

    riverside = demo.branches["Riverside"]
    owner_id = demo.employees[OWNER.username].id
    for settle_month, month_start, settlement_date in [
        (lock_month, earlier_month_start, last_month_start),
        (send_payslips, last_month_start, get_month_start(demo, months_back=0)),
    ]:
        settled_at = min(get_instant(settlement_date, 9 * 60, DEMO_TIMEZONE), demo.now)
        access_by_branch = await load_access_by_branch(session, owner_id, settled_at)
        await settle_month(session, access_by_branch[riverside.branch.id], get_month(month_start))

    employee_id = col(Settlement.employee_id)
    confirmed_ids = [demo.employees[username].id for username in CONFIRMED_USERNAMES]
    await session.exec(
        update(Settlement)
        .where(
            employee_id.in_([employee.id for employee in riverside.home_staff]),
            col(Settlement.is_locked) | employee_id.in_(confirmed_ids),
        )
        .values(confirmed_at=demo.now)
    )
