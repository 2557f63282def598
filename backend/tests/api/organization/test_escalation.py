"""Each path by which someone could try to gain, grant or take away access beyond their own."""

import asyncio

import pytest

from app.rules.permissions import HOME_BRANCH_PERMISSIONS, Permission, ReportGroup
from tests.support.attendance import build_pay_terms_body, update_employment
from tests.support.customers import create_customer
from tests.support.organization import assign_role, create_employee, create_role
from tests.support.server import generate_email, get_body, get_error_code
from tests.support.team import (
    RECRUITER_PERMISSIONS,
    add_employee,
    assign_roles,
    build_role_body,
    create_former_employee,
    end_employment,
    update_employee,
)

ROLE_EDITOR_PERMISSIONS = [*RECRUITER_PERMISSIONS, Permission.ROLES_EDIT]
PAYROLL_PERMISSIONS = [Permission.SALARIES_MANAGE]


@pytest.fixture
async def role_editor(branch):
    return await create_employee(branch, ROLE_EDITOR_PERMISSIONS)


@pytest.fixture
async def payroll_role(branch):
    return await create_role(branch, PAYROLL_PERMISSIONS)


async def update_role(actor, role_id, *args):
    return await actor.client.put(f"/roles/{role_id}", json=build_role_body(*args))


async def test_inviting_with_a_permission_that_the_caller_lacks_is_refused(recruiter, payroll_role):
    assert (
        get_error_code(await add_employee(recruiter.client, payroll_role))
        == "permission_escalation"
    )


async def test_inviting_with_a_report_group_that_the_caller_lacks_is_refused(branch, recruiter):
    role = await create_role(branch, [], [ReportGroup.REVENUE])

    assert get_error_code(await add_employee(recruiter.client, role)) == "permission_escalation"


async def test_assigning_a_wider_role_to_oneself_is_refused(recruiter, payroll_role):
    response = await assign_roles(recruiter.client, recruiter, payroll_role)

    assert get_error_code(response) == "permission_escalation"


async def test_rehiring_with_a_wider_role_is_refused(branch, recruiter, payroll_role):
    former = await create_former_employee(branch)
    body = {"rehire_date": "2027-03-02", "role_ids": [payroll_role.id]}

    response = await recruiter.client.post(f"/employees/{former.id}/rehire", json=body)

    assert get_error_code(response) == "permission_escalation"


async def test_demoting_an_employee_with_more_access_is_refused(recruiter, admin, role):
    assert (
        get_error_code(await assign_roles(recruiter.client, admin, role)) == "permission_escalation"
    )


async def test_dismissing_an_employee_with_access_at_another_branch_is_refused(
    admin, coach, second_branch
):
    await assign_role(second_branch, coach)

    assert get_error_code(await end_employment(admin.client, coach)) == "permission_escalation"


async def test_editing_a_profile_without_the_permission_at_the_home_branch_is_refused(
    branch, second_branch, recruiter
):
    shared_employee = await create_employee(second_branch)
    await assign_role(branch, shared_employee)
    await assign_role(second_branch, recruiter)

    response = await update_employee(recruiter.client, shared_employee.id, name="Renamed")

    assert get_error_code(response) == "permission_denied"


async def test_creating_a_wider_role_is_refused(role_editor):
    response = await role_editor.client.post("/roles", json=build_role_body(PAYROLL_PERMISSIONS))

    assert get_error_code(response) == "permission_escalation"


@pytest.mark.parametrize("grant", [(PAYROLL_PERMISSIONS, []), ([], [ReportGroup.REVENUE])])
async def test_widening_ones_own_role_is_refused(branch, role_editor, grant):
    assignment = await assign_role(branch, role_editor)

    response = await update_role(role_editor, assignment.role_id, *grant)

    assert get_error_code(response) == "permission_escalation"


async def test_narrowing_a_role_with_more_access_is_refused(role_editor, payroll_role):
    assert (
        get_error_code(await update_role(role_editor, payroll_role.id)) == "permission_escalation"
    )


async def test_deleting_a_role_with_more_access_is_refused(role_editor, payroll_role):
    response = await role_editor.client.delete(f"/roles/{payroll_role.id}")

    assert get_error_code(response) == "permission_escalation"


async def test_editing_a_role_assigned_where_the_caller_has_none_is_refused(
    admin, second_branch, coach
):
    assignment = await assign_role(second_branch, coach)

    assert get_error_code(await update_role(admin, assignment.role_id)) == "permission_escalation"


async def test_widening_ones_own_role_at_another_branch_is_refused(admin, second_branch):
    assignment = await assign_role(second_branch, admin, ROLE_EDITOR_PERMISSIONS)

    response = await update_role(admin, assignment.role_id, PAYROLL_PERMISSIONS)

    assert get_error_code(response) == "permission_escalation"


async def test_either_widening_a_role_or_assigning_it_at_another_branch_succeeds(
    admin, second_branch, role
):
    await assign_role(second_branch, admin, RECRUITER_PERMISSIONS)

    responses = await asyncio.gather(
        update_role(admin, role.id, PAYROLL_PERMISSIONS),
        assign_roles(second_branch.create_client(admin), admin, role),
    )

    assert sorted(response.is_success for response in responses) == [False, True]


async def test_changing_an_email_after_the_first_sign_in_is_refused(server, client, coach):
    get_body(await server.create_client(coach.token).post("/auth/sign-out"))

    response = await update_employee(client, coach.id, email=generate_email())

    assert get_error_code(response) == "employee_email_locked"


async def test_changing_the_email_of_an_invitee_with_more_access_is_refused(
    client, recruiter, payroll_role
):
    invitee = get_body(await add_employee(client, payroll_role))

    response = await update_employee(recruiter.client, invitee["id"], email=generate_email())

    assert get_error_code(response) == "permission_escalation"


async def test_changing_the_email_of_an_invitee_whose_pay_is_hidden_is_refused(
    client, recruiter, role
):
    invitee = get_body(await add_employee(client, role))
    pay_terms_path = f"/employees/{invitee['id']}/pay-terms/2027-03"
    get_body(await client.put(pay_terms_path, json=build_pay_terms_body()))

    response = await update_employee(recruiter.client, invitee["id"], email=generate_email())

    assert get_error_code(response) == "permission_escalation"


@pytest.mark.parametrize("permission", sorted(HOME_BRANCH_PERMISSIONS))
async def test_moving_ones_home_branch_to_where_one_holds_more_is_refused(
    recruiter, second_branch, permission
):
    await assign_role(second_branch, recruiter, [*RECRUITER_PERMISSIONS, permission])

    response = await update_employment(recruiter.client, recruiter, home_branch_id=second_branch.id)

    assert get_error_code(response) == "permission_escalation"


async def test_cancelling_ones_own_departure_is_refused(client, admin):
    get_body(await end_employment(client, admin))

    response = await admin.client.delete(f"/employees/{admin.id}/departure")

    assert get_error_code(response) == "own_departure"


async def test_taking_over_the_customers_of_a_departing_coach_is_refused(branch, recruiter, coach):
    await create_customer(branch, coach_id=coach.id)
    handover = {"brand_id": branch.brand.id, "coach_id": recruiter.id}

    response = await end_employment(recruiter.client, coach, customer_handovers=[handover])

    assert get_error_code(response) == "not_found"


async def test_editing_the_default_merchant_is_refused(branch, admin):
    response = await update_employee(admin.client, branch.owner.id, name="Renamed")

    assert get_error_code(response) == "default_merchant_required"


async def test_changing_the_roles_of_the_default_merchant_is_refused(branch, admin, role):
    response = await assign_roles(admin.client, branch.owner, role)

    assert get_error_code(response) == "default_merchant_required"


async def test_dismissing_the_default_merchant_is_refused(branch, admin):
    response = await end_employment(admin.client, branch.owner)

    assert get_error_code(response) == "default_merchant_required"
