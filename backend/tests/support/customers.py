from app.models.customers import Customer
from app.rules.customer_details import normalize_search_text


async def create_customer(branch, name="Hana Sato", **values):
    customer = Customer(
        brand_id=branch.brand.id,
        name=name,
        search_name=normalize_search_text(name),
        created_at=branch.server.now,
        **values,
    )
    return await branch.server.insert_row(customer)
