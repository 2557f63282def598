from http import HTTPStatus

from fastapi import APIRouter, Response

from app.api.dependencies import (
    AcceptedLanguage,
    AppRuntime,
    ClientAddress,
    DatabaseSession,
    RequestRateLimiter,
    RequestTime,
    SignedInUser,
)
from app.api.error_handlers import build_error_response
from app.errors import ErrorCode, InvalidInputError
from app.schemas.auth import SessionResponse, SignInCodeRequest, VerifyCodeRequest
from app.services.auth import sessions, sign_in

router = APIRouter(prefix="/auth")


@router.post("/request-code", status_code=HTTPStatus.NO_CONTENT)
async def request_code(
    body: SignInCodeRequest,
    session: DatabaseSession,
    runtime: AppRuntime,
    rate_limiter: RequestRateLimiter,
    client_address: ClientAddress,
    app_language: AcceptedLanguage,
    now: RequestTime,
) -> None:
    await rate_limiter.count_request(sign_in.CODES_PER_ADDRESS, client_address)
    await rate_limiter.count_request(sign_in.CODES_PER_EMAIL, body.email)
    await sign_in.send_sign_in_code(session, runtime, body.email, app_language, now)


@router.post("/verify", response_model=SessionResponse)
async def verify_code(
    body: VerifyCodeRequest,
    session: DatabaseSession,
    runtime: AppRuntime,
    rate_limiter: RequestRateLimiter,
    client_address: ClientAddress,
    now: RequestTime,
) -> SessionResponse | Response:
    await rate_limiter.count_request(sign_in.ATTEMPTS_PER_ADDRESS, client_address)
    new_session = await sign_in.redeem_sign_in_code(session, runtime.settings, body, now)
    if new_session is None:
        # Returned, not raised, so that the transaction commits the counted attempt.
        return build_error_response(
            InvalidInputError(ErrorCode.SIGN_IN_CODE_INCORRECT, "code does not match")
        )
    return new_session


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(session: DatabaseSession, user: SignedInUser) -> None:
    await sessions.revoke_session(session, user.session_id)
