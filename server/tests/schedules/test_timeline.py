from datetime import UTC, datetime, timedelta
from itertools import islice, pairwise

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st

from jukepin.schedules.schemas import ScheduleSlot
from jukepin.schedules.service import get_next_open_at, get_schedule_state
from jukepin.schedules.slots import build_weekly_slots
from jukepin.schedules.timeline import iterate_occurrences
from jukepin.venues.models import Venue
from tests.support.library import build_slot

# In 2027, New York skips 02:00-03:00 on Sunday 14 March and repeats 01:00-02:00 on Sunday
# 7 November. 15 January is a Friday.
NEW_YORK = "America/New_York"


def parse_instant(text):
    return datetime.fromisoformat(f"2027-{text}Z") if text else None


def parse_slots(*slots):
    return build_weekly_slots([ScheduleSlot.model_validate(build_slot(*slot)) for slot in slots])


def read_state(slots, now):
    with time_machine.travel(parse_instant(now), tick=False):
        return get_schedule_state(Venue(time_zone="UTC", weekly_slots=slots))


@pytest.mark.parametrize(
    ("slot", "now", "expected_start", "expected_end"),
    [
        pytest.param(
            (5, "22:00", "02:00"), "01-16 06:00", "01-16 03:00", "01-16 07:00", id="past midnight"
        ),
        pytest.param(
            (7, "22:00", "02:00"), "01-18 06:00", "01-18 03:00", "01-18 07:00", id="into Monday"
        ),
        pytest.param(
            (5, "22:00", "02:00"), "01-16 07:00", "01-23 03:00", "01-23 07:00", id="just ended"
        ),
        pytest.param(
            (5, "18:00", "18:00"), "01-15 12:00", "01-15 23:00", "01-16 23:00", id="24 hours"
        ),
        pytest.param(
            (1, "20:00", "23:00"), "03-12 12:00", "03-16 00:00", "03-16 03:00", id="after spring"
        ),
        pytest.param(
            (6, "22:00", "04:00"), "03-13 12:00", "03-14 03:00", "03-14 08:00", id="over spring"
        ),
        pytest.param(
            (6, "22:00", "02:30"), "03-13 12:00", "03-14 03:00", "03-14 07:00", id="skipped end"
        ),
        pytest.param(
            (7, "02:30", "05:00"), "03-13 12:00", "03-14 07:00", "03-14 09:00", id="skipped start"
        ),
        pytest.param(
            (7, "02:10", "02:50"), "03-13 12:00", "03-21 06:10", "03-21 06:50", id="skipped slot"
        ),
        pytest.param(
            (6, "22:00", "04:00"), "11-07 06:30", "11-07 02:00", "11-07 09:00", id="over autumn"
        ),
        pytest.param(
            (7, "01:00", "01:30"), "11-07 05:10", "11-07 05:00", "11-07 05:30", id="repeated hour"
        ),
        pytest.param(
            (7, "01:00", "01:30"), "11-07 06:10", "11-14 06:00", "11-14 06:30", id="not twice"
        ),
    ],
)
def test_finds_the_running_or_next_occurrence(slot, now, expected_start, expected_end):
    occurrence = next(iterate_occurrences(NEW_YORK, parse_slots(slot), parse_instant(now)))

    assert occurrence.starts_at == parse_instant(expected_start)
    assert occurrence.ends_at == parse_instant(expected_end)


@given(
    time_zone=st.sampled_from([NEW_YORK, "Europe/London", "Australia/Lord_Howe", "Asia/Beirut"]),
    boundaries=st.sets(st.sampled_from(range(0, 300, 15)), min_size=2, max_size=8),
    sunday=st.sampled_from(["03-14", "03-28", "04-04", "10-03", "10-31", "11-07"]),
    offset_minutes=st.integers(-24 * 60, 12 * 60),
)
def test_adjacent_slots_stay_adjacent_across_a_clock_change(
    time_zone, boundaries, sunday, offset_minutes
):
    times = [f"{minute // 60:02}:{minute % 60:02}" for minute in sorted(boundaries)]
    sunday_slots = [(7, start, end) for start, end in pairwise(times)]
    slots = parse_slots((6, "12:00", times[0]), *sunday_slots, (7, times[-1], "12:00"))
    now = parse_instant(f"{sunday} 00:00") + timedelta(minutes=offset_minutes)

    occurrences = islice(iterate_occurrences(time_zone, slots, now), len(slots))

    for earlier, later in pairwise(occurrences):
        gap = later.starts_at - earlier.ends_at
        assert gap == timedelta(0) or gap > timedelta(days=5)


FRIDAY_NIGHT = parse_slots(
    (5, "18:00", "20:00", "soul"),
    (5, "20:00", "22:00", "soul"),
    (5, "22:00", "02:00", "house"),
    (6, "02:01", "03:00", "ambient"),
)


@pytest.mark.parametrize(
    ("now", "playlist_id", "next_change_at", "closes_at"),
    [
        ("01-15 17:59", None, "01-15 18:00", None),
        ("01-15 18:00", "soul", "01-15 22:00", "01-16 02:00"),
        ("01-15 22:00", "house", "01-16 02:00", "01-16 02:00"),
        ("01-16 02:00", None, "01-16 02:01", None),
        ("01-16 03:00", None, "01-22 18:00", None),
    ],
)
def test_the_state_follows_a_night(now, playlist_id, next_change_at, closes_at):
    expected = (playlist_id, parse_instant(next_change_at), parse_instant(closes_at))

    assert read_state(FRIDAY_NIGHT, now) == expected


def test_a_run_of_slots_continues_from_sunday_into_monday():
    slots = parse_slots((7, "20:00", "00:00"), (1, "00:00", "01:00"))

    assert read_state(slots, "01-17 21:00").closes_at == parse_instant("01-18 01:00")


def test_one_playlist_all_week_never_changes_or_closes():
    slots = parse_slots(*((weekday, "06:00", "06:00") for weekday in range(1, 8)))

    assert read_state(slots, "01-15 12:00") == ("main", None, None)


def test_a_playlist_a_day_changes_but_never_closes():
    slots = parse_slots(*((weekday, "06:00", "06:00", f"day{weekday}") for weekday in range(1, 8)))

    assert read_state(slots, "01-15 12:00") == ("day5", parse_instant("01-16 06:00"), None)


def test_an_empty_schedule_has_no_state():
    assert read_state([], "01-15 12:00") == (None, None, None)


@time_machine.travel(datetime(2027, 1, 15, 23, tzinfo=UTC))
def test_the_next_opening_is_in_the_past_while_a_slot_runs():
    assert get_next_open_at("UTC", FRIDAY_NIGHT) == parse_instant("01-15 22:00")
