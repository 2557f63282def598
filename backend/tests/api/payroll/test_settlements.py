import pytest
from sqlmodel import select

from app.models.audit import AuditEntry
from app.rules.permissions import Permission
from tests.support.attendance import (
    MARCH,
    decide_request,
    get_payslip,
    lock_month,
    record_slots,
    request_overtime,
    save_salary,
    send_punch,
    update_employment,
)
from tests.support.notifications import list_notifications
from tests.support.organization import assign_role, create_branch, create_employee
from tests.support.server import get_body, get_error_code

ALL_BUT_SALARIES = set(Permission) - {Permission.SALARIES_MANAGE}


@pytest.fixture
async def sent_payslip(client, employee):
    get_body(await client.post(f"/settlements/{MARCH}/send"))
    return await get_payslip(employee)


@pytest.fixture
async def second_branch(branch, employee):
    """A branch where `employee` also works."""
    new_branch = await create_branch(branch)
    await assign_role(new_branch, employee)
    return new_branch


async def confirm_payslip(employee, payslip):
    body = {"version": payslip["version"]}
    return await employee.client.post(f"/payslips/{MARCH}/confirmation", json=body)


async def test_sending_and_then_locking_notifies_once(server, client, employee, sent_payslip):
    await lock_month(client)

    [notification] = await list_notifications(server, employee)

    assert notification["link"] == {"target": "payslip", "record_id": None, "date": "2027-03-01"}


async def test_home_names_the_month_to_confirm(employee, sent_payslip):
    assert get_body(await employee.client.get("/home"))["unconfirmed_payslip_month"] == MARCH


async def test_home_names_last_month_as_unsettled(client, employee):
    assert get_body(await client.get("/home"))["unsettled_month"] == MARCH


async def test_locked_month_is_not_unsettled(client, employee):
    await lock_month(client)

    assert get_body(await client.get("/home"))["unsettled_month"] is None


async def test_month_without_pay_terms_is_not_unsettled(client):
    assert get_body(await client.get("/home"))["unsettled_month"] is None


async def test_unsettled_month_needs_the_permission_to_lock(employee):
    assert get_body(await employee.client.get("/home"))["unsettled_month"] is None


async def test_confirming_marks_the_notification_as_read(server, employee, sent_payslip):
    get_body(await confirm_payslip(employee, sent_payslip))

    [notification] = await list_notifications(server, employee)
    assert notification["is_read"]


async def test_changed_figures_clear_the_confirmation(client, employee, sent_payslip):
    get_body(await confirm_payslip(employee, sent_payslip))

    await decide_request(client, get_body(await request_overtime(employee.client)))

    payslip = await get_payslip(employee)
    assert (payslip["status"], payslip["calculation"]["net"]) == ("unconfirmed", "36300.00")


async def test_unchanged_figures_keep_the_confirmation(client, employee, sent_payslip):
    get_body(await confirm_payslip(employee, sent_payslip))

    get_body(await request_overtime(employee.client))
    await lock_month(client)

    assert (await get_payslip(employee))["status"] == "confirmed"


async def test_confirming_outdated_figures_is_refused(client, employee, sent_payslip):
    get_body(await save_salary(client, employee, MARCH))

    assert get_error_code(await confirm_payslip(employee, sent_payslip)) == "payslip_changed"


async def test_review_lists_open_items(client, employee):
    await record_slots(employee.client, "09:00")
    await request_overtime(employee.client)

    totals = get_body(await client.get(f"/settlements/{MARCH}"))["employees"][0]["totals"]

    assert (totals["unpaired_day_count"], totals["pending_request_count"]) == (1, 1)


async def test_review_without_the_salary_permission_holds_no_pay(branch, employee):
    reviewer = await create_employee(branch, ALL_BUT_SALARIES)

    settlement = get_body(await reviewer.client.get(f"/settlements/{MARCH}"))

    assert {settlement["total_net"], *(row["net"] for row in settlement["employees"])} == {None}


@pytest.mark.parametrize("resource", ["pay-terms", f"payslips/{MARCH}"])
async def test_salary_permission_outside_the_home_branch_shows_no_pay(
    employee, second_branch, resource
):
    admin = await create_employee(second_branch, Permission)

    response = await admin.client.get(f"/employees/{employee.id}/{resource}")

    assert get_error_code(response) == "not_found"


async def test_moving_an_employee_cannot_reveal_their_pay(branch, employee, second_branch):
    admin = await create_employee(branch, ALL_BUT_SALARIES)
    await assign_role(second_branch, admin, Permission)

    response = await update_employment(admin.client, employee, home_branch_id=second_branch.id)

    assert get_error_code(response) == "permission_escalation"


async def test_lock_follows_an_employee_to_a_new_home_branch(client, employee, second_branch):
    await lock_month(client)
    get_body(await update_employment(client, employee, home_branch_id=second_branch.id))

    assert get_error_code(await send_punch(employee.client, "slot1", "09:00")) == "month_locked"


async def test_audit_entry_holds_figures_only_under_pay(server, branch, client, employee):
    get_body(await save_salary(client, employee, MARCH))

    [entry] = await server.fetch_all(select(AuditEntry).where(AuditEntry.branch_id == branch.id))

    assert entry.details.keys() == {"employee_id", "first_month", "pay"}
