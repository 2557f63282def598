from typing import Annotated

from fastapi import Depends, Query, UploadFile

from app.api.dependencies import AppRuntime, DatabaseSession, MemberAccess
from app.api.routing import create_branch_router
from app.rules.permissions import Permission
from app.schemas.events import Topic
from app.schemas.imports import ImportFileLayout, ImportMapping, ImportOptions, ImportSummary
from app.services.context import BranchAccess
from app.services.files import MAX_UPLOAD_BYTES
from app.services.imports import importing
from app.services.imports.reading import ImportFile

router = create_branch_router(Topic.CUSTOMERS, "/imports")


async def get_import_access(access: MemberAccess) -> BranchAccess:
    access.require_permission(Permission.DATA_IMPORT)
    # An import is matched against every customer of the brand.
    access.require_permission(Permission.CUSTOMERS_ALL)
    return access


async def read_upload(file: UploadFile) -> ImportFile:
    return ImportFile(file.filename or "", await file.read())


ImportAccess = Annotated[BranchAccess, Depends(get_import_access)]
UploadedFile = Annotated[ImportFile, Depends(read_upload)]


@router.post("/layout", max_body_size=MAX_UPLOAD_BYTES)
async def inspect_import_file(access: ImportAccess, upload: UploadedFile) -> ImportFileLayout:
    return await importing.inspect_file(access, upload)


@router.post("/preview", max_body_size=MAX_UPLOAD_BYTES)
async def preview_import(
    mapping: Annotated[ImportMapping, Query()],
    session: DatabaseSession,
    runtime: AppRuntime,
    access: ImportAccess,
    upload: UploadedFile,
) -> ImportSummary:
    return await importing.preview_import(session, runtime.settings, access, upload, mapping)


@router.post("", max_body_size=MAX_UPLOAD_BYTES)
async def commit_import(
    options: Annotated[ImportOptions, Query()],
    session: DatabaseSession,
    runtime: AppRuntime,
    access: ImportAccess,
    upload: UploadedFile,
) -> ImportSummary:
    """Needs no idempotency key, because a repeat finds every row already stored."""
    return await importing.commit_import(session, runtime.settings, access, upload, options)
