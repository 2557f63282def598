from http import HTTPStatus

from fastapi import UploadFile

from app.api.dependencies import DatabaseSession, SettingsAccess
from app.api.routing import create_branch_router
from app.schemas.auth import BrandResponse
from app.schemas.employees import EmployeeOption
from app.schemas.events import Topic
from app.schemas.organization import BrandUpdateRequest, DefaultMerchantRequest
from app.services.files import MAX_UPLOAD_BYTES
from app.services.organization import brands, default_merchant, setup_checklist

router = create_branch_router(Topic.ACCOUNT, "/brand")


@router.put("")
async def update_brand(
    body: BrandUpdateRequest, session: DatabaseSession, access: SettingsAccess
) -> BrandResponse:
    return await brands.update_brand(session, access, body)


@router.put("/logo", max_body_size=MAX_UPLOAD_BYTES)
async def upload_brand_logo(
    file: UploadFile, session: DatabaseSession, access: SettingsAccess
) -> BrandResponse:
    return await brands.replace_brand_logo(session, access, file.file)


@router.delete("/logo")
async def remove_brand_logo(session: DatabaseSession, access: SettingsAccess) -> BrandResponse:
    return await brands.replace_brand_logo(session, access, None)


@router.get("/default-merchant/candidates")
async def list_default_merchant_candidates(
    session: DatabaseSession, access: SettingsAccess
) -> list[EmployeeOption]:
    return await default_merchant.list_default_merchant_candidates(session, access)


@router.put("/default-merchant", status_code=HTTPStatus.NO_CONTENT)
async def transfer_default_merchant(
    body: DefaultMerchantRequest, session: DatabaseSession, access: SettingsAccess
) -> None:
    await default_merchant.transfer_default_merchant(session, access, body.employee_id)


@router.delete("/setup-checklist", status_code=HTTPStatus.NO_CONTENT)
async def hide_setup_checklist(session: DatabaseSession, access: SettingsAccess) -> None:
    await setup_checklist.hide_setup_checklist(session, access)
