"""Renders a template with its filters and security headers."""

import secrets
from http import HTTPStatus

import segno
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from app.rules.codes import format_code
from app.rules.local_time import format_local_time, get_local_date
from app.services.visitors.links import SITE_PATH, build_private_path
from app.web import messages
from app.web.colors import build_palette

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self' 'nonce-{nonce}'; img-src 'self' data:; font-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)
# The signature pad is the only script, and only a page that shows a contract may run it.
SIGNATURE_PAGE_POLICY = CONTENT_SECURITY_POLICY + "; script-src 'nonce-{nonce}'"


def build_qr_data_uri(text: str) -> str:
    return segno.make_qr(text, error="m").svg_data_uri(light="white", omitsize=True)


environment = Environment(
    loader=PackageLoader("app.web"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals.update(t=messages.get_message, locale=messages.LOCALE, site_path=SITE_PATH)
environment.filters.update(
    code=format_code,
    date=messages.format_date,
    duration=messages.format_duration,
    local_date=get_local_date,
    local_time=format_local_time,
    money=messages.format_money,
    palette=build_palette,
    private_path=build_private_path,
    qr_data_uri=build_qr_data_uri,
)


def render_page(
    template_name: str, status_code: int = HTTPStatus.OK, /, **values: object
) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    policy = SIGNATURE_PAGE_POLICY if values.get("contract") else CONTENT_SECURITY_POLICY
    headers = {
        "Content-Security-Policy": policy.format(nonce=nonce),
        # Not `no-store`: Back must restore a form with its idempotency key.
        "Cache-Control": "private, no-cache",
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
        "X-Robots-Tag": "noindex",
    }
    content = environment.get_template(template_name).render(values, nonce=nonce)
    return HTMLResponse(content, status_code, headers)
