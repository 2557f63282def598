from sqlalchemy import Text, cast
from sqlmodel import SQLModel, select

from app.models.customers import Customer
from app.rules.customer_details import normalize_search_text
from tests.support.server import get_body


async def create_customer(branch, name="Hana Sato", **values):
    customer = Customer(
        brand_id=branch.brand.id,
        name=name,
        search_name=normalize_search_text(name),
        created_at=branch.server.now,
        **values,
    )
    return await branch.server.insert_row(customer)


async def list_customer_names(client, **params):
    page = get_body(await client.get("/customers", params=params))
    return [customer["name"] for customer in page["items"]]


async def delete_customer(client, customer):
    get_body(await client.delete(f"/customers/{customer.id}"))


async def find_tables_with_text(server, text):
    return {
        table.name
        for table in SQLModel.metadata.tables.values()
        if await server.fetch_all(select(1).where(cast(table.table_valued(), Text).icontains(text)))
    }


async def get_profile(client, customer):
    return get_body(await client.get(f"/customers/{customer.id}"))
