from datetime import date

import pytest

from tests.support.attendance import (
    APRIL,
    MARCH,
    build_clock_body,
    build_manual_punch_body,
    create_leave_type,
    create_punch,
    decide_request,
    lock_month,
    request_leave,
    request_overtime,
    save_salary,
    send_punch,
    update_employment,
)
from tests.support.server import get_body, get_error_code

WRITE_NAMES = [
    "late_offline_punch",
    "add_punch",
    "edit_punch",
    "remove_punch",
    "move_punch_in",
    "move_punch_out",
    "approve_request",
    "withdraw_request",
    "request_leave_into_april",
    "request_correction",
    "save_earlier_pay_terms",
    "remove_pay_terms",
    "change_hire_date",
]


@pytest.fixture(params=WRITE_NAMES)
async def send_march_write(request, branch, client, employee):
    """Each kind of write that touches March."""
    march_punch = await create_punch(branch, employee)
    april_punch = await create_punch(branch, employee, work_date="2027-04-01")
    overtime = get_body(await request_overtime(employee.client))
    leave_type = await create_leave_type(branch)
    march_body = build_manual_punch_body("slot1", "09:00", "2027-03-10")
    april_body = build_manual_punch_body("slot1", "09:00", "2027-04-02")
    return {
        "late_offline_punch": lambda: send_punch(employee.client, "slot2", "12:00"),
        "add_punch": lambda: client.post(f"/employees/{employee.id}/punches", json=march_body),
        "edit_punch": lambda: client.put(f"/punches/{march_punch.id}", json=march_body),
        "remove_punch": lambda: client.post(f"/punches/{march_punch.id}/removal", json=march_body),
        "move_punch_in": lambda: client.put(f"/punches/{april_punch.id}", json=march_body),
        "move_punch_out": lambda: client.put(f"/punches/{march_punch.id}", json=april_body),
        "approve_request": lambda: decide_request(client, overtime),
        "withdraw_request": lambda: employee.client.post(f"/requests/{overtime['id']}/withdrawal"),
        "request_leave_into_april": lambda: request_leave(
            employee.client, leave_type, "2027-03-31", "2027-04-02"
        ),
        "request_correction": lambda: employee.client.post("/requests/correction", json=march_body),
        "save_earlier_pay_terms": lambda: save_salary(client, employee, "2027-02"),
        "remove_pay_terms": lambda: client.delete(f"/employees/{employee.id}/pay-terms/2026-01"),
        "change_hire_date": lambda: update_employment(client, employee, hire_date=date(2027, 4, 1)),
    }[request.param]


async def test_locked_month_refuses_the_write(client, send_march_write):
    await lock_month(client)

    assert get_error_code(await send_march_write()) == "month_locked"


async def test_unlocked_month_accepts_the_write(client, send_march_write):
    await lock_month(client)
    get_body(await client.post(f"/settlements/{MARCH}/unlock", json={"reason": "Missed a punch"}))

    response = await send_march_write()

    assert response.is_success, response.text


async def test_unlock_requires_a_reason(client):
    response = await client.post(f"/settlements/{MARCH}/unlock", json={"reason": ""})

    assert get_error_code(response) == "invalid_input"


async def test_lock_allows_a_raise_from_the_next_month(client, employee):
    await lock_month(client)

    assert (await save_salary(client, employee, APRIL)).is_success


async def test_retry_of_a_stored_punch_succeeds_after_the_lock(client, employee):
    body = build_clock_body("slot1", "09:00")
    get_body(await employee.client.post("/clock/punches", json=body))
    await lock_month(client)

    assert (await employee.client.post("/clock/punches", json=body)).is_success
