"""The visitor's web pages: an application of their own, so that a refusal is answered in HTML."""

from http import HTTPStatus
from pathlib import Path

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from starlette.exceptions import HTTPException

from app.api.visitor_dependencies import find_brand_language
from app.errors import AppError, ErrorCode, ErrorParam
from app.rules.languages import Language
from app.services.visitors.links import SITE_PATH
from app.web import app_links, booking_pages, opt_out_pages, private_pages
from app.web.error_text import describe_error
from app.web.rendering import PageRenderer

STATIC_DIRECTORY = Path(__file__).parent / "static"


def add_visitor_site(app: FastAPI) -> None:
    site = FastAPI(openapi_url=None)
    site.state = app.state
    site.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    site.include_router(booking_pages.router)
    site.include_router(private_pages.router)
    site.include_router(opt_out_pages.router)
    _add_error_pages(site)

    app.mount(SITE_PATH, site)
    app.include_router(app_links.router)


def _render_error_page(
    request: Request, status_code: int, code: ErrorCode, /, **params: ErrorParam
) -> HTMLResponse:
    renderer = PageRenderer(request, find_brand_language(request) or Language.ENGLISH)
    message = describe_error(renderer.language, code, **params)
    return renderer.render_page("error.html", status_code, message=message)


def _add_error_pages(site: FastAPI) -> None:
    @site.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> HTMLResponse:
        return _render_error_page(request, error.status_code, error.code, **error.params)

    @site.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, _error: Exception) -> HTMLResponse:
        return _render_error_page(request, HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND)

    @site.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> HTMLResponse:
        return _render_error_page(request, error.status_code, ErrorCode.NOT_FOUND)

    @site.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> HTMLResponse:
        return _render_error_page(
            request, HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR
        )
