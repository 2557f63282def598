from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Integer, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field

from app.models.base import Entity


class PayTerms(Entity, table=True):
    """They apply from `first_month` (YYYY-MM) until the employee's next row."""

    __tablename__ = "pay_terms"
    __table_args__ = (
        UniqueConstraint("employee_id", "first_month"),
        CheckConstraint("cardinality(working_weekdays) > 0", name="has_working_weekday"),
    )

    employee_id: UUID = Field(foreign_key="employees.id")
    first_month: str
    currency: str
    monthly_salary: Decimal
    hourly_overtime_rate: Decimal
    working_weekdays: list[int] = Field(sa_type=ARRAY(Integer))
    minutes_per_day: int


class Settlement(Entity, table=True):
    """An employee's pay for `month` (YYYY-MM), from when it was sent to them or locked."""

    __tablename__ = "settlements"
    __table_args__ = (UniqueConstraint("employee_id", "month"),)

    employee_id: UUID = Field(foreign_key="employees.id")
    month: str
    # A `PayCalculation`: hours, leave days, gross, deductions and net, with their inputs.
    calculation: dict[str, Any] = Field(sa_type=JSONB)
    # Rises with each change of `calculation`.
    version: int = 1
    confirmed_at: datetime | None = None
    is_locked: bool = False
