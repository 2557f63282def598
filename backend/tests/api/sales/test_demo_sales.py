from uuid import uuid4

from dev.demo.seed import seed_demo_business
from tests.support.sales import list_balances
from tests.support.server import get_body


async def test_demo_data_has_a_balance_in_every_state(server):
    email_domain = f"{uuid4().hex}.example.com"
    async with server.begin_transaction() as session:
        await seed_demo_business(session, email_domain, server.now)
    token = await server.create_token(f"dana@{email_domain}")
    [membership] = get_body(await server.create_client(token).get("/account"))["memberships"]

    balances = await list_balances(
        server.create_client(token, f"/branches/{membership['branch']['id']}")
    )

    assert {balance["state"] for balance in balances} == {
        "active",
        "expiring",
        "suspended",
        "used_up",
        "expired",
    }
