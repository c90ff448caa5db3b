from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from jukepin.clock import get_now
from jukepin.database import Base


class PurchaseStatus(StrEnum):
    """Both stores keep unpaid transactions to themselves, so neither yields PENDING or FAILED."""

    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class LedgerCause(StrEnum):
    PURCHASE = "purchase"
    REQUEST = "request"
    REQUEST_REFUND = "request_refund"
    STORE_EVENT = "store_event"


class StoreEventKind(StrEnum):
    REFUND = "refund"
    REFUND_REVERSAL = "refund_reversal"


class CreditPack(Base):
    """A product of both stores, under the same id. Migrations insert the rows."""

    __tablename__ = "credit_packs"

    id: Mapped[str] = mapped_column(primary_key=True)
    credits: Mapped[int]
    price_minor: Mapped[int]


class Purchase(Base):
    """A verified store transaction. It outlives its patron, so it is never redeemed twice."""

    __tablename__ = "purchases"
    __table_args__ = (
        UniqueConstraint("billing_provider", "provider_ref"),
        CheckConstraint("revoked_credits BETWEEN 0 AND credits", name="revoked_credits"),
        Index(None, "patron_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    patron_id: Mapped[UUID | None] = mapped_column(ForeignKey("patrons.id", ondelete="SET NULL"))
    pack_id: Mapped[str] = mapped_column(ForeignKey("credit_packs.id"))
    credits: Mapped[int]
    # What a store refund took from the balance, and so what its reversal restores.
    revoked_credits: Mapped[int] = mapped_column(default=0)
    amount_minor: Mapped[int | None] = mapped_column(BigInteger)
    currency: Mapped[str | None]
    status: Mapped[PurchaseStatus]
    billing_provider: Mapped[str]
    provider_ref: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class LedgerEntry(Base):
    """One change of a balance. The primary key admits one change per cause."""

    __tablename__ = "credit_ledger"

    cause: Mapped[LedgerCause] = mapped_column(primary_key=True)
    # The id of the purchase, the queue item or the store event.
    cause_id: Mapped[UUID] = mapped_column(primary_key=True)
    patron_id: Mapped[UUID] = mapped_column(
        ForeignKey("patrons.id", ondelete="CASCADE"), index=True
    )
    credit_change: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class StoreEvent(Base):
    """A refund or its reversal. It may precede the receipt, so it references no Purchase."""

    __tablename__ = "store_events"
    __table_args__ = (UniqueConstraint("billing_provider", "provider_ref", "event_ref"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    billing_provider: Mapped[str]
    provider_ref: Mapped[str]
    event_ref: Mapped[str]
    kind: Mapped[StoreEventKind]
    occurred_at: Mapped[datetime]


class PendingConsumption(Base):
    """Holds a Google Play purchase token until it is consumed or its patron is deleted."""

    __tablename__ = "pending_consumptions"

    purchase_id: Mapped[UUID] = mapped_column(ForeignKey("purchases.id"), primary_key=True)
    patron_id: Mapped[UUID] = mapped_column(ForeignKey("patrons.id", ondelete="CASCADE"))
    purchase_token: Mapped[str]
