from uuid import uuid4

from app.rules.permissions import Module, Permission
from tests.api.access.records import CUSTOMER_ID, EMPLOYEE_ID
from tests.api.access.table import RouteCase

PATH = {"customer_id": CUSTOMER_ID}
FIELDS = {"name": "Hana", "phone": "", "coach_id": EMPLOYEE_ID}

CASES = [
    RouteCase("list_customers", Permission.CUSTOMERS_OWN),
    RouteCase("list_customers_with_phone", Permission.CUSTOMERS_OWN, query={"phone": "0900123456"}),
    RouteCase("list_coaches", Permission.CUSTOMERS_ALL),
    RouteCase(
        "create_customer", Permission.CUSTOMERS_OWN, body=FIELDS | {"idempotency_key": uuid4()}
    ),
    RouteCase("preview_customer_deletion", Permission.CUSTOMERS_ALL, path=PATH),
    RouteCase("delete_customer", Permission.CUSTOMERS_ALL, path=PATH),
    RouteCase("get_customer", Permission.CUSTOMERS_OWN, path=PATH),
    RouteCase("update_customer", Permission.CUSTOMERS_OWN, path=PATH, body=FIELDS | {"version": 1}),
    RouteCase(
        "list_customer_appointments", Permission.APPOINTMENTS_OWN, Module.APPOINTMENTS, path=PATH
    ),
]
