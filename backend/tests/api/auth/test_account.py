from app.rules.permissions import EmployeeStatus, Module, Permission
from tests.support.organization import assign_role, create_branch, create_employee, disable_module
from tests.support.server import get_body, get_error_code


async def list_memberships(server, actor):
    return get_body(await server.create_client(actor.token).get("/account"))["memberships"]


async def test_branch_without_a_role_is_not_listed(server, branch, coach):
    await create_branch(branch)

    memberships = await list_memberships(server, coach)

    assert [membership["branch"]["id"] for membership in memberships] == [str(branch.id)]


async def test_permissions_are_the_union_of_the_roles_at_a_branch(server, branch):
    employee = await create_employee(branch, [Permission.ORDERS_VOID])
    await assign_role(branch, employee, [Permission.ORDERS_REFUND])

    [membership] = await list_memberships(server, employee)

    assert membership["permissions"] == ["orders_refund", "orders_void"]


async def test_role_at_another_branch_grants_nothing_here(branch, coach):
    await assign_role(await create_branch(branch), coach, Permission)

    assert get_error_code(await coach.client.get("/employees")) == "permission_denied"


async def test_default_merchant_holds_every_permission_without_a_role(server, branch):
    [membership] = await list_memberships(server, branch.owner)

    assert set(membership["permissions"]) == set(Permission)


async def test_disabled_module_is_not_listed(server, branch, coach):
    await disable_module(branch, Module.TICKETS)

    [membership] = await list_memberships(server, coach)

    assert set(membership["modules"]) == set(Module) - {Module.TICKETS}


async def test_employee_who_left_loses_access_at_once(server, coach):
    await server.update_row(coach.employee, status=EmployeeStatus.LEFT)

    assert get_error_code(await coach.client.get("/home")) == "branch_access_denied"
