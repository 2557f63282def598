"""The page behind a booking's private link."""

from http import HTTPStatus

from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse

from app.api.dependencies import AppRuntime, DatabaseSession
from app.api.visitor_dependencies import REQUEST_LIMIT, PrivateLinkAccess
from app.services.visitors import private_link
from app.services.visitors.links import build_private_path
from app.web.rendering import PageRenderer

router = APIRouter(prefix="/manage/{token}", dependencies=[REQUEST_LIMIT])


@router.get("")
async def show_booking(
    request: Request,
    token: str,
    session: DatabaseSession,
    runtime: AppRuntime,
    access: PrivateLinkAccess,
) -> Response:
    booking = await private_link.get_visitor_booking(session, runtime.settings, access, token)
    renderer = PageRenderer(request, access.brand_language)
    return renderer.render_page("booking.html", access=access, booking=booking)


@router.post("/cancel")
async def cancel_booking(
    token: str, session: DatabaseSession, access: PrivateLinkAccess
) -> Response:
    await private_link.cancel_visitor_booking(session, access, token)
    return RedirectResponse(build_private_path(token), HTTPStatus.SEE_OTHER)
