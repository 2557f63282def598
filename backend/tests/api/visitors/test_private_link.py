from datetime import timedelta

import pytest
from icalendar import Calendar

from app.models.request_tracking import RateLimitCounter
from app.rules.permissions import Module
from app.services.visitors.access import REQUESTS_PER_ADDRESS
from tests.support.organization import disable_module
from tests.support.server import get_body, get_error_code, get_instant


@pytest.fixture
async def booking(visitor):
    return get_body(await visitor.book_slot("10:00"))


async def test_link_shows_the_booking_again(visitor, booking):
    assert get_body(await visitor.get_booking(booking)) == booking


async def test_check_in_code_does_not_open_the_link(visitor, booking):
    response = await visitor.get_booking({"token": booking["check_in_code"]})

    assert get_error_code(response) == "booking_link_not_recognized"


async def test_link_outlives_the_visitor_booking_module(visitor, branch, booking):
    await disable_module(branch, Module.VISITOR_BOOKING)

    assert (await visitor.get_booking(booking)).is_success


async def test_cancelling_frees_the_time(visitor, booking):
    await visitor.cancel_booking(booking)

    assert (await visitor.book_slot("10:00")).is_success


async def test_cancelling_twice_succeeds(visitor, booking):
    await visitor.cancel_booking(booking)

    assert get_body(await visitor.cancel_booking(booking))["status"] == "cancelled"


async def test_cancelled_booking_offers_its_service_again(visitor, booking):
    cancelled_booking = get_body(await visitor.cancel_booking(booking))

    assert cancelled_booking["rebooking"] == {
        "booking_code": visitor.booking_code,
        "service_id": str(visitor.service.id),
    }


async def test_link_does_not_reveal_a_newer_booking_code(client, visitor, booking):
    await client.post("/booking-settings/code")

    assert get_body(await visitor.get_booking(booking))["rebooking"] is None


async def test_booking_made_with_a_regenerated_code_offers_that_code(server, client, visitor):
    visitor.booking_code = get_body(await client.post("/booking-settings/code"))["booking_code"]
    server.set_time(server.now + timedelta(minutes=1))

    booking = get_body(await visitor.book_slot("10:00"))

    assert booking["rebooking"]["booking_code"] == visitor.booking_code


async def test_rebooking_requires_the_visitor_booking_module(visitor, branch, booking):
    await disable_module(branch, Module.VISITOR_BOOKING)

    assert get_body(await visitor.get_booking(booking))["rebooking"] is None


async def test_started_booking_cannot_be_cancelled(server, visitor, booking):
    server.set_time(get_instant("10:00"))

    assert get_error_code(await visitor.cancel_booking(booking)) == "booking_not_cancellable"


async def test_checked_in_booking_cannot_be_cancelled(server, client, visitor, booking):
    server.set_time(get_instant("09:30"))
    await client.post("/check-ins", json={"code": booking["check_in_code"]})

    assert get_error_code(await visitor.cancel_booking(booking)) == "booking_not_cancellable"


async def test_calendar_file_holds_the_time_and_the_link(visitor, booking):
    response = await visitor.get_calendar_file(booking)

    [event] = Calendar.from_ical(response.content).events
    assert (event.start, event.end) == (get_instant("10:00"), get_instant("11:00"))
    assert event["url"] == booking["url"]


async def test_every_public_request_is_rate_limited(server, visitor):
    await server.insert_row(
        RateLimitCounter(
            key=f"{REQUESTS_PER_ADDRESS.name}:{server.client_address}",
            window_end_at=server.now + REQUESTS_PER_ADDRESS.window,
            request_count=REQUESTS_PER_ADDRESS.max_request_count,
        )
    )

    responses = [
        await visitor.get_catalog(),
        await visitor.list_slots(),
        await visitor.get_booking({"token": "unknown"}),
        await visitor.cancel_booking({"token": "unknown"}),
        await visitor.client.get(f"/book/{visitor.booking_code}"),
        await visitor.client.get("/book/manage/unknown"),
    ]

    assert {response.status_code for response in responses} == {429}
