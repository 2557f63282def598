"""The kinds, statuses and tenders of an order, and what each status allows."""

from collections.abc import Collection
from enum import StrEnum, auto
from uuid import UUID

from app.errors import ConflictError, ErrorCode
from app.rules.balances import PrepaidKind
from app.rules.permissions import Module


class OrderKind(StrEnum):
    APPOINTMENT = auto()
    PROGRAM = auto()
    TICKET = auto()


class OrderStatus(StrEnum):
    """An order is `refunded` from its first refund, partial or full."""

    OPEN = auto()
    PAID = auto()
    VOID = auto()
    REFUNDED = auto()


class Tender(StrEnum):
    CASH = auto()
    TERMINAL = auto()
    TRANSFER = auto()
    TICKET = auto()
    PROGRAM = auto()


MONEY_TENDERS = (Tender.CASH, Tender.TERMINAL, Tender.TRANSFER)
PREPAID_TENDER_KINDS = {Tender.TICKET: PrepaidKind.TICKET, Tender.PROGRAM: PrepaidKind.PROGRAM}

ORDER_KIND_MODULES = {
    OrderKind.APPOINTMENT: Module.APPOINTMENTS,
    OrderKind.PROGRAM: Module.PROGRAMS,
    OrderKind.TICKET: Module.TICKETS,
}

STATUS_ERROR_CODES = {
    OrderStatus.OPEN: ErrorCode.ORDER_NOT_PAID,
    OrderStatus.PAID: ErrorCode.ORDER_ALREADY_PAID,
    OrderStatus.VOID: ErrorCode.ORDER_VOID,
    OrderStatus.REFUNDED: ErrorCode.ORDER_REFUNDED,
}


def require_order_status(
    order_id: UUID, status: OrderStatus, expected_statuses: Collection[OrderStatus]
) -> None:
    if status not in expected_statuses:
        raise ConflictError(
            STATUS_ERROR_CODES[status],
            f"order_id={order_id} has status={status}, expected {' or '.join(expected_statuses)}",
            order_id=str(order_id),
        )
