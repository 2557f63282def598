from decimal import Decimal
from uuid import uuid5

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.catalog import Resource, ServiceCategory, ServiceItem
from app.rules.money import round_money
from dev.demo.business import DemoBusiness

# Name, minutes, price and whether a resource is required, by brand and category.
SERVICES = {
    "Northside Fitness": {
        "Training": [("Personal training", 60, 1500, False), ("Boxing", 60, 1200, False)],
        "Pilates and recovery": [("Reformer", 90, 1800, True), ("Stretch", 45, 900, False)],
    },
    "Lumi Beauty": {
        "Hair": [("Cut and blow-dry", 60, 1200, False), ("Full colour", 120, 3200, False)],
        "Skin and nails": [("Signature facial", 60, 2200, True), ("Gel manicure", 45, 950, False)],
    },
}

RESOURCE_CAPACITIES = {
    "Northside Fitness": {"Studio A": 2, "Studio B": 1},
    "Lumi Beauty": {"Treatment room": 1},
}


async def seed_catalog(session: AsyncSession, demo: DemoBusiness) -> None:
    for demo_branch in demo.branches.values():
        brand, branch_id = demo_branch.brand, demo_branch.branch.id
        for category_name, service_rows in SERVICES[brand.name].items():
            category = ServiceCategory(branch_id=branch_id, name=category_name)
            session.add(category)
            demo_branch.services += [
                ServiceItem(
                    branch_id=branch_id,
                    category_id=category.id,
                    service_key=uuid5(brand.id, name),
                    name=name,
                    duration_minutes=duration_minutes,
                    price=round_money(Decimal(price), brand.currency),
                    is_resource_required=is_resource_required,
                )
                for name, duration_minutes, price, is_resource_required in service_rows
            ]
        demo_branch.resources = [
            Resource(branch_id=branch_id, name=name, capacity=capacity)
            for name, capacity in RESOURCE_CAPACITIES[brand.name].items()
        ]
        await session.flush()
        session.add_all([*demo_branch.services, *demo_branch.resources])
