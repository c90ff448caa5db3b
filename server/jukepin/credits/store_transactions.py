"""What is recorded about one store transaction, identified by its provider and reference."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.credits.models import Purchase, StoreEvent, StoreEventKind


async def lock_store_transaction(
    session: AsyncSession, billing_provider: str, provider_ref: str
) -> None:
    """Serialize a transaction's receipts and refunds. Take this lock before the patron's.

    The lock is advisory because no row exists before the first receipt.
    """
    lock_key = func.hashtextextended(f"{billing_provider}:{provider_ref}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def find_purchase(
    session: AsyncSession, billing_provider: str, provider_ref: str
) -> Purchase | None:
    return await session.scalar(
        select(Purchase).filter_by(billing_provider=billing_provider, provider_ref=provider_ref)
    )


async def is_transaction_refunded(
    session: AsyncSession, billing_provider: str, provider_ref: str
) -> bool:
    """Follow the event with the latest store timestamp, since events arrive out of order."""
    latest_kind = await session.scalar(
        select(StoreEvent.kind)
        .filter_by(billing_provider=billing_provider, provider_ref=provider_ref)
        .order_by(StoreEvent.occurred_at.desc())
        .limit(1)
    )
    return latest_kind == StoreEventKind.REFUND
