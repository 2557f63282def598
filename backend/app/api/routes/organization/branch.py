from app.api.dependencies import DatabaseSession, SettingsAccess
from app.api.routing import create_branch_router
from app.schemas.events import Topic
from app.schemas.organization import (
    AffectedAppointmentsResponse,
    BranchProfile,
    BranchProfileRequest,
    SettingsCopyRequest,
    SettingsCopyResponse,
)
from app.services.organization import branches, settings_copy

router = create_branch_router(Topic.ACCOUNT)


@router.get("/profile")
async def get_branch_profile(session: DatabaseSession, access: SettingsAccess) -> BranchProfile:
    return await branches.get_branch_profile(session, access)


@router.put("/profile")
async def update_branch_profile(
    body: BranchProfileRequest, session: DatabaseSession, access: SettingsAccess
) -> AffectedAppointmentsResponse:
    return await branches.update_branch_profile(session, access, body)


@router.post("/settings-copies")
async def copy_settings(
    body: SettingsCopyRequest, session: DatabaseSession, access: SettingsAccess
) -> SettingsCopyResponse:
    return await settings_copy.copy_settings(session, access, body)
