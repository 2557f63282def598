from http import HTTPStatus

from fastapi import APIRouter

router = APIRouter()


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_health() -> None:
    """Answer while the server runs. The app uses this to detect its connection."""
