from uuid import uuid4

from app.rules.permissions import Permission
from tests.api.access.table import RouteCase

CASES = [
    RouteCase("list_customers", Permission.CUSTOMERS_OWN),
    RouteCase(
        "create_customer",
        Permission.CUSTOMERS_OWN,
        body={"idempotency_key": uuid4(), "name": "Hana", "phone": ""},
    ),
]
