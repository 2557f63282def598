from decimal import Decimal
from uuid import uuid4

import pytest

from app.rules.appointment_status import AppointmentSource, AppointmentStatus
from tests.support.appointments import create_appointment, get_appointment
from tests.support.availability import create_closure
from tests.support.catalog import create_resource, create_service
from tests.support.notifications import list_notifications
from tests.support.organization import create_branch, create_organization
from tests.support.server import get_body, get_error_code

NEXT_WEEK = "2027-03-09"


def build_options(sources, **target):
    return {"appointment_ids": [source.id for source in sources]} | target


async def copy_appointments(client, sources, **values):
    body = {"idempotency_key": uuid4()} | build_options(sources, **values)
    return await client.post("/appointment-copies", json=body)


async def preview_conflicts(client, sources, **target):
    params = build_options(sources, **target)
    preview = get_body(await client.get("/appointment-copies/preview", params=params))
    return [copy["conflict"] for copy in preview["copies"]]


async def preview_conflict_codes(client, sources, **target):
    conflicts = await preview_conflicts(client, sources, **target)
    return [conflict and conflict["code"] for conflict in conflicts]


async def list_from_next_week(client):
    return get_body(await client.get("/appointments", params={"first_date": NEXT_WEEK}))["items"]


async def create_single_copy(client, source):
    get_body(await copy_appointments(client, [source], target_date="2027-03-11"))
    [copy] = await list_from_next_week(client)
    return await get_appointment(client, copy["id"])


async def test_weekly_copy_skips_only_the_conflicting_copy(branch, client, coach):
    sources = [await create_appointment(branch, time, staff=coach) for time in ("10:00", "14:00")]
    await create_appointment(branch, "10:30", "2027-03-16", staff=coach)

    result = get_body(await copy_appointments(client, sources, week_count=4))

    assert result == {
        "created_count": 7,
        "skipped_copies": [{"source_id": str(sources[0].id), "start_at": "2027-03-16T02:00:00Z"}],
    }


async def test_weekly_copy_keeps_the_local_time_across_daylight_saving(server):
    branch = await create_organization(server, "America/New_York")
    source = await create_appointment(branch, "10:00", "2027-03-08")

    get_body(await copy_appointments(branch.owner.client, [source], week_count=2))

    copies = await list_from_next_week(branch.owner.client)
    assert [copy["start_at"] for copy in copies] == ["2027-03-15T14:00:00Z", "2027-03-22T14:00:00Z"]


async def test_copy_to_a_date_keeps_the_local_time(branch, client):
    copy = await create_single_copy(client, await create_appointment(branch, "10:00"))

    assert copy["start_at"] == "2027-03-11T02:00:00Z"


async def test_copy_keeps_the_customer_service_staff_resource_and_notes(branch, client):
    room = await create_resource(branch)
    source = await create_appointment(branch, resource_id=room.id, notes="No jumping.")

    copy = await create_single_copy(client, source)

    fields = ["customer_id", "service_id", "staff_id", "resource_id", "notes"]
    assert [copy[field] for field in fields] == [str(getattr(source, field)) for field in fields]


async def test_copy_has_a_new_check_in_code(branch, client):
    source = await create_appointment(branch)

    assert (await create_single_copy(client, source))["check_in_code"] != source.check_in_code


async def test_copy_of_a_completed_visitor_booking_is_a_new_staff_booking(branch, client):
    source = await create_appointment(
        branch, status=AppointmentStatus.COMPLETED, source=AppointmentSource.VISITOR
    )

    copy = await create_single_copy(client, source)

    assert (copy["status"], copy["source"]) == ("booked", "staff")


async def test_copy_has_the_current_price(server, branch, client, service):
    source = await create_appointment(branch, service=service)
    await server.update_row(service, price=Decimal("1500.00"))

    assert (await create_single_copy(client, source))["price"] == "1500.00"


async def test_copy_is_given_a_resource_that_its_service_now_requires(branch, client):
    room = await create_resource(branch)
    service = await create_service(branch, is_resource_required=True)
    source = await create_appointment(branch, service=service)

    assert (await create_single_copy(client, source))["resource_id"] == str(room.id)


async def test_preview_names_the_conflicting_booking(branch, client, coach):
    source = await create_appointment(branch, "10:00", staff=coach)
    await create_appointment(branch, "10:30", NEXT_WEEK, staff=coach)

    [conflict] = await preview_conflicts(client, [source], week_count=1)

    assert conflict == {
        "code": "staff_overlap",
        "params": {"name": "Coach A", "start_time": "10:30", "end_time": "11:30"},
    }


async def test_preview_hides_the_time_of_a_booking_at_another_branch(branch, client, coach):
    source = await create_appointment(branch, "10:00", staff=coach)
    await create_appointment(await create_branch(branch), "10:30", NEXT_WEEK, staff=coach)

    [conflict] = await preview_conflicts(client, [source], week_count=1)

    assert conflict == {"code": "staff_booked_elsewhere", "params": {"name": "Coach A"}}


async def test_preview_omits_the_notes_of_its_sources(branch, client):
    params = build_options([await create_appointment(branch, "10:00")], week_count=1)

    preview = get_body(await client.get("/appointment-copies/preview", params=params))

    assert "notes" not in preview["sources"][0]


async def test_preview_stores_nothing(branch, client):
    await preview_conflicts(client, [await create_appointment(branch)], week_count=2)

    assert await list_from_next_week(client) == []


async def test_copies_conflict_with_each_other(branch, client, coach):
    dates = ["2027-03-02", "2027-03-03"]
    sources = [await create_appointment(branch, "10:00", date, staff=coach) for date in dates]

    codes = await preview_conflict_codes(client, sources, target_date=NEXT_WEEK)

    assert codes == [None, "staff_overlap"]


async def test_copies_count_towards_the_capacity_of_a_resource(branch, client):
    room = await create_resource(branch, capacity=2)
    sources = [await create_appointment(branch, resource_id=room.id) for _ in range(2)]
    await create_appointment(branch, date=NEXT_WEEK, resource_id=room.id)

    codes = await preview_conflict_codes(client, sources, week_count=1)

    assert codes == [None, "resource_at_capacity"]


async def test_copy_into_a_closure_conflicts(branch, client):
    source = await create_appointment(branch)
    await create_closure(branch, NEXT_WEEK)

    assert await preview_conflict_codes(client, [source], week_count=2) == ["branch_closed", None]


async def test_copy_of_an_archived_service_conflicts(branch, client):
    service = await create_service(branch, is_archived=True)
    source = await create_appointment(branch, service=service)

    assert await preview_conflict_codes(client, [source], week_count=1) == ["service_archived"]


async def test_repeated_request_returns_the_first_result(branch, client):
    source = await create_appointment(branch)
    await create_closure(branch, NEXT_WEEK)
    values = {"week_count": 3, "idempotency_key": uuid4()}
    first_result = get_body(await copy_appointments(client, [source], **values))

    second_result = get_body(await copy_appointments(client, [source], **values))

    assert second_result == first_result
    assert len(await list_from_next_week(client)) == 2


async def test_12_copies_notify_their_coach_once(server, branch, client, coach):
    source = await create_appointment(branch, staff=coach)

    get_body(await copy_appointments(client, [source], week_count=12))

    assert len(await list_notifications(server, coach)) == 1


async def test_repeated_id_is_copied_once(branch, client):
    source = await create_appointment(branch)

    result = get_body(await copy_appointments(client, [source, source], week_count=1))

    assert result == {"created_count": 1, "skipped_copies": []}


async def test_coach_cannot_copy_the_appointment_of_a_colleague(branch, coach):
    source = await create_appointment(branch)

    response = await copy_appointments(coach.client, [source], week_count=1)

    assert get_error_code(response) == "not_found"


@pytest.mark.parametrize(
    "target",
    [{}, {"week_count": 0}, {"week_count": 13}, {"week_count": 1, "target_date": NEXT_WEEK}],
)
async def test_invalid_target_is_refused(branch, client, target):
    response = await copy_appointments(client, [await create_appointment(branch)], **target)

    assert get_error_code(response) == "invalid_input"
