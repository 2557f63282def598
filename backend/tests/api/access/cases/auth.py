from types import SimpleNamespace

from app.models.files import StoredFile
from tests.api.access.table import Audience, RecordId, RouteCase
from tests.support.images import encode_image
from tests.support.server import generate_email, get_body


async def create_public_file(branch):
    stored_file = StoredFile(content=encode_image(), content_type="image/png", is_public=True)
    return await branch.server.insert_row(stored_file)


async def request_sign_in_code(branch):
    email = generate_email()
    get_body(await branch.server.create_client().post("/auth/request-code", json={"email": email}))
    code = branch.server.adapters.email_sender.find_sign_in_code(email)
    return SimpleNamespace(email=email, code=code)


async def get_sign_in(_branch, sign_in):
    return sign_in


FILE_ID = RecordId("file", None, create_public_file)
EMAIL = RecordId("email", None, request_sign_in_code, "email")
CODE = RecordId("code", None, get_sign_in, "code", parents={"sign_in": EMAIL})

CASES = [
    RouteCase("check_health", Audience.ANYONE),
    RouteCase("get_public_file", Audience.ANYONE, path={"file_id": FILE_ID}),
    RouteCase("request_code", Audience.ANYONE, body={"email": EMAIL}),
    RouteCase("verify_code", Audience.ANYONE, body={"email": EMAIL, "code": CODE}),
    RouteCase("sign_out", Audience.SIGNED_IN_USER),
    RouteCase("get_account", Audience.SIGNED_IN_USER),
    RouteCase("delete_account", Audience.SIGNED_IN_USER),
]
