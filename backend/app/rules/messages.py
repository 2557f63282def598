"""The channels, kinds and outcomes of messages to customers."""

from datetime import timedelta
from enum import StrEnum, auto

REMINDER_LEAD_TIME = timedelta(hours=24)


class ChannelType(StrEnum):
    WEBHOOK = auto()
    EMAIL = auto()


class MessageKind(StrEnum):
    BOOKING = auto()
    MOVE = auto()
    CANCELLATION = auto()
    REMINDER = auto()
    WAITLIST_PROMOTION = auto()
    WAITLIST_CANCELLATION = auto()
    MANUAL = auto()
    TEST = auto()


# A branch can switch off every other kind.
STAFF_SENT_KINDS = frozenset({MessageKind.MANUAL, MessageKind.TEST})


class MessageStatus(StrEnum):
    """A message is `skipped` when it must no longer be sent, as after an opt-out."""

    QUEUED = auto()
    SENT = auto()
    FAILED = auto()
    SKIPPED = auto()


UNDELIVERED_STATUSES = (MessageStatus.QUEUED, MessageStatus.FAILED)


class FailureReason(StrEnum):
    UNREACHABLE = auto()
    REJECTED = auto()
    NO_EMAIL = auto()
    NO_CHANNEL = auto()
    OPTED_OUT = auto()
    OUTDATED = auto()


def get_status_after_attempt(failure_reason: FailureReason | None) -> MessageStatus:
    if failure_reason is None:
        return MessageStatus.SENT
    if failure_reason in (FailureReason.OPTED_OUT, FailureReason.OUTDATED):
        return MessageStatus.SKIPPED
    return MessageStatus.FAILED
