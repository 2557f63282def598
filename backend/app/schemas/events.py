"""Change events, which tell open apps what to refetch."""

from enum import StrEnum, auto
from uuid import UUID

from app.schemas.common import ResponseModel


class Topic(StrEnum):
    """A group of data that changes together. Each route and each event has one."""

    ACCOUNT = auto()
    EMPLOYEES = auto()
    CATALOG = auto()
    AVAILABILITY = auto()
    APPOINTMENTS = auto()
    CUSTOMERS = auto()
    HOME = auto()


class EventType(StrEnum):
    ACCESS_CHANGED = "access.changed"
    CATALOG_CHANGED = "catalog.changed"
    AVAILABILITY_CHANGED = "availability.changed"
    APPOINTMENT_CREATED = "appointment.created"
    APPOINTMENT_MOVED = "appointment.moved"
    APPOINTMENT_UPDATED = "appointment.updated"
    APPOINTMENT_STATUS_CHANGED = "appointment.status_changed"


EVENT_TOPICS = {
    EventType.ACCESS_CHANGED: Topic.ACCOUNT,
    EventType.CATALOG_CHANGED: Topic.CATALOG,
    EventType.AVAILABILITY_CHANGED: Topic.AVAILABILITY,
    EventType.APPOINTMENT_CREATED: Topic.APPOINTMENTS,
    EventType.APPOINTMENT_MOVED: Topic.APPOINTMENTS,
    EventType.APPOINTMENT_UPDATED: Topic.APPOINTMENTS,
    EventType.APPOINTMENT_STATUS_CHANGED: Topic.APPOINTMENTS,
}


class RealtimeEvent(ResponseModel):
    type: EventType
    topic: Topic
    branch_id: UUID
    entity_id: UUID | None
