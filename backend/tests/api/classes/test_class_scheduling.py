from datetime import date
from uuid import uuid4

import pytest

from app.models.availability import BranchClosure
from tests.support.appointments import get_day_schedule
from tests.support.catalog import create_resource
from tests.support.classes import (
    build_class_body,
    create_class_service,
    create_class_session,
    enroll_new_customers,
)
from tests.support.notifications import list_notification_kinds
from tests.support.organization import build_day_hours, create_branch
from tests.support.server import DEFAULT_DATE, get_body, get_error_code


@pytest.fixture
def schedule_class(client, class_service, coach):
    async def send_request(*args, **overrides):
        body = build_class_body(class_service, coach, *args, **overrides)
        return await client.post("/class-sessions", json=body)

    return send_request


async def test_empty_class_occupies_its_coach(schedule_class, book_appointment):
    get_body(await schedule_class("10:00"))

    assert get_error_code(await book_appointment("10:30")) == "staff_overlap"


async def test_class_cannot_overlap_an_appointment(schedule_class, book_appointment):
    get_body(await book_appointment("10:30"))

    assert get_error_code(await schedule_class("10:00")) == "staff_overlap"


async def test_class_at_another_branch_occupies_its_coach(branch, coach, book_appointment):
    await create_class_session(await create_branch(branch), staff=coach)

    assert get_error_code(await book_appointment("10:00")) == "staff_booked_elsewhere"


@pytest.mark.parametrize(("room_capacity", "expected_status"), [(1, 409), (2, 200)])
async def test_class_occupies_its_room_once(
    branch, book_appointment, room_capacity, expected_status
):
    room = await create_resource(branch, capacity=room_capacity)
    class_session = await create_class_session(branch, resource_id=room.id)
    await enroll_new_customers(branch, class_session, "Ann", "Ben")

    response = await book_appointment("10:00", resource_id=room.id)

    assert response.status_code == expected_status


async def test_weekly_series_skips_only_the_conflicting_week(schedule_class, book_appointment):
    get_body(await book_appointment("10:00", "2027-03-16"))

    series = get_body(await schedule_class(repeat_week_count=3))

    assert len(series["created_ids"]) == 3
    assert series["skipped_start_times"] == ["2027-03-16T02:00:00Z"]


async def test_weekly_series_skips_a_week_in_which_a_colleague_holds_the_room(
    branch, schedule_class, book_appointment, other_coach
):
    room = await create_resource(branch, capacity=1)
    get_body(
        await book_appointment("10:00", "2027-03-09", staff_id=other_coach.id, resource_id=room.id)
    )

    series = get_body(await schedule_class(resource_id=room.id, repeat_week_count=1))

    assert series["skipped_start_times"] == ["2027-03-09T02:00:00Z"]


async def test_weekly_series_skips_a_closure(server, branch, schedule_class):
    closed_date = date(2027, 3, 9)
    await server.insert_row(
        BranchClosure(branch_id=branch.id, first_date=closed_date, last_date=closed_date, reason="")
    )

    series = get_body(await schedule_class(repeat_week_count=1))

    assert series["skipped_start_times"] == ["2027-03-09T02:00:00Z"]


async def test_later_week_is_assigned_a_required_room(branch, client, schedule_class):
    room = await create_resource(branch)
    service = await create_class_service(branch, is_resource_required=True)

    get_body(await schedule_class(service_id=service.id, repeat_week_count=1))

    [second_week] = (await get_day_schedule(client, "2027-03-09"))["class_sessions"]
    assert second_week["resource_id"] == str(room.id)


async def test_retry_returns_the_same_series(schedule_class):
    values = {"idempotency_key": uuid4(), "repeat_week_count": 2}
    series = get_body(await schedule_class(**values))

    assert get_body(await schedule_class(**values)) == series


async def test_coach_is_notified_once_of_a_series(server, coach, schedule_class):
    get_body(await schedule_class(repeat_week_count=3))

    assert await list_notification_kinds(server, coach) == ["class_scheduled"]


async def test_coach_cannot_schedule_a_colleague(other_coach, coach, class_service):
    body = build_class_body(class_service, coach)

    response = await other_coach.client.post("/class-sessions", json=body)

    assert get_error_code(response) == "permission_denied"


async def test_individual_service_cannot_be_scheduled_as_a_class(schedule_class, service):
    assert get_error_code(await schedule_class(service_id=service.id)) == "service_is_not_class"


async def test_class_service_cannot_be_booked_as_an_appointment(book_appointment, class_service):
    response = await book_appointment("10:00", service_id=class_service.id)

    assert get_error_code(response) == "service_is_class"


async def test_class_service_cannot_be_booked_as_a_walk_in(client, class_service, coach):
    body = {
        "idempotency_key": uuid4(),
        "customer_id": None,
        "customer_name": "Ann",
        "service_id": class_service.id,
        "staff_id": coach.id,
    }

    assert get_error_code(await client.post("/walk-ins", json=body)) == "service_is_class"


async def test_service_with_an_upcoming_session_stays_a_class(client, class_service, class_session):
    body = class_service.model_dump() | {"class_capacity": None}

    response = await client.put(f"/services/{class_service.id}", json=body)

    assert get_error_code(response) == "service_has_upcoming_classes"


async def test_closure_lists_the_class_and_not_its_seats(client, class_session, seats):
    body = {
        "idempotency_key": uuid4(),
        "first_date": DEFAULT_DATE,
        "last_date": DEFAULT_DATE,
        "reason": "",
    }

    result = get_body(await client.post("/closures", json=body))

    assert [item["id"] for item in result["affected_class_sessions"]] == [str(class_session.id)]
    assert result["affected_appointments"] == []


async def test_new_hours_list_only_the_class_outside_them(branch, client, class_session):
    await create_class_session(branch, "14:00")
    body = {"weekly_hours": [build_day_hours(weekday, open_hour=11) for weekday in range(7)]}

    result = get_body(await client.put("/business-hours", json=body))

    assert [item["id"] for item in result["affected_class_sessions"]] == [str(class_session.id)]
