"""The page behind the opt-out link of a message. Mail scanners open links, so GET only reads."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse

from app.api.dependencies import DatabaseSession
from app.api.visitor_dependencies import REQUEST_LIMIT
from app.schemas.common import Name
from app.services.messaging import opt_out
from app.web.rendering import PageRenderer

router = APIRouter(prefix="/messages/{token}/preferences", dependencies=[REQUEST_LIMIT])


@router.get("")
async def show_message_preferences(
    request: Request, token: Name, session: DatabaseSession
) -> Response:
    link = await opt_out.load_opt_out_link(session, token)
    return PageRenderer(request, link.message_language).render_page(
        "opt_out.html", brand_name=link.brand_name, is_opted_out=link.customer.is_opted_out
    )


@router.post("")
async def save_message_preferences(
    token: Name, is_opted_out: Annotated[bool, Form()], session: DatabaseSession
) -> Response:
    await opt_out.set_opt_out_by_link(session, token, is_opted_out=is_opted_out)
    return RedirectResponse(opt_out.build_opt_out_path(token), HTTPStatus.SEE_OTHER)
