from decimal import Decimal

from app.models.catalog import Resource, ServiceCategory, ServiceItem


async def create_category(branch):
    return await branch.server.insert_row(ServiceCategory(branch_id=branch.id, name="Training"))


async def create_service(branch, **values):
    defaults = {"name": "Personal training", "duration_minutes": 60, "price": Decimal("1200.00")}
    return await branch.server.insert_row(ServiceItem(branch_id=branch.id, **defaults | values))


async def create_resource(branch, **values):
    defaults = {"name": "Studio", "capacity": 1}
    return await branch.server.insert_row(Resource(branch_id=branch.id, **defaults | values))
