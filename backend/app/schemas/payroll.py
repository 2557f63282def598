from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.rules.payroll import PayCalculation
from app.schemas.attendance import EmployeeAttendance
from app.schemas.common import Money, MoneyInput, RequestModel, ResponseModel, Version


class PayTermsRequest(RequestModel):
    """Weekday 0 is Sunday."""

    monthly_salary: MoneyInput
    hourly_overtime_rate: MoneyInput
    working_weekdays: list[Annotated[int, Field(ge=0, le=6)]] = Field(min_length=1, max_length=7)
    minutes_per_day: int = Field(ge=30, le=16 * 60)


class PayTermsResponse(ResponseModel):
    first_month: str
    currency: str
    monthly_salary: Money
    hourly_overtime_rate: Money
    working_weekdays: list[int]
    minutes_per_day: int


class SettlementStatus(StrEnum):
    """An `estimate` is computed on each read and has not been sent to the employee."""

    ESTIMATE = auto()
    UNCONFIRMED = auto()
    CONFIRMED = auto()


class PayslipResponse(ResponseModel):
    """`calculation` is null for a month outside the employment, `version` for an estimate."""

    employee_id: UUID
    employee_name: str
    employee_number: str
    home_branch_name: str
    month: str
    status: SettlementStatus
    is_locked: bool
    version: int | None
    confirmed_at: datetime | None
    calculation: PayCalculation | None


class PayslipConfirmation(RequestModel):
    version: Version


class EmployeeSettlement(EmployeeAttendance):
    """`net` is null unless the caller holds the salary permission."""

    status: SettlementStatus
    is_locked: bool
    has_pay_terms: bool
    currency: str
    net: Money | None


class BranchSettlementResponse(ResponseModel):
    """`total_net` is null without the salary permission, or if a currency is not the brand's."""

    total_net: Money | None
    employees: list[EmployeeSettlement]
