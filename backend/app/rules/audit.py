from enum import StrEnum, auto


class AuditAction(StrEnum):
    # Organization
    BRAND_CREATED = auto()
    BRAND_LOGO_CHANGED = auto()
    BRANCH_CREATED = auto()
    HOURS_CHANGED = auto()
    MODULE_SWITCHED = auto()
    BOOKING_CODE_REGENERATED = auto()
    BOOKING_SETTINGS_CHANGED = auto()
    EMPLOYEE_ADDED = auto()
    EMPLOYEE_UPDATED = auto()
    EMPLOYMENT_UPDATED = auto()
    BRAND_UPDATED = auto()
    BRANCH_UPDATED = auto()
    SERVICES_COPIED = auto()
    DEFAULT_MERCHANT_CHANGED = auto()
    EMPLOYEE_ROLES_CHANGED = auto()
    EMPLOYMENT_ENDED = auto()
    DEPARTURE_CANCELLED = auto()
    EMPLOYEE_REHIRED = auto()
    ROLE_CREATED = auto()
    ROLE_UPDATED = auto()
    ROLE_DELETED = auto()

    # Attendance
    PUNCH_ADDED = auto()
    PUNCH_UPDATED = auto()
    PUNCH_REMOVED = auto()
    REQUEST_DECIDED = auto()
    LEAVE_TYPE_CREATED = auto()
    LEAVE_TYPE_UPDATED = auto()
    LEAVE_TYPE_REMOVED = auto()

    # Payroll. Salary figures appear only under the `pay` key of the details.
    PAY_TERMS_SAVED = auto()
    PAY_TERMS_REMOVED = auto()
    PAYSLIPS_SENT = auto()
    SETTLEMENT_CONFIRMED = auto()
    MONTH_LOCKED = auto()
    MONTH_UNLOCKED = auto()

    # Availability
    STAFF_AVAILABILITY_CHANGED = auto()
    CLOSURE_CREATED = auto()
    CLOSURE_UPDATED = auto()
    CLOSURE_REMOVED = auto()

    # Contracts and onboarding
    EMPLOYEE_PHOTO_CHANGED = auto()
    TEMPLATE_CREATED = auto()
    TEMPLATE_UPDATED = auto()
    TEMPLATE_ARCHIVED = auto()
    TEMPLATE_RESTORED = auto()

    # Customers
    CUSTOMER_DELETED = auto()
    CUSTOMERS_MERGED = auto()
    MESSAGE_CHANNEL_CHANGED = auto()

    # Sales
    PRODUCT_CREATED = auto()
    PRODUCT_UPDATED = auto()
    PRODUCT_REMOVED = auto()
    ORDER_SAVED = auto()
    ORDER_PAID = auto()
    ORDER_VOIDED = auto()
    ORDER_REFUNDED = auto()
    INVOICE_ISSUED = auto()
    INVOICE_VOIDED = auto()
    TICKET_TRANSFERRED = auto()
    PROGRAM_SUSPENDED = auto()
    SUSPENSION_ENDED = auto()
    EXPIRY_EXTENDED = auto()
    BALANCE_ADJUSTED = auto()
    CASH_RECONCILED = auto()

    # Import and export
    DATA_IMPORTED = auto()
    CUSTOMERS_EXPORTED = auto()
    ORDERS_EXPORTED = auto()
    ATTENDANCE_EXPORTED = auto()
    PAYROLL_EXPORTED = auto()
    REPORT_EXPORTED = auto()

    # Catalog
    SERVICE_CREATED = auto()
    SERVICE_UPDATED = auto()
    SERVICE_REMOVED = auto()
    RESOURCE_CREATED = auto()
    RESOURCE_UPDATED = auto()
    RESOURCE_REMOVED = auto()
