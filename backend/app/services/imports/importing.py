"""The steps of an import. Each one reads the file again, so no upload is ever stored.

Parsing and matching run in a thread, so that the worker keeps answering other requests.
"""

import asyncio
from collections.abc import Mapping
from uuid import UUID

from openpyxl.utils import get_column_letter
from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import Settings
from app.errors import ErrorCode, InvalidInputError
from app.rules.audit import AuditAction
from app.rules.imports.columns import BALANCE_FIELDS, ImportField, propose_fields
from app.rules.imports.matching import ImportPlan, plan_import
from app.rules.imports.records import parse_records
from app.rules.imports.values import shorten_value
from app.rules.permissions import Module, Permission
from app.schemas.events import EventType
from app.schemas.imports import (
    ImportBalanceSample,
    ImportColumn,
    ImportCustomerSample,
    ImportFileLayout,
    ImportMapping,
    ImportOptions,
    ImportRowError,
    ImportSummary,
)
from app.services.advisory_locks import acquire_advisory_lock
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess, BranchContext
from app.services.customers.tombstones import list_deleted_record_keys
from app.services.events import publish_event
from app.services.imports.balances import (
    get_default_expiry,
    insert_balances,
    list_imported_balances,
)
from app.services.imports.customers import (
    insert_customers,
    list_candidate_customers,
    load_coach_ids,
)
from app.services.imports.reading import ImportFile, read_table

SAMPLE_COUNT = 3
MAX_LISTED_ERROR_COUNT = 50
AUDITED_COUNTS = {"new_customer_count", "session_count", "invalid_row_count"}


async def inspect_file(context: BranchContext, file: ImportFile) -> ImportFileLayout:
    layout = await asyncio.to_thread(_read_layout, file)
    if Module.PROGRAMS not in context.modules:
        for column in layout.columns:
            if column.proposed_field in BALANCE_FIELDS:
                column.proposed_field = ImportField.IGNORED
    return layout


async def preview_import(
    session: AsyncSession,
    settings: Settings,
    access: BranchAccess,
    file: ImportFile,
    mapping: ImportMapping,
) -> ImportSummary:
    plan = await _prepare_plan(session, settings, access, file, mapping)
    return _summarize_plan(access, plan, await load_coach_ids(session, access))


async def commit_import(
    session: AsyncSession,
    settings: Settings,
    access: BranchAccess,
    file: ImportFile,
    options: ImportOptions,
) -> ImportSummary:
    # A simultaneous import waits here, and then finds the rows that this one added.
    await acquire_advisory_lock(session, f"import {access.brand_id}")

    plan = await _prepare_plan(session, settings, access, file, options)
    if plan.errors and not options.should_skip_invalid_rows:
        row_number, code, _ = plan.errors[0]
        raise InvalidInputError(
            ErrorCode.IMPORT_HAS_INVALID_ROWS,
            f"file has {len(plan.errors)} invalid rows, first row={row_number} with code={code}",
            row=row_number,
        )

    coach_ids = await load_coach_ids(session, access)
    summary = _summarize_plan(access, plan, coach_ids)
    if plan.new_customers or plan.new_balances:
        new_customer_ids = await insert_customers(session, access, plan.new_customers, coach_ids)
        await insert_balances(session, access, plan.new_balances, new_customer_ids)
        counts = summary.model_dump(include=AUDITED_COUNTS)
        record_audit_entry(session, access, AuditAction.DATA_IMPORTED, access.brand_id, **counts)
        await publish_event(
            session,
            EventType.CUSTOMER_CHANGED,
            access.branch_id,
            permission=Permission.CUSTOMERS_OWN,
            brand_id=access.brand_id,
        )
    return summary


def _read_layout(file: ImportFile) -> ImportFileLayout:
    table = read_table(file)
    samples = [table.list_samples(index, SAMPLE_COUNT) for index in range(len(table.headers))]
    columns = [
        ImportColumn(
            letter=get_column_letter(index + 1),
            header=shorten_value(table.headers[index]),
            samples=[shorten_value(sample) for sample in samples[index]],
            proposed_field=field,
        )
        for index, field in enumerate(propose_fields(table.headers, samples))
    ]
    return ImportFileLayout(sheet_name=table.sheet_name, row_count=len(table.rows), columns=columns)


async def _prepare_plan(
    session: AsyncSession,
    settings: Settings,
    context: BranchContext,
    file: ImportFile,
    mapping: ImportMapping,
) -> ImportPlan:
    if ImportField.SESSION_COUNT in mapping.fields:
        context.require_module(Module.PROGRAMS)
    table = await asyncio.to_thread(read_table, file)
    records, row_errors = await asyncio.to_thread(
        parse_records, table, mapping.fields, mapping.date_order, context.phone_region
    )
    candidates = await list_candidate_customers(session, context, records)
    imported_balances = await list_imported_balances(session, context)
    deleted_keys = await list_deleted_record_keys(session, settings, context.brand_id, records)
    plan = await asyncio.to_thread(
        plan_import, records, candidates, imported_balances, deleted_keys
    )
    plan.errors = sorted(plan.errors + row_errors)
    return plan


def _summarize_plan(
    context: BranchContext, plan: ImportPlan, coach_ids: Mapping[str, UUID]
) -> ImportSummary:
    default_expiry = get_default_expiry(context)
    expiry_dates = [balance.record.expires_on for balance in plan.new_balances]
    coach_names = [record.coach_search_name for record in plan.new_customers]
    return ImportSummary(
        new_customer_count=len(plan.new_customers),
        existing_customer_count=plan.existing_customer_count,
        deleted_customer_count=plan.deleted_customer_count,
        new_balance_count=len(plan.new_balances),
        existing_balance_count=plan.existing_balance_count,
        expired_balance_count=sum(expiry < context.today for expiry in expiry_dates if expiry),
        undated_balance_count=expiry_dates.count(None),
        default_expiry=default_expiry,
        session_count=sum(balance.record.session_count for balance in plan.new_balances),
        unknown_coach_count=sum(name not in coach_ids for name in coach_names if name),
        invalid_row_count=len(plan.errors),
        row_errors=[
            ImportRowError(row_number=row_number, code=code, value=shorten_value(value))
            for row_number, code, value in plan.errors[:MAX_LISTED_ERROR_COUNT]
        ],
        customer_samples=[
            ImportCustomerSample.model_validate(record)
            for record in plan.new_customers[:SAMPLE_COUNT]
        ],
        balance_samples=[
            ImportBalanceSample(
                customer_name=balance.customer.name,
                session_count=balance.record.session_count,
                expires_on=balance.record.expires_on or default_expiry,
            )
            for balance in plan.new_balances[:SAMPLE_COUNT]
        ],
    )
