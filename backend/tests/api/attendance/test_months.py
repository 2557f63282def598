from datetime import date

from tests.support.attendance import create_paid_employee, get_attendance


async def test_only_days_from_the_hire_date_to_the_last_day_are_employed(branch):
    employee = await create_paid_employee(
        branch, hire_date=date(2027, 3, 2), last_day=date(2027, 3, 3)
    )

    days = (await get_attendance(employee))["days"]

    assert [day["date"] for day in days if day["is_employed"]] == ["2027-03-02", "2027-03-03"]
