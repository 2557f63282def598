"""Push tokens. A session has at most one, and a token belongs to its newest session."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.notifications import DeviceToken
from app.models.organization import Employee
from app.schemas.notifications import DeviceTokenRequest
from app.services.context import UserAccess


async def register_device_token(
    session: AsyncSession, user: UserAccess, request: DeviceTokenRequest
) -> None:
    """Store the token for the user's employee record in each organization."""
    has_token = col(DeviceToken.token) == request.token
    has_session = col(DeviceToken.session_id) == user.session_id
    await session.exec(
        delete(DeviceToken).where((has_token & ~has_session) | (has_session & ~has_token))
    )

    employee_ids = await session.exec(select(Employee.id).where(Employee.user_id == user.user_id))
    rows = [
        {"employee_id": employee_id, "session_id": user.session_id, **request.model_dump()}
        for employee_id in employee_ids
    ]
    if rows:
        await session.exec(insert(DeviceToken).on_conflict_do_nothing(), params=rows)


async def remove_device_token(session: AsyncSession, user: UserAccess) -> None:
    await session.exec(delete(DeviceToken).where(col(DeviceToken.session_id) == user.session_id))
