"""Converts weekly slots in local time into instants, across daylight saving changes."""

from bisect import bisect_right
from collections.abc import Iterator, Sequence
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from itertools import count
from operator import itemgetter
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

    local_now = now.astimezone(ZoneInfo(time_zone))
    today, midnight_minute = local_now.date(), local_now.weekday() * MINUTES_PER_DAY
    current_minute = midnight_minute + local_now.hour * 60 + local_now.minute
    next_index = bisect_right(slots, current_minute, key=itemgetter("start_minute"))

    for index in count(next_index - 1):
        week_offset, slot_index = divmod(index, len(slots))
        slot = slots[slot_index]
        minute_offset = week_offset * MINUTES_PER_WEEK - midnight_minute
        ends_at = _convert_to_utc(time_zone, today, minute_offset + slot["end_minute"])
        if ends_at <= now:
            continue
        starts_at = _convert_to_utc(time_zone, today, minute_offset + slot["start_minute"])
        # A slot that lies wholly within a skipped hour does not occur.
        if starts_at < ends_at:
            yield Occurrence(starts_at, ends_at, slot["playlist_id"])


# A venue list converts up to 600 times, and nearby venues share most of theirs.
@lru_cache(maxsize=16_384)
def _convert_to_utc(time_zone: str, day: date, minute: int) -> datetime:
    """Return the first instant at which the local clock reaches `minute` of `day`.

    A repeated time is its first occurrence and a skipped time is the moment of the change, so
    slots that do not overlap in local time never overlap in UTC.
    """
    local_time = datetime.combine(day, time(), ZoneInfo(time_zone)) + minute * ONE_MINUTE
    while True:
        instant = local_time.astimezone(UTC)
        if instant.astimezone(local_time.tzinfo) == local_time:
            return instant
        local_time += ONE_MINUTE
