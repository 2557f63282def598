from datetime import date
from zoneinfo import ZoneInfo

import pytest

from app.rules.languages import Language
from app.rules.notifications import KIND_REQUIREMENTS, NotificationKind, find_due_summary_date
from app.rules.push_text import render_push_text
from tests.support.server import DEFAULT_TIMEZONE, get_instant

TUESDAY = 2


def test_every_kind_has_requirements():
    assert KIND_REQUIREMENTS.keys() == set(NotificationKind)


def test_braces_in_a_name_stay_text():
    params = {
        "customer_name": "{time}",
        "service_name": "Yoga",
        "date": "2027-03-02",
        "time": "10:00",
    }

    text = render_push_text(Language.ENGLISH, NotificationKind.APPOINTMENT_BOOKED, params, "{date}")

    assert text == ("New booking · {date}", "{time} · Yoga · Tue 2 Mar, 10:00")


@pytest.mark.parametrize(
    ("close_hour", "now", "expected_date"),
    [
        (18, get_instant("17:59"), None),
        (18, get_instant("18:00"), date(2027, 3, 2)),
        (18, get_instant("00:00", "2027-03-03"), None),
        (24, get_instant("23:59"), None),
        (24, get_instant("00:03", "2027-03-03"), date(2027, 3, 2)),
    ],
)
def test_summary_is_due_for_six_hours_after_closing(close_hour, now, expected_date):
    timezone = ZoneInfo(DEFAULT_TIMEZONE)

    assert find_due_summary_date(TUESDAY, close_hour * 60, timezone, now) == expected_date
