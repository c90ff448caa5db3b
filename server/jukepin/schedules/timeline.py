"""Converts weekly slots in local time into instants, across daylight saving changes."""

from bisect import bisect_right
from collections.abc import Iterator, Sequence
from datetime import UTC, datetime, time, timedelta
from itertools import count
from typing import NamedTuple
from zoneinfo import ZoneInfo

from jukepin.venues.models import WeeklySlot

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
ONE_MINUTE = timedelta(minutes=1)


class Occurrence(NamedTuple):
    starts_at: datetime
    ends_at: datetime
    playlist_id: str


def iterate_occurrences(
    time_zone: str, slots: Sequence[WeeklySlot], now: datetime
) -> Iterator[Occurrence]:
    """Yield every occurrence that ends after `now`, without end. `slots` must be sorted."""
    if not slots:
        return

    zone = ZoneInfo(time_zone)
    local_now = now.astimezone(zone)
    week_start = datetime.combine(local_now - timedelta(days=local_now.weekday()), time(), zone)
    # Both values have the same tzinfo, so this is the difference in wall-clock time.
    current_minute = (local_now - week_start) // ONE_MINUTE
    next_index = bisect_right(slots, current_minute, key=lambda slot: slot["start_minute"])

    for index in count(next_index - 1):
        week_offset, slot_index = divmod(index, len(slots))
        slot = slots[slot_index]
        minute_offset = week_offset * MINUTES_PER_WEEK
        ends_at = _convert_to_utc(week_start + (minute_offset + slot["end_minute"]) * ONE_MINUTE)
        if ends_at <= now:
            continue
        starts_at = _convert_to_utc(
            week_start + (minute_offset + slot["start_minute"]) * ONE_MINUTE
        )
        # A slot that lies wholly within a skipped hour does not occur.
        if starts_at < ends_at:
            yield Occurrence(starts_at, ends_at, slot["playlist_id"])


def _convert_to_utc(local_time: datetime) -> datetime:
    """Return the first instant at which the local clock shows `local_time` or later.

    A repeated time is its first occurrence and a skipped time is the moment of the change, so
    slots that do not overlap in local time never overlap in UTC.
    """
    while True:
        instant = local_time.astimezone(UTC)
        if instant.astimezone(local_time.tzinfo) == local_time:
            return instant
        local_time += ONE_MINUTE
