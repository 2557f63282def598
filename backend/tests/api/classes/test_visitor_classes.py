from uuid import uuid4

import pytest

from app.services.visitors import private_link
from app.services.visitors.waitlist import find_entry_fields
from tests.support.availability import create_closure
from tests.support.classes import (
    cancel_class,
    create_class_session,
    enroll_new_customers,
    get_roster,
    list_booked_names,
    list_waiting_names,
    update_class,
)
from tests.support.contracts import create_template
from tests.support.messaging import connect_channel, list_messages
from tests.support.server import get_body, get_error_code, get_instant
from tests.support.visitors import open_page


@pytest.fixture
async def waitlisted_booking(branch, visitor, class_session):
    """The visitor waits alone, behind the seats of Ann and Ben."""
    await enroll_new_customers(branch, class_session, "Ann", "Ben")
    return get_body(await join_waitlist(visitor, class_session))


async def join_waitlist(visitor, class_session, **overrides):
    return await visitor.book_slot(
        class_session_id=class_session.id, should_join_waitlist=True, **overrides
    )


async def submit_class_form(visitor, class_session, **fields):
    selection = {
        "service_id": class_session.service_id,
        "class_session_id": class_session.id,
        "start_at": class_session.start_at.isoformat(),
    }
    form = {"name": "Ivy Lin", "phone": "0900123456"} | fields
    path = f"/book/{visitor.booking_code}"
    return await visitor.client.post(path, params=selection, data=form, follow_redirects=True)


async def test_class_offers_its_sessions_with_their_free_seats(branch, visitor, class_session):
    await enroll_new_customers(branch, class_session, "Ann")

    slots = get_body(await visitor.list_slots())

    assert slots["start_times"] == []
    assert slots["class_sessions"] == [
        {
            "id": str(class_session.id),
            "start_at": "2027-03-02T02:00:00Z",
            "staff_name": "Coach A",
            "free_seat_count": 1,
        }
    ]


async def test_day_without_a_session_names_the_next_one(branch, visitor, class_service):
    await create_class_session(branch, date="2027-03-20", service=class_service)

    assert get_body(await visitor.list_slots())["next_open_date"] == "2027-03-20"


async def test_session_during_a_closure_is_not_offered(branch, visitor, class_session):
    await create_closure(branch)

    assert get_body(await visitor.list_slots())["class_sessions"] == []


async def test_visitor_books_a_seat(client, visitor, class_session):
    get_body(await visitor.book_slot(class_session_id=class_session.id))

    [seat] = (await get_roster(client, class_session))["seats"]
    assert (seat["customer_name"], seat["source"]) == ("Ivy Lin", "visitor")


async def test_class_cannot_be_booked_without_a_session(visitor, coach):
    assert get_error_code(await visitor.book_slot()) == "slot_unavailable"


async def test_session_that_has_moved_is_refused(client, visitor, class_session):
    get_body(await update_class(client, class_session, start_at=get_instant("14:00")))

    response = await visitor.book_slot("10:00", class_session_id=class_session.id)

    assert get_error_code(response) == "slot_unavailable"


async def test_session_that_has_started_is_refused(server, visitor, class_session):
    server.set_time(class_session.start_at)

    response = await visitor.book_slot(class_session_id=class_session.id)

    assert get_error_code(response) == "slot_unavailable"


async def test_required_contract_applies_to_the_waitlist(
    server, branch, visitor, class_service, class_session, seats
):
    template = await create_template(branch)
    await server.update_row(class_service, contract_template_id=template.id)

    assert get_error_code(await join_waitlist(visitor, class_session)) == "contract_required"


async def test_waitlisted_visitor_has_a_position_and_no_code(visitor, class_session, seats):
    booking = get_body(await join_waitlist(visitor, class_session))

    assert (booking["status"], booking["waitlist_position"], booking["check_in_code"]) == (
        "waitlisted",
        3,
        None,
    )


async def test_retry_returns_the_same_entry(visitor, class_session, seats):
    key = uuid4()
    booking = get_body(await join_waitlist(visitor, class_session, idempotency_key=key))

    assert get_body(await join_waitlist(visitor, class_session, idempotency_key=key)) == booking


async def test_private_link_opens_the_seat_after_a_promotion(
    client, visitor, class_session, waitlisted_booking
):
    get_body(await update_class(client, class_session, capacity=3))

    assert get_body(await visitor.get_booking(waitlisted_booking))["status"] == "booked"


async def test_private_link_opens_the_seat_of_a_promotion_between_its_reads(
    client, visitor, class_session, waitlisted_booking, monkeypatch
):
    async def promote_and_find_entry(session, token):
        get_body(await update_class(client, class_session, capacity=3))
        return await find_entry_fields(session, token)

    monkeypatch.setattr(private_link, "find_entry_fields", promote_and_find_entry)

    assert get_body(await visitor.get_booking(waitlisted_booking))["status"] == "booked"


async def test_visitor_leaves_the_waitlist(client, visitor, class_session, waitlisted_booking):
    booking = get_body(await visitor.cancel_booking(waitlisted_booking))

    assert booking["status"] == "cancelled"
    assert await list_waiting_names(client, class_session) == []


async def test_withdrawn_entry_offers_the_booking_code_again(visitor, waitlisted_booking):
    booking = get_body(await visitor.cancel_booking(waitlisted_booking))

    assert booking["rebooking"]["booking_code"] == visitor.booking_code


async def test_visitor_cancellation_promotes_the_oldest_entry(
    branch, client, visitor, class_session
):
    booking = get_body(await visitor.book_slot(class_session_id=class_session.id))
    await enroll_new_customers(branch, class_session, "Ann", "Ben")

    get_body(await visitor.cancel_booking(booking))

    assert await list_booked_names(client, class_session) == ["Ann", "Ben"]


async def test_waitlist_entry_counts_towards_the_visitor_limit(
    visitor, service, waitlisted_booking
):
    for time in ("14:00", "15:00"):
        get_body(await visitor.book_slot(time, service_id=service.id))

    response = await visitor.book_slot("16:00", service_id=service.id)

    assert get_error_code(response) == "visitor_limit_reached"


async def test_web_page_shows_the_free_seats(visitor, class_session):
    page = await open_page(visitor, service_id=class_session.service_id)

    assert "2 seats left" in page.text


async def test_web_form_books_a_seat(visitor, class_session):
    assert "You’re booked" in (await submit_class_form(visitor, class_session)).text


async def test_web_form_offers_the_waitlist_once_the_class_is_full(visitor, class_session, seats):
    page = await submit_class_form(visitor, class_session)

    assert "Join the waitlist" in page.text
    assert 'value="Ivy Lin"' in page.text


async def test_web_form_joins_the_waitlist(visitor, class_session, seats):
    page = await submit_class_form(visitor, class_session, should_join_waitlist="true")

    assert "You’re number 3 in line" in page.text


async def test_message_about_a_seat_follows_the_language_of_the_visitor(
    branch, client, visitor, class_session
):
    await connect_channel(branch)
    visitor.client.headers["Accept-Language"] = "zh-Hant"

    get_body(await visitor.book_slot(class_session_id=class_session.id))

    [message] = await list_messages(client)
    assert "您已成功預約" in message["body"]


async def test_message_to_the_waitlist_follows_the_language_of_the_visitor(
    branch, client, visitor, class_session, seats
):
    await connect_channel(branch)
    visitor.client.headers["Accept-Language"] = "zh-Hant"
    get_body(await join_waitlist(visitor, class_session))

    get_body(await cancel_class(client, class_session.id))

    bodies = {message["customer_name"]: message["body"] for message in await list_messages(client)}
    assert "候補的課程已取消" in bodies["Ivy Lin"]
