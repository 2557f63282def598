from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.models.base import Entity


class CashReconciliation(Entity, table=True):
    """A cash count with the day's totals at that time. A date's latest row is the valid one.

    Append-only: a trigger refuses UPDATE and DELETE.
    """

    __tablename__ = "cash_reconciliations"
    __table_args__ = (Index(None, "branch_id", "business_date", "id"),)

    branch_id: UUID = Field(foreign_key="branches.id")
    actor_id: UUID = Field(foreign_key="employees.id")
    business_date: date
    tender_totals: list[dict[str, Any]] = Field(sa_type=JSONB)
    revenue: Decimal
    opening_float: Decimal
    expected_cash: Decimal
    counted_cash: Decimal
    note: str
    created_at: datetime
