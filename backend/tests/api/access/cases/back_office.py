from sqlmodel import select

from app.models.auth import UserSession
from app.rules.permissions import Module, Permission
from tests.api.access.cases.organization import ROLE_ID
from tests.api.access.records import EMPLOYEE_ID, REASSIGNMENTS
from tests.api.access.table import Audience, Level, RecordId, RouteCase
from tests.support.organization import create_branch, create_employee
from tests.support.server import DEFAULT_DATE
from tests.support.team import build_departure_body, build_role_body, create_former_employee


async def get_owner_session(branch):
    statement = select(UserSession).where(UserSession.user_id == branch.owner.employee.user_id)
    return (await branch.server.fetch_all(statement))[0]


async def get_brand(branch):
    return branch.brand


SESSION_ID = RecordId("session", Level.ORGANIZATION, get_owner_session)
BRAND_ID = RecordId("brand", Level.BRAND, get_brand)
TARGET_BRANCH_ID = RecordId("target_branch", Level.BRAND, create_branch)
BRAND_COLLEAGUE_ID = RecordId("brand_colleague", Level.BRAND, create_employee)
COLLEAGUE_ID = RecordId("colleague", Level.ORGANIZATION, create_employee)
FORMER_EMPLOYEE_ID = RecordId("former_employee", Level.BRANCH, create_former_employee)
EMPLOYEE_PATH = {"employee_id": EMPLOYEE_ID}
ROLE_PATH = {"role_id": ROLE_ID}

CASES = [
    RouteCase("update_language", Audience.SIGNED_IN_USER, body={"language": "zh-Hant"}),
    RouteCase("list_signed_in_devices", Audience.SIGNED_IN_USER),
    RouteCase("sign_out_device", Audience.SIGNED_IN_USER, path={"session_id": SESSION_ID}),
    RouteCase("update_own_name", Audience.BRANCH_MEMBER, body={"name": "Alex"}),
    RouteCase(
        "update_brand",
        Audience.DEFAULT_MERCHANT,
        body={"name": "Lumi", "primary_color": "#9C3D54", "language": "en"},
    ),
    RouteCase("remove_brand_logo", Audience.DEFAULT_MERCHANT),
    RouteCase("list_default_merchant_candidates", Audience.DEFAULT_MERCHANT),
    RouteCase(
        "transfer_default_merchant",
        Audience.DEFAULT_MERCHANT,
        body={"employee_id": BRAND_COLLEAGUE_ID},
    ),
    RouteCase("hide_setup_checklist", Audience.DEFAULT_MERCHANT),
    RouteCase("get_branch_profile", Permission.SETTINGS_EDIT),
    RouteCase(
        "update_branch_profile",
        Permission.SETTINGS_EDIT,
        body={"name": "Harbour", "address": "", "timezone": "Asia/Tokyo", "tax_id": ""},
    ),
    RouteCase(
        "copy_settings",
        Permission.SETTINGS_EDIT,
        body={
            "target_branch_id": TARGET_BRANCH_ID,
            "should_copy_services": True,
            "should_copy_hours": True,
        },
    ),
    RouteCase("list_module_dependencies", Permission.SETTINGS_EDIT),
    RouteCase("create_role", Permission.ROLES_EDIT, body=build_role_body()),
    RouteCase("update_role", Permission.ROLES_EDIT, path=ROLE_PATH, body=build_role_body()),
    RouteCase("delete_role", Permission.ROLES_EDIT, path=ROLE_PATH),
    RouteCase("resend_invitation", Permission.EMPLOYEES_EDIT, path=EMPLOYEE_PATH),
    RouteCase(
        "assign_roles",
        Permission.EMPLOYEES_EDIT,
        path={"employee_id": COLLEAGUE_ID},
        body={"role_ids": [ROLE_ID]},
    ),
    RouteCase(
        "rehire_employee",
        Permission.EMPLOYEES_EDIT,
        path={"employee_id": FORMER_EMPLOYEE_ID},
        body={"rehire_date": DEFAULT_DATE, "role_ids": [ROLE_ID]},
    ),
    RouteCase(
        "preview_departure",
        Permission.EMPLOYEES_EDIT,
        path=EMPLOYEE_PATH,
        query={"last_day": DEFAULT_DATE, "should_end_access_now": False},
    ),
    *(
        RouteCase(
            "end_employment",
            Permission.EMPLOYEES_EDIT,
            path=EMPLOYEE_PATH,
            body=build_departure_body(
                customer_handovers=[{"brand_id": BRAND_ID, "coach_id": BRAND_COLLEAGUE_ID}],
                reassignments=[reassignment],
            ),
        )
        for reassignment in REASSIGNMENTS
    ),
    RouteCase("cancel_departure", Permission.EMPLOYEES_EDIT, path=EMPLOYEE_PATH),
    RouteCase(
        "list_reassignment_options",
        Permission.APPOINTMENTS_ALL,
        Module.APPOINTMENTS,
        query={"staff_id": COLLEAGUE_ID},
    ),
    *(
        RouteCase(
            "reassign_appointments",
            Permission.APPOINTMENTS_ALL,
            Module.APPOINTMENTS,
            body={"reassignments": [reassignment]},
        )
        for reassignment in REASSIGNMENTS
    ),
    RouteCase("list_audit_entries", Permission.AUDIT_LOG_VIEW, query={"actor_id": COLLEAGUE_ID}),
    RouteCase("list_audit_actors", Permission.AUDIT_LOG_VIEW),
]
