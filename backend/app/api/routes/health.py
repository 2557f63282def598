from http import HTTPStatus

from fastapi import APIRouter

from app.api.dependencies import DatabaseSession
from app.services.health import ping_database

router = APIRouter()


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_health(session: DatabaseSession) -> None:
    """Succeed while the server reaches its database. The app uses this to detect its connection."""
    await ping_database(session)
