"""The demo employees, some of whom are the test logins."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.base import generate_id
from app.models.organization import Employee, Role, RoleAssignment
from app.rules.permissions import EmployeeStatus
from app.services.auth.users import get_or_create_user_id
from dev.demo.business import DemoBusiness

DEFAULT_EMAIL_DOMAIN = "example.com"


@dataclass(frozen=True)
class DemoLogin:
    label: str
    email: str


@dataclass(frozen=True)
class DemoEmployee:
    """`roles` maps branch names to role names. The first is the home branch."""

    name: str
    roles: dict[str, str]
    is_bookable: bool = True
    clock_mode: int = 4
    login_label: str | None = None
    is_onboarding: bool = False

    @property
    def username(self) -> str:
        return self.name.split()[0].lower()

    def get_email(self, email_domain: str) -> str:
        return f"{self.username}@{email_domain}"


OWNER = DemoEmployee(
    "Alex Chen",
    dict.fromkeys(["Central", "Riverside", "Old Town", "Garden Street"], "Owner"),
    is_bookable=False,
    login_label="Owner",
)

EMPLOYEES = [
    OWNER,
    DemoEmployee(
        "Mia Wong",
        {
            "Riverside": "Manager",
            "Old Town": "Coach",
            "Central": "Manager",
            "Garden Street": "Manager",
        },
        login_label="Manager",
    ),
    DemoEmployee(
        "Dana Hsu", {"Riverside": "Front desk"}, is_bookable=False, login_label="Front desk"
    ),
    DemoEmployee("Jonas Berg", {"Riverside": "Coach"}, login_label="Coach"),
    DemoEmployee("Priya Nair", {"Riverside": "Coach"}, clock_mode=6),
    DemoEmployee("Theo Kim", {"Riverside": "Coach"}),
    DemoEmployee("Carla Ruiz", {"Central": "Coach"}),
    DemoEmployee("Ravi Shah", {"Old Town": "Manager"}),
    DemoEmployee("Yuna Lee", {"Garden Street": "Coach"}),
    DemoEmployee("Elise Moreau", {"Garden Street": "Coach"}),
    DemoEmployee("Nina Park", {"Riverside": "Coach"}, login_label="New hire", is_onboarding=True),
]


def list_demo_logins(email_domain: str) -> list[DemoLogin]:
    return [
        DemoLogin(employee.login_label, employee.get_email(email_domain))
        for employee in EMPLOYEES
        if employee.login_label
    ]


async def seed_staff(session: AsyncSession, demo: DemoBusiness, owner_id: UUID) -> None:
    for index, profile in enumerate(EMPLOYEES):
        home_branch = demo.branches[next(iter(profile.roles))]
        email = profile.get_email(demo.email_domain)
        employee = Employee(
            id=owner_id if profile is OWNER else generate_id(),
            organization_id=demo.organization.id,
            user_id=await get_or_create_user_id(session, email, demo.now),
            home_branch_id=home_branch.branch.id,
            name=profile.name,
            employee_number=f"{index + 1:04d}",
            hire_date=demo.today - timedelta(days=900 - 70 * index),
            is_bookable=profile.is_bookable,
            clock_mode=profile.clock_mode,
        )
        session.add(employee)
        if profile.is_onboarding:
            # The other seeders never see a new hire, who therefore gets no history.
            employee.status, employee.hire_date = EmployeeStatus.ONBOARDING, demo.today
        else:
            demo.employees[profile.username] = employee
            home_branch.home_staff.append(employee)

        for branch_name, role_name in profile.roles.items():
            branch = demo.branches[branch_name].branch
            role_ids = await session.exec(
                select(Role.id).where(Role.brand_id == branch.brand_id, Role.name == role_name)
            )
            session.add(
                RoleAssignment(employee_id=employee.id, branch_id=branch.id, role_id=role_ids.one())
            )
