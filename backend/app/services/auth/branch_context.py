"""Builds a `BranchContext`, which is all that a job needs to act at a branch."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlmodel import col

from app.models.organization import Branch, Brand
from app.rules.languages import Language
from app.rules.permissions import get_enabled_modules
from app.services.context import BranchContext
from app.services.queries import ResultRow, RowQuery

BRANCH_CONTEXT_QUERY: RowQuery = select(
    col(Brand.organization_id),
    col(Brand.currency),
    col(Brand.phone_region),
    col(Brand.language).label("brand_language"),
    col(Branch.brand_id),
    col(Branch.id).label("branch_id"),
    col(Branch.timezone),
    col(Branch.slot_interval_minutes),
    col(Branch.modules),
).join_from(Branch, Brand)


def build_branch_context(row: ResultRow, now: datetime) -> BranchContext:
    """`row` has the columns of `BRANCH_CONTEXT_QUERY`."""
    return BranchContext(
        organization_id=row.organization_id,
        brand_id=row.brand_id,
        branch_id=row.branch_id,
        timezone=ZoneInfo(row.timezone),
        currency=row.currency,
        phone_region=row.phone_region,
        brand_language=Language(row.brand_language),
        slot_interval_minutes=row.slot_interval_minutes,
        modules=get_enabled_modules(row.modules),
        now=now,
    )
