from uuid import uuid4

import pytest
from sqlmodel import select

from app.models.audit import AuditEntry
from app.rules.permissions import Permission
from tests.support.appointments import create_appointment, list_open_slots
from tests.support.availability import create_closure, get_affected_ids
from tests.support.organization import create_employee
from tests.support.server import get_body, get_error_code


def build_body(first_date="2027-03-03", last_date="2027-03-04"):
    return {
        "idempotency_key": uuid4(),
        "first_date": first_date,
        "last_date": last_date,
        "reason": "Holiday",
    }


async def list_closures(client):
    return get_body(await client.get("/closures"))


@pytest.mark.parametrize(
    ("date", "expected_count"),
    [("2027-03-02", 14), ("2027-03-03", 0), ("2027-03-04", 0), ("2027-03-05", 14)],
)
async def test_closure_removes_the_slots_of_its_dates(client, coach, service, date, expected_count):
    get_body(await client.post("/closures", json=build_body()))

    assert len(await list_open_slots(client, service, date)) == expected_count


async def test_closure_lists_the_bookings_on_its_dates(branch, client):
    affected = await create_appointment(branch, "17:00", "2027-03-04")
    await create_appointment(branch, "09:00", "2027-03-05")

    response = await client.post("/closures", json=build_body())

    assert get_affected_ids(response) == [str(affected.id)]


async def test_last_date_before_first_date_is_refused_at_its_field(client):
    error = (await client.post("/closures", json=build_body(last_date="2027-03-02"))).json()

    assert (error["code"], error["params"]["field"]) == ("period_end_before_start", "last_date")


async def test_list_omits_closures_that_have_ended(branch, client):
    await create_closure(branch, "2027-03-01")
    current = await create_closure(branch, "2027-03-01", "2027-03-02")

    assert [closure["id"] for closure in await list_closures(client)] == [str(current.id)]


async def test_repeated_request_creates_one_closure(client):
    body = build_body()

    for _ in range(2):
        get_body(await client.post("/closures", json=body))

    assert len(await list_closures(client)) == 1


async def test_edited_closure_reopens_its_old_date(branch, client, book_appointment):
    closure = await create_closure(branch)

    get_body(await client.put(f"/closures/{closure.id}", json=build_body()))

    assert (await book_appointment("10:00")).is_success


async def test_removed_closure_reopens_its_date(branch, client, book_appointment):
    closure = await create_closure(branch)

    get_body(await client.delete(f"/closures/{closure.id}"))

    assert (await book_appointment("10:00")).is_success


async def test_only_the_default_merchant_closes_the_head_office(branch):
    admin = await create_employee(branch, Permission)

    response = await admin.client.post("/closures", json=build_body())

    assert get_error_code(response) == "default_merchant_required"


async def test_only_the_default_merchant_reopens_the_head_office(branch):
    admin = await create_employee(branch, Permission)

    response = await admin.client.delete(f"/closures/{(await create_closure(branch)).id}")

    assert get_error_code(response) == "default_merchant_required"


async def test_each_change_is_audited(server, branch, client):
    await client.post("/closures", json=build_body())
    [closure] = await list_closures(client)
    await client.put(f"/closures/{closure['id']}", json=build_body())
    await client.delete(f"/closures/{closure['id']}")

    actions = await server.fetch_all(
        select(AuditEntry.action).where(AuditEntry.branch_id == branch.id).order_by(AuditEntry.id)
    )
    assert actions == ["closure_created", "closure_updated", "closure_removed"]
