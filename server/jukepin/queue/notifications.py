"""The events that announce a change to the queue."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.events import publish_patron_event
from jukepin.queue import schemas
from jukepin.queue.models import QueueItem
from jukepin.venues.models import Venue
from jukepin.venues.service import publish_venue_event


def publish_item_added(
    session: AsyncSession, venue: Venue, item: QueueItem, before_item_id: UUID | None
) -> None:
    added_item = schemas.AddedItem(
        item=schemas.UpNextItem.model_validate(item), before_queue_item_id=before_item_id
    )
    publish_venue_event(session, venue, schemas.QueueEvent, added_items=[added_item])


def publish_items_removed(session: AsyncSession, venue: Venue, items: Sequence[QueueItem]) -> None:
    if items:
        item_ids = [item.id for item in items]
        publish_venue_event(session, venue, schemas.QueueEvent, removed_item_ids=item_ids)


def publish_now_playing(session: AsyncSession, venue: Venue, item: QueueItem | None) -> None:
    now_playing = item and schemas.NowPlaying(
        queue_item_id=item.id, track=item.track, started_at=item.started_at
    )
    publish_venue_event(session, venue, schemas.NowPlayingEvent, now_playing=now_playing)


def publish_request_updated(session: AsyncSession, item: QueueItem) -> None:
    if item.patron_id is not None:
        event = schemas.RequestUpdatedEvent(item=schemas.QueueItem.model_validate(item))
        publish_patron_event(session, item.patron_id, event)
