"""Converts between the slots of the Player API and the stored weekly slots."""

from jukepin.schedules.errors import ScheduleOverlapError
from jukepin.schedules.schemas import ScheduleSlot
from jukepin.schedules.timeline import MINUTES_PER_DAY, MINUTES_PER_WEEK
from jukepin.venues.models import WeeklySlot


def build_weekly_slots(slots: list[ScheduleSlot]) -> list[WeeklySlot]:
    """Return `slots` sorted by start, or raise ScheduleOverlapError."""
    weekly_slots = [_build_weekly_slot(slot) for slot in slots]
    indexes = sorted(range(len(slots)), key=lambda index: weekly_slots[index]["start_minute"])

    for order, index in enumerate(indexes):
        # The slot after the last one is the first one of the next week.
        week_offset, next_order = divmod(order + 1, len(indexes))
        next_index = indexes[next_order]
        next_start = weekly_slots[next_index]["start_minute"] + week_offset * MINUTES_PER_WEEK
        if weekly_slots[index]["end_minute"] > next_start:
            raise ScheduleOverlapError(
                f"slots[{index}]: overlaps slots[{next_index}]",
                details={"field": f"slots[{index}]"},
            )
    return [weekly_slots[index] for index in indexes]


def format_weekly_slot(slot: WeeklySlot) -> ScheduleSlot:
    return ScheduleSlot(
        weekday=slot["start_minute"] // MINUTES_PER_DAY + 1,
        start_time=_format_time(slot["start_minute"]),
        end_time=_format_time(slot["end_minute"]),
        playlist_id=slot["playlist_id"],
    )


def _build_weekly_slot(slot: ScheduleSlot) -> WeeklySlot:
    day_start = (slot.weekday - 1) * MINUTES_PER_DAY
    start_minute = day_start + _parse_time(slot.start_time)
    end_minute = day_start + _parse_time(slot.end_time)
    if end_minute <= start_minute:
        end_minute += MINUTES_PER_DAY
    return WeeklySlot(
        start_minute=start_minute, end_minute=end_minute, playlist_id=slot.playlist_id
    )


def _parse_time(local_time: str) -> int:
    hour, minute = local_time.split(":")
    return int(hour) * 60 + int(minute)


def _format_time(minute_of_week: int) -> str:
    hour, minute = divmod(minute_of_week % MINUTES_PER_DAY, 60)
    return f"{hour:02}:{minute:02}"
