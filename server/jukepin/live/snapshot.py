"""A venue's state at one version, which one statement reads without a transaction."""

from typing import Any
from uuid import UUID

from sqlalchemy import JSON, bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.checkins.errors import NotCheckedInError
from jukepin.checkins.service import IS_CHECKED_IN
from jukepin.clock import get_now
from jukepin.live.schemas import LiveSnapshot, QueueSnapshot
from jukepin.queue.models import IS_ACTIVE, QueueItem, QueueItemStatus
from jukepin.queue.schemas import NowPlaying, UpNextItem
from jukepin.schedules.service import get_active_playlist, get_schedule_state
from jukepin.venues.models import Venue
from jukepin.venues.service import is_venue_online

ITEM_VALUES = func.json_build_array(
    QueueItem.id,
    QueueItem.track,
    QueueItem.source,
    QueueItem.status,
    QueueItem.started_at,
    QueueItem.patron_id == bindparam("patron_id"),
)
ACTIVE_ITEMS = (
    select(func.json_agg(aggregate_order_by(ITEM_VALUES, QueueItem.position), type_=JSON))
    .where(QueueItem.venue_id == Venue.id, IS_ACTIVE)
    .scalar_subquery()
)
SELECT_SNAPSHOT = select(Venue, ACTIVE_ITEMS).where(Venue.id == bindparam("venue_id"))
SELECT_CHECKED_IN_SNAPSHOT = SELECT_SNAPSHOT.where(IS_CHECKED_IN)


async def read_patron_snapshot(
    session: AsyncSession, venue_id: UUID, patron_id: UUID
) -> LiveSnapshot:
    parameters = {"venue_id": venue_id, "patron_id": patron_id}
    row = (await session.execute(SELECT_CHECKED_IN_SNAPSHOT, parameters)).one_or_none()
    if row is None:
        raise NotCheckedInError
    return build_snapshot(*row)


async def read_player_snapshot(session: AsyncSession, venue_id: UUID) -> QueueSnapshot:
    parameters = {"venue_id": venue_id, "patron_id": None}
    return build_snapshot(*(await session.execute(SELECT_SNAPSHOT, parameters)).one())


def build_snapshot(venue: Venue, active_items: list[list[Any]] | None) -> LiveSnapshot:
    """Each of `active_items` holds ITEM_VALUES. An empty queue aggregates to None."""
    snapshot = LiveSnapshot(
        version=venue.version,
        server_time=get_now(),
        online=is_venue_online(venue),
        mode=venue.mode,
        active_playlist=get_active_playlist(venue),
        closes_at=get_schedule_state(venue).closes_at,
        now_playing=None,
        queue=[],
        own_request_ids=[],
    )
    for item_id, track, source, status, started_at, is_own in active_items or []:
        if status == QueueItemStatus.PLAYING:
            snapshot.now_playing = NowPlaying(
                queue_item_id=item_id, track=track, started_at=started_at
            )
        else:
            snapshot.queue.append(UpNextItem(id=item_id, track=track, source=source))
        if is_own:
            snapshot.own_request_ids.append(UUID(item_id))
    return snapshot
