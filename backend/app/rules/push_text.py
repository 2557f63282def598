"""The text of push notifications. The app translates the inbox itself."""

from datetime import date
from typing import NamedTuple

from app.rules.formatting import format_date
from app.rules.languages import Language
from app.rules.notifications import NotificationKind, NotificationParams
from app.rules.translation import get_text


class PushText(NamedTuple):
    title: str
    body: str


def render_push_text(
    language: Language, kind: NotificationKind, params: NotificationParams, branch_name: str
) -> PushText:
    values = dict(params)
    if iso_date := params.get("date"):
        values["date"] = format_date(language, date.fromisoformat(str(iso_date)), "short")
    if month := params.get("month"):
        values["month"] = format_date(language, date.fromisoformat(f"{month}-01"), "month_year")
    title = get_text(language, f"push.{kind}.title", **values)
    return PushText(f"{title} · {branch_name}", get_text(language, f"push.{kind}.body", **values))
