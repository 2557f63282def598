from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from app.api.dependencies import (
    DatabaseSession,
    EmployeeRecordAccess,
    MemberAccess,
    require_permission,
)
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.contracts import ContractDetail, ContractDraft, ContractSummary, SigningRequest
from app.schemas.events import Topic
from app.services.context import BranchAccess
from app.services.contracts import customer_contracts, reads

router = create_branch_router(Topic.CONTRACTS)

CustomerContractAccess = Annotated[
    BranchAccess, require_permission(Permission.CUSTOMERS_OWN, Module.CONTRACTS)
]


@router.get("/customers/{customer_id}/contracts")
async def list_customer_contracts(
    customer_id: UUID, session: DatabaseSession, access: CustomerContractAccess
) -> list[ContractSummary]:
    return await reads.list_customer_contracts(session, access, customer_id)


@router.get("/customers/{customer_id}/contract-draft")
async def get_customer_contract_draft(
    customer_id: UUID, template_id: UUID, session: DatabaseSession, access: CustomerContractAccess
) -> ContractDraft:
    return await customer_contracts.get_customer_draft(session, access, customer_id, template_id)


@router.post("/customers/{customer_id}/contracts", status_code=HTTPStatus.NO_CONTENT)
async def sign_customer_contract(
    customer_id: UUID,
    body: SigningRequest,
    session: DatabaseSession,
    access: CustomerContractAccess,
) -> None:
    await customer_contracts.sign_customer_contract(session, access, customer_id, body)


@router.get("/employees/{employee_id}/documents")
async def list_employee_documents(
    employee_id: UUID, session: DatabaseSession, access: EmployeeRecordAccess
) -> list[ContractSummary]:
    access.require_module(Module.CONTRACTS)
    return await reads.list_employee_documents(session, access, employee_id)


@router.get("/contracts/{contract_id}")
async def get_contract(
    contract_id: UUID, session: DatabaseSession, access: MemberAccess
) -> ContractDetail:
    access.require_module(Module.CONTRACTS)
    return await reads.get_contract(session, access, contract_id)
