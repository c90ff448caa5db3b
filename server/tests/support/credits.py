"""Buys credits through the API, so that every test balance has its ledger entries."""

from datetime import UTC, datetime
from uuid import uuid4

from jukepin.credits.ledger import find_balance_mismatches
from jukepin.credits.models import StoreEventKind
from jukepin.credits.receipts import Price, RefundNotice, StoreTransaction
from jukepin.credits.store_refunds import apply_refund_notice
from tests.support.drivers import read_json

FAKE_PROVIDER = "fake"


class FakeReceiptVerifier:
    """Accepts any receipt as the id of a transaction that the caller paid 2.99 GBP for."""

    async def verify_receipt(self, claim):
        return StoreTransaction(
            provider_ref=claim.receipt,
            product_id=claim.pack_id,
            patron_id=claim.patron_id,
            price=Price(299, "GBP"),
        )


async def post_receipt(patron, receipt, pack_id="credits_5", provider=FAKE_PROVIDER):
    body = {"packId": pack_id, "billingProvider": provider, "receipt": receipt}
    return await patron.request("POST", "/purchases", json=body)


async def buy_credits(patron, pack_id="credits_5", receipt=None):
    return read_json(await post_receipt(patron, receipt or str(uuid4()), pack_id))


async def get_balance(patron):
    return (await patron.get_json("/me"))["creditBalance"]


async def list_purchase_statuses(patron):
    return [item["status"] for item in (await patron.get_json("/me/purchases"))["items"]]


async def send_refund_notice(resources, receipt, kind="refund", sequence_number=1):
    """Apply a notice for a fake receipt. `sequence_number` is its id and its timestamp."""
    notice = RefundNotice(
        billing_provider=FAKE_PROVIDER,
        provider_ref=receipt,
        event_ref=str(sequence_number),
        kind=StoreEventKind(kind),
        occurred_at=datetime.fromtimestamp(sequence_number, UTC),
    )
    async with resources.transaction() as session:
        await apply_refund_notice(session, notice)


async def audit_balances(resources):
    async with resources.read() as session:
        return await find_balance_mismatches(session)
