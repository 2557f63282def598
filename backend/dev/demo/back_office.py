"""A former employee, a tax ID and a few days of the audit log."""

from datetime import timedelta

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.audit import AuditEntry
from app.models.auth import User
from app.models.organization import Employee
from app.rules.audit import AuditAction
from app.rules.default_roles import FRONT_DESK_ROLE
from app.rules.permissions import EmployeeStatus
from app.services.auth.users import get_or_create_user_id
from dev.demo.business import DemoBusiness


async def seed_back_office(session: AsyncSession, demo: DemoBusiness) -> None:
    riverside = demo.branches["Riverside"]
    # The salon keeps its set-up checklist.
    riverside.brand.is_setup_checklist_hidden = True
    riverside.branch.tax_id = "24536806"

    former_employee = Employee(
        organization_id=demo.organization.id,
        user_id=await get_or_create_user_id(session, f"oscar@{demo.email_domain}", demo.now),
        home_branch_id=riverside.branch.id,
        name="Oscar Lind",
        employee_number="0000",
        hire_date=demo.today - timedelta(days=800),
        last_day=demo.today - timedelta(days=200),
        status=EmployeeStatus.LEFT,
    )
    session.add(former_employee)
    user_ids = [employee.user_id for employee in [*demo.employees.values(), former_employee]]
    await session.exec(
        update(User).where(col(User.id).in_(user_ids)).values(first_signed_in_at=demo.now)
    )
    session.add_all(_build_audit_entries(demo))


def _build_audit_entries(demo: DemoBusiness) -> list[AuditEntry]:
    branch_id = demo.branches["Riverside"].branch.id
    coach = {"employee_id": str(demo.employees["theo"].id)}
    desk_permissions = FRONT_DESK_ROLE.permissions
    # Hours ago, actor, action and details.
    rows: list[tuple[int, str, AuditAction, dict[str, object]]] = [
        (
            1,
            "alex",
            AuditAction.ROLE_UPDATED,
            {
                "before": {"name": "Front desk", "permissions": desk_permissions[:-2]},
                "after": {"name": "Front desk", "permissions": desk_permissions},
            },
        ),
        (
            2,
            "alex",
            AuditAction.BRANCH_UPDATED,
            {"before": {"tax_id": ""}, "after": {"tax_id": "24536806"}},
        ),
        (19, "alex", AuditAction.MODULE_SWITCHED, {"module": "tickets", "is_enabled": True}),
        (22, "alex", AuditAction.EMPLOYEE_ROLES_CHANGED, {**coach, "role_names": ["Coach"]}),
        (46, "mia", AuditAction.PRODUCT_REMOVED, {"name": "Summer pass", "price": "2400"}),
    ]
    return [
        AuditEntry(
            branch_id=branch_id,
            actor_id=demo.employees[username].id,
            action=action,
            entity_id=branch_id,
            details=details,
            created_at=demo.now - timedelta(hours=hours_ago),
        )
        for hours_ago, username, action, details in rows
    ]
