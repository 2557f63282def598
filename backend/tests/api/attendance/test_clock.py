import pytest

from tests.support.attendance import (
    AFTER_MARCH,
    APRIL,
    build_clock_body,
    create_paid_employee,
    get_attendance,
    get_attendance_day,
    record_slots,
    send_punch,
    update_employment,
)
from tests.support.organization import assign_role, create_branch
from tests.support.server import get_body, get_error_code, get_instant


@pytest.fixture(autouse=True)
def set_time_after_march(server):
    server.set_time(AFTER_MARCH)


async def create_second_client(branch, employee, **branch_values):
    second_branch = await create_branch(branch, **branch_values)
    await assign_role(second_branch, employee)
    return second_branch.create_client(employee)


async def list_clocked_in_names(client):
    home = get_body(await client.get("/home"))
    return [employee["name"] for employee in home["attendance"]["clocked_in"]]


async def test_slot_3_before_slot_2_is_refused(coach):
    await record_slots(coach.client, "09:00")

    assert get_error_code(await send_punch(coach.client, "slot3", "13:00")) == "punch_out_of_order"


async def test_six_punch_mode_sums_three_intervals(client, coach):
    get_body(await update_employment(client, coach, clock_mode=6))

    await record_slots(coach.client, "09:00", "12:00", "13:00", "15:00", "16:00", "17:00")

    assert (await get_attendance_day(coach))["worked_minutes"] == 360


async def test_overnight_shift_belongs_to_the_month_of_slot_1(coach):
    await send_punch(coach.client, "slot1", "20:00", "2027-03-31")
    await send_punch(coach.client, "slot2", "23:30", "2027-03-31")
    await send_punch(coach.client, "slot3", "00:15", "2027-04-01")
    await send_punch(coach.client, "slot4", "04:00", "2027-04-01")

    assert (await get_attendance(coach))["totals"]["worked_minutes"] == 7.25 * 60
    assert (await get_attendance(coach, APRIL))["punches"] == []


async def test_unpaired_punch_counts_zero_and_is_flagged(coach):
    await record_slots(coach.client, "09:00", "12:00", "13:00")
    get_body(await send_punch(coach.client, "slot1", "09:00", "2027-03-03"))

    day = await get_attendance_day(coach)

    assert day["worked_minutes"] == 180
    assert "unpaired" in day["flags"]


async def test_shift_in_progress_is_not_flagged(server, coach):
    server.set_time(get_instant("09:00"))

    await record_slots(coach.client, "09:00")

    assert (await get_attendance_day(coach))["flags"] == []


async def test_past_working_day_without_punches_is_flagged_absent(branch):
    employee = await create_paid_employee(branch)

    assert (await get_attendance_day(employee))["flags"] == ["absent"]


async def test_duplicate_keeps_the_first_punch(coach):
    await send_punch(coach.client, "slot1", "08:59:50")
    get_body(await send_punch(coach.client, "slot1", "09:00:20"))

    [punch] = (await get_attendance(coach))["punches"]

    assert punch["punched_at"] == "2027-03-02T00:59:50Z"


async def test_overtime_start_right_after_slot_4_is_stored(coach):
    await record_slots(coach.client, "09:00", "12:00", "13:00", "18:00:00")

    await send_punch(coach.client, "ot_start", "18:00:20")

    punches = (await get_attendance(coach))["punches"]
    assert [punch["kind"] for punch in punches[-2:]] == ["slot4", "ot_start"]


async def test_queue_sent_twice_stores_each_valid_punch_once(coach):
    queue = [
        build_clock_body("ot_end", "08:00"),
        build_clock_body("slot1", "09:00"),
        build_clock_body("slot2", "12:00"),
    ]

    responses = [await coach.client.post("/clock/punches", json=body) for body in queue * 2]

    attendance = await get_attendance(coach)
    assert [response.status_code for response in responses] == [409, 200, 200] * 2
    assert [punch["branch_name"] for punch in attendance["punches"]] == ["Central"] * 2
    assert attendance["totals"]["worked_minutes"] == 180


@pytest.mark.parametrize(("receipt_time", "is_late"), [("09:05:00", False), ("09:05:01", True)])
async def test_punch_received_after_5_minutes_is_late(server, coach, receipt_time, is_late):
    server.set_time(get_instant(receipt_time))

    await record_slots(coach.client, "09:00")

    assert (await get_attendance(coach))["punches"][0]["is_late"] == is_late


async def test_punch_over_5_minutes_ahead_is_refused(server, coach):
    server.set_time(get_instant("09:00"))

    assert get_error_code(await send_punch(coach.client, "slot1", "09:05:01")) == "punch_in_future"


async def test_work_date_follows_the_home_time_zone(branch, coach):
    new_york_client = await create_second_client(branch, coach, timezone="America/New_York")

    clock = get_body(await send_punch(new_york_client, "slot1", "09:00", "2027-04-01"))

    assert clock["punches"][0]["work_date"] == "2027-04-01"


async def test_home_lists_only_those_with_an_open_interval(server, client, coach, other_coach):
    server.set_time(get_instant("12:30"))
    await record_slots(coach.client, "09:00")
    await record_slots(other_coach.client, "09:00", "12:00")

    assert await list_clocked_in_names(client) == ["Coach A"]


async def test_home_omits_an_employee_who_clocked_out_elsewhere(server, branch, client, coach):
    server.set_time(get_instant("12:30"))
    await record_slots(coach.client, "09:00")

    get_body(await send_punch(await create_second_client(branch, coach), "slot2", "12:00"))

    assert await list_clocked_in_names(client) == []
