"""The roles that a new brand starts with."""

from dataclasses import dataclass

from app.rules.permissions import Permission, ReportGroup


@dataclass(frozen=True)
class RoleTemplate:
    name_key: str
    permissions: tuple[Permission, ...]
    report_groups: tuple[ReportGroup, ...] = ()


COACH_ROLE = RoleTemplate(
    "defaults.roles.coach",
    (
        Permission.APPOINTMENTS_OWN,
        Permission.CUSTOMERS_OWN,
        Permission.APPOINTMENTS_CHECK_IN,
        Permission.PUNCHES_OWN,
        Permission.REQUESTS_OWN,
        Permission.PAYSLIPS_OWN,
    ),
)
FRONT_DESK_ROLE = RoleTemplate(
    "defaults.roles.front_desk",
    (
        *COACH_ROLE.permissions,
        Permission.APPOINTMENTS_ALL,
        Permission.APPOINTMENTS_CANCEL,
        Permission.CUSTOMERS_ALL,
        Permission.ORDERS_CHECKOUT,
        Permission.INVOICES_ISSUE,
        Permission.CASH_RECONCILE,
        Permission.ORDERS_SELL,
        Permission.TICKETS_TRANSFER,
        Permission.MESSAGES_SEND,
    ),
)
MANAGER_ROLE = RoleTemplate(
    "defaults.roles.manager",
    (
        *FRONT_DESK_ROLE.permissions,
        Permission.ORDERS_DISCOUNT,
        Permission.ORDERS_VOID,
        Permission.ORDERS_REFUND,
        Permission.BALANCES_ADJUST,
        Permission.CUSTOMERS_MERGE,
        Permission.PROGRAMS_EDIT,
        Permission.REQUESTS_APPROVE,
        Permission.PUNCHES_EDIT,
    ),
    (
        ReportGroup.REVENUE,
        ReportGroup.APPOINTMENTS,
        ReportGroup.PERFORMANCE,
        ReportGroup.ATTENDANCE,
    ),
)
OWNER_ROLE = RoleTemplate("defaults.roles.owner", tuple(Permission), tuple(ReportGroup))
DEFAULT_ROLES = (OWNER_ROLE, MANAGER_ROLE, FRONT_DESK_ROLE, COACH_ROLE)
