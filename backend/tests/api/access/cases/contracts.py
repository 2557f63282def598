from functools import partial
from uuid import uuid4

from app.rules.contracts import compute_digest
from app.rules.permissions import Module, Permission
from tests.api.access.records import CUSTOMER_ID, EMPLOYEE_ID
from tests.api.access.table import Audience, Level, RecordId, RouteCase
from tests.support.contracts import (
    build_signing_body,
    create_contract,
    create_onboarding_template,
    create_template,
)

# Without placeholders, every signer gets the same digest.
CONTENT = {"title": "Terms", "body": "I agree."}
DRAFT = {"digest": compute_digest(CONTENT["title"], [CONTENT["body"]])}

TEMPLATE_ID = RecordId("template", Level.BRAND, partial(create_template, **CONTENT))
DOCUMENT_ID = RecordId(
    "document",
    Level.BRAND,
    partial(create_onboarding_template, **CONTENT),
    not_found_code="document_out_of_order",
)
CONTRACT_ID = RecordId("contract", Level.BRAND, create_contract)

TEMPLATE_BODY = {"idempotency_key": uuid4(), "kind": "customer", "version": 1, **CONTENT}
TEMPLATE_PATH = {"template_id": TEMPLATE_ID}

define_template_case = partial(
    RouteCase, requirement=Permission.SETTINGS_EDIT, module=Module.CONTRACTS
)
define_customer_case = partial(
    RouteCase,
    requirement=Permission.CUSTOMERS_OWN,
    module=Module.CONTRACTS,
    path={"customer_id": CUSTOMER_ID},
)

CASES = [
    define_template_case("list_template_groups"),
    define_template_case("create_template", body=TEMPLATE_BODY),
    define_template_case("preview_template", body=TEMPLATE_BODY),
    define_template_case("update_template", path=TEMPLATE_PATH, body=TEMPLATE_BODY),
    define_template_case("set_template_archived", path=TEMPLATE_PATH, body={"is_archived": True}),
    define_template_case("reorder_templates", body={"template_ids": [TEMPLATE_ID]}),
    define_customer_case("list_customer_contracts"),
    define_customer_case("get_customer_contract_draft", query={"template_id": TEMPLATE_ID}),
    define_customer_case("sign_customer_contract", body=build_signing_body(TEMPLATE_ID, DRAFT)),
    RouteCase("list_customer_templates", Audience.BRANCH_MEMBER, Module.CONTRACTS),
    RouteCase(
        "get_contract", Audience.BRANCH_MEMBER, Module.CONTRACTS, path={"contract_id": CONTRACT_ID}
    ),
    RouteCase(
        "list_employee_documents",
        Permission.EMPLOYEES_EDIT,
        Module.CONTRACTS,
        path={"employee_id": EMPLOYEE_ID},
    ),
    RouteCase("list_onboarding_documents", Audience.BRANCH_MEMBER, admits_onboarding=True),
    RouteCase(
        "sign_onboarding_document",
        Audience.BRANCH_MEMBER,
        body=build_signing_body(DOCUMENT_ID, DRAFT),
        admits_onboarding=True,
    ),
]
