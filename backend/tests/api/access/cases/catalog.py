from app.rules.permissions import Permission
from tests.api.access.records import CONTRACT_TEMPLATE_ID, RESOURCE_ID, SERVICE_ID
from tests.api.access.table import Audience, Level, RecordId, RouteCase
from tests.support.catalog import create_category

SETTINGS = Permission.SETTINGS_EDIT
CATEGORY_ID = RecordId("category", Level.BRANCH, create_category)

CATEGORY_BODY = {"name": "Hair"}
RESOURCE_BODY = {"name": "Room", "capacity": 2}
SERVICE_BODY = {
    "name": "Cut",
    "duration_minutes": 60,
    "price": "1200",
    "category_id": CATEGORY_ID,
    "contract_template_id": CONTRACT_TEMPLATE_ID,
    "is_resource_required": False,
}

CASES = [
    RouteCase("get_catalog", Audience.BRANCH_MEMBER),
    RouteCase("create_category", SETTINGS, body=CATEGORY_BODY),
    RouteCase("update_category", SETTINGS, path={"category_id": CATEGORY_ID}, body=CATEGORY_BODY),
    RouteCase("delete_category", SETTINGS, path={"category_id": CATEGORY_ID}),
    RouteCase("create_service", SETTINGS, body=SERVICE_BODY),
    RouteCase("update_service", SETTINGS, path={"service_id": SERVICE_ID}, body=SERVICE_BODY),
    RouteCase("remove_service", SETTINGS, path={"service_id": SERVICE_ID}),
    RouteCase("create_resource", SETTINGS, body=RESOURCE_BODY),
    RouteCase("update_resource", SETTINGS, path={"resource_id": RESOURCE_ID}, body=RESOURCE_BODY),
    RouteCase("remove_resource", SETTINGS, path={"resource_id": RESOURCE_ID}),
]
