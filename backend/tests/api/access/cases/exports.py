from dataclasses import replace

from app.rules.permissions import Module, Permission, ReportGroup
from tests.api.access.cases.reports import QUERY as REPORT_QUERY
from tests.api.access.records import CUSTOMER_ID, EMPLOYEE_ID
from tests.api.access.table import Level, RecordId, RouteCase
from tests.support.attendance import MARCH
from tests.support.sales import create_program

MONTH_PATH = {"month": MARCH}
ORDER_FILTER = {
    "customer_id": CUSTOMER_ID,
    "staff_id": EMPLOYEE_ID,
    "product_id": RecordId("product", Level.BRAND, create_program),
}

# One case for each requirement of reading the data.
READ_CASES = [
    RouteCase("export_customers", Permission.CUSTOMERS_OWN),
    RouteCase("export_orders", Permission.ORDERS_CHECKOUT, Module.CHECKOUT, query=ORDER_FILTER),
    RouteCase("export_attendance", Permission.PUNCHES_EDIT, Module.ATTENDANCE, MONTH_PATH),
    RouteCase("export_payroll", Permission.SETTLEMENTS_LOCK, Module.PAYROLL, MONTH_PATH),
    RouteCase("export_payroll", Permission.SALARIES_MANAGE, Module.PAYROLL, MONTH_PATH),
    *(
        RouteCase("export_report", group, Module.REPORTS, {"group": group}, REPORT_QUERY)
        for group in ReportGroup
    ),
]
CASES_BY_OPERATION = {case.operation_id: case for case in READ_CASES}

CASES = [
    *READ_CASES,
    *(replace(case, requirement=Permission.DATA_EXPORT) for case in CASES_BY_OPERATION.values()),
]
