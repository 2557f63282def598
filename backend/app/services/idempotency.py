from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.base import generate_id
from app.models.request_tracking import IdempotencyKey
from app.schemas.common import IdempotentRequest
from app.services.queries import fetch_rows

# Waits for a concurrent transaction that inserted the same key, then returns no row.
CLAIM_STATEMENT = insert(IdempotencyKey).on_conflict_do_nothing().returning(col(IdempotencyKey.key))


@dataclass(frozen=True)
class RequestClaim:
    """`result_id` is the id of the record that the request creates, or created the first time."""

    result_id: UUID
    is_repeat: bool


async def claim_request(
    session: AsyncSession, scope_id: UUID, request: IdempotentRequest, now: datetime
) -> RequestClaim:
    """Store the request's key. Call it before taking any lock. A rollback frees the key."""
    request_text = f"{type(request).__name__} {request.model_dump_json()}"
    request_hash = sha256(request_text.encode()).hexdigest()
    result_id = generate_id()
    row_values = {
        "scope_id": scope_id,
        "key": request.idempotency_key,
        "request_hash": request_hash,
        "result_id": result_id,
        "created_at": now,
    }
    if await fetch_rows(session, CLAIM_STATEMENT, row_values):
        return RequestClaim(result_id, is_repeat=False)

    stored_key = await session.get_one(IdempotencyKey, (scope_id, request.idempotency_key))
    if stored_key.request_hash != request_hash:
        raise ConflictError(
            ErrorCode.IDEMPOTENCY_KEY_REUSED,
            f"idempotency_key={request.idempotency_key} was used with a different body",
        )
    return RequestClaim(stored_key.result_id, is_repeat=True)
