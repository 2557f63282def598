from datetime import datetime
from uuid import UUID

from app.rules.appointment_status import AppointmentSource, AppointmentStatus
from app.schemas.common import (
    IdempotentRequest,
    Instant,
    LongText,
    Money,
    RequestModel,
    ResponseModel,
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
    version: int


class AppointmentMoveRequest(AppointmentPosition):
    version: int


class AppointmentSummary(ResponseModel):
    id: UUID
    customer_id: UUID
    customer_name: str
    service_id: UUID
    service_name: str
    staff_id: UUID
    staff_name: str
    resource_id: UUID | None
    start_at: datetime
    end_at: datetime
    status: AppointmentStatus
    source: AppointmentSource
    version: int


class AppointmentDetail(AppointmentSummary):
    customer_phone: str | None
    customer_visit_count: int
    resource_name: str | None
    price: Money
    notes: str
    check_in_code: str
    created_by_name: str | None
    created_at: datetime
