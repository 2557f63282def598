import pytest

from app.models.availability import BranchClosure, StaffAvailability
from app.rules.permissions import Module
from tests.support.appointments import create_appointment
from tests.support.catalog import create_service
from tests.support.organization import disable_module
from tests.support.server import get_body, get_error_code, get_instant


async def list_service_names(visitor):
    categories = get_body(await visitor.get_catalog())["categories"]
    return [service["name"] for category in categories for service in category["services"]]


async def list_start_times(visitor, *args, **params):
    return get_body(await visitor.list_slots(*args, **params))["start_times"]


async def test_archived_service_is_not_offered(visitor, branch):
    await create_service(branch, name="Retired", is_archived=True)

    assert await list_service_names(visitor) == ["Personal training"]


async def test_service_without_staff_is_not_offered(server, visitor, branch, coach):
    boxing = await create_service(branch, name="Boxing")
    await server.insert_row(
        StaffAvailability(branch_id=branch.id, employee_id=coach.id, service_ids=[boxing.id])
    )

    assert await list_service_names(visitor) == ["Boxing"]


async def test_booking_code_ignores_letter_case(visitor):
    visitor.booking_code = visitor.booking_code.lower()

    assert get_body(await visitor.get_catalog())["branch"]["name"] == "Central"


async def test_booking_code_with_a_nul_character_is_invalid(visitor):
    visitor.booking_code = "AB%00"

    assert get_error_code(await visitor.get_catalog()) == "invalid_input"


@pytest.mark.parametrize("module", [Module.VISITOR_BOOKING, Module.APPOINTMENTS])
async def test_disabled_module_refuses_every_step(visitor, branch, module):
    await disable_module(branch, module)

    responses = [await visitor.get_catalog(), await visitor.list_slots(), await visitor.book_slot()]

    assert {get_error_code(response) for response in responses} == {"module_disabled"}


async def test_empty_day_has_14_slots(visitor):
    assert len(await list_start_times(visitor)) == 14


async def test_only_future_slots_are_offered(server, visitor):
    server.set_time(get_instant("16:30"))

    assert await list_start_times(visitor) == ["2027-03-02T09:00:00Z"]


@pytest.mark.parametrize(("date", "expected_count"), [("2027-05-01", 14), ("2027-05-02", 0)])
async def test_slots_end_60_days_ahead(visitor, date, expected_count):
    assert len(await list_start_times(visitor, date)) == expected_count


async def test_chosen_staff_member_narrows_the_slots(visitor, branch, coach, other_coach):
    await create_appointment(branch, "09:00", staff=coach)

    assert len(await list_start_times(visitor, staff_id=coach.id)) == 12


async def test_day_without_slots_names_the_next_open_date(server, visitor, branch):
    await server.insert_row(
        BranchClosure(branch_id=branch.id, first_date="2027-03-02", last_date="2027-03-04")
    )

    assert get_body(await visitor.list_slots()) == {
        "start_times": [],
        "class_sessions": [],
        "next_open_date": "2027-03-05",
    }
