from tests.support.server import generate_email, get_body


async def request_code_subject(server, email, app_language):
    headers = {"Accept-Language": app_language}
    client = server.create_client()
    get_body(await client.post("/auth/request-code", json={"email": email}, headers=headers))
    return server.adapters.email_sender.sent_emails[-1].subject


async def test_first_sign_in_email_follows_the_app(server):
    subject = await request_code_subject(server, generate_email(), "zh-Hant")

    assert subject.endswith("是你的 Foyer 登入驗證碼")


async def test_later_sign_in_email_follows_the_account(server):
    email = generate_email()
    client = server.create_client(await server.create_token(email))
    get_body(await client.put("/account/language", json={"language": "zh-Hant"}))

    subject = await request_code_subject(server, email, "en")

    assert subject.endswith("是你的 Foyer 登入驗證碼")
