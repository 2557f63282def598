from tests.support.appointments import create_appointment
from tests.support.realtime import open_event_socket, receive_message
from tests.support.server import get_body, get_instant


async def test_move_on_one_worker_reaches_a_socket_on_the_other(
    server, worker_urls, worker_clients, branch, coach
):
    appointment = await create_appointment(branch, staff=coach)
    body = {
        "version": 1,
        "staff_id": coach.id,
        "resource_id": None,
        "start_at": get_instant("14:00"),
    }

    async with open_event_socket(worker_urls[1], coach.token, server.now) as socket:
        get_body(await worker_clients[0].post(f"/appointments/{appointment.id}/move", json=body))
        message = await receive_message(socket)

    assert (message["type"], message["entity_id"]) == ("appointment.moved", str(appointment.id))
