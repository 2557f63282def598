"""Totals that a job derives, and the invalidations that triggers append on a write.

The tables have no foreign keys, so writing them locks no branch and no employee.
"""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, Index, column
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

# A dimension, its values as text with "" for null, and for each measure the sum of each value.
TotalsEntry = tuple[str, list[str], list[list[str]]]


class BranchTotals(SQLModel, table=True):
    """The sums of a `FactSource` from the first of the month through `local_date`.

    A date without source rows has no row.
    """

    __tablename__ = "branch_totals"

    branch_id: UUID = Field(primary_key=True)
    source_name: str = Field(primary_key=True, max_length=50)
    local_date: date = Field(primary_key=True)
    entries: list[TotalsEntry] = Field(sa_type=JSONB)


class BranchInvalidation(SQLModel, table=True):
    __tablename__ = "branch_invalidations"
    __table_args__ = (Index(None, "branch_id", column("instant").nulls_first()),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    branch_id: UUID
    # The totals are stale from this instant's local date to the end of its month. Null means all.
    instant: datetime | None = None


class EmployeeTotals(SQLModel, table=True):
    """An employee's attendance and estimated pay in `month`, from `computed_at` to `expires_at`."""

    __tablename__ = "employee_totals"

    employee_id: UUID = Field(primary_key=True)
    month: str = Field(primary_key=True)
    # Those of the home branch at `computed_at`. The row is stale once either differs.
    timezone: str
    currency: str
    computed_at: datetime
    # Null once the passing of time can no longer change the month.
    expires_at: datetime | None = Field(default=None, index=True)
    # A `MonthSummary`, or null outside the employment. Most reads take it whole, as text.
    summary: dict[str, Any] | None = Field(default=None, sa_type=JSON(none_as_null=True))


class EmployeeInvalidation(SQLModel, table=True):
    __tablename__ = "employee_invalidations"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    employee_id: UUID = Field(index=True)
    # Null means every month.
    month: str | None = None
