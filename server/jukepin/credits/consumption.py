"""Consumes credited Google Play purchases, which Google otherwise refunds after three days."""

from uuid import UUID

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.credits.errors import InvalidReceiptError, StoreUnavailableError
from jukepin.credits.models import PendingConsumption, Purchase
from jukepin.credits.stores import find_play_store
from jukepin.events import enqueue_task
from jukepin.resources import Resources

logger = structlog.get_logger()


def schedule_consumption(session: AsyncSession, purchase: Purchase, purchase_token: str) -> None:
    """Store the token with the credit, so that a lost task is made up by the periodic retry."""
    session.add(
        PendingConsumption(
            purchase_id=purchase.id, patron_id=purchase.patron_id, purchase_token=purchase_token
        )
    )
    enqueue_task(session, "credits.consume_purchases", purchase_id=str(purchase.id))


async def consume_pending_purchases(resources: Resources, purchase_id: UUID | None = None) -> None:
    """Consume the purchase `purchase_id`, or every pending purchase if it is None."""
    play_store = find_play_store(resources.services.receipt_verifiers)
    if play_store is None:
        return

    query = select(Purchase.id, Purchase.pack_id, PendingConsumption.purchase_token).join(
        PendingConsumption
    )
    if purchase_id is not None:
        query = query.where(Purchase.id == purchase_id)
    async with resources.read() as session:
        rows = (await session.execute(query)).all()

    for pending_id, product_id, purchase_token in rows:
        try:
            await play_store.consume_purchase(product_id, purchase_token)
        except StoreUnavailableError:
            continue
        except InvalidReceiptError:
            # The app consumed the purchase first, or Google has cancelled it.
            logger.info("consumption_refused", purchase_id=str(pending_id))
        async with resources.transaction() as session:
            await session.execute(delete(PendingConsumption).filter_by(purchase_id=pending_id))
