from datetime import date
from decimal import Decimal
from uuid import uuid4

from app.models.attendance import AttendanceRequest, LeaveType, Punch
from app.models.payroll import PayTerms
from tests.support.organization import create_employee
from tests.support.server import DEFAULT_DATE, get_body, get_instant

MARCH = "2027-03"
APRIL = "2027-04"
AFTER_MARCH = get_instant("10:00", "2027-04-05")


async def create_pay_terms(branch, employee, **values):
    """Insert a salary of 36000 for seven working weekdays of 8 hours."""
    defaults = {
        "first_month": "2026-01",
        "currency": "TWD",
        "monthly_salary": Decimal("36000.00"),
        "hourly_overtime_rate": Decimal("200.00"),
        "working_weekdays": list(range(7)),
        "minutes_per_day": 480,
    }
    return await branch.server.insert_row(PayTerms(employee_id=employee.id, **defaults | values))


async def create_paid_employee(branch, **values):
    employee = await create_employee(branch, **values)
    await create_pay_terms(branch, employee)
    return employee


async def create_leave_type(branch, paid_percent=0):
    leave_type = LeaveType(brand_id=branch.brand.id, name="Leave", paid_percent=paid_percent)
    return await branch.server.insert_row(leave_type)


async def create_punch(branch, employee=None, time="07:00", work_date=DEFAULT_DATE, kind="slot1"):
    """Insert a punch without any check."""
    punched_at = get_instant(time, work_date)
    punch = Punch(
        employee_id=(employee or await create_employee(branch)).id,
        branch_id=branch.id,
        kind=kind,
        punched_at=punched_at,
        work_date=date.fromisoformat(work_date),
        received_at=punched_at,
    )
    return await branch.server.insert_row(punch)


async def create_overtime_request(branch, employee=None):
    request = AttendanceRequest(
        employee_id=(employee or await create_employee(branch)).id,
        branch_id=branch.id,
        kind="overtime",
        first_date=date.fromisoformat(DEFAULT_DATE),
        last_date=date.fromisoformat(DEFAULT_DATE),
        minutes=60,
        reason="Stocktaking",
        created_at=branch.server.now,
    )
    return await branch.server.insert_row(request)


def build_clock_body(kind, time, local_date=DEFAULT_DATE):
    return {"idempotency_key": uuid4(), "kind": kind, "punched_at": get_instant(time, local_date)}


def build_manual_punch_body(kind, time, work_date=DEFAULT_DATE):
    return build_clock_body(kind, time, work_date) | {"work_date": work_date, "reason": "Forgot"}


async def send_punch(client, kind, time, local_date=DEFAULT_DATE):
    return await client.post("/clock/punches", json=build_clock_body(kind, time, local_date))


async def record_slots(client, *times):
    for slot_number, time in enumerate(times, start=1):
        get_body(await send_punch(client, f"slot{slot_number}", time))


async def request_leave(client, leave_type, first_date=DEFAULT_DATE, last_date=None, hours=None):
    body = {
        "idempotency_key": uuid4(),
        "leave_type_id": leave_type.id,
        "first_date": first_date,
        "last_date": last_date or first_date,
        "part_of_day": hours and {"start_minute": hours[0] * 60, "end_minute": hours[1] * 60},
        "reason": "Hospital visit",
    }
    return await client.post("/requests/leave", json=body)


async def request_overtime(client, minutes=90):
    body = {"work_date": DEFAULT_DATE, "minutes": minutes, "reason": "Stocktaking"}
    return await client.post("/requests/overtime", json=body | {"idempotency_key": uuid4()})


async def decide_request(client, request, status="approved"):
    body = {"status": status, "note": ""}
    return await client.post(f"/requests/{request['id']}/decision", json=body)


async def grant_leave(branch, employee, *dates, paid_percent=0, hours=None):
    """Request leave as `employee` and approve it as the owner."""
    leave_type = await create_leave_type(branch, paid_percent)
    request = get_body(await request_leave(employee.client, leave_type, *dates, hours=hours))
    return get_body(await decide_request(branch.owner.client, request))


async def get_attendance(employee, month=MARCH):
    return get_body(await employee.client.get(f"/employees/{employee.id}/attendance/{month}"))


async def get_attendance_day(employee, local_date=DEFAULT_DATE):
    attendance = await get_attendance(employee, local_date[:7])
    return next(day for day in attendance["days"] if day["date"] == local_date)


async def get_payslip(employee, month=MARCH):
    return get_body(await employee.client.get(f"/employees/{employee.id}/payslips/{month}"))


async def get_pay(employee, month=MARCH):
    return (await get_payslip(employee, month))["calculation"]


def build_pay_terms_body(monthly_salary="40000"):
    return {
        "monthly_salary": monthly_salary,
        "hourly_overtime_rate": "200",
        "working_weekdays": list(range(7)),
        "minutes_per_day": 480,
    }


async def save_salary(client, employee, first_month, monthly_salary="40000"):
    body = build_pay_terms_body(monthly_salary)
    return await client.put(f"/employees/{employee.id}/pay-terms/{first_month}", json=body)


async def update_employment(client, actor, **changes):
    body = actor.employee.model_dump(include={"hire_date", "clock_mode", "home_branch_id"})
    return await client.put(f"/employees/{actor.id}/employment", json=body | changes)


async def lock_month(client, month=MARCH):
    get_body(await client.post(f"/settlements/{month}/lock"))
