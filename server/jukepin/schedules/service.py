"""What a venue's weekly schedule means at the current time."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import islice, takewhile
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.clock import get_now
from jukepin.errors import InvalidRequestError
from jukepin.library.service import find_playlist_names
from jukepin.schedules.schemas import ActivePlaylist, PlaylistChangedEvent, Schedule, UpcomingSlot
from jukepin.schedules.slots import build_weekly_slots, format_weekly_slot
from jukepin.schedules.timeline import iterate_occurrences
from jukepin.venues.models import Venue, WeeklySlot
from jukepin.venues.service import publish_venue_event

UPCOMING_PERIOD = timedelta(days=7)


class ScheduleState(NamedTuple):
    scheduled_playlist_id: str | None = None
    # When `scheduled_playlist_id` changes; None if it never does.
    next_change_at: datetime | None = None
    # The end of the running slot and those adjacent to it; None if none runs or they never end.
    closes_at: datetime | None = None


def get_schedule_state(venue: Venue) -> ScheduleState:
    now = get_now()
    occurrences = iterate_occurrences(venue.time_zone, venue.weekly_slots, now)
    current = next(occurrences, None)
    if current is None:
        return ScheduleState()
    if current.starts_at > now:
        return ScheduleState(next_change_at=current.starts_at)

    run_ends_at = current.ends_at
    switches_at = None
    # A run of adjacent slots that returns to its first slot never ends.
    for following in islice(occurrences, len(venue.weekly_slots)):
        if following.starts_at > run_ends_at:
            return ScheduleState(current.playlist_id, switches_at or run_ends_at, run_ends_at)
        if switches_at is None and following.playlist_id != current.playlist_id:
            switches_at = following.starts_at
        run_ends_at = following.ends_at
    return ScheduleState(current.playlist_id, switches_at)


def get_active_playlist(venue: Venue) -> ActivePlaylist | None:
    if venue.active_playlist_id is None or venue.active_playlist_name is None:
        return None
    state = get_schedule_state(venue)
    is_scheduled = state.scheduled_playlist_id == venue.active_playlist_id
    return ActivePlaylist(
        id=venue.active_playlist_id,
        name=venue.active_playlist_name,
        ends_at=state.next_change_at if is_scheduled else None,
    )


def get_next_open_at(time_zone: str, weekly_slots: Sequence[WeeklySlot]) -> datetime | None:
    """Return the start of the running slot, or else of the next one."""
    occurrence = next(iterate_occurrences(time_zone, weekly_slots, get_now()), None)
    return occurrence.starts_at if occurrence else None


async def list_upcoming_slots(session: AsyncSession, venue: Venue) -> list[UpcomingSlot]:
    if not venue.weekly_slots:
        return []
    now = get_now()
    playlist_ids = [slot["playlist_id"] for slot in venue.weekly_slots]
    names = await find_playlist_names(session, venue.id, playlist_ids)
    occurrences = takewhile(
        lambda occurrence: occurrence.starts_at < now + UPCOMING_PERIOD,
        iterate_occurrences(venue.time_zone, venue.weekly_slots, now),
    )
    return [
        UpcomingSlot(starts_at=starts_at, ends_at=ends_at, playlist_name=names[playlist_id])
        for starts_at, ends_at, playlist_id in occurrences
        # Outside a transaction, a playlist can be unscheduled and deleted after `venue` was read.
        if playlist_id in names
    ]


def get_schedule(venue: Venue) -> Schedule:
    slots = [format_weekly_slot(slot) for slot in venue.weekly_slots]
    return Schedule(time_zone=venue.time_zone, slots=slots)


async def replace_schedule(session: AsyncSession, venue: Venue, schedule: Schedule) -> None:
    """Replace the schedule of `venue`, which must be locked."""
    weekly_slots = build_weekly_slots(schedule.slots)
    playlist_ids = [slot.playlist_id for slot in schedule.slots]
    names = await find_playlist_names(session, venue.id, playlist_ids)
    for index, playlist_id in enumerate(playlist_ids):
        if playlist_id not in names:
            field = f"slots[{index}].playlistId"
            raise InvalidRequestError(
                f"{field}: playlist {playlist_id!r} does not exist", details={"field": field}
            )

    if (venue.time_zone, venue.weekly_slots) != (schedule.time_zone, weekly_slots):
        venue.time_zone = schedule.time_zone
        venue.weekly_slots = weekly_slots
        publish_playlist_changed(session, venue)


def is_playlist_scheduled(venue: Venue, playlist_id: str) -> bool:
    return any(slot["playlist_id"] == playlist_id for slot in venue.weekly_slots)


def publish_playlist_changed(session: AsyncSession, venue: Venue) -> None:
    publish_venue_event(
        session,
        venue,
        PlaylistChangedEvent,
        active_playlist=get_active_playlist(venue),
        closes_at=get_schedule_state(venue).closes_at,
    )
