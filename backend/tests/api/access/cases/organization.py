from app.rules.permissions import Module, Permission
from tests.api.access.records import EMPLOYEE_ID
from tests.api.access.table import Audience, Level, RecordId, RouteCase
from tests.support.images import encode_image
from tests.support.organization import create_role
from tests.support.setup import build_setup_body

ROLE_ID = RecordId("role", Level.BRAND, create_role)
EMPLOYEE_BODY = {
    "name": "Mia",
    "email": "mia@example.com",
    "is_bookable": True,
    "role_ids": [ROLE_ID],
}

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
    RouteCase("list_roles", Permission.EMPLOYEES_EDIT),
    RouteCase("list_employees", Permission.EMPLOYEES_EDIT),
    RouteCase("add_employee", Permission.EMPLOYEES_EDIT, body=EMPLOYEE_BODY),
    RouteCase(
        "update_employee",
        Permission.EMPLOYEES_EDIT,
        path={"employee_id": EMPLOYEE_ID},
        body=EMPLOYEE_BODY,
    ),
]
