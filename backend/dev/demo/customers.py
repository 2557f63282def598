from datetime import timedelta
from itertools import product

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.customers import Customer
from app.rules.customer_details import normalize_search_text
from dev.demo.business import DemoBusiness

GIVEN_NAMES = "Hana Olivia Sam Ben Grace Leo Noor Ivy Tom Zoë Marco Aisha Owen Lena Kai Rosa"
FAMILY_NAMES = "Sato Park Ortiz Adler Liu Martin Aziz Chen Reed Müller"
CHINESE_NAMES = ["林美玲", "陳志豪", "王雅婷", "張家瑋"]
NOTES = ["", "Prefers mornings.", "", "", "Recovering from a shoulder injury.", "", ""]
CUSTOMER_COUNTS = {"Riverside": 72, "Central": 24, "Old Town": 24, "Garden Street": 40}


async def seed_customers(session: AsyncSession, demo: DemoBusiness) -> None:
    names = [" ".join(pair) for pair in product(GIVEN_NAMES.split(), FAMILY_NAMES.split())]
    demo.random.shuffle(names)
    names += CHINESE_NAMES
    for branch_name, customer_count in CUSTOMER_COUNTS.items():
        demo_branch = demo.branches[branch_name]
        coaches = [employee for employee in demo_branch.home_staff if employee.is_bookable]
        for index in range(customer_count):
            name = names.pop()
            demo_branch.customers.append(
                Customer(
                    brand_id=demo_branch.brand.id,
                    name=name,
                    search_name=normalize_search_text(name),
                    phone=f"+886900{demo.random.randrange(1000):03d}{len(names):03d}",
                    email=_build_email(name) if index % 3 else None,
                    notes=NOTES[index % len(NOTES)],
                    coach_id=coaches[index % len(coaches)].id,
                    created_at=demo.now - timedelta(days=demo.random.randrange(80, 500)),
                )
            )
        session.add_all(demo_branch.customers)


def _build_email(name: str) -> str | None:
    local_part = normalize_search_text(name).replace(" ", ".")
    return f"{local_part}@example.com" if local_part.isascii() else None
