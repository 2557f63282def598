from fastapi import APIRouter

from app.api.dependencies import AppRuntime, DatabaseSession, SettingsAccess, SignedInUser
from app.schemas.events import Topic
from app.schemas.organization import (
    BranchSetupRequest,
    BrandSetupRequest,
    BusinessSetupRequest,
    RegionalOptionsResponse,
    SetupResponse,
)
from app.services.organization import regional_options, setup

router = APIRouter()


@router.get("/regional-options")
async def get_regional_options(user: SignedInUser) -> RegionalOptionsResponse:
    return regional_options.get_regional_options(user.now.date(), user.language)


@router.post("/organizations", tags=[Topic.ACCOUNT])
async def set_up_business(
    body: BusinessSetupRequest, session: DatabaseSession, runtime: AppRuntime, user: SignedInUser
) -> SetupResponse:
    return await setup.set_up_business(session, runtime.settings, user, body)


@router.post("/branches/{branch_id}/organization/brands", tags=[Topic.ACCOUNT])
async def add_brand(
    body: BrandSetupRequest, session: DatabaseSession, access: SettingsAccess
) -> SetupResponse:
    return await setup.add_brand(session, access, body)


@router.post("/branches/{branch_id}/brand/branches", tags=[Topic.ACCOUNT])
async def add_branch(
    body: BranchSetupRequest, session: DatabaseSession, access: SettingsAccess
) -> SetupResponse:
    return await setup.add_branch(session, access, body)
