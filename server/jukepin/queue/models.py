from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jukepin.database import Base

# Literal SQL, because a prepared statement cannot match a bound status to a partial index.
IS_PENDING = text("status = 'pending'")
IS_PLAYING = text("status = 'playing'")
IS_ACTIVE = text("status IN ('pending', 'playing')")


class QueueItemStatus(StrEnum):
    PENDING = "pending"
    PLAYING = "playing"
    PLAYED = "played"
    REJECTED = "rejected"


class QueueItemSource(StrEnum):
    PATRON = "patron"
    VENUE = "venue"


class QueueItem(Base):
    """A patron's request or a track that the venue scheduled. Changed only under the venue lock."""

    __tablename__ = "queue_items"
    __table_args__ = (
        CheckConstraint("status IN ('pending', 'playing', 'played', 'rejected')", name="status"),
        CheckConstraint("credits_spent IN (0, 1)", name="credits_spent"),
        Index("ix_queue_items_active", "venue_id", "position", postgresql_where=IS_ACTIVE),
        Index("uq_queue_items_playing", "venue_id", unique=True, postgresql_where=IS_PLAYING),
        Index("ix_queue_items_history", "patron_id", "requested_at", "id"),
        Index("uq_queue_items_patron_key", "patron_id", "idempotency_key", unique=True),
        Index(
            "uq_queue_items_player_key",
            "venue_id",
            "idempotency_key",
            unique=True,
            postgresql_where=text("patron_id IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"))
    source: Mapped[QueueItemSource]
    # Null for the venue's items, and for a request that outlived its patron's account.
    patron_id: Mapped[UUID | None] = mapped_column(ForeignKey("patrons.id", ondelete="CASCADE"))
    idempotency_key: Mapped[str | None]
    track_id: Mapped[str]
    # The track as it was when queued, so that history survives changes to the library.
    track: Mapped[dict[str, Any]] = mapped_column(JSONB)
    status: Mapped[QueueItemStatus]
    # Play order among the venue's pending items. Values may have gaps.
    position: Mapped[int]
    credits_spent: Mapped[int]
    reject_reason: Mapped[str | None]
    requested_at: Mapped[datetime]
    started_at: Mapped[datetime | None]
    # The `positionSec` of the latest start call, which tells a retry from a correction.
    start_position_sec: Mapped[float | None]

    @property
    def refunded(self) -> bool:
        return self.status == QueueItemStatus.REJECTED and self.credits_spent > 0
