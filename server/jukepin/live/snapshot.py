"""A venue's state at one version. `session` must be a snapshot session."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.clock import get_now
from jukepin.live.schemas import LiveSnapshot
from jukepin.queue.models import IS_ACTIVE, QueueItem, QueueItemStatus
from jukepin.queue.schemas import NowPlaying, UpNextItem
from jukepin.schedules.service import get_active_playlist, get_schedule_state
from jukepin.venues.service import get_venue, is_venue_online

SELECT_ACTIVE_ITEMS = (
    select(
        QueueItem.id,
        QueueItem.track,
        QueueItem.source,
        QueueItem.status,
        QueueItem.started_at,
        QueueItem.patron_id,
    )
    .where(QueueItem.venue_id == bindparam("venue_id"), IS_ACTIVE)
    .order_by(QueueItem.position)
)


async def read_snapshot(
    session: AsyncSession, venue_id: UUID, patron_id: UUID | None = None
) -> LiveSnapshot:
    venue = await get_venue(session, venue_id)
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
    rows = await session.execute(SELECT_ACTIVE_ITEMS, {"venue_id": venue_id})
    for item_id, track, source, status, started_at, owner_id in rows:
        if status == QueueItemStatus.PLAYING:
            snapshot.now_playing = NowPlaying(
                queue_item_id=item_id, track=track, started_at=started_at
            )
        else:
            snapshot.queue.append(UpNextItem(id=item_id, track=track, source=source))
        if owner_id is not None and owner_id == patron_id:
            snapshot.own_request_ids.append(item_id)
    return snapshot
