from datetime import datetime
from uuid import UUID

from pydantic import ValidationInfo, field_validator

from app.rules.appointment_status import AppointmentSource, AppointmentStatus, PaymentStatus
from app.rules.customer_details import normalize_search_text
from app.schemas.common import (
    IdempotentRequest,
    Instant,
    LongText,
    Money,
    Name,
    RequestModel,
    ResponseModel,
    Version,
)


class AppointmentPosition(RequestModel):
    """Without `resource_id`, a service that requires a resource is given a free one."""

    staff_id: UUID
    resource_id: UUID | None
    start_at: Instant


class AppointmentFields(AppointmentPosition):
    customer_id: UUID
    service_id: UUID
    notes: LongText


class AppointmentCreateRequest(AppointmentFields, IdempotentRequest):
    pass


class AppointmentUpdateRequest(AppointmentFields):
    version: Version


class AppointmentMoveRequest(AppointmentPosition):
    version: Version


class CheckInRequest(RequestModel):
    code: Name


class AppointmentSummary(ResponseModel):
    """`visitor_name` is null unless a visitor typed a name other than the customer's."""

    id: UUID
    customer_id: UUID
    customer_name: str
    service_id: UUID
    service_name: str
    staff_id: UUID
    staff_name: str
    resource_id: UUID | None
    class_session_id: UUID | None
    start_at: datetime
    end_at: datetime
    status: AppointmentStatus
    source: AppointmentSource
    version: int
    visitor_name: str | None

    @field_validator("visitor_name")
    @classmethod
    def omit_matching_name(cls, visitor_name: str | None, info: ValidationInfo) -> str | None:
        if visitor_name is None:
            return None
        customer_name = normalize_search_text(info.data["customer_name"])
        return None if normalize_search_text(visitor_name) == customer_name else visitor_name


class AppointmentDetail(AppointmentSummary):
    customer_phone: str | None
    customer_visit_count: int
    resource_name: str | None
    price: Money
    payment_status: PaymentStatus
    order_id: UUID | None
    notes: str
    check_in_code: str
    checked_in_at: datetime | None
    created_by_name: str | None
    created_at: datetime
