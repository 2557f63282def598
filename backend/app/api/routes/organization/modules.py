from http import HTTPStatus

from app.api.dependencies import DatabaseSession, SettingsAccess
from app.api.routing import create_branch_router
from app.rules.permissions import Module
from app.schemas.events import Topic
from app.schemas.organization import ModuleSwitchRequest
from app.services.organization import branches

router = create_branch_router(Topic.ACCOUNT, "/modules")


@router.put("/{module}", status_code=HTTPStatus.NO_CONTENT)
async def switch_module(
    module: Module, body: ModuleSwitchRequest, session: DatabaseSession, access: SettingsAccess
) -> None:
    await branches.switch_module(session, access, module, is_enabled=body.is_enabled)
