from tests.support.sales import create_balance, create_program, get_balance
from tests.support.server import get_body

PRODUCT_BODY = {
    "name": "5 sessions",
    "price": "1999.995",
    "use_count": 5,
    "validity_days": 60,
    "service_keys": [],
}


async def list_programs(client):
    return get_body(await client.get("/products", params={"kind": "program"}))


async def test_new_program_is_listed_with_its_services_and_a_rounded_price(client, service):
    body = PRODUCT_BODY | {"kind": "program", "service_keys": [service.service_key]}

    await client.post("/products", json=body)

    [program] = await list_programs(client)
    assert (program["service_names"], program["price"]) == ([service.name], "2000.00")


async def test_edit_leaves_sold_programs_unchanged(branch, client, program):
    balance = await get_balance(client, (await create_balance(branch, product=program)).id)

    get_body(await client.put(f"/products/{program.id}", json=PRODUCT_BODY))

    assert await get_balance(client, balance["id"]) == balance


async def test_unsold_program_is_deleted(client, program):
    await client.delete(f"/products/{program.id}")

    assert await list_programs(client) == []


async def test_sold_program_is_archived(branch, client, program):
    await create_balance(branch, product=program)

    await client.delete(f"/products/{program.id}")

    assert [program["is_archived"] for program in await list_programs(client)] == [True]


async def test_service_that_a_program_names_is_archived(branch, client, service):
    await create_program(branch, service_keys=[service.service_key])

    assert get_body(await client.delete(f"/services/{service.id}")) == {"is_archived": True}


async def test_service_that_only_a_sold_balance_names_is_archived(server, branch, client, service):
    program = await create_program(branch, service_keys=[service.service_key])
    await create_balance(branch, product=program)
    await server.update_row(program, service_keys=[])

    assert get_body(await client.delete(f"/services/{service.id}")) == {"is_archived": True}
