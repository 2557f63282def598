"""Error codes, and the exceptions that carry them to the API's error body."""

from enum import StrEnum, auto
from http import HTTPStatus

ErrorParam = str | int


class ErrorCode(StrEnum):
    """Stable reasons for a refusal. The app holds a translation for each."""

    # Any route
    INVALID_INPUT = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    REQUEST_TOO_LARGE = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    STALE_VERSION = auto()
    INVALID_IMAGE = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()

    # Auth
    UNAUTHENTICATED = auto()
    SIGN_IN_CODE_INCORRECT = auto()
    SIGN_IN_CODE_EXPIRED = auto()
    EMAIL_NOT_SENT = auto()
    BRANCH_ACCESS_DENIED = auto()
    PERMISSION_DENIED = auto()
    MODULE_DISABLED = auto()
    ONBOARDING_REQUIRED = auto()

    # Organization
    SIGNUP_NOT_ALLOWED = auto()
    ORGANIZATION_CREATOR_REQUIRED = auto()
    DEFAULT_MERCHANT_REQUIRED = auto()
    PERMISSION_ESCALATION = auto()
    EMPLOYEE_ALREADY_AT_BRANCH = auto()
    HOURS_CLOSE_BEFORE_OPEN = auto()
    BREAK_END_BEFORE_START = auto()
    BREAK_OUTSIDE_HOURS = auto()
    BREAKS_OVERLAP = auto()

    # Employees and roles
    EMPLOYEE_NUMBER_TAKEN = auto()
    EMPLOYEE_EMAIL_TAKEN = auto()
    EMPLOYEE_EMAIL_LOCKED = auto()
    EMPLOYEE_HAS_LEFT = auto()
    EMPLOYEE_STILL_EMPLOYED = auto()
    HOME_BRANCH_ROLE_REQUIRED = auto()
    LAST_DAY_BEFORE_HIRE_DATE = auto()
    REHIRE_DATE_TOO_EARLY = auto()
    OWN_DEPARTURE = auto()
    DEFAULT_MERCHANT_NOT_REMOVABLE = auto()
    BRAND_TRANSFER_REQUIRED = auto()
    ROLE_NAME_TAKEN = auto()
    ROLE_IN_USE = auto()

    # Attendance
    PUNCH_OUT_OF_ORDER = auto()
    PUNCH_ALREADY_RECORDED = auto()
    PUNCH_SLOT_UNAVAILABLE = auto()
    PUNCH_TIME_OUT_OF_ORDER = auto()
    PUNCH_IN_FUTURE = auto()
    PUNCH_OUTSIDE_WORK_DATE = auto()
    OVERTIME_ALREADY_STARTED = auto()
    OVERTIME_NOT_STARTED = auto()
    LEAVE_TOO_LONG = auto()
    REQUEST_OVERLAP = auto()
    REQUEST_ALREADY_DECIDED = auto()
    OWN_REQUEST_DECISION = auto()
    HIRE_DATE_AFTER_LAST_DAY = auto()

    # Payroll
    MONTH_LOCKED = auto()
    NOTHING_TO_SETTLE = auto()
    PAYSLIP_CHANGED = auto()

    # Catalog
    SERVICE_ARCHIVED = auto()
    RESOURCE_ARCHIVED = auto()

    # Customers
    INVALID_PHONE = auto()
    CUSTOMER_HAS_PAID_BOOKING = auto()
    MERGE_WITH_SAME_CUSTOMER = auto()
    MERGE_WITH_SHARED_CLASS = auto()

    # Import and export
    IMPORT_FORMAT_UNSUPPORTED = auto()
    IMPORT_FILE_EMPTY = auto()
    IMPORT_TOO_MANY_ROWS = auto()
    IMPORT_WORKBOOK_TOO_LARGE = auto()
    IMPORT_UNBALANCED_QUOTE = auto()
    IMPORT_NAME_COLUMN_REQUIRED = auto()
    IMPORT_DATE_ORDER_REQUIRED = auto()
    IMPORT_HAS_INVALID_ROWS = auto()
    EXPORT_TOO_MANY_ROWS = auto()

    # Messaging
    CREDENTIAL_NOT_CONFIGURED = auto()
    NO_MESSAGE_CHANNEL = auto()
    CUSTOMER_OPTED_OUT = auto()
    CUSTOMER_HAS_NO_EMAIL = auto()

    # Reports
    MIXED_CURRENCIES = auto()

    # Availability
    PERIOD_END_BEFORE_START = auto()
    PERIOD_TOO_LONG = auto()
    NO_STAFF_FREE_NOW = auto()

    # Scheduling conflicts
    OUTSIDE_HOURS = auto()
    DURING_BREAK = auto()
    BRANCH_CLOSED = auto()
    STAFF_NOT_BOOKABLE = auto()
    STAFF_NOT_WORKING = auto()
    SERVICE_NOT_OFFERED = auto()
    BLOCKED_TIME = auto()
    STAFF_ON_LEAVE = auto()
    STAFF_OVERLAP = auto()
    STAFF_BOOKED_ELSEWHERE = auto()
    RESOURCE_AT_CAPACITY = auto()
    RESOURCE_REQUIRED = auto()

    # Appointment status
    APPOINTMENT_STATUS_CHANGED = auto()
    APPOINTMENT_NOT_STARTED = auto()
    APPOINTMENT_NOT_MOVABLE = auto()

    # Classes
    SERVICE_IS_CLASS = auto()
    SERVICE_IS_NOT_CLASS = auto()
    SERVICE_HAS_UPCOMING_CLASSES = auto()
    CLASS_FULL = auto()
    CLASS_CANCELLED = auto()
    CLASS_COMPLETED = auto()
    CLASS_HAS_PAID_SEAT = auto()
    CAPACITY_BELOW_BOOKED_COUNT = auto()
    SEAT_ALREADY_BOOKED = auto()
    SEAT_NOT_MOVABLE = auto()
    ALREADY_ON_WAITLIST = auto()

    # Orders
    PRICE_CHANGED = auto()
    ORDER_CHANGED = auto()
    DISCOUNT_ABOVE_SUBTOTAL = auto()
    CASH_BELOW_TOTAL = auto()
    ORDER_NOT_PAID = auto()
    ORDER_ALREADY_PAID = auto()
    ORDER_VOID = auto()
    ORDER_REFUNDED = auto()
    VOID_PERIOD_ENDED = auto()
    SOLD_BALANCE_USED = auto()
    NOTHING_TO_REFUND = auto()
    REFUND_ABOVE_LIMIT = auto()
    REFUND_AMOUNT_REQUIRED = auto()
    PAID_APPOINTMENT_NOT_CANCELLABLE = auto()
    PAID_APPOINTMENT_NOT_EDITABLE = auto()

    # Programs and tickets
    PRODUCT_ARCHIVED = auto()
    BALANCE_USED_UP = auto()
    BALANCE_EXPIRED = auto()
    SERVICE_NOT_COVERED = auto()
    PREPAID_TENDER_NOT_ALLOWED = auto()
    TRANSFER_TO_SAME_CUSTOMER = auto()
    PROGRAM_SUSPENDED = auto()
    PROGRAM_NOT_SUSPENDED = auto()
    SUSPENSION_START_OUT_OF_RANGE = auto()
    SUSPENSION_TOO_LONG = auto()
    EXPIRY_NOT_LATER = auto()
    ADJUSTMENT_BELOW_ZERO = auto()
    BALANCE_NOT_ADJUSTABLE = auto()

    # Cash reconciliation
    EXPECTED_CASH_CHANGED = auto()
    VARIANCE_NOTE_REQUIRED = auto()
    BUSINESS_DATE_IN_FUTURE = auto()

    # Invoices
    INVOICE_ALREADY_ISSUED = auto()
    INVOICE_REQUIRES_MONEY = auto()
    INVOICE_VOID = auto()

    # Contracts
    UNKNOWN_PLACEHOLDER = auto()
    CONTRACT_REQUIRED = auto()
    CONTRACT_CHANGED = auto()
    TEMPLATE_ARCHIVED = auto()
    INVALID_SIGNATURE = auto()
    DOCUMENT_OUT_OF_ORDER = auto()

    # Check-in
    CODE_NOT_RECOGNIZED = auto()
    CHECK_IN_OTHER_BRANCH = auto()
    CHECK_IN_CANCELLED = auto()
    CHECK_IN_NO_SHOW = auto()
    ALREADY_CHECKED_IN = auto()
    CHECK_IN_TOO_EARLY = auto()
    CHECK_IN_TOO_LATE = auto()

    # Visitors
    BOOKING_CODE_NOT_RECOGNIZED = auto()
    BOOKING_LINK_NOT_RECOGNIZED = auto()
    SLOT_UNAVAILABLE = auto()
    VISITOR_LIMIT_REACHED = auto()
    BOOKING_NOT_CANCELLABLE = auto()


class DeliveryError(Exception):
    """Another system did not accept something. The message is logged, so it holds no user data."""


class AppError(Exception):
    """A refusal. `params` fill the app's translation; `field` names the request field at fault."""

    status_code: HTTPStatus

    def __init__(self, code: ErrorCode, message: str, /, **params: ErrorParam) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.params = params


class InvalidInputError(AppError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class UnauthenticatedError(AppError):
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, message)


class ForbiddenError(AppError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(AppError):
    """Raised alike for a missing record and for one outside the caller's scope."""

    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, entity_name: str, entity_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{entity_name} not found: id={entity_id}")


class UnrecognizedCodeError(AppError):
    """A scanned, typed or linked code names nothing within the caller's scope."""

    status_code = HTTPStatus.NOT_FOUND


class ConflictError(AppError):
    status_code = HTTPStatus.CONFLICT


class RateLimitedError(AppError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(AppError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
