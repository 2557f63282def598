from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Column, ForeignKey, Text, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field

from app.models.base import Entity, create_enum_type
from app.rules.codes import generate_code
from app.rules.languages import Language
from app.rules.permissions import EmployeeStatus


class Organization(Entity, table=True):
    """The tenant. It owns brands and employees."""

    __tablename__ = "organizations"

    creator_user_id: UUID = Field(foreign_key="users.id")
    created_at: datetime


class Brand(Entity, table=True):
    __tablename__ = "brands"

    organization_id: UUID = Field(foreign_key="organizations.id", index=True)
    # Deferred, because brand, branch and employee refer to each other in a cycle.
    default_merchant_id: UUID = Field(
        sa_column=Column(
            Uuid,
            ForeignKey("employees.id", deferrable=True, initially="DEFERRED", use_alter=True),
            nullable=False,
        )
    )
    name: str
    logo_file_id: UUID | None = Field(default=None, foreign_key="stored_files.id")
    primary_color: str
    currency: str
    phone_region: str
    # For invitations, customer messages, contracts and default names.
    language: Language = Field(default=Language.ENGLISH, sa_type=create_enum_type(Language))
    is_setup_checklist_hidden: bool = False


class Branch(Entity, table=True):
    __tablename__ = "branches"

    brand_id: UUID = Field(foreign_key="brands.id", index=True)
    name: str
    address: str = ""
    tax_id: str = ""
    is_head_office: bool = False
    timezone: str
    booking_code: str = Field(default_factory=generate_code, unique=True)
    modules: dict[str, bool] = Field(default_factory=dict, sa_type=JSONB)
    slot_interval_minutes: int = 30
    booking_window_days: int = 60


class BusinessHours(Entity, table=True):
    """One open weekday. Times are minutes after local midnight, so a day can close at 24:00."""

    __tablename__ = "business_hours"
    __table_args__ = (
        UniqueConstraint("branch_id", "weekday"),
        CheckConstraint("open_minute < close_minute", name="open_before_close"),
    )

    branch_id: UUID = Field(foreign_key="branches.id")
    weekday: int
    open_minute: int
    close_minute: int
    breaks: list[dict[str, Any]] = Field(sa_type=JSONB)


class Employee(Entity, table=True):
    __tablename__ = "employees"
    __table_args__ = (
        UniqueConstraint("user_id", "organization_id"),
        UniqueConstraint("organization_id", "employee_number"),
    )

    organization_id: UUID = Field(foreign_key="organizations.id")
    user_id: UUID = Field(foreign_key="users.id")
    home_branch_id: UUID = Field(foreign_key="branches.id", index=True)
    name: str
    employee_number: str
    photo_file_id: UUID | None = Field(default=None, foreign_key="stored_files.id")
    hire_date: date
    last_day: date | None = None
    # One `EmploymentGap` for each rehire.
    employment_gaps: list[dict[str, str]] = Field(default_factory=list, sa_type=JSONB)
    # Punches in a day: 4 or 6.
    clock_mode: int = 4
    status: EmployeeStatus = Field(
        default=EmployeeStatus.ACTIVE, sa_type=create_enum_type(EmployeeStatus)
    )
    is_bookable: bool = True


class Role(Entity, table=True):
    __tablename__ = "roles"

    brand_id: UUID = Field(foreign_key="brands.id", index=True)
    name: str
    permissions: list[str] = Field(sa_type=ARRAY(Text))
    report_groups: list[str] = Field(sa_type=ARRAY(Text))


class RoleAssignment(Entity, table=True):
    __tablename__ = "role_assignments"
    __table_args__ = (UniqueConstraint("employee_id", "branch_id", "role_id"),)

    employee_id: UUID = Field(foreign_key="employees.id")
    branch_id: UUID = Field(foreign_key="branches.id", index=True)
    role_id: UUID = Field(foreign_key="roles.id", index=True)
