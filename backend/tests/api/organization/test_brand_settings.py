import pytest
from sqlmodel import select

from app.models.catalog import ServiceItem
from tests.support.appointments import create_appointment
from tests.support.catalog import create_category, create_service
from tests.support.organization import assign_role, build_day_hours
from tests.support.sales import create_invoice
from tests.support.server import get_body, get_error_code
from tests.support.team import add_employee, get_membership


async def update_profile(client, **changes):
    return await client.put("/profile", json=get_body(await client.get("/profile")) | changes)


async def copy_settings(client, target):
    body = {"target_branch_id": target.id, "should_copy_services": True, "should_copy_hours": True}
    return await client.post("/settings-copies", json=body)


async def list_services(branch):
    return await branch.server.fetch_all(
        select(ServiceItem).where(ServiceItem.branch_id == branch.id)
    )


async def transfer_default_merchant(client, employee_id):
    return await client.put("/brand/default-merchant", json={"employee_id": employee_id})


async def get_checklist(client):
    return get_body(await client.get("/home"))["setup_checklist"]


async def test_brand_change_reaches_employees(branch, client, coach):
    body = {"name": "Southside", "primary_color": "#FFEE00", "language": "zh-Hant"}

    get_body(await client.put("/brand", json=body))

    assert (await get_membership(branch, coach))["brand"].items() >= body.items()


async def test_head_office_profile_needs_the_default_merchant(admin):
    assert (
        get_error_code(await update_profile(admin.client, name="Renamed"))
        == "default_merchant_required"
    )


async def test_profile_of_another_branch_needs_only_the_permission(second_branch, admin):
    await assign_role(second_branch, admin, ["settings_edit"])

    get_body(await update_profile(second_branch.create_client(admin), name="Harbour"))

    assert (await get_membership(second_branch, admin))["branch"]["name"] == "Harbour"


async def test_invoice_stores_the_branch_tax_id(branch, client):
    get_body(await update_profile(client, tax_id="24536806"))

    assert (await create_invoice(branch)).seller_tax_id == "24536806"


async def test_new_timezone_lists_bookings_outside_the_hours(branch, client):
    appointment = await create_appointment(branch)

    result = get_body(await update_profile(client, timezone="Europe/London"))

    assert [item["id"] for item in result["affected_appointments"]] == [str(appointment.id)]


async def test_copied_service_keeps_its_key(client, second_branch, service):
    get_body(await copy_settings(client, second_branch))

    [copy] = await list_services(second_branch)
    assert copy.service_key == service.service_key


async def test_copied_service_gets_a_category_at_the_target(branch, client, second_branch):
    await create_service(branch, category_id=(await create_category(branch)).id)

    get_body(await copy_settings(client, second_branch))

    catalog = get_body(await second_branch.owner.client.get("/catalog"))
    assert catalog["services"][0]["category_id"] == catalog["categories"][0]["id"]


async def test_copy_skips_a_service_that_the_target_has(client, second_branch, service):
    await create_service(second_branch, name="Renamed", service_key=service.service_key)

    get_body(await copy_settings(client, second_branch))

    assert [item.name for item in await list_services(second_branch)] == ["Renamed"]


async def test_copy_replaces_the_hours(client, second_branch):
    hours = {"weekly_hours": [build_day_hours(1, 7, 22)]}
    get_body(await client.put("/business-hours", json=hours))

    get_body(await copy_settings(client, second_branch))

    assert get_body(await second_branch.owner.client.get("/business-hours")) == hours


async def test_copy_needs_the_permission_at_the_target(admin, second_branch):
    await assign_role(second_branch, admin)

    assert get_error_code(await copy_settings(admin.client, second_branch)) == "permission_denied"


async def test_copying_hours_to_the_head_office_needs_the_default_merchant(
    branch, second_branch, admin
):
    await assign_role(second_branch, admin, ["settings_edit"])

    response = await copy_settings(second_branch.create_client(admin), branch)

    assert get_error_code(response) == "default_merchant_required"


async def test_new_default_merchant_reaches_every_branch(client, second_branch, coach):
    get_body(await transfer_default_merchant(client, coach.id))

    assert (await get_membership(second_branch, coach))["is_default_merchant"]


async def test_previous_default_merchant_keeps_only_their_roles(branch, client, coach):
    await assign_role(branch, branch.owner, ["orders_void"])

    get_body(await transfer_default_merchant(client, coach.id))

    assert (await get_membership(branch, branch.owner))["permissions"] == ["orders_void"]


async def test_invitee_who_never_signed_in_cannot_become_the_default_merchant(client, role):
    invitee = get_body(await add_employee(client, role))

    assert get_error_code(await transfer_default_merchant(client, invitee["id"])) == "not_found"


async def test_checklist_of_a_new_branch_has_only_its_hours(client):
    assert [step for step, is_done in (await get_checklist(client)).items() if is_done] == [
        "has_hours"
    ]


@pytest.mark.parametrize("step", ["has_services", "has_colleagues", "has_appointments"])
async def test_checklist_follows_the_records(branch, client, step):
    await create_appointment(branch)

    assert (await get_checklist(client))[step]


async def test_hidden_checklist_is_left_out(client):
    get_body(await client.delete("/brand/setup-checklist"))

    assert await get_checklist(client) is None
