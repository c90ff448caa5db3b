from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from jukepin.database import Base

CHECK_IN_LIFETIME = timedelta(hours=4)


class EndReason(StrEnum):
    CHECKED_OUT = "checked_out"
    REPLACED = "replaced"
    EXPIRED = "expired"
    VENUE_OFFLINE = "venue_offline"
    LOGGED_OUT = "logged_out"


class CheckIn(Base):
    """A visit. The position that proved it is not stored."""

    __tablename__ = "check_ins"
    __table_args__ = (
        CheckConstraint("(ended_at IS NULL) = (end_reason IS NULL)", name="end_reason"),
        Index(None, "patron_id", "created_at"),
        Index(
            "uq_check_ins_open_patron_id",
            "patron_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
        Index("ix_check_ins_open_venue_id", "venue_id", postgresql_where=text("ended_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    patron_id: Mapped[UUID] = mapped_column(ForeignKey("patrons.id", ondelete="CASCADE"))
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"))
    created_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    end_reason: Mapped[EndReason | None]

    @property
    def expires_at(self) -> datetime:
        return self.created_at + CHECK_IN_LIFETIME
