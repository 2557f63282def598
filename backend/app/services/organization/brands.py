"""A brand's head-office data, which only its default merchant changes."""

from typing import BinaryIO

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Brand
from app.rules.audit import AuditAction
from app.schemas.auth import BrandResponse
from app.schemas.organization import BrandUpdateRequest
from app.services.audit import apply_audited_update, record_audit_entry
from app.services.context import BranchAccess
from app.services.files import delete_files, store_image
from app.services.organization.events import publish_brand_change

LOGO_SIDE_LENGTH = 320


async def update_brand(
    session: AsyncSession, access: BranchAccess, request: BrandUpdateRequest
) -> BrandResponse:
    access.require_default_merchant()
    brand = await session.get_one(Brand, access.brand_id)
    apply_audited_update(session, access, AuditAction.BRAND_UPDATED, brand, request)
    await publish_brand_change(session, brand.id)
    return BrandResponse.model_validate(brand)


async def replace_brand_logo(
    session: AsyncSession, access: BranchAccess, upload: BinaryIO | None
) -> BrandResponse:
    """`upload=None` removes the logo."""
    access.require_default_merchant()
    file_id = None
    if upload is not None:
        file_id = await store_image(
            session, upload, max_side_length=LOGO_SIDE_LENGTH, is_public=True
        )
    brand = await session.get_one(Brand, access.brand_id, with_for_update={"key_share": True})
    previous_file_id = brand.logo_file_id
    brand.logo_file_id = file_id
    await delete_files(session, [previous_file_id])
    record_audit_entry(session, access, AuditAction.BRAND_LOGO_CHANGED, brand.id)
    await publish_brand_change(session, brand.id)
    return BrandResponse.model_validate(brand)
