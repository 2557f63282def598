"""The page behind a branch's QR code."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Query, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import ValidationError

from app.api.dependencies import DatabaseSession
from app.api.visitor_dependencies import BOOKING_LIMIT, REQUEST_LIMIT, BookingCodeAccess
from app.errors import AppError, ErrorCode
from app.rules.languages import Language
from app.rules.translation import get_text
from app.services.visitors.booking import create_visitor_booking
from app.services.visitors.links import build_private_path
from app.web.error_text import describe_error
from app.web.rendering import PageRenderer
from app.web.steps import ContactForm, FormState, Selection, render_step

router = APIRouter()

SelectionQuery = Annotated[Selection, Query()]


@router.get("/{booking_code}", dependencies=[REQUEST_LIMIT])
async def show_step(
    request: Request, selection: SelectionQuery, session: DatabaseSession, access: BookingCodeAccess
) -> Response:
    renderer = PageRenderer(request, access.brand_language)
    return await render_step(renderer, session, access, selection, FormState())


@router.post("/{booking_code}", dependencies=[BOOKING_LIMIT])
async def submit_booking(
    request: Request,
    selection: SelectionQuery,
    contact: Annotated[ContactForm, Form()],
    session: DatabaseSession,
    access: BookingCodeAccess,
) -> Response:
    renderer = PageRenderer(request, access.brand_language)
    try:
        booking_request = contact.build_request(selection)
        # A refusal is answered with the form, so the transaction commits. The savepoint discards
        # what the refused attempt wrote.
        async with session.begin_nested():
            token = await create_visitor_booking(
                session, access, booking_request, renderer.language
            )
    except (ValidationError, AppError) as error:
        form = _build_refused_form(renderer.language, contact, error)
        return await render_step(renderer, session, access, selection, form)
    return RedirectResponse(build_private_path(token), HTTPStatus.SEE_OTHER)


def _build_refused_form(
    language: Language, contact: ContactForm, error: ValidationError | AppError
) -> FormState:
    """Keep what was typed and drawn, under a new idempotency key."""
    values = ContactForm(**contact.model_dump(exclude={"idempotency_key"}))
    if isinstance(error, AppError):
        field = str(error.params.get("field", "form"))
        message = describe_error(language, error.code, **error.params)
        is_slot_unavailable = error.code == ErrorCode.SLOT_UNAVAILABLE
        return FormState(values, {field: message}, error.status_code, is_slot_unavailable)
    errors = {
        str(issue["loc"][0]): get_text(
            language, "web.details.invalid" if issue["input"] else "web.details.required"
        )
        for issue in error.errors()
    }
    return FormState(values, errors, HTTPStatus.UNPROCESSABLE_ENTITY)
