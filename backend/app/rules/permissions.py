"""Permissions, report groups and modules."""

from collections.abc import Iterable, Mapping
from enum import StrEnum, auto
from functools import cache


class Permission(StrEnum):
    APPOINTMENTS_OWN = auto()
    APPOINTMENTS_ALL = auto()
    APPOINTMENTS_CHECK_IN = auto()
    APPOINTMENTS_CANCEL = auto()
    CUSTOMERS_OWN = auto()
    CUSTOMERS_ALL = auto()
    CUSTOMERS_MERGE = auto()
    MESSAGES_SEND = auto()
    ORDERS_CHECKOUT = auto()
    ORDERS_SELL = auto()
    ORDERS_DISCOUNT = auto()
    ORDERS_VOID = auto()
    ORDERS_REFUND = auto()
    INVOICES_ISSUE = auto()
    CASH_RECONCILE = auto()
    TICKETS_TRANSFER = auto()
    BALANCES_ADJUST = auto()
    PROGRAMS_EDIT = auto()
    PUNCHES_OWN = auto()
    PUNCHES_EDIT = auto()
    REQUESTS_OWN = auto()
    REQUESTS_APPROVE = auto()
    PAYSLIPS_OWN = auto()
    SALARIES_MANAGE = auto()
    SETTLEMENTS_LOCK = auto()
    SETTLEMENTS_UNLOCK = auto()
    SETTINGS_EDIT = auto()
    EMPLOYEES_EDIT = auto()
    ROLES_EDIT = auto()
    DATA_IMPORT = auto()
    DATA_EXPORT = auto()
    AUDIT_LOG_VIEW = auto()


class ReportGroup(StrEnum):
    REVENUE = auto()
    APPOINTMENTS = auto()
    PERFORMANCE = auto()
    ATTENDANCE = auto()


class Module(StrEnum):
    APPOINTMENTS = auto()
    VISITOR_BOOKING = auto()
    CHECKOUT = auto()
    INVOICES = auto()
    PROGRAMS = auto()
    TICKETS = auto()
    ATTENDANCE = auto()
    PAYROLL = auto()
    CONTRACTS = auto()
    MESSAGING = auto()
    REPORTS = auto()


class EmployeeStatus(StrEnum):
    ONBOARDING = auto()
    ACTIVE = auto()
    LEFT = auto()


IMPLIED_PERMISSIONS = {
    Permission.APPOINTMENTS_ALL: Permission.APPOINTMENTS_OWN,
    Permission.CUSTOMERS_ALL: Permission.CUSTOMERS_OWN,
}


# A module works only while the module that it maps to is enabled.
REQUIRED_MODULES = {
    Module.VISITOR_BOOKING: Module.APPOINTMENTS,
    Module.INVOICES: Module.CHECKOUT,
    Module.PROGRAMS: Module.CHECKOUT,
    Module.TICKETS: Module.CHECKOUT,
}

# These reach the employees whose home branch is the branch where they are held.
HOME_BRANCH_PERMISSIONS = frozenset(
    {
        Permission.PUNCHES_EDIT,
        Permission.REQUESTS_APPROVE,
        Permission.SALARIES_MANAGE,
        Permission.SETTLEMENTS_LOCK,
        Permission.SETTLEMENTS_UNLOCK,
    }
)


def get_effective_permissions(granted_permissions: Iterable[str]) -> frozenset[Permission]:
    granted = {Permission(permission) for permission in granted_permissions}
    implied = {IMPLIED_PERMISSIONS[source] for source in granted & IMPLIED_PERMISSIONS.keys()}
    return frozenset(granted | implied)


def get_enabled_modules(module_switches: Mapping[str, bool]) -> frozenset[Module]:
    """A module without an entry in `module_switches` is switched on."""
    return _exclude_modules(frozenset(name for name, is_on in module_switches.items() if not is_on))


@cache
def _exclude_modules(disabled_names: frozenset[str]) -> frozenset[Module]:
    enabled_modules = {module for module in Module if module not in disabled_names}
    unusable = {
        module for module, required in REQUIRED_MODULES.items() if required not in enabled_modules
    }
    return frozenset(enabled_modules - unusable)
