import pytest

from app.jobs.outbox import drain_outbox
from app.rules.languages import Language
from tests.support.server import get_body


@pytest.fixture(autouse=True)
async def chinese_brand(server, branch):
    await server.update_row(branch.brand, language=Language.TRADITIONAL_CHINESE)


async def test_message_follows_the_brand(server, channel, book_appointment):
    await book_appointment("10:00")

    await drain_outbox(server.runtime)

    assert channel.sent_messages[0].body == (
        "Hana Sato 您好，您已成功預約 Northside Central：\n"
        "3/2（二）10:00 · Personal training，由 Coach A 為您服務"
    )


async def test_later_message_follows_the_language_that_the_visitor_booked_in(
    server, channel, visitor
):
    visitor.client.headers["Accept-Language"] = "en"
    await visitor.cancel_booking(get_body(await visitor.book_slot()))

    await drain_outbox(server.runtime)

    assert channel.sent_messages[-1].body.startswith("Hi Ivy Lin, your booking at")


async def test_subject_keeps_the_language_of_the_queued_body(
    server, branch, channel, book_appointment
):
    await book_appointment("10:00")
    await server.update_row(branch.brand, language=Language.ENGLISH)

    await drain_outbox(server.runtime)

    assert channel.sent_messages[0].envelope.subject == "您已成功預約 Northside Central"


async def test_opt_out_page_defaults_to_the_language_of_the_message(
    server, channel, book_appointment
):
    await book_appointment("10:00")
    await drain_outbox(server.runtime)

    response = await server.create_client().get(channel.sent_messages[0].envelope.opt_out_url)

    assert "要停止接收訊息嗎？" in response.text
