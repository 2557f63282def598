"""The order of punches, their work date, and the time between them.

The app repeats `evaluate_punch` and `measure_day` to work offline. Both sides are tested against
tests/rules/punch_cases.json.
"""

from collections.abc import Iterable, Sequence
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from itertools import pairwise
from typing import Literal, NamedTuple
from zoneinfo import ZoneInfo

from app.errors import ConflictError, ErrorCode, InvalidInputError
from app.rules.local_time import get_local_date

DUPLICATE_WINDOW = timedelta(seconds=60)
MAX_INTERVAL_DURATION = timedelta(hours=16)
MAX_BREAK_DURATION = timedelta(hours=3)
# A punch further ahead of the server's clock is refused. One further behind is marked as late.
CLOCK_TOLERANCE = timedelta(minutes=5)

# The number of slots in a day.
ClockMode = Literal[4, 6]


class PunchKind(StrEnum):
    SLOT1 = auto()
    SLOT2 = auto()
    SLOT3 = auto()
    SLOT4 = auto()
    SLOT5 = auto()
    SLOT6 = auto()
    OT_START = auto()
    OT_END = auto()


SLOT_KINDS = list(PunchKind)[:6]
SLOT_INDEXES = {kind: index for index, kind in enumerate(SLOT_KINDS)}
# For each kind that opens an interval, the kind that closes it.
CLOSING_KINDS = {
    PunchKind.SLOT1: PunchKind.SLOT2,
    PunchKind.SLOT3: PunchKind.SLOT4,
    PunchKind.SLOT5: PunchKind.SLOT6,
    PunchKind.OT_START: PunchKind.OT_END,
}


class PunchRecord(NamedTuple):
    kind: PunchKind
    punched_at: datetime
    work_date: date
    is_late: bool = False
    is_edited: bool = False


class DayMeasurement(NamedTuple):
    worked_minutes: int
    overtime_minutes: int
    unpaired_punches: list[PunchRecord]


def evaluate_punch(
    punches: Sequence[PunchRecord],
    kind: PunchKind,
    punched_at: datetime,
    clock_mode: int,
    timezone: ZoneInfo,
) -> date | None:
    """Return a new punch's work date, or None for a duplicate. `punches` are in time order."""
    if any(
        punch.kind == kind and abs(punch.punched_at - punched_at) <= DUPLICATE_WINDOW
        for punch in punches
    ):
        return None

    local_date = get_local_date(punched_at, timezone)
    slots, overtime = split_punches(punch for punch in punches if punch.work_date <= local_date)
    last_slot = _find_continued_punch(slots, punched_at, local_date)
    if kind in SLOT_INDEXES:
        return _evaluate_slot(last_slot, kind, punched_at, clock_mode, local_date)

    last_overtime = _find_continued_punch(overtime, punched_at, local_date)
    if last_overtime is not None:
        _require_time_order(last_overtime, punched_at)
    if last_overtime is not None and last_overtime.kind == PunchKind.OT_START:
        if kind == PunchKind.OT_START:
            raise ConflictError(ErrorCode.OVERTIME_ALREADY_STARTED, "an ot_start is still open")
        return last_overtime.work_date
    if kind == PunchKind.OT_END:
        raise ConflictError(ErrorCode.OVERTIME_NOT_STARTED, "ot_end requires an open ot_start")
    return last_slot.work_date if last_slot else local_date


def require_not_in_future(punched_at: datetime, now: datetime) -> None:
    if punched_at > now + CLOCK_TOLERANCE:
        raise InvalidInputError(
            ErrorCode.PUNCH_IN_FUTURE, f"punched_at={punched_at} is ahead of now={now}"
        )


def validate_manual_punch(
    punch: PunchRecord, other_punches: Iterable[PunchRecord], timezone: ZoneInfo, now: datetime
) -> None:
    """Check a typed punch against the others of its work date. It may leave a slot empty."""
    require_not_in_future(punch.punched_at, now)
    day_offset = (get_local_date(punch.punched_at, timezone) - punch.work_date).days
    max_day_offset = 0 if punch.kind == PunchKind.SLOT1 else 1
    if not 0 <= day_offset <= max_day_offset:
        raise InvalidInputError(
            ErrorCode.PUNCH_OUTSIDE_WORK_DATE,
            f"punched_at={punch.punched_at} cannot belong to work_date={punch.work_date}",
        )
    slots, _ = split_punches([*other_punches, punch])
    for earlier, later in pairwise(slots):
        if earlier.kind == later.kind:
            raise ConflictError(ErrorCode.PUNCH_ALREADY_RECORDED, f"kind={later.kind} exists")
        _require_time_order(earlier, later.punched_at)


def split_punches(punches: Iterable[PunchRecord]) -> tuple[list[PunchRecord], list[PunchRecord]]:
    """Return the slot punches by work date and slot, and the overtime punches in given order."""
    slots: list[PunchRecord] = []
    overtime: list[PunchRecord] = []
    for punch in punches:
        (slots if punch.kind in SLOT_INDEXES else overtime).append(punch)
    slots.sort(key=lambda punch: (punch.work_date, punch.kind))
    return slots, overtime


def measure_day(punches: Iterable[PunchRecord]) -> DayMeasurement:
    """Sum the paired intervals of one work date. `punches` are in time order."""
    slots, overtime = split_punches(punches)
    worked_minutes, unpaired_slots = _sum_pairs(slots)
    overtime_minutes, unpaired_overtime = _sum_pairs(overtime)
    return DayMeasurement(worked_minutes, overtime_minutes, unpaired_slots + unpaired_overtime)


def can_continue_from(punch: PunchRecord, instant: datetime, local_date: date) -> bool:
    """Return whether a punch at `instant` would still belong to the work date of `punch`."""
    max_gap = MAX_INTERVAL_DURATION if punch.kind in CLOSING_KINDS else MAX_BREAK_DURATION
    return punch.work_date == local_date or instant - punch.punched_at <= max_gap


def _find_continued_punch(
    punches: list[PunchRecord], instant: datetime, local_date: date
) -> PunchRecord | None:
    return punches[-1] if punches and can_continue_from(punches[-1], instant, local_date) else None


def _evaluate_slot(
    last_slot: PunchRecord | None,
    kind: PunchKind,
    punched_at: datetime,
    clock_mode: int,
    local_date: date,
) -> date:
    slot_index = SLOT_INDEXES[kind]
    if slot_index >= clock_mode:
        raise ConflictError(
            ErrorCode.PUNCH_SLOT_UNAVAILABLE, f"kind={kind} is not part of clock_mode={clock_mode}"
        )
    if kind == PunchKind.SLOT1 and (last_slot is None or last_slot.work_date != local_date):
        return local_date

    expected_index = SLOT_INDEXES[last_slot.kind] + 1 if last_slot else 0
    if last_slot is None or slot_index > expected_index:
        raise ConflictError(
            ErrorCode.PUNCH_OUT_OF_ORDER,
            f"kind={kind} is out of order: expected_kind={SLOT_KINDS[expected_index]}",
        )
    if slot_index < expected_index:
        raise ConflictError(
            ErrorCode.PUNCH_ALREADY_RECORDED,
            f"kind={kind} is not after kind={last_slot.kind} of work_date={last_slot.work_date}",
        )
    _require_time_order(last_slot, punched_at)
    return last_slot.work_date


def _require_time_order(previous: PunchRecord, punched_at: datetime) -> None:
    if punched_at < previous.punched_at:
        raise ConflictError(
            ErrorCode.PUNCH_TIME_OUT_OF_ORDER,
            f"punched_at={punched_at} is before kind={previous.kind} at {previous.punched_at}",
        )


def _sum_pairs(punches: list[PunchRecord]) -> tuple[int, list[PunchRecord]]:
    """Return the minutes between paired consecutive punches, and the unpaired punches."""
    total_minutes = 0
    unpaired: list[PunchRecord] = []
    previous = None
    for punch in punches:
        if previous is not None and CLOSING_KINDS.get(previous.kind) == punch.kind:
            total_minutes += _get_epoch_minute(punch) - _get_epoch_minute(unpaired.pop())
        else:
            unpaired.append(punch)
        previous = punch
    return total_minutes, unpaired


def _get_epoch_minute(punch: PunchRecord) -> int:
    """Drop the seconds, so that a total can be checked against the displayed times."""
    return int(punch.punched_at.timestamp() // 60)
