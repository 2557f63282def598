from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import AppRuntime, DatabaseSession, SignedInUser
from app.schemas.auth import AccountResponse, LanguageRequest, SignedInDevice
from app.schemas.events import Topic
from app.services.auth import account, account_deletion, devices, users

router = APIRouter(prefix="/account", tags=[Topic.ACCOUNT])


@router.get("")
async def get_account(
    session: DatabaseSession, runtime: AppRuntime, user: SignedInUser
) -> AccountResponse:
    return await account.get_account(session, runtime.settings, user)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(session: DatabaseSession, user: SignedInUser) -> None:
    await account_deletion.delete_account(session, user)


@router.put("/language", status_code=HTTPStatus.NO_CONTENT)
async def update_language(
    body: LanguageRequest, session: DatabaseSession, user: SignedInUser
) -> None:
    await users.update_language(session, user.user_id, body.language)


@router.get("/sessions")
async def list_signed_in_devices(
    session: DatabaseSession, user: SignedInUser
) -> list[SignedInDevice]:
    return await devices.list_signed_in_devices(session, user)


@router.delete("/sessions/{session_id}", status_code=HTTPStatus.NO_CONTENT)
async def sign_out_device(session_id: UUID, session: DatabaseSession, user: SignedInUser) -> None:
    await devices.sign_out_device(session, user, session_id)
