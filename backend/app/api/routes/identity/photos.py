from http import HTTPStatus
from uuid import UUID

from fastapi import Response, UploadFile

from app.api.dependencies import DatabaseSession, EmployeeRecordAccess, OnboardingAccess
from app.api.routing import create_branch_router
from app.schemas.events import Topic
from app.schemas.identity import EmployeePhoto
from app.services.files import MAX_UPLOAD_BYTES
from app.services.identity import photos

router = create_branch_router(Topic.PHOTOS)


@router.get("/employee-photos")
async def list_employee_photos(
    session: DatabaseSession, access: OnboardingAccess
) -> list[EmployeePhoto]:
    """The photos of the whole organization, so that no other response has to name them."""
    return await photos.list_photos(session, access)


@router.get("/employee-photos/{file_id}", response_class=Response)
async def get_employee_photo(
    file_id: UUID, session: DatabaseSession, access: OnboardingAccess
) -> Response:
    file = await photos.get_photo_file(session, access, file_id)
    headers = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}
    return Response(file.content, media_type=file.content_type, headers=headers)


@router.put(
    "/employees/{employee_id}/photo",
    status_code=HTTPStatus.NO_CONTENT,
    max_body_size=MAX_UPLOAD_BYTES,
)
async def upload_employee_photo(
    employee_id: UUID, file: UploadFile, session: DatabaseSession, access: EmployeeRecordAccess
) -> None:
    await photos.replace_photo(session, access, employee_id, file.file)


@router.delete("/employees/{employee_id}/photo", status_code=HTTPStatus.NO_CONTENT)
async def remove_employee_photo(
    employee_id: UUID, session: DatabaseSession, access: EmployeeRecordAccess
) -> None:
    await photos.replace_photo(session, access, employee_id, None)
