from fastapi import APIRouter

from app.api.dependencies import AppRuntime, DatabaseSession, SignedInUser
from app.schemas.auth import AccountResponse
from app.schemas.events import Topic
from app.services.auth import account

router = APIRouter(prefix="/account", tags=[Topic.ACCOUNT])


@router.get("")
async def get_account(
    session: DatabaseSession, runtime: AppRuntime, user: SignedInUser
) -> AccountResponse:
    return await account.get_account(session, runtime.settings, user)
