from app.rules.permissions import Permission, ReportGroup
from tests.support.organization import assign_role, create_employee
from tests.support.server import get_body, get_error_code
from tests.support.team import build_role_body, get_membership


async def get_role(client, role_id):
    roles = get_body(await client.get("/roles"))
    return next(role for role in roles if role["id"] == str(role_id))


async def test_created_role_is_listed(client):
    body = build_role_body([Permission.ORDERS_VOID], [ReportGroup.REVENUE])

    role = get_body(await client.post("/roles", json=body))

    assert (await get_role(client, role["id"])).items() >= body.items()


async def test_second_role_of_a_name_is_refused(client, role):
    response = await client.post("/roles", json=build_role_body(name=role.name.upper()))

    assert get_error_code(response) == "role_name_taken"


async def test_edited_role_applies_at_every_branch(client, second_branch, coach):
    assignment = await assign_role(second_branch, coach)
    body = build_role_body([Permission.ORDERS_VOID])

    get_body(await client.put(f"/roles/{assignment.role_id}", json=body))

    assert (await get_membership(second_branch, coach))["permissions"] == ["orders_void"]


async def test_unassigned_role_can_be_deleted(client, role):
    get_body(await client.delete(f"/roles/{role.id}"))

    assert get_body(await client.get("/roles")) == []


async def test_assigned_role_cannot_be_deleted(branch, client, coach):
    assignment = await assign_role(branch, coach)

    assert get_error_code(await client.delete(f"/roles/{assignment.role_id}")) == "role_in_use"


async def test_role_assigned_beyond_the_callers_branches_is_grantable_only(
    admin, second_branch, coach
):
    assignment = await assign_role(second_branch, coach)

    role = await get_role(admin.client, assignment.role_id)

    assert (role["is_grantable"], role["is_editable"]) == (True, False)


async def test_coach_cannot_list_roles(coach):
    assert get_error_code(await coach.client.get("/roles")) == "permission_denied"


async def test_roles_edit_alone_lists_roles(branch):
    editor = await create_employee(branch, [Permission.ROLES_EDIT])

    assert (await editor.client.get("/roles")).is_success
