"""The dates on which someone is employed."""

from datetime import date

from pydantic import BaseModel


class EmploymentGap(BaseModel):
    """The time between leaving and being rehired. Both dates are days of employment."""

    last_day: date
    rehire_date: date


def is_employment_date(
    local_date: date, hire_date: date, last_day: date | None, gaps: list[EmploymentGap]
) -> bool:
    for gap in gaps:
        if gap.last_day < local_date < gap.rehire_date:
            return False
    return hire_date <= local_date <= (last_day or date.max)
