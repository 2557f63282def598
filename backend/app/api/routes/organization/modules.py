from http import HTTPStatus

from app.api.dependencies import DatabaseSession, SettingsAccess
from app.api.routing import create_branch_router
from app.rules.permissions import REQUIRED_MODULES, Module
from app.schemas.events import Topic
from app.schemas.organization import ModuleDependency, ModuleSwitchRequest
from app.services.organization import branches

router = create_branch_router(Topic.ACCOUNT, "/modules")


@router.get("/dependencies")
async def list_module_dependencies(_access: SettingsAccess) -> list[ModuleDependency]:
    return [
        ModuleDependency(module=module, required_module=required_module)
        for module, required_module in REQUIRED_MODULES.items()
    ]


@router.put("/{module}", status_code=HTTPStatus.NO_CONTENT)
async def switch_module(
    module: Module, body: ModuleSwitchRequest, session: DatabaseSession, access: SettingsAccess
) -> None:
    await branches.switch_module(session, access, module, is_enabled=body.is_enabled)
