import pytest
from sqlmodel import select

from app.models.audit import AuditEntry
from app.rules.permissions import Permission
from tests.support.attendance import (
    AFTER_MARCH,
    build_manual_punch_body,
    create_punch,
    decide_request,
    get_attendance,
    get_attendance_day,
)
from tests.support.organization import assign_role, create_branch
from tests.support.server import get_body, get_error_code


@pytest.fixture(autouse=True)
async def punch(server, branch, coach):
    """The coach's slot 1 at 09:00."""
    server.set_time(AFTER_MARCH)
    return await create_punch(branch, coach, "09:00")


async def test_added_punch_completes_the_day(client, coach):
    body = build_manual_punch_body("slot2", "12:00")

    get_body(await client.post(f"/employees/{coach.id}/punches", json=body))

    day = await get_attendance_day(coach)
    assert (day["worked_minutes"], day["flags"]) == (180, ["edited"])


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        (build_manual_punch_body("slot1", "10:00"), "punch_already_recorded"),
        (build_manual_punch_body("slot2", "08:00"), "punch_time_out_of_order"),
        (build_manual_punch_body("slot1", "09:00", "2027-04-06"), "punch_in_future"),
        (build_manual_punch_body("slot2", "12:00") | {"reason": " "}, "invalid_input"),
        (
            build_manual_punch_body("slot2", "12:00") | {"work_date": "2027-02-20"},
            "punch_outside_work_date",
        ),
    ],
)
async def test_invalid_manual_punch_is_refused(client, coach, body, expected_code):
    response = await client.post(f"/employees/{coach.id}/punches", json=body)

    assert get_error_code(response) == expected_code


async def test_edit_keeps_the_original_in_the_audit_log(server, client, punch):
    body = build_manual_punch_body("slot1", "08:30")

    get_body(await client.put(f"/punches/{punch.id}", json=body))

    [entry] = await server.fetch_all(select(AuditEntry).where(AuditEntry.entity_id == punch.id))
    assert entry.details["before"]["punched_at"] == "2027-03-02T01:00:00Z"
    assert entry.details["reason"] == "Forgot"


async def test_removed_punch_remains_only_in_the_audit_log(server, client, coach, punch):
    get_body(await client.post(f"/punches/{punch.id}/removal", json={"reason": "Day off"}))

    [entry] = await server.fetch_all(select(AuditEntry).where(AuditEntry.entity_id == punch.id))
    assert entry.details["before"]["punched_at"] == "2027-03-02T01:00:00Z"
    assert (await get_attendance(coach))["punches"] == []


@pytest.mark.parametrize(
    ("kind", "status", "expected_times"),
    [
        ("slot1", "approved", ["02:00"]),
        ("slot2", "approved", ["01:00", "02:00"]),
        ("slot1", "rejected", ["01:00"]),
    ],
)
async def test_correction_is_applied_on_approval(client, coach, kind, status, expected_times):
    body = build_manual_punch_body(kind, "10:00")
    request = get_body(await coach.client.post("/requests/correction", json=body))

    get_body(await decide_request(client, request, status))

    punches = (await get_attendance(coach))["punches"]
    expected_instants = [f"2027-03-02T{time}:00Z" for time in expected_times]
    assert [punch["punched_at"] for punch in punches] == expected_instants


async def test_correction_cannot_name_the_punch_of_a_colleague(other_coach, punch):
    body = build_manual_punch_body("slot1", "10:00") | {"punch_id": punch.id}

    response = await other_coach.client.post("/requests/correction", json=body)

    assert get_error_code(response) == "not_found"


async def test_manager_cannot_add_their_own_punch_outside_their_home_branch(branch, coach):
    other_branch = await create_branch(branch)
    await assign_role(other_branch, coach, [Permission.PUNCHES_EDIT])
    manager_client = other_branch.create_client(coach)
    body = build_manual_punch_body("slot2", "12:00")

    response = await manager_client.post(f"/employees/{coach.id}/punches", json=body)

    assert get_error_code(response) == "not_found"
