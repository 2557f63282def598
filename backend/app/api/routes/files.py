from uuid import UUID

from fastapi import APIRouter, Response

from app.api.dependencies import DatabaseSession
from app.services import files

router = APIRouter()


@router.get("/public/files/{file_id}", response_class=Response)
async def get_public_file(file_id: UUID, session: DatabaseSession) -> Response:
    file = await files.get_public_file(session, file_id)
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return Response(file.content, media_type=file.content_type, headers=headers)
