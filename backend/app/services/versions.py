"""Optimistic locking: a write names the `version` of the record that its caller read."""

from typing import Protocol
from uuid import UUID

from app.errors import ConflictError, ErrorCode


class VersionedRecord(Protocol):
    id: UUID
    version: int


def advance_version(record: VersionedRecord, expected_version: int) -> None:
    """Refuse a stale `expected_version`. The caller holds the lock of `record`."""
    require_version(record, expected_version)
    record.version += 1


def require_version(record: VersionedRecord, expected_version: int) -> None:
    if record.version != expected_version:
        raise ConflictError(
            ErrorCode.STALE_VERSION,
            f"{type(record).__name__} id={record.id} has version={record.version}, "
            f"not {expected_version}",
        )
