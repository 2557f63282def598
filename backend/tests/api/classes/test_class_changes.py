import pytest

from tests.support.catalog import create_resource
from tests.support.classes import (
    build_class_body,
    cancel_class,
    change_seat,
    check_out_seat,
    get_roster,
    list_message_recipients,
    update_class,
)
from tests.support.messaging import connect_channel, list_messages
from tests.support.notifications import list_notification_kinds
from tests.support.sales import get_order
from tests.support.server import DEFAULT_DATE, get_body, get_error_code, get_instant


async def test_seats_follow_a_move(client, class_session, seats, other_coach):
    changes = {"start_at": get_instant("10:30"), "staff_id": other_coach.id}

    roster = get_body(await update_class(client, class_session, **changes))

    positions = {(seat["start_at"], seat["end_at"], seat["staff_name"]) for seat in roster["seats"]}
    assert positions == {("2027-03-02T02:30:00Z", "2027-03-02T03:30:00Z", "Coach B")}


async def test_move_messages_the_attendees(branch, client, class_session, seats):
    await connect_channel(branch)

    get_body(await update_class(client, class_session, start_at=get_instant("10:30")))

    assert await list_message_recipients(client, "move") == ["Ann", "Ben"]


async def test_room_change_messages_nobody(branch, client, class_session, seats):
    await connect_channel(branch)
    room = await create_resource(branch)

    get_body(await update_class(client, class_session, resource_id=room.id))

    assert await list_messages(client) == []


async def test_new_coach_is_credited_with_the_order_of_a_seat(
    client, class_session, seats, other_coach
):
    order = await check_out_seat(client, seats[0])

    get_body(await update_class(client, class_session, staff_id=other_coach.id))

    assert (await get_order(client, order["id"]))["staff_id"] == str(other_coach.id)


@pytest.mark.parametrize("changes", [{"capacity": 9}, {"start_at": get_instant("14:00")}])
async def test_change_advances_the_version_once(client, class_session, changes):
    assert get_body(await update_class(client, class_session, **changes))["version"] == 2


async def test_coach_change_notifies_both_coaches(
    server, client, class_session, coach, other_coach
):
    get_body(await update_class(client, class_session, staff_id=other_coach.id))

    assert await list_notification_kinds(server, coach) == ["class_reassigned"]
    assert await list_notification_kinds(server, other_coach) == ["class_scheduled"]


async def test_move_into_a_break_is_refused(client, class_session):
    response = await update_class(client, class_session, start_at=get_instant("12:00"))

    assert get_error_code(response) == "during_break"


async def test_stale_version_is_refused(client, class_session):
    get_body(await update_class(client, class_session, capacity=5))

    assert get_error_code(await update_class(client, class_session, capacity=6)) == "stale_version"


async def test_capacity_cannot_drop_below_the_booked_count(client, class_session, seats):
    response = await update_class(client, class_session, capacity=1)

    assert get_error_code(response) == "capacity_below_booked_count"


async def test_class_with_a_completed_seat_cannot_move(server, client, class_session, seats):
    server.set_time(get_instant("11:00"))
    get_body(await change_seat(client, seats[0], "complete"))

    response = await update_class(client, class_session, start_at=get_instant("14:00"))

    assert get_error_code(response) == "class_completed"


async def test_cancellation_empties_the_seats_and_the_waitlist(client, class_session, seats):
    roster = get_body(await cancel_class(client, class_session.id))

    assert (roster["seat_statuses"], roster["waitlist"]) == (["cancelled"], [])


async def test_cancellation_messages_the_attendees(branch, client, class_session, seats):
    await connect_channel(branch)

    get_body(await cancel_class(client, class_session.id))

    assert await list_message_recipients(client, "cancellation") == ["Ann", "Ben"]


async def test_cancellation_messages_the_waitlist(branch, client, class_session, seats):
    await connect_channel(branch)

    get_body(await cancel_class(client, class_session.id))

    assert await list_message_recipients(client, "waitlist_cancellation") == ["Cal", "Zoe"]


async def test_message_to_the_waitlist_names_the_class(branch, client, class_session, seats):
    await connect_channel(branch)

    get_body(await cancel_class(client, class_session.id))

    bodies = {message["customer_name"]: message["body"] for message in await list_messages(client)}
    assert bodies["Zoe"] == (
        "Hi Zoe, a class you were waiting for at Northside Central is cancelled:\n"
        "Tue 2 Mar, 10:00 · Mat Pilates with Coach A"
    )


async def test_cancellation_skips_a_withdrawn_waitlist_entry(branch, client, class_session, seats):
    await connect_channel(branch)
    zoe_entry, _ = (await get_roster(client, class_session))["waitlist"]
    get_body(await client.post(f"/waitlist-entries/{zoe_entry['id']}/withdraw"))

    get_body(await cancel_class(client, class_session.id))

    assert await list_message_recipients(client, "waitlist_cancellation") == ["Cal"]


async def test_cancellation_after_the_start_messages_nobody(
    server, branch, client, class_session, seats
):
    await connect_channel(branch)
    server.set_time(get_instant("10:05"))

    get_body(await cancel_class(client, class_session.id))

    assert await list_messages(client) == []


async def test_cancellation_frees_the_coach(client, class_session, book_appointment):
    get_body(await cancel_class(client, class_session.id))

    assert (await book_appointment("10:00")).is_success


async def test_cancellation_voids_an_open_order(client, class_session, seats):
    order = await check_out_seat(client, seats[0], payment=None)

    get_body(await cancel_class(client, class_session.id))

    assert (await get_order(client, order["id"]))["status"] == "void"


async def test_class_with_a_paid_seat_cannot_be_cancelled(client, class_session, seats):
    await check_out_seat(client, seats[1])

    assert get_error_code(await cancel_class(client, class_session.id)) == "class_has_paid_seat"


async def test_seat_of_a_cancelled_class_cannot_be_restored(client, class_session, seats):
    get_body(await cancel_class(client, class_session.id))

    assert get_error_code(await change_seat(client, seats[0], "restore")) == "class_cancelled"


async def test_cancelling_later_sessions_keeps_the_earlier_ones(client, class_service, coach):
    body = build_class_body(class_service, coach, repeat_week_count=2)
    session_ids = get_body(await client.post("/class-sessions", json=body))["created_ids"]

    get_body(await cancel_class(client, session_ids[1], should_cancel_later_sessions=True))

    page = get_body(await client.get("/schedule/entries", params={"first_date": DEFAULT_DATE}))
    assert [entry["is_cancelled"] for entry in page["items"]] == [False, True, True]
