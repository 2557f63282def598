from fastapi import UploadFile

from app.api.dependencies import DatabaseSession, SettingsAccess
from app.api.routing import create_branch_router
from app.schemas.auth import BrandResponse
from app.schemas.events import Topic
from app.services.files import MAX_UPLOAD_BYTES
from app.services.organization import brands

router = create_branch_router(Topic.ACCOUNT, "/brand")


@router.put("/logo", max_body_size=MAX_UPLOAD_BYTES)
async def upload_brand_logo(
    file: UploadFile, session: DatabaseSession, access: SettingsAccess
) -> BrandResponse:
    return await brands.replace_brand_logo(session, access, file.file)
