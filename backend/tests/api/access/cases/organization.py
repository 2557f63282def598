from app.models.auth import User
from app.rules.permissions import Module, Permission
from tests.api.access.table import Audience, Level, RecordId, RouteCase
from tests.support.images import encode_image
from tests.support.organization import create_employee, create_role
from tests.support.setup import build_setup_body

ROLE_ID = RecordId("role", Level.BRAND, create_role)
EMPLOYEE_BODY = {"name": "Mia", "email": "mia@example.com", "is_bookable": True}


async def create_invitee(branch):
    actor = await create_employee(branch)
    await branch.server.update_row(User(id=actor.employee.user_id), first_signed_in_at=None)
    return actor


CASES = [
    RouteCase("get_regional_options", Audience.SIGNED_IN_USER),
    RouteCase("set_up_business", Audience.SIGNED_IN_USER, body=build_setup_body()),
    RouteCase("add_brand", Audience.DEFAULT_MERCHANT, body=build_setup_body()),
    RouteCase("add_branch", Audience.DEFAULT_MERCHANT, body=build_setup_body()),
    RouteCase("upload_brand_logo", Audience.DEFAULT_MERCHANT, files={"file": encode_image()}),
    RouteCase("get_home", Audience.BRANCH_MEMBER),
    RouteCase("get_business_hours", Audience.BRANCH_MEMBER),
    RouteCase("update_business_hours", Permission.SETTINGS_EDIT, body={"weekly_hours": []}),
    RouteCase(
        "switch_module",
        Permission.SETTINGS_EDIT,
        path={"module": Module.TICKETS},
        body={"is_enabled": False},
    ),
    # Either `employees_edit` or `roles_edit` is enough: see test_roles.py.
    RouteCase("list_roles", Audience.BRANCH_MEMBER),
    RouteCase("list_employees", Permission.EMPLOYEES_EDIT),
    RouteCase(
        "add_employee", Permission.EMPLOYEES_EDIT, body=EMPLOYEE_BODY | {"role_ids": [ROLE_ID]}
    ),
    RouteCase(
        "update_employee",
        Permission.EMPLOYEES_EDIT,
        path={"employee_id": RecordId("invitee", Level.BRANCH, create_invitee)},
        body=EMPLOYEE_BODY | {"employee_number": "A1"},
    ),
]
