"""Storage of uploaded images."""

import asyncio
from collections.abc import Iterable
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO
from uuid import UUID

from PIL import Image, ImageOps
from sqlalchemy import ColumnElement
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, InvalidInputError
from app.models.files import StoredFile
from app.services.queries import load_entity

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 64_000_000
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
IMAGE_DECODING_ERRORS = (OSError, SyntaxError, ValueError, Image.DecompressionBombError)


@dataclass(frozen=True)
class FileContent:
    content: bytes
    content_type: str


async def store_image(
    session: AsyncSession, upload: BinaryIO, *, max_side_length: int, is_public: bool
) -> UUID:
    content = await asyncio.to_thread(_reencode_image, upload, max_side_length)
    return await store_webp(session, content, is_public=is_public)


async def store_webp(session: AsyncSession, content: bytes, *, is_public: bool) -> UUID:
    stored_file = StoredFile(content=content, content_type="image/webp", is_public=is_public)
    session.add(stored_file)
    await session.flush()
    return stored_file.id


async def get_public_file(session: AsyncSession, file_id: UUID) -> FileContent:
    return await get_file(session, file_id, col(StoredFile.is_public).is_(True))


async def get_file(session: AsyncSession, file_id: UUID, scope: ColumnElement[bool]) -> FileContent:
    stored_file = await load_entity(session, StoredFile, file_id, scope)
    return FileContent(stored_file.content, stored_file.content_type)


async def delete_files(session: AsyncSession, file_ids: Iterable[UUID | None]) -> None:
    """Delete files that no row refers to any more."""
    await session.exec(delete(StoredFile).where(col(StoredFile.id).in_(list(file_ids))))


def _reencode_image(upload: BinaryIO, max_side_length: int) -> bytes:
    """Return the image upright, scaled down and without its metadata."""
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise ValueError(f"size={source.size} exceeds {MAX_PIXEL_COUNT} pixels")
            source.thumbnail((max_side_length, max_side_length))
            image = ImageOps.exif_transpose(source).convert("RGBA")
    except IMAGE_DECODING_ERRORS as error:
        raise InvalidInputError(
            ErrorCode.INVALID_IMAGE, f"file is not a usable image: {error}", field="file"
        ) from error
    output = BytesIO()
    image.save(output, "WEBP", quality=85)
    return output.getvalue()
