from app.models.base import Entity


class StoredFile(Entity, table=True):
    """A re-encoded image. Rows never change, so a file's address can be cached forever."""

    __tablename__ = "stored_files"

    is_public: bool
    content_type: str
    content: bytes
