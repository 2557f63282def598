"""Change events, which tell open apps what to refetch."""

from enum import StrEnum, auto
from uuid import UUID

from app.rules.permissions import Module
from app.schemas.common import RequestModel, ResponseModel


class Topic(StrEnum):
    """A group of data that changes together. Each route and each event has one."""

    ACCOUNT = auto()
    EMPLOYEES = auto()
    PHOTOS = auto()
    CONTRACTS = auto()
    CLOCK = auto()
    ATTENDANCE = auto()
    PAYROLL = auto()
    CATALOG = auto()
    SALES = auto()
    AVAILABILITY = auto()
    APPOINTMENTS = auto()
    CUSTOMERS = auto()
    HOME = auto()
    MESSAGING = auto()
    REPORTS = auto()
    NOTIFICATIONS = auto()


class EventType(StrEnum):
    ACCESS_CHANGED = "access.changed"
    PHOTO_CHANGED = "photo.changed"
    CONTRACT_CHANGED = "contract.changed"
    PUNCH_CHANGED = "punch.changed"
    REQUEST_CHANGED = "request.changed"
    SETTLEMENT_CHANGED = "settlement.changed"
    CATALOG_CHANGED = "catalog.changed"
    SALES_CHANGED = "sales.changed"
    AVAILABILITY_CHANGED = "availability.changed"
    CUSTOMER_CHANGED = "customer.changed"
    MESSAGE_CHANGED = "message.changed"
    MESSAGE_CHANNEL_CHANGED = "message_channel.changed"
    APPOINTMENT_CREATED = "appointment.created"
    APPOINTMENT_MOVED = "appointment.moved"
    APPOINTMENT_UPDATED = "appointment.updated"
    APPOINTMENT_STATUS_CHANGED = "appointment.status_changed"
    CLASS_SESSION_CHANGED = "class_session.changed"
    WAITLIST_PROMOTED = "waitlist.promoted"
    NOTIFICATION_CREATED = "notification.created"
    NOTIFICATION_READ = "notification.read"


EVENT_TOPICS = {
    EventType.ACCESS_CHANGED: Topic.ACCOUNT,
    EventType.PHOTO_CHANGED: Topic.PHOTOS,
    EventType.CONTRACT_CHANGED: Topic.CONTRACTS,
    EventType.PUNCH_CHANGED: Topic.CLOCK,
    EventType.REQUEST_CHANGED: Topic.ATTENDANCE,
    EventType.SETTLEMENT_CHANGED: Topic.PAYROLL,
    EventType.CATALOG_CHANGED: Topic.CATALOG,
    EventType.SALES_CHANGED: Topic.SALES,
    EventType.AVAILABILITY_CHANGED: Topic.AVAILABILITY,
    EventType.CUSTOMER_CHANGED: Topic.CUSTOMERS,
    EventType.MESSAGE_CHANGED: Topic.MESSAGING,
    EventType.MESSAGE_CHANNEL_CHANGED: Topic.MESSAGING,
    EventType.APPOINTMENT_CREATED: Topic.APPOINTMENTS,
    EventType.APPOINTMENT_MOVED: Topic.APPOINTMENTS,
    EventType.APPOINTMENT_UPDATED: Topic.APPOINTMENTS,
    EventType.APPOINTMENT_STATUS_CHANGED: Topic.APPOINTMENTS,
    EventType.CLASS_SESSION_CHANGED: Topic.APPOINTMENTS,
    EventType.WAITLIST_PROMOTED: Topic.APPOINTMENTS,
    EventType.NOTIFICATION_CREATED: Topic.NOTIFICATIONS,
    EventType.NOTIFICATION_READ: Topic.NOTIFICATIONS,
}

# Nobody receives a topic's events while its module is disabled.
TOPIC_MODULES = {
    Topic.CLOCK: Module.ATTENDANCE,
    Topic.ATTENDANCE: Module.ATTENDANCE,
    Topic.PAYROLL: Module.PAYROLL,
    Topic.CONTRACTS: Module.CONTRACTS,
    Topic.MESSAGING: Module.MESSAGING,
    Topic.APPOINTMENTS: Module.APPOINTMENTS,
}


class RealtimeEvent(ResponseModel):
    type: EventType
    topic: Topic
    branch_id: UUID
    entity_id: UUID | None


class ControlType(StrEnum):
    """`ready` means that events flow from now on, and that earlier ones may have been missed."""

    READY = auto()
    HEARTBEAT = auto()


class ControlMessage(ResponseModel):
    type: ControlType


class SocketCredentials(RequestModel):
    """The app's first message. In the URL, the token would reach access logs."""

    token: str
