from uuid import uuid4

from tests.support.appointments import get_appointment
from tests.support.classes import (
    change_seat,
    check_out_seat,
    enroll_customer,
    enroll_new_customers,
    get_roster,
)
from tests.support.sales import (
    build_prepaid_payment,
    create_balance,
    create_program,
    get_uses_left,
)
from tests.support.server import get_body, get_error_code, get_instant


async def test_full_class_refuses_a_seat(client, class_session, seats, customer):
    assert get_error_code(await enroll_customer(client, class_session, customer)) == "class_full"


async def test_customer_holds_one_seat(client, class_session, customer):
    get_body(await enroll_customer(client, class_session, customer))

    response = await enroll_customer(client, class_session, customer)

    assert get_error_code(response) == "seat_already_booked"


async def test_retry_books_one_seat(client, class_session, customer):
    key = uuid4()
    get_body(await enroll_customer(client, class_session, customer, idempotency_key=key))

    roster = get_body(await enroll_customer(client, class_session, customer, idempotency_key=key))

    assert roster["booked_count"] == 1


async def test_seat_cannot_be_moved_alone(client, seats):
    body = seats[0] | {"start_at": get_instant("14:00")}

    response = await client.post(f"/appointments/{body['id']}/move", json=body)

    assert get_error_code(response) == "seat_not_movable"


async def test_seat_cannot_be_given_to_another_customer(client, seats):
    body = seats[0] | {"customer_id": seats[1]["customer_id"], "notes": ""}

    response = await client.put(f"/appointments/{body['id']}", json=body)

    assert get_error_code(response) == "seat_not_movable"


async def test_note_of_a_seat_can_be_edited(client, seats):
    body = seats[0] | {"notes": "Sore knee"}

    saved = get_body(await client.put(f"/appointments/{body['id']}", json=body))

    assert saved["notes"] == "Sore knee"


async def test_seat_is_not_copied(client, seats):
    body = {"idempotency_key": uuid4(), "appointment_ids": [seats[0]["id"]], "week_count": 1}

    result = get_body(await client.post("/appointment-copies", json=body))

    assert result["created_count"] == 0


async def test_cancelled_seat_can_be_restored(branch, client, class_session):
    [seat] = await enroll_new_customers(branch, class_session, "Ann")
    get_body(await change_seat(client, seat, "cancel"))

    assert get_body(await change_seat(client, seat, "restore"))["status"] == "booked"


async def test_seat_cannot_be_restored_into_a_full_class(client, seats):
    get_body(await change_seat(client, seats[0], "cancel"))

    assert get_error_code(await change_seat(client, seats[0], "restore")) == "class_full"


async def test_seat_cannot_be_restored_after_booking_again(client, class_session, customer):
    [seat] = get_body(await enroll_customer(client, class_session, customer))["seats"]
    get_body(await change_seat(client, seat, "cancel"))
    get_body(await enroll_customer(client, class_session, customer))

    assert get_error_code(await change_seat(client, seat, "restore")) == "seat_already_booked"


async def test_check_in_code_checks_in_one_seat(server, client, class_session, seats):
    code = (await get_appointment(client, seats[0]["id"]))["check_in_code"]
    server.set_time(get_instant("09:50"))

    get_body(await client.post("/check-ins", json={"code": code}))

    roster = await get_roster(client, class_session)
    assert [seat["status"] for seat in roster["seats"]] == ["checked_in", "booked"]


async def test_program_session_pays_for_a_seat(branch, client, class_session, customer):
    balance = await create_balance(branch, customer, await create_program(branch))
    [seat] = get_body(await enroll_customer(client, class_session, customer))["seats"]

    await check_out_seat(client, seat, build_prepaid_payment(balance))

    assert await get_uses_left(client, balance) == 9
