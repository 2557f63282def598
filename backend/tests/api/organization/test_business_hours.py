import pytest
from sqlalchemy.exc import DBAPIError
from sqlmodel import delete, select

from app.models.audit import AuditEntry
from app.rules.permissions import Permission
from tests.support.appointments import create_appointment, get_appointment, list_open_slots
from tests.support.organization import build_day_hours, create_branch, create_employee
from tests.support.server import get_body, get_error_code

TUESDAY = 2


async def update_hours(client, *weekly_hours):
    return await client.put("/business-hours", json={"weekly_hours": weekly_hours})


@pytest.mark.parametrize(
    ("breaks", "expected_code", "expected_field"),
    [
        ([(13, 12)], "break_end_before_start", "weekly_hours.0.breaks.0"),
        ([(19, 20)], "break_outside_hours", "weekly_hours.0.breaks.0"),
        ([(12, 14), (13, 15)], "breaks_overlap", "weekly_hours.0.breaks.1"),
    ],
)
async def test_invalid_break_is_refused_at_its_field(client, breaks, expected_code, expected_field):
    error = (await update_hours(client, build_day_hours(TUESDAY, breaks=breaks))).json()

    assert (error["code"], error["params"]["field"]) == (expected_code, expected_field)


async def test_closing_before_opening_is_refused(client):
    response = await update_hours(client, build_day_hours(TUESDAY, 18, 9))

    assert get_error_code(response) == "hours_close_before_open"


async def test_repeated_weekday_is_refused(client):
    response = await update_hours(client, build_day_hours(TUESDAY), build_day_hours(TUESDAY))

    assert get_error_code(response) == "invalid_input"


@pytest.mark.parametrize(("date", "expected_count"), [("2027-03-14", 0), ("2027-03-15", 14)])
async def test_closing_sundays_removes_only_their_slots(
    client, coach, service, date, expected_count
):
    get_body(await update_hours(client, *(build_day_hours(weekday) for weekday in range(1, 7))))

    assert len(await list_open_slots(client, service, date)) == expected_count


async def test_day_can_close_at_midnight(client, book_appointment):
    get_body(await update_hours(client, build_day_hours(TUESDAY, close_hour=24)))

    assert (await book_appointment("23:00")).is_success


async def test_new_hours_list_the_bookings_outside_them(branch, client, coach):
    await create_appointment(branch, "10:00", staff=coach)
    late_appointment = await create_appointment(branch, "17:00", staff=coach)

    result = get_body(await update_hours(client, build_day_hours(TUESDAY, close_hour=16)))

    assert [item["id"] for item in result["affected_appointments"]] == [str(late_appointment.id)]


async def test_new_hours_keep_the_bookings_outside_them(branch, client):
    appointment = await create_appointment(branch, "17:00")

    get_body(await update_hours(client, build_day_hours(TUESDAY, close_hour=16)))

    assert (await get_appointment(client, appointment.id))["status"] == "booked"


async def test_only_the_default_merchant_edits_head_office_hours(branch):
    admin = await create_employee(branch, Permission)

    assert get_error_code(await update_hours(admin.client)) == "default_merchant_required"


async def test_settings_permission_edits_the_hours_of_other_branches(branch):
    admin = await create_employee(await create_branch(branch), [Permission.SETTINGS_EDIT])

    assert (await update_hours(admin.client)).is_success


async def test_change_of_hours_is_audited(server, branch, client):
    await update_hours(client)

    [entry] = await server.fetch_all(select(AuditEntry).where(AuditEntry.branch_id == branch.id))
    assert (entry.action, entry.actor_id) == ("hours_changed", branch.owner.id)


async def test_audit_entry_cannot_be_deleted(server, branch, client):
    await update_hours(client)

    with pytest.raises(DBAPIError, match="append-only"):
        await server.fetch_all(delete(AuditEntry).where(AuditEntry.branch_id == branch.id))
