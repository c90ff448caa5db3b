"""The interface between the purchase rules and a store."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Protocol, Self
from uuid import UUID

from babel.numbers import get_currency_precision

from jukepin.credits.models import StoreEventKind

APP_STORE = "app_store"
PLAY_STORE = "play_store"


@dataclass(frozen=True)
class Price:
    amount_minor: int
    currency: str

    @classmethod
    def from_amount(cls, amount: Decimal, currency: str) -> Self:
        """Convert `amount`, in major units, by the number of decimals that `currency` has."""
        return cls(round(amount.scaleb(get_currency_precision(currency))), currency)


@dataclass(frozen=True)
class ReceiptClaim:
    """What the app sent and who sent it. None of it is verified."""

    receipt: str
    pack_id: str
    patron_id: UUID


@dataclass(frozen=True)
class StoreTransaction:
    """A paid transaction, as the store describes it."""

    provider_ref: str
    product_id: str
    patron_id: UUID | None
    quantity: int = 1
    price: Price | None = None
    is_sandbox: bool = False
    # Set if the store refunds the transaction unless the server consumes this token.
    unconsumed_token: str | None = None


@dataclass(frozen=True)
class RefundNotice:
    """A store's verified report of a refund or of its reversal."""

    billing_provider: str
    provider_ref: str
    # Equal in every delivery of one notice.
    event_ref: str
    kind: StoreEventKind
    occurred_at: datetime


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, claim: ReceiptClaim) -> StoreTransaction:
        """Return the paid transaction that `claim.receipt` proves.

        Raises InvalidReceiptError, RevokedReceiptError, PendingReceiptError or
        StoreUnavailableError.
        """
        ...


def parse_patron_id(store_account_id: str | None) -> UUID | None:
    with suppress(ValueError):
        return UUID(store_account_id or "")
    return None
