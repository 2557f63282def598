from app.jobs.outbox import drain_outbox
from tests.support.appointments import create_appointment
from tests.support.server import get_body
from tests.support.team import build_reassignment


async def test_customer_gets_one_message_that_names_the_new_staff_member(
    server, branch, client, channel, customer, coach, other_coach
):
    appointments = [
        await create_appointment(branch, time, staff=coach, customer=customer)
        for time in ("10:00", "14:00")
    ]
    reassignments = [build_reassignment(appointment, other_coach) for appointment in appointments]

    get_body(await client.post("/reassignments", json={"reassignments": reassignments}))
    await drain_outbox(server.runtime)

    [message] = channel.sent_messages
    assert message.body.count("Coach B") == len(appointments)
