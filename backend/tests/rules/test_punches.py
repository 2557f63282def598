"""Runs punch_cases.json, which the app's copy of these rules runs too."""

import json
from datetime import date, datetime
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest

from app.errors import AppError
from app.rules.punches import PunchKind, PunchRecord, evaluate_punch, measure_day

CASES = json.loads((Path(__file__).parent / "punch_cases.json").read_text())
TIMEZONE = ZoneInfo(CASES["timezone"])


def parametrize_cases(group):
    return pytest.mark.parametrize("case", CASES[group], ids=lambda case: case["name"])


def load_history(case):
    return [
        PunchRecord(PunchKind(kind), datetime.fromisoformat(time), date.fromisoformat(work_date))
        for kind, time, work_date in CASES["histories"][case["history"]][: case["punch_count"]]
    ]


def get_outcome(case):
    kind, time = case["punch"]
    try:
        work_date = evaluate_punch(
            load_history(case),
            PunchKind(kind),
            datetime.fromisoformat(time),
            case.get("clock_mode", 4),
            TIMEZONE,
        )
    except AppError as error:
        return error.code
    return work_date.isoformat() if work_date else "duplicate"


@parametrize_cases("evaluations")
def test_punch_has_the_expected_outcome(case):
    assert get_outcome(case) == case["expected"]


@parametrize_cases("measurements")
def test_day_has_the_expected_minutes(case):
    measurement = measure_day(load_history(case))

    assert measurement.worked_minutes == case["worked_minutes"]
    assert measurement.overtime_minutes == case["overtime_minutes"]
