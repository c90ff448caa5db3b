"""What happens to a patron's requests when the account is deleted."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.queue.models import IS_ACTIVE, QueueItem, QueueItemStatus
from jukepin.queue.notifications import publish_items_removed
from jukepin.queue.transitions import list_active_items
from jukepin.venues.models import Venue


async def list_active_venue_ids(session: AsyncSession, patron_id: UUID) -> set[UUID]:
    """Return the venues at which the patron has a pending or playing request."""
    return set(
        await session.scalars(
            select(QueueItem.venue_id).where(QueueItem.patron_id == patron_id, IS_ACTIVE)
        )
    )


async def remove_patron_requests(session: AsyncSession, venue: Venue, patron_id: UUID) -> None:
    """Delete the patron's pending requests at the locked `venue`, and disown a playing one."""
    removed_items = []
    for item in await list_active_items(session, venue, QueueItem.patron_id == patron_id):
        if item.status == QueueItemStatus.PLAYING:
            item.patron_id = None
            item.idempotency_key = None
            item.credits_spent = 0
        else:
            await session.delete(item)
            removed_items.append(item)
    publish_items_removed(session, venue, removed_items)
    # Deleting the patron cascades to every row that still names them.
    await session.flush()
