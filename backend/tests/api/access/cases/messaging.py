from functools import partial
from uuid import uuid4

from app.rules.permissions import Module, Permission
from tests.api.access.table import Level, RecordId, RouteCase
from tests.support.messaging import create_failed_message, create_reachable_customer

CUSTOMER = {"customer_id": RecordId("customer", Level.BRAND, create_reachable_customer)}
MESSAGE = {"message_id": RecordId("message", Level.BRANCH, create_failed_message)}
IDEMPOTENCY_KEY = {"idempotency_key": uuid4()}

define_case = partial(RouteCase, requirement=Permission.MESSAGES_SEND, module=Module.MESSAGING)

CASES = [
    define_case("get_channel_settings", requirement=Permission.SETTINGS_EDIT),
    define_case(
        "update_channel_settings",
        requirement=Permission.SETTINGS_EDIT,
        body={"credential_ref": None, "disabled_kinds": []},
    ),
    define_case("send_test_message", body=CUSTOMER | IDEMPOTENCY_KEY),
    define_case("send_message", body=CUSTOMER | IDEMPOTENCY_KEY | {"body": "Hello"}),
    define_case("get_reachability", path=CUSTOMER),
    define_case("list_messages", query=CUSTOMER),
    define_case("get_message", path=MESSAGE),
    define_case("retry_message", path=MESSAGE),
    define_case(
        "set_customer_opt_out",
        requirement=Permission.CUSTOMERS_OWN,
        path=CUSTOMER,
        body={"is_opted_out": True},
    ),
]
