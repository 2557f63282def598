"""Record ids that the cases of several areas use."""

from dataclasses import replace

from tests.api.access.table import Level, RecordId
from tests.support.appointments import create_appointment
from tests.support.catalog import create_resource, create_service
from tests.support.classes import create_class_session
from tests.support.contracts import create_template
from tests.support.customers import create_customer
from tests.support.organization import create_employee

APPOINTMENT_ID = RecordId("appointment", Level.BRANCH, create_appointment)
CLASS_SESSION_ID = RecordId("class_session", Level.BRANCH, create_class_session)
CONTRACT_TEMPLATE_ID = RecordId("contract_template", Level.BRAND, create_template)
CUSTOMER_ID = RecordId("customer", Level.BRAND, create_customer)
EMPLOYEE_ID = RecordId("employee", Level.BRANCH, create_employee)
RESOURCE_ID = RecordId("resource", Level.BRANCH, create_resource)
SERVICE_ID = RecordId("service", Level.BRANCH, create_service)

SUBSTITUTE = {"version": 1, "staff_id": RecordId("substitute", Level.BRANCH, create_employee)}
# Each gives one booking of `EMPLOYEE_ID` to a substitute.
REASSIGNMENTS = [
    SUBSTITUTE | {"appointment_id": replace(APPOINTMENT_ID, parents={"staff": EMPLOYEE_ID})},
    SUBSTITUTE | {"class_session_id": replace(CLASS_SESSION_ID, parents={"staff": EMPLOYEE_ID})},
]
