"""Status changes: pending → playing → played, or rejected. Every function needs the venue lock."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.clock import get_now
from jukepin.credits.ledger import change_balance
from jukepin.credits.models import LedgerCause
from jukepin.patrons.service import lock_patrons
from jukepin.queue.errors import (
    InvalidTransitionError,
    QueueItemNotFoundError,
    QueueOrderViolationError,
    TrackUnavailableError,
)
from jukepin.queue.models import (
    IS_ACTIVE,
    IS_PENDING,
    IS_PLAYING,
    QueueItem,
    QueueItemSource,
    QueueItemStatus,
)
from jukepin.queue.notifications import (
    publish_items_removed,
    publish_now_playing,
    publish_request_updated,
)
from jukepin.venues.models import Venue

SKIPPED_REASON = "skipped"


async def get_item(session: AsyncSession, venue: Venue, item_id: UUID) -> QueueItem:
    item = await session.get(QueueItem, item_id)
    if item is None or item.venue_id != venue.id:
        raise QueueItemNotFoundError
    return item


async def list_active_items(
    session: AsyncSession, venue: Venue, *conditions: ColumnExpressionArgument[bool]
) -> Sequence[QueueItem]:
    query = select(QueueItem).where(QueueItem.venue_id == venue.id, IS_ACTIVE, *conditions)
    return (await session.scalars(query.order_by(QueueItem.position))).all()


def require_active(item: QueueItem) -> None:
    if item.status not in (QueueItemStatus.PENDING, QueueItemStatus.PLAYING):
        raise InvalidTransitionError(f"The item is {item.status}, which is a final status")


def set_status(session: AsyncSession, item: QueueItem, status: QueueItemStatus) -> None:
    item.status = status
    publish_request_updated(session, item)


async def start_item(
    session: AsyncSession, venue: Venue, item: QueueItem, position_sec: float
) -> None:
    require_active(item)
    if item.start_position_sec == position_sec:
        return

    if item.status == QueueItemStatus.PENDING:
        await advance_queue(session, venue, item)
    item.started_at = get_now() - timedelta(seconds=position_sec)
    item.start_position_sec = position_sec
    publish_now_playing(session, venue, item)


async def advance_queue(session: AsyncSession, venue: Venue, item: QueueItem) -> None:
    """Make `item` the playing one. Venue items ahead of it are dropped; requests never are."""
    ahead = await list_active_items(session, venue, IS_PENDING, QueueItem.position < item.position)
    skipped_items = [other for other in ahead if other.source == QueueItemSource.VENUE]
    if item.source == QueueItemSource.PATRON and len(skipped_items) < len(ahead):
        raise QueueOrderViolationError
    await reject_queue_items(session, venue, skipped_items, SKIPPED_REASON)

    for previous_item in await list_active_items(session, venue, IS_PLAYING):
        set_status(session, previous_item, QueueItemStatus.PLAYED)
    # The unique index on playing items requires the previous one to be written first.
    await session.flush()
    set_status(session, item, QueueItemStatus.PLAYING)
    publish_items_removed(session, venue, [item])


def end_items(
    session: AsyncSession, venue: Venue, items: Sequence[QueueItem], status: QueueItemStatus
) -> None:
    """Give active `items` a final status, and take them out of Up Next and Now Playing."""
    pending_items = [item for item in items if item.status == QueueItemStatus.PENDING]
    publish_items_removed(session, venue, pending_items)
    if len(pending_items) < len(items):
        publish_now_playing(session, venue, None)
    for item in items:
        set_status(session, item, status)


def finish_item(session: AsyncSession, venue: Venue, item: QueueItem) -> None:
    if item.status != QueueItemStatus.PLAYED:
        require_active(item)
        end_items(session, venue, [item], QueueItemStatus.PLAYED)


async def reject_item(session: AsyncSession, venue: Venue, item: QueueItem, reason: str) -> None:
    if item.status != QueueItemStatus.REJECTED:
        require_active(item)
        await reject_queue_items(session, venue, [item], reason)


async def reject_queue_items(
    session: AsyncSession, venue: Venue, items: Sequence[QueueItem], reason: str
) -> None:
    """Reject and refund active `items`: the one path for rejection, skip, deletion and offline."""
    payer_ids = {item.patron_id for item in items if item.patron_id and item.credits_spent}
    payers = await lock_patrons(session, payer_ids)
    for item in items:
        item.reject_reason = reason
        if item.patron_id and item.credits_spent:
            payer = payers[item.patron_id]
            change_balance(session, payer, item.credits_spent, LedgerCause.REQUEST_REFUND, item.id)
    end_items(session, venue, items, QueueItemStatus.REJECTED)


async def reject_track_requests(
    session: AsyncSession, venue: Venue, track_ids: Collection[str]
) -> None:
    """Reject the pending items of deleted tracks. A playing one finishes."""
    deleted_ids = set(track_ids)
    pending_items = await list_active_items(session, venue, IS_PENDING)
    items = [item for item in pending_items if item.track_id in deleted_ids]
    await reject_queue_items(session, venue, items, TrackUnavailableError.message)
