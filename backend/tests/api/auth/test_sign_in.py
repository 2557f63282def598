from datetime import timedelta

import pytest
from sqlmodel import select

from app.adapters.email import EmailDeliveryError
from app.models.auth import SignInCode
from tests.support.server import generate_email, get_body, get_error_code


@pytest.fixture
def email():
    return generate_email()


async def request_code(server, email):
    return await server.create_client().post("/auth/request-code", json={"email": email})


async def verify_code(server, email, code):
    return await server.create_client().post("/auth/verify", json={"email": email, "code": code})


@pytest.fixture
async def code(server, email):
    get_body(await request_code(server, email))
    return server.adapters.email_sender.find_sign_in_code(email)


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


async def test_emailed_code_yields_a_working_token(server, email, code):
    token = get_body(await verify_code(server, email, code))["token"]

    account = get_body(await server.create_client(token).get("/account"))
    assert account["email"] == email


async def test_email_is_compared_without_letter_case(server, email, code):
    assert (await verify_code(server, email.upper(), code)).is_success


async def test_wrong_code_is_refused(server, email, code):
    response = await verify_code(server, email, get_wrong_code(code))

    assert get_error_code(response) == "sign_in_code_incorrect"


async def test_code_works_once(server, email, code):
    await verify_code(server, email, code)

    assert get_error_code(await verify_code(server, email, code)) == "sign_in_code_expired"


async def test_code_expires_after_10_minutes(server, email, code):
    server.set_time(server.now + timedelta(minutes=10))

    assert get_error_code(await verify_code(server, email, code)) == "sign_in_code_expired"


@pytest.mark.parametrize(("wrong_attempt_count", "is_accepted"), [(4, True), (5, False)])
async def test_code_allows_5_attempts(server, email, code, wrong_attempt_count, is_accepted):
    for _ in range(wrong_attempt_count):
        await verify_code(server, email, get_wrong_code(code))

    assert (await verify_code(server, email, code)).is_success == is_accepted


async def test_code_is_stored_as_a_hash(server, email, code):
    [stored_code] = await server.fetch_all(select(SignInCode).where(SignInCode.email == email))

    assert stored_code.code_hash != code


async def test_sixth_request_for_one_email_is_rate_limited(server, email):
    for _ in range(5):
        get_body(await request_code(server, email))

    assert get_error_code(await request_code(server, email)) == "rate_limited"


async def test_rate_limit_ends_with_its_window(server, email):
    for _ in range(6):
        await request_code(server, email)
    server.set_time(server.now + timedelta(minutes=15))

    assert (await request_code(server, email)).is_success


async def test_requests_from_one_address_are_rate_limited(server):
    for _ in range(60):
        get_body(await request_code(server, generate_email()))

    assert get_error_code(await request_code(server, generate_email())) == "rate_limited"


async def test_response_does_not_reveal_a_known_email(server, branch, email):
    known_response = await request_code(server, branch.owner.email)
    unknown_response = await request_code(server, email)

    assert known_response.status_code == unknown_response.status_code == 204


async def test_mail_server_failure_is_reported(server, email, monkeypatch):
    async def fail_delivery(*_arguments):
        raise EmailDeliveryError("connection refused")

    monkeypatch.setattr(server.adapters.email_sender, "send", fail_delivery)

    assert get_error_code(await request_code(server, email)) == "email_not_sent"


async def test_sign_out_revokes_the_token(server, email):
    client = server.create_client(await server.create_token(email))

    get_body(await client.post("/auth/sign-out"))

    assert get_error_code(await client.get("/account")) == "unauthenticated"


async def test_session_expires_after_180_days(server, client):
    server.set_time(server.now + timedelta(days=180))

    assert get_error_code(await client.get("/home")) == "unauthenticated"


async def test_malformed_token_is_refused(server):
    response = await server.create_client("not-a-token").get("/account")

    assert get_error_code(response) == "unauthenticated"
