from uuid import UUID

from celery import shared_task

from jukepin.credits.consumption import consume_pending_purchases
from jukepin.credits.store_refunds import apply_refund_notice
from jukepin.credits.stores import find_play_store
from jukepin.jobs import run_job
from jukepin.resources import Resources


@shared_task(name="credits.consume_purchases")
def consume_purchases(purchase_id: str | None = None) -> None:
    """Runs with `purchase_id` after a purchase, and without it from Celery beat, as the retry."""
    parsed_id = None if purchase_id is None else UUID(purchase_id)
    run_job(lambda resources: consume_pending_purchases(resources, parsed_id))


@shared_task(name="credits.refund_voided_purchases")
def refund_voided_purchases() -> None:
    run_job(apply_play_store_refunds)


async def apply_play_store_refunds(resources: Resources) -> None:
    """Reread Google's whole 30-day window, so that a failed run needs no recovery."""
    play_store = find_play_store(resources.services.receipt_verifiers)
    if play_store is None:
        return
    async for notice in play_store.iterate_refund_notices():
        async with resources.transaction() as session:
            await apply_refund_notice(session, notice)
