from uuid import UUID

from sqlalchemy import bindparam, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.pagination import HISTORY_KEY, decode_cursor, split_page
from jukepin.queue import schemas
from jukepin.queue.models import QueueItem
from jukepin.venues.models import Venue

SELECT_REQUESTS = (
    select(QueueItem, Venue.name)
    .join(Venue)
    .where(QueueItem.patron_id == bindparam("patron_id"))
    .order_by(QueueItem.requested_at.desc(), QueueItem.id.desc())
    .limit(bindparam("row_limit"))
)


async def list_requests(
    session: AsyncSession, patron_id: UUID, *, cursor: str | None, limit: int
) -> schemas.RequestPage:
    """Return a page of the patron's requests, newest first."""
    query = SELECT_REQUESTS
    if cursor:
        sort_key = tuple_(QueueItem.requested_at, QueueItem.id)
        query = query.where(sort_key < decode_cursor(cursor, HISTORY_KEY))

    rows = await session.execute(query, {"patron_id": patron_id, "row_limit": limit + 1})
    records = [
        schemas.RequestRecord(**dict(schemas.QueueItem.model_validate(item)), venue_name=venue_name)
        for item, venue_name in rows
    ]
    items, next_cursor = split_page(records, limit, lambda record: (record.requested_at, record.id))
    return schemas.RequestPage(items=items, next_cursor=next_cursor)
