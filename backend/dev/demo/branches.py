from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch, Brand
from app.rules.hours import BreakTime, DayHours
from app.services.organization.business_hours import store_weekly_hours
from app.services.organization.roles import build_default_roles
from dev.demo.business import DEMO_TIMEZONE, DemoBranch, DemoBusiness

LUNCH_BREAK = BreakTime(start_minute=12 * 60, end_minute=13 * 60)

BRAND_COLORS = {"Northside Fitness": "#0E7466", "Lumi Beauty": "#9C3D54"}

# Name, address, opening hour, closing hour and breaks. A brand's first branch is its head office.
BRANCHES = {
    "Northside Fitness": [
        ("Central", "2 Station Square", 7, 22, []),
        ("Riverside", "18 Quay Road", 9, 18, [LUNCH_BREAK]),
        ("Old Town", "71 Lantern Lane", 9, 18, [LUNCH_BREAK]),
    ],
    "Lumi Beauty": [("Garden Street", "5 Garden Street", 10, 19, [LUNCH_BREAK])],
}


async def seed_branches(session: AsyncSession, demo: DemoBusiness, owner_id: UUID) -> None:
    for brand_name, branch_rows in BRANCHES.items():
        brand = Brand(
            organization_id=demo.organization.id,
            default_merchant_id=owner_id,
            name=brand_name,
            primary_color=BRAND_COLORS[brand_name],
            currency="TWD",
            phone_region="TW",
        )
        session.add(brand)
        await session.flush()
        session.add_all(build_default_roles(brand))

        for index, (name, address, open_hour, close_hour, breaks) in enumerate(branch_rows):
            branch = Branch(
                brand_id=brand.id,
                name=name,
                address=address,
                timezone=DEMO_TIMEZONE.key,
                is_head_office=index == 0,
            )
            weekly_hours = [
                DayHours(
                    weekday=weekday,
                    open_minute=open_hour * 60,
                    close_minute=close_hour * 60,
                    breaks=breaks,
                )
                for weekday in range(7)
            ]
            session.add(branch)
            await store_weekly_hours(session, branch.id, weekly_hours)
            demo.branches[name] = DemoBranch(brand, branch, weekly_hours)
