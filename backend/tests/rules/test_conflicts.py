from datetime import date, timedelta
from itertools import combinations
from types import SimpleNamespace
from uuid import uuid4
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from app.rules.availability import BranchCalendar, BusyKind, BusyPeriod, StaffCalendar
from app.rules.conflicts import find_conflict
from app.rules.hours import DayHours
from app.rules.intervals import Interval
from app.rules.slots import build_booking, build_open_slots
from tests.support.organization import DEFAULT_WEEKLY_HOURS, build_day_hours
from tests.support.server import DEFAULT_TIMEZONE, get_instant

STAFF_ID = uuid4()
TUESDAY = date(2027, 3, 2)
SLOT_INTERVAL = timedelta(minutes=30)


def build_service(duration_minutes=60):
    return SimpleNamespace(
        id=uuid4(), duration_minutes=duration_minutes, is_resource_required=False
    )


def build_calendar(timezone=DEFAULT_TIMEZONE, **staff_values):
    return BranchCalendar(
        timezone=ZoneInfo(timezone),
        weekly_hours=[DayHours(**day) for day in DEFAULT_WEEKLY_HOURS],
        staff={STAFF_ID: StaffCalendar("Mia", **staff_values)},
    )


def find_conflict_code(calendar, time):
    conflict = find_conflict(calendar, build_booking(build_service(), STAFF_ID, get_instant(time)))
    return conflict and conflict.code


def test_time_within_own_hours_is_free():
    calendar = build_calendar(weekly_hours=[DayHours(**build_day_hours(2, 14, 18, breaks=[]))])

    assert find_conflict_code(calendar, "14:00") is None


def test_time_outside_own_hours_is_a_conflict():
    calendar = build_calendar(weekly_hours=[DayHours(**build_day_hours(2, 14, 18, breaks=[]))])

    assert find_conflict_code(calendar, "13:30") == "staff_not_working"


def test_service_outside_own_list_is_a_conflict():
    assert find_conflict_code(build_calendar(service_ids=[]), "10:00") == "service_not_offered"


def test_leave_is_a_conflict():
    leave = BusyPeriod(BusyKind.LEAVE, Interval(get_instant("09:00"), get_instant("12:00")))

    assert find_conflict_code(build_calendar(busy_periods=[leave]), "10:00") == "staff_on_leave"


def test_blocked_time_is_reported_before_an_appointment():
    interval = Interval(get_instant("10:00"), get_instant("11:00"))
    periods = [BusyPeriod(kind, interval) for kind in (BusyKind.APPOINTMENT, BusyKind.BLOCKED_TIME)]

    assert find_conflict_code(build_calendar(busy_periods=periods), "10:00") == "blocked_time"


def test_slots_follow_the_wall_clock_when_daylight_saving_starts():
    calendar = build_calendar("America/New_York")

    slots = build_open_slots(calendar, build_service(), date(2027, 3, 14), SLOT_INTERVAL)

    assert slots[0].start_at.isoformat() == "2027-03-14T13:00:00+00:00"


@given(st.lists(st.tuples(st.integers(5, 240), st.integers(0, 20)), max_size=12))
def test_booking_offered_slots_never_overlaps_a_booking_or_closed_time(choices):
    calendar = build_calendar()
    occupied_intervals = [
        Interval(get_instant(start), get_instant(end))
        for start, end in [("00:00", "09:00"), ("12:00", "13:00"), ("18:00", "23:59")]
    ]

    for duration_minutes, slot_index in choices:
        slots = build_open_slots(calendar, build_service(duration_minutes), TUESDAY, SLOT_INTERVAL)
        if slots:
            [booking] = slots[slot_index % len(slots)].bookings
            calendar.add_booking(booking)
            occupied_intervals.append(booking.interval)

    assert not any(first.overlaps(second) for first, second in combinations(occupied_intervals, 2))
