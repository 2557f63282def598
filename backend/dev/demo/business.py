"""The records that the demo seeders hand to each other."""

from dataclasses import dataclass, field
from datetime import date, datetime
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from app.models.appointments import Appointment
from app.models.catalog import Resource, ServiceItem
from app.models.customers import Customer
from app.models.organization import Branch, Brand, Employee, Organization
from app.rules.availability import StaffCalendar
from app.rules.hours import DayHours
from app.rules.local_time import get_local_date

DEMO_TIMEZONE = ZoneInfo("Asia/Taipei")


@dataclass
class DemoBranch:
    brand: Brand
    branch: Branch
    weekly_hours: list[DayHours]
    services: list[ServiceItem] = field(default_factory=list)
    resources: list[Resource] = field(default_factory=list)
    home_staff: list[Employee] = field(default_factory=list)
    staff_calendars: dict[UUID, StaffCalendar] = field(default_factory=dict)
    customers: list[Customer] = field(default_factory=list)
    appointments: list[Appointment] = field(default_factory=list)


@dataclass
class DemoBusiness:
    """`branches` is keyed by branch name, `employees` by the local part of the email address."""

    organization: Organization
    email_domain: str
    now: datetime
    random: Random = field(default_factory=lambda: Random(7))
    branches: dict[str, DemoBranch] = field(default_factory=dict)
    employees: dict[str, Employee] = field(default_factory=dict)

    @property
    def today(self) -> date:
        return get_local_date(self.now, DEMO_TIMEZONE)
