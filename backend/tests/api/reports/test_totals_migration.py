"""Rows from before the stored totals existed are counted once the job has run."""

import psycopg
import pytest

from app.jobs.stored_totals import refresh_stored_totals
from app.services.runtime import create_runtime
from dev.adapters import DevAdapters
from dev.clock import DevClock
from dev.database import build_sibling_url, prepare_database
from dev.settings import create_dev_settings
from tests.support.server import get_instant

PREVIOUS_REVISION = "0014_order_staff_index"

# One appointment and one shift of 180 minutes. Each table's row has the same id.
ROW_ID = "'00000000-0000-0000-0000-000000000001'"
INSERT_EARLIER_ROWS = f"""
    INSERT INTO users (id, email, created_at) VALUES ({ROW_ID}, 'owner@example.com', now());
    INSERT INTO organizations (id, creator_user_id, created_at) VALUES ({ROW_ID}, {ROW_ID}, now());
    INSERT INTO brands (id, organization_id, default_merchant_id, name, primary_color, currency,
                        phone_region)
    VALUES ({ROW_ID}, {ROW_ID}, {ROW_ID}, 'Brand', '#0E7466', 'TWD', 'TW');
    INSERT INTO branches (id, brand_id, name, address, is_head_office, timezone, booking_code,
                          modules, slot_interval_minutes, booking_window_days)
    VALUES ({ROW_ID}, {ROW_ID}, 'Central', '', true, 'Asia/Taipei', 'CENTRAL', '{{}}', 30, 60);
    INSERT INTO employees (id, organization_id, user_id, home_branch_id, name, employee_number,
                           hire_date, status, is_bookable)
    VALUES ({ROW_ID}, {ROW_ID}, {ROW_ID}, {ROW_ID}, 'Owner', '1', '2020-01-01', 'active', true);
    INSERT INTO customers (id, brand_id, name, search_name, notes, created_at)
    VALUES ({ROW_ID}, {ROW_ID}, 'Hana', 'hana', '', now());
    INSERT INTO service_items (id, branch_id, service_key, name, duration_minutes, price,
                               is_resource_required, is_archived)
    VALUES ({ROW_ID}, {ROW_ID}, {ROW_ID}, 'Training', 60, 1200, false, false);
    INSERT INTO appointments (id, branch_id, customer_id, service_id, staff_id, start_at, end_at,
                              status, source, check_in_code, price, notes, version, created_at)
    VALUES ({ROW_ID}, {ROW_ID}, {ROW_ID}, {ROW_ID}, {ROW_ID}, '2027-03-01 07:00+08',
            '2027-03-01 08:00+08', 'booked', 'staff', 'CODE', 1200, '', 1, now());
    INSERT INTO punches (id, employee_id, branch_id, kind, punched_at, work_date, received_at,
                         is_late)
    SELECT gen_random_uuid(), {ROW_ID}, {ROW_ID}, kind, punched_at::timestamptz, '2027-03-01',
           now(), false
    FROM (VALUES ('slot1', '2027-03-01 09:00+08'), ('slot2', '2027-03-01 12:00+08'))
        AS shift (kind, punched_at);
"""
STORED_TOTALS_QUERY = """
    SELECT local_date::text, summary -> 'totals' -> 'worked_minutes'
    FROM branch_totals, employee_totals
    WHERE source_name = 'appointments' AND month = '2027-03'
"""
INSERT_EARLIER_REFUND = f"""
    INSERT INTO orders (id, branch_id, customer_id, staff_id, kind, status, tender, subtotal,
                        discount, total, refunded_total, version, created_at, effective_at)
    VALUES ({ROW_ID}, {ROW_ID}, {ROW_ID}, {ROW_ID}, 'appointment', 'refunded', 'cash', 1200.00, 0,
            1200.00, 500.00, 1, now(), '2027-01-05 10:00+08');
    INSERT INTO order_lines (order_id, position, name, unit_price, quantity, net_amount)
    VALUES ({ROW_ID}, 0, 'Training', 1200.00, 1, 1200.00);
    INSERT INTO refunds (id, branch_id, order_id, actor_id, amount, tender, reason, created_at)
    VALUES ({ROW_ID}, {ROW_ID}, {ROW_ID}, {ROW_ID}, 500.00, 'cash', '', '2027-02-10 10:00+08');
    DELETE FROM branch_invalidations;
"""
INSERT_EARLIER_TOTALS = f"""
    INSERT INTO branch_totals (branch_id, source_name, local_date, entries)
    VALUES ({ROW_ID}, 'refunds', '2027-02-10', '[["day", "2027-02-10", ["500.00"]]]');
"""
STORED_REFUNDS_QUERY = """
    SELECT jsonb_path_query(entries, 'strict $[*] ? (@[0] == "day")')
    FROM branch_totals WHERE source_name = 'refunds'
"""


@pytest.fixture
def earlier_database_url(worker_id):
    database_url = build_sibling_url(f"test_totals_migration_{worker_id}")
    prepare_database(database_url, should_reset=True, revision=PREVIOUS_REVISION)
    with psycopg.connect(database_url) as connection:
        connection.execute(INSERT_EARLIER_ROWS)
    return database_url


async def fetch_after_upgrade(database_url, query):
    """Migrate to the latest revision, run the job, and return the rows of `query`."""
    adapters = DevAdapters(clock=DevClock(get_instant("08:00")))
    runtime = create_runtime(create_dev_settings(database_url), adapters)
    prepare_database(database_url, should_reset=False)
    await refresh_stored_totals(runtime)
    await runtime.engine.dispose()
    with psycopg.connect(database_url) as connection:
        return connection.execute(query).fetchall()


async def test_job_stores_the_totals_of_rows_from_before_the_migration(earlier_database_url):
    rows = await fetch_after_upgrade(earlier_database_url, STORED_TOTALS_QUERY)

    assert rows == [("2027-03-01", 180)]


async def test_job_stores_the_totals_of_earlier_refunds(earlier_database_url):
    prepare_database(earlier_database_url, should_reset=False, revision="0026_anonymized_by_brand")
    with psycopg.connect(earlier_database_url) as connection:
        connection.execute(INSERT_EARLIER_REFUND)

    rows = await fetch_after_upgrade(earlier_database_url, STORED_REFUNDS_QUERY)

    assert rows == [(["day", ["2027-02-10"], [["500.00"]]],)]


async def test_job_replaces_totals_that_have_one_entry_for_each_value(earlier_database_url):
    prepare_database(earlier_database_url, should_reset=False, revision="0029_stored_refund_totals")
    with psycopg.connect(earlier_database_url) as connection:
        connection.execute(INSERT_EARLIER_REFUND)
        connection.execute(INSERT_EARLIER_TOTALS)

    rows = await fetch_after_upgrade(earlier_database_url, STORED_REFUNDS_QUERY)

    assert rows == [(["day", ["2027-02-10"], [["500.00"]]],)]
