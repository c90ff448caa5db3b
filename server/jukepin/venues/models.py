from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Computed, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jukepin.database import Base
from jukepin.geo import Coordinates
from jukepin.text import SEARCH_GRAMS_SQL

# The venue's point on the unit sphere. Straight-line distances between such points sort exactly
# as great-circle distances do, with no special case at the poles or the antimeridian.
UNIT_VECTOR_SQL = "cube(ARRAY[unit_x, unit_y, unit_z])"


class VenueMode(StrEnum):
    FREE = "free"
    PAID = "paid"


class WeeklySlot(TypedDict):
    """Minutes count from Monday 00:00 local time; `end_minute` can be in the next week."""

    start_minute: int
    end_minute: int
    playlist_id: str


class Venue(Base):
    """The row whose lock serializes every change to a venue's queue and online state."""

    __tablename__ = "venues"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="coordinates"),
        CheckConstraint("mode IN ('free', 'paid')", name="mode"),
        Index("ix_venues_unit_vector", text(UNIT_VECTOR_SQL), postgresql_using="gist"),
        Index(None, "search_name"),
        Index(
            "ix_venues_search_name_trigram",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        Index(None, "search_grams", postgresql_using="gin"),
        # A search reads the online venues first, and seldom has room left for the others.
        Index(
            "ix_venues_online_search_grams",
            "search_grams",
            postgresql_using="gin",
            postgresql_where=text("online"),
        ),
        Index(
            "ix_venues_online_unit_vector",
            text(UNIT_VECTOR_SQL),
            postgresql_using="gist",
            postgresql_where=text("online"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(Text(collation="C"))
    search_grams: Mapped[list[str]] = mapped_column(
        ARRAY(Text), Computed(SEARCH_GRAMS_SQL, persisted=True), deferred_raiseload=True
    )
    address_line: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    unit_x: Mapped[float] = mapped_column(
        Computed("cos(radians(lat)) * cos(radians(lng))", persisted=True)
    )
    unit_y: Mapped[float] = mapped_column(
        Computed("cos(radians(lat)) * sin(radians(lng))", persisted=True)
    )
    unit_z: Mapped[float] = mapped_column(Computed("sin(radians(lat))", persisted=True))
    mode: Mapped[VenueMode]
    currency: Mapped[str]
    player_key_hash: Mapped[bytes] = mapped_column(unique=True)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    weekly_slots: Mapped[list[WeeklySlot]] = mapped_column(JSONB, default=list)
    # What the player last reported; `is_venue_online` also requires a recent heartbeat.
    online: Mapped[bool] = mapped_column(default=False)
    last_heartbeat_at: Mapped[datetime | None]
    active_playlist_id: Mapped[str | None]
    # A copy of the playlist's name, so that venue lists and snapshots need no join.
    active_playlist_name: Mapped[str | None]
    version: Mapped[int] = mapped_column(BigInteger, default=0)

    @property
    def coordinates(self) -> Coordinates:
        return Coordinates(self.lat, self.lng)
