from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

import phonenumbers
from babel.numbers import is_currency
from pydantic import AfterValidator, Field

from app.rules.hours import DayHours, WeeklyHours
from app.rules.languages import Language
from app.rules.permissions import Module
from app.schemas.appointments import AppointmentSummary
from app.schemas.catalog import ServiceDetails
from app.schemas.classes import ClassSessionSummary
from app.schemas.common import (
    SINGLE_LINE_PATTERN,
    IdempotentRequest,
    Name,
    RequestModel,
    ResponseModel,
    ShortText,
)

get_timezone_names = cache(available_timezones)


def validate_timezone(timezone: str) -> str:
    if timezone not in get_timezone_names():
        raise ValueError("timezone is not an IANA time zone name")
    return timezone


def validate_currency(currency: str) -> str:
    if not is_currency(currency):
        raise ValueError("currency is not an ISO 4217 code")
    return currency


def validate_phone_region(phone_region: str) -> str:
    if phone_region not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError("phone_region is not an ISO 3166 code")
    return phone_region


class BrandAppearance(RequestModel):
    name: Name
    primary_color: str = Field(pattern=r"^#[0-9A-Fa-f]{6}$")


class BrandUpdateRequest(BrandAppearance):
    language: Language


class BrandDetails(BrandAppearance):
    currency: Annotated[str, Field(min_length=3, max_length=3), AfterValidator(validate_currency)]
    phone_region: Annotated[
        str, Field(min_length=2, max_length=2), AfterValidator(validate_phone_region)
    ]


class BranchDetails(RequestModel):
    name: Name
    address: ShortText
    timezone: Annotated[str, Field(min_length=1, max_length=100), AfterValidator(validate_timezone)]


class BranchSetupRequest(IdempotentRequest):
    branch: BranchDetails
    weekly_hours: WeeklyHours


class BrandSetupRequest(BranchSetupRequest):
    brand: BrandDetails
    service: ServiceDetails


class BusinessSetupRequest(BrandSetupRequest):
    owner_name: Name


class SetupResponse(ResponseModel):
    branch_id: UUID


class RegionOption(ResponseModel):
    code: str
    name: str
    currency: str
    timezones: list[str]


class CurrencyOption(ResponseModel):
    code: str
    name: str


class TimezoneOption(ResponseModel):
    name: str
    city: str
    utc_offset: str


class RegionalOptionsResponse(ResponseModel):
    regions: list[RegionOption]
    currencies: list[CurrencyOption]
    timezones: list[TimezoneOption]


class BusinessHoursRequest(RequestModel):
    weekly_hours: WeeklyHours


class BusinessHoursResponse(ResponseModel):
    weekly_hours: list[DayHours]


class AffectedAppointmentsResponse(ResponseModel):
    """Upcoming bookings that were kept, although a change made their time unavailable."""

    affected_appointments: list[AppointmentSummary]
    affected_class_sessions: list[ClassSessionSummary] = Field(default_factory=list)

    @property
    def total_count(self) -> int:
        return len(self.affected_appointments) + len(self.affected_class_sessions)


class ModuleSwitchRequest(RequestModel):
    is_enabled: bool


class ModuleDependency(ResponseModel):
    """`module` is disabled, regardless of its own switch, while `required_module` is."""

    module: Module
    required_module: Module


class BranchProfileRequest(BranchDetails):
    tax_id: str = Field(max_length=30, pattern=SINGLE_LINE_PATTERN)


class BranchProfile(ResponseModel):
    name: str
    address: str
    timezone: str
    tax_id: str


class SettingsCopyRequest(RequestModel):
    target_branch_id: UUID
    should_copy_services: bool
    should_copy_hours: bool


class SettingsCopyResponse(ResponseModel):
    """`affected_appointment_count` counts the target's bookings that its new hours leave out."""

    copied_service_count: int = 0
    skipped_service_count: int = 0
    is_resource_missing: bool = False
    affected_appointment_count: int = 0


class DefaultMerchantRequest(RequestModel):
    employee_id: UUID


class SetupChecklist(ResponseModel):
    has_services: bool
    has_hours: bool
    has_logo: bool
    has_address: bool
    has_colleagues: bool
    has_appointments: bool
