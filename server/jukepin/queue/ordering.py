"""Play order. Every function here needs the venue lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.queue.models import IS_PENDING, QueueItem
from jukepin.queue.notifications import publish_item_added
from jukepin.venues.models import Venue


async def find_position_after(
    session: AsyncSession, venue_id: UUID, *conditions: ColumnElement[bool]
) -> int:
    """Return the position right after the last matching pending item, or 0 if there is none."""
    last_position = await session.scalar(
        select(func.max(QueueItem.position)).where(
            QueueItem.venue_id == venue_id, IS_PENDING, *conditions
        )
    )
    return 0 if last_position is None else last_position + 1


async def insert_item(session: AsyncSession, venue: Venue, item: QueueItem) -> None:
    """Insert `item` at its position, moving the pending items from there on back by one."""
    moved_items = await session.execute(
        update(QueueItem)
        .where(QueueItem.venue_id == venue.id, IS_PENDING, QueueItem.position >= item.position)
        .values(position=QueueItem.position + 1)
        .returning(QueueItem.position, QueueItem.id)
        .execution_options(synchronize_session=False)
    )
    _, next_item_id = min(moved_items, default=(None, None))
    session.add(item)
    publish_item_added(session, venue, item, next_item_id)
