from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.pagination import HISTORY_KEY, decode_cursor, split_page
from jukepin.queue import schemas
from jukepin.queue.models import QueueItem
from jukepin.venues.models import Venue


async def list_requests(
    session: AsyncSession, patron_id: UUID, *, cursor: str | None, limit: int
) -> schemas.RequestPage:
    """Return a page of the patron's requests, newest first."""
    query = (
        select(QueueItem, Venue.name)
        .join(Venue)
        .where(QueueItem.patron_id == patron_id)
        .order_by(QueueItem.requested_at.desc(), QueueItem.id.desc())
        .limit(limit + 1)
    )
    if cursor:
        sort_key = tuple_(QueueItem.requested_at, QueueItem.id)
        query = query.where(sort_key < decode_cursor(cursor, HISTORY_KEY))

    records = [
        schemas.RequestRecord(**dict(schemas.QueueItem.model_validate(item)), venue_name=venue_name)
        for item, venue_name in await session.execute(query)
    ]
    items, next_cursor = split_page(records, limit, lambda record: (record.requested_at, record.id))
    return schemas.RequestPage(items=items, next_cursor=next_cursor)
