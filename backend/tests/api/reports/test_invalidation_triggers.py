"""Which updates make a branch's stored totals stale."""

import re

import pytest
from sqlalchemy import text
from sqlmodel import select

from app.models.stored_totals import BranchInvalidation
from app.services.queries import fetch_rows
from app.services.reports.branch_totals import BRANCH_DAYS, FACT_SOURCES
from app.services.reports.facts import build_entries_query
from tests.support.appointments import create_appointment
from tests.support.customers import create_customer
from tests.support.reports import refresh_totals
from tests.support.sales import create_paid_order
from tests.support.server import get_instant

TRIGGER_COLUMNS_QUERY = text("""
    SELECT event_object_table || '.' || event_object_column
    FROM information_schema.triggered_update_columns
    WHERE trigger_name = 'invalidate_totals_on_update'
""")


async def list_stale_instants(branch):
    statement = select(BranchInvalidation.instant).where(BranchInvalidation.branch_id == branch.id)
    return sorted(await branch.server.fetch_all(statement))


@pytest.mark.parametrize("source", FACT_SOURCES, ids=lambda source: source.name)
async def test_triggers_cover_each_column_that_a_report_reads(server, source):
    sql = str(build_entries_query(source, BRANCH_DAYS, "local_date"))
    input_columns = set(re.findall(r"\b(?:appointments|orders)\.\w+", sql))

    async with server.begin_transaction() as session:
        trigger_columns = {name for (name,) in await fetch_rows(session, TRIGGER_COLUMNS_QUERY)}

    assert set() < input_columns <= trigger_columns


async def test_moved_appointment_invalidates_both_dates(server, branch):
    appointment = await create_appointment(branch, "10:00", "2027-02-10")
    old_start_at, new_start_at = appointment.start_at, get_instant("10:00", "2027-03-10")
    await refresh_totals(branch)

    await server.update_row(
        appointment, start_at=new_start_at, end_at=get_instant("11:00", "2027-03-10")
    )

    assert await list_stale_instants(branch) == [old_start_at, new_start_at]


@pytest.mark.parametrize("create_record", [create_appointment, create_paid_order])
async def test_new_customer_of_a_record_invalidates_nothing(server, branch, create_record):
    record = await create_record(branch)
    customer = await create_customer(branch)
    await refresh_totals(branch)

    await server.update_row(record, customer_id=customer.id)

    assert await list_stale_instants(branch) == []
