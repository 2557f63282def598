"""The three steps of the booking page. The visitor's choices so far are in its query string."""

from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from functools import partial
from http import HTTPStatus
from urllib.parse import urlencode
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from fastapi.responses import HTMLResponse
from pydantic import Field
from sqlmodel.ext.asyncio.session import AsyncSession

from app.rules.local_time import get_local_date
from app.schemas.common import Instant, LocalDate, RequestModel
from app.schemas.visitors import (
    VisitorBookingRequest,
    VisitorCatalog,
    VisitorService,
    VisitorSlots,
    VisitorSlotsQuery,
)
from app.services.visitors.access import VisitorAccess
from app.services.visitors.catalog import get_visitor_catalog
from app.services.visitors.contracts import find_visitor_draft
from app.services.visitors.slots import list_visitor_slots
from app.web.rendering import PageRenderer

AFTERNOON_START_HOUR = 12
EVENING_START_HOUR = 18


class Selection(RequestModel):
    service_id: UUID | None = None
    staff_id: UUID | None = None
    date: LocalDate | None = None
    start_at: Instant | None = None
    class_session_id: UUID | None = None

    def build_link(self, **changes: object) -> str:
        """Return the relative address of this selection with `changes` applied."""
        values = self.model_copy(update=changes).model_dump(mode="json", exclude_none=True)
        return f"?{urlencode(values)}"


class ContactForm(RequestModel):
    """The last step's fields as typed, so that a refused form can be shown again."""

    idempotency_key: UUID = Field(default_factory=uuid4)
    name: str = ""
    phone: str = ""
    contract_digest: str = ""
    signature: str = ""
    should_join_waitlist: bool = False

    def build_request(self, selection: Selection) -> VisitorBookingRequest:
        signature = {"digest": self.contract_digest, "image": self.signature}
        return VisitorBookingRequest.model_validate(
            selection.model_dump()
            | self.model_dump()
            | {"signature": signature if self.signature else None}
        )


@dataclass(frozen=True)
class FormState:
    """`errors` maps a field's name, or "form", to its message."""

    values: ContactForm = field(default_factory=ContactForm)
    errors: dict[str, str] = field(default_factory=dict)
    status_code: int = HTTPStatus.OK
    is_slot_unavailable: bool = False


async def render_step(
    renderer: PageRenderer,
    session: AsyncSession,
    access: VisitorAccess,
    selection: Selection,
    form: FormState,
) -> HTMLResponse:
    """Render the first step that `selection` has no valid choice for."""
    catalog = await get_visitor_catalog(session, access)
    service = _find_service(catalog, selection.service_id)
    values: dict[str, object] = {"access": access, "form": form}
    if service is None:
        return renderer.render_page(
            "service.html", form.status_code, **values, catalog=catalog, selection=selection
        )

    staff = {member.id: member for member in catalog.staff if member.id in service.staff_ids}
    if selection.staff_id not in staff:
        selection = selection.model_copy(update={"staff_id": None})
    values |= {"selection": selection, "service": service, "staff": staff}
    build_query = partial(VisitorSlotsQuery, service_id=service.id, staff_id=selection.staff_id)

    if selection.start_at is not None:
        day_slots = VisitorSlots()
        if form.is_slot_unavailable or service.is_class:
            start_date = _clamp_date(access, get_local_date(selection.start_at, access.timezone))
            day_slots = await list_visitor_slots(session, access, build_query(date=start_date))
        sessions_by_id = {offered.id: offered for offered in day_slots.class_sessions}
        return renderer.render_page(
            "details.html",
            form.status_code,
            **values,
            class_session=selection.class_session_id
            and sessions_by_id.get(selection.class_session_id),
            # Offered within the form, because going back a step would lose what was typed.
            other_slots=day_slots if form.is_slot_unavailable else VisitorSlots(),
            contract=await find_visitor_draft(session, access, service.id),
        )

    selected_date = _clamp_date(access, selection.date or access.today)
    slots = await list_visitor_slots(session, access, build_query(date=selected_date))
    return renderer.render_page(
        "time.html",
        form.status_code,
        **values,
        selected_date=selected_date,
        week_dates=_list_week_dates(selected_date),
        one_week=timedelta(weeks=1),
        start_times_by_period=_group_by_period(slots.start_times, access.timezone),
        class_sessions=slots.class_sessions,
        next_open_date=slots.next_open_date,
    )


def _clamp_date(access: VisitorAccess, local_date: date) -> date:
    """Return the date of the booking window that is nearest to `local_date`."""
    return min(max(local_date, access.today), access.last_bookable_date)


def _find_service(catalog: VisitorCatalog, service_id: UUID | None) -> VisitorService | None:
    services = (service for category in catalog.categories for service in category.services)
    return next((service for service in services if service.id == service_id), None)


def _list_week_dates(local_date: date) -> list[date]:
    monday = local_date - timedelta(days=local_date.weekday())
    return [monday + timedelta(days=index) for index in range(7)]


def _group_by_period(start_times: list[datetime], timezone: ZoneInfo) -> dict[str, list[datetime]]:
    groups: dict[str, list[datetime]] = {}
    for start_at in start_times:
        groups.setdefault(_get_period(start_at.astimezone(timezone).hour), []).append(start_at)
    return groups


def _get_period(hour: int) -> str:
    if hour < AFTERNOON_START_HOUR:
        return "morning"
    return "afternoon" if hour < EVENING_START_HOUR else "evening"
