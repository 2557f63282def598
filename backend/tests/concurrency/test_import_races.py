import asyncio

from tests.support.imports import BALANCES_SAMPLE, import_file, list_customer_details
from tests.support.sales import list_balances


async def test_simultaneous_imports_store_each_row_once(worker_clients, client, branch):
    await asyncio.gather(*(import_file(worker, BALANCES_SAMPLE) for worker in worker_clients * 3))

    assert len(await list_customer_details(branch)) == 3
    assert sum(balance["uses_left"] for balance in await list_balances(client)) == 20
