from typing import BinaryIO

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Brand
from app.rules.audit import AuditAction
from app.schemas.auth import BrandResponse
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.files import store_image

LOGO_SIDE_LENGTH = 320


async def replace_brand_logo(
    session: AsyncSession, access: BranchAccess, upload: BinaryIO
) -> BrandResponse:
    access.require_default_merchant()
    file_id = await store_image(session, upload, max_side_length=LOGO_SIDE_LENGTH, is_public=True)
    brand = await session.get_one(Brand, access.brand_id)
    brand.logo_file_id = file_id
    record_audit_entry(session, access, AuditAction.BRAND_LOGO_CHANGED, brand.id)
    return BrandResponse.model_validate(brand)
