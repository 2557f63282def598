"""The branches and dates of a report, once the caller's access to each branch is checked."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, InvalidInputError, NotFoundError
from app.rules.intervals import Interval
from app.rules.local_time import get_date_range_interval
from app.rules.permissions import Module, ReportGroup
from app.rules.reports import REPORT_MODULES, ReportPeriod, get_report_periods
from app.schemas.reports import ReportQuery
from app.services.auth.access import load_access_by_branch
from app.services.context import BranchAccess


@dataclass(frozen=True)
class ReportScope:
    branches: list[BranchAccess]
    period: ReportPeriod
    previous_period: ReportPeriod

    @property
    def branch_ids(self) -> list[UUID]:
        return [access.branch_id for access in self.branches]

    def require_single_currency(self) -> str:
        """Return the currency of the branches. A report calls this before it adds amounts."""
        currencies = sorted({access.currency for access in self.branches})
        if len(currencies) > 1:
            raise InvalidInputError(
                ErrorCode.MIXED_CURRENCIES,
                f"branch_ids span currencies={','.join(currencies)}",
                field="branch_ids",
            )
        return currencies[0]

    def get_covering_interval(self, period: ReportPeriod) -> Interval:
        """Return the instants that are within `period` in any branch's time zone."""
        intervals = [
            get_date_range_interval(period.first_date, period.last_date, timezone)
            for timezone in {access.timezone for access in self.branches}
        ]
        return Interval(
            min(interval.start for interval in intervals),
            max(interval.end for interval in intervals),
        )


async def load_report_scope(
    session: AsyncSession, access: BranchAccess, group: ReportGroup, query: ReportQuery
) -> ReportScope:
    require_report_access(access, group)
    branches = [access]
    if query.branch_ids:
        access_by_branch = await load_access_by_branch(session, access.employee_id, access.now)
        if unknown_ids := set(query.branch_ids) - access_by_branch.keys():
            raise NotFoundError("Branch", min(unknown_ids))
        branches = [access_by_branch[branch_id] for branch_id in sorted(set(query.branch_ids))]
        for branch_access in branches:
            require_report_access(branch_access, group)

    latest_today = max(branch_access.today for branch_access in branches)
    return ReportScope(branches, *get_report_periods(query.month, latest_today))


def require_report_access(access: BranchAccess, group: ReportGroup) -> None:
    access.require_module(Module.REPORTS)
    access.require_module(REPORT_MODULES[group])
    access.require_report_group(group)
