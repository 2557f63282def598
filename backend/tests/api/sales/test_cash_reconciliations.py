from uuid import uuid4

import pytest

from app.rules.audit import AuditAction
from tests.support import sales
from tests.support.organization import create_branch
from tests.support.sales_operations import build_reconciliation_body
from tests.support.server import DEFAULT_DATE, get_body, get_error_code, get_instant

PREVIOUS_DATE, NEXT_DATE = "2027-03-01", "2027-03-03"


async def get_day(client, business_date=DEFAULT_DATE):
    return get_body(await client.get(f"/business-days/{business_date}"))


async def reconcile_cash(client, *args, **overrides):
    body = build_reconciliation_body(*args, **overrides)
    return await client.post("/cash-reconciliations", json=body)


async def is_reconciliation_due(client):
    return get_body(await client.get("/home"))["is_cash_reconciliation_due"]


async def test_refund_counts_against_the_tender_that_paid_it_back(
    client, customer, program, paid_order
):
    order = get_body(await sales.sell_product(client, customer, program, {"tender": "terminal"}))
    get_body(await sales.refund_order(client, order["id"], "500", tender="cash"))

    revenues = {row["tender"]: row["revenue"] for row in (await get_day(client))["tender_totals"]}

    assert revenues == {"cash": "700.00", "terminal": "3000.00", "transfer": "0.00"}


async def test_void_order_adds_nothing(client, paid_order):
    get_body(await sales.void_order(client, paid_order["id"]))

    assert (await get_day(client))["revenue"] == "0.00"


async def test_redemption_adds_nothing(client, ticket, visit):
    get_body(await sales.check_out_visit(client, visit, sales.build_prepaid_payment(ticket)))

    assert (await get_day(client))["revenue"] == "4000.00"


async def test_sale_at_another_branch_adds_nothing(branch, client):
    await sales.create_paid_order(await create_branch(branch))

    assert (await get_day(client))["revenue"] == "0.00"


async def test_unpaid_visits_are_those_of_the_date(server, client, create_visit):
    await create_visit("10:00")
    await create_visit("10:00", PREVIOUS_DATE)
    server.set_time(get_instant("18:00"))

    assert (await get_day(client))["unpaid_visits"] == {"visit_count": 1, "amount_due": "1200.00"}


async def test_reconciliation_stores_the_variance_and_the_actor(client, paid_order):
    get_body(await reconcile_cash(client, "2200", counted_cash="2150", note="Wrong change"))

    [stored] = (await get_day(client))["reconciliations"]
    assert (stored["variance"], stored["actor_name"]) == ("-50.00", "Owner")


async def test_variance_requires_a_note(client):
    response = await reconcile_cash(client, counted_cash="990")

    assert get_error_code(response) == "variance_note_required"


async def test_cash_sale_during_the_count_refuses_it(client, paid_order):
    assert get_error_code(await reconcile_cash(client, "1000")) == "expected_cash_changed"


async def test_future_date_is_refused(client):
    response = await reconcile_cash(client, business_date=NEXT_DATE)

    assert get_error_code(response) == "business_date_in_future"


async def test_day_is_reconciled_while_its_totals_are_unchanged(client, paid_order):
    get_body(await reconcile_cash(client, "2200"))

    assert (await get_day(client))["is_reconciled"]


async def test_later_sale_outdates_the_reconciliation_without_changing_it(client, visit):
    get_body(await reconcile_cash(client))

    get_body(await sales.check_out_visit(client, visit))

    day = await get_day(client)
    assert not day["is_reconciled"]
    assert (day["revenue"], day["reconciliations"][0]["revenue"]) == ("1200.00", "0.00")


async def test_history_lists_the_latest_count_of_each_date(client):
    get_body(await reconcile_cash(client, note="First count"))
    get_body(await reconcile_cash(client, note="Second count"))
    get_body(await reconcile_cash(client, business_date=PREVIOUS_DATE, note="Previous day"))

    page = get_body(await client.get("/cash-reconciliations"))

    assert [row["note"] for row in page["items"]] == ["Second count", "Previous day"]


async def test_retry_stores_one_reconciliation(client):
    idempotency_key = uuid4()
    for _ in range(2):
        get_body(await reconcile_cash(client, idempotency_key=idempotency_key))

    assert len((await get_day(client))["reconciliations"]) == 1


async def test_previous_opening_float_is_suggested(client):
    get_body(await reconcile_cash(client, business_date=PREVIOUS_DATE))

    assert (await get_day(client))["suggested_opening_float"] == "1000.00"


async def test_reconciliation_is_audited(branch, client):
    get_body(await reconcile_cash(client))

    [details] = await sales.list_audit_details(branch, AuditAction.CASH_RECONCILED)
    assert (details["business_date"], details["counted_cash"]) == (DEFAULT_DATE, "1000.00")


@pytest.mark.parametrize(("time", "is_due"), [("16:59", False), ("17:00", True), ("23:59", True)])
async def test_reconciliation_is_due_from_an_hour_before_closing(server, client, time, is_due):
    server.set_time(get_instant(time))

    assert await is_reconciliation_due(client) == is_due


async def test_reconciled_day_is_not_due(server, client):
    server.set_time(get_instant("18:00"))

    get_body(await reconcile_cash(client))

    assert not await is_reconciliation_due(client)
