"""Applies the refunds that a store grants, and their reversals."""

from dataclasses import asdict
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.credits.ledger import change_balance
from jukepin.credits.models import LedgerCause, Purchase, PurchaseStatus, StoreEvent
from jukepin.credits.receipts import RefundNotice
from jukepin.credits.store_transactions import (
    find_purchase,
    is_transaction_refunded,
    lock_store_transaction,
)
from jukepin.patrons.models import Patron
from jukepin.patrons.service import lock_patrons


async def apply_refund_notice(session: AsyncSession, notice: RefundNotice) -> None:
    """Record `notice` and update its Purchase, if that exists yet. A repeat changes nothing."""
    await lock_store_transaction(session, notice.billing_provider, notice.provider_ref)
    event_id = await session.scalar(
        insert(StoreEvent).values(asdict(notice)).on_conflict_do_nothing().returning(StoreEvent.id)
    )
    if event_id is None:
        return
    purchase = await find_purchase(session, notice.billing_provider, notice.provider_ref)
    if purchase is None:
        return

    patron = await lock_purchase_patron(session, purchase)
    is_refunded = await is_transaction_refunded(
        session, notice.billing_provider, notice.provider_ref
    )
    if is_refunded and purchase.status == PurchaseStatus.SUCCEEDED:
        refund_purchase(session, purchase, patron, event_id)
    elif not is_refunded and purchase.status == PurchaseStatus.REFUNDED:
        reverse_refund(session, purchase, patron, event_id)


async def lock_purchase_patron(session: AsyncSession, purchase: Purchase) -> Patron | None:
    """Return None if the account has been deleted."""
    if purchase.patron_id is None:
        return None
    patrons = await lock_patrons(session, [purchase.patron_id])
    return patrons.get(purchase.patron_id)


def refund_purchase(
    session: AsyncSession, purchase: Purchase, patron: Patron | None, event_id: UUID
) -> None:
    purchase.status = PurchaseStatus.REFUNDED
    if patron is not None:
        credits = min(purchase.credits, patron.credit_balance)
        change_balance(session, patron, -credits, LedgerCause.STORE_EVENT, event_id)
        purchase.revoked_credits = credits


def reverse_refund(
    session: AsyncSession, purchase: Purchase, patron: Patron | None, event_id: UUID
) -> None:
    purchase.status = PurchaseStatus.SUCCEEDED
    if patron is not None:
        change_balance(session, patron, purchase.revoked_credits, LedgerCause.STORE_EVENT, event_id)
    purchase.revoked_credits = 0
