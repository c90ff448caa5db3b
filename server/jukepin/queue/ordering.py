"""Play order. Everything here needs the venue lock."""

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.queue.models import IS_PENDING, QueueItem, QueueItemSource
from jukepin.queue.notifications import publish_item_added
from jukepin.venues.models import Venue


def build_position_after(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    """Select the position right after the venue's last matching pending item, or else 0."""
    return (
        select(func.coalesce(func.max(QueueItem.position) + 1, 0))
        .where(QueueItem.venue_id == bindparam("venue_id"), IS_PENDING, *conditions)
        .scalar_subquery()
    )


END_POSITION = build_position_after()
# Right after the last patron request, ahead of the venue's trailing background tracks.
REQUEST_POSITION = build_position_after(QueueItem.source == QueueItemSource.PATRON)

SHIFT_ITEMS = (
    update(QueueItem)
    .where(
        QueueItem.venue_id == bindparam("item_venue_id"),
        IS_PENDING,
        QueueItem.position >= bindparam("item_position"),
    )
    .values(position=QueueItem.position + 1)
    .returning(QueueItem.position, QueueItem.id)
    .execution_options(synchronize_session=False)
)


async def insert_item(
    session: AsyncSession, venue: Venue, item: QueueItem, end_position: int
) -> None:
    """Insert `item` at its position, moving the pending items from there on back by one."""
    next_item_id = None
    if item.position < end_position:
        parameters = {"item_venue_id": venue.id, "item_position": item.position}
        _, next_item_id = min(await session.execute(SHIFT_ITEMS, parameters))
    session.add(item)
    publish_item_added(session, venue, item, next_item_id)
