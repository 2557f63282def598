from functools import partial
from uuid import uuid4

from app.rules.permissions import Module, Permission, ReportGroup
from tests.api.access.records import CUSTOMER_ID
from tests.api.access.table import Level, RecordId, RouteCase
from tests.support.customers import create_customer
from tests.support.sales_operations import (
    build_reconciliation_body,
    build_suspension_body,
    create_program_balance,
    create_suspended_program,
)
from tests.support.server import DEFAULT_DATE

PROGRAM_PATH = {"balance_id": RecordId("balance", Level.BRAND, create_program_balance)}
SUSPENDED_PATH = {"balance_id": RecordId("balance", Level.BRAND, create_suspended_program)}
MERGE_PAIR = {
    "customer_id": CUSTOMER_ID,
    "duplicate_id": RecordId("duplicate", Level.BRAND, create_customer),
}
KEY = {"idempotency_key": uuid4()}
CHANGE = KEY | {"reason": "Goodwill"}

define_balance_case = partial(
    RouteCase, requirement=Permission.BALANCES_ADJUST, module=Module.PROGRAMS, path=PROGRAM_PATH
)
define_merge_case = partial(RouteCase, requirement=Permission.CUSTOMERS_MERGE)
define_cash_case = partial(RouteCase, requirement=Permission.CASH_RECONCILE, module=Module.CHECKOUT)

CASES = [
    define_balance_case("suspend_program", body=build_suspension_body()),
    define_balance_case("end_program_suspension", path=SUSPENDED_PATH),
    define_balance_case("extend_balance_expiry", body=CHANGE | {"expires_on": "2027-12-31"}),
    define_balance_case("adjust_balance", body=CHANGE | {"use_change": 1}),
    RouteCase("get_prepaid_report", ReportGroup.REVENUE, Module.REPORTS),
    *(
        RouteCase("export_prepaid_report", requirement, Module.REPORTS)
        for requirement in (ReportGroup.REVENUE, Permission.CUSTOMERS_OWN, Permission.DATA_EXPORT)
    ),
    define_merge_case("list_merge_suggestions"),
    define_merge_case("list_merge_candidates", query={"customer_id": CUSTOMER_ID}),
    define_merge_case("preview_customer_merge", query=MERGE_PAIR),
    define_merge_case("merge_customers", body=KEY | MERGE_PAIR),
    define_cash_case("get_business_day", path={"business_date": DEFAULT_DATE}),
    define_cash_case("list_cash_reconciliations"),
    define_cash_case("reconcile_cash", body=build_reconciliation_body()),
]
