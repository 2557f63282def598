from http import HTTPStatus

from fastapi import APIRouter

from app.api.dependencies import DatabaseSession, SignedInUser
from app.schemas.notifications import DeviceTokenRequest
from app.services.notifications import device_tokens

router = APIRouter(prefix="/device-token")


@router.put("", status_code=HTTPStatus.NO_CONTENT)
async def register_device_token(
    body: DeviceTokenRequest, session: DatabaseSession, user: SignedInUser
) -> None:
    await device_tokens.register_device_token(session, user, body)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def remove_device_token(session: DatabaseSession, user: SignedInUser) -> None:
    await device_tokens.remove_device_token(session, user)
