from enum import StrEnum
from typing import TypedDict
from uuid import UUID, uuid5

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, Integer, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jukepin.database import Base


def derive_key(venue_id: UUID, external_id: str) -> UUID:
    """Return the primary key of a track or a playlist.

    A derived key needs no lookup, and a query on a one-column primary key keeps its plan while a
    bulk load makes the statistics of the venue stale.
    """
    return uuid5(venue_id, external_id)


class PlaylistKind(StrEnum):
    MANUAL = "manual"
    SMART = "smart"


class GenreCount(TypedDict):
    key: str
    name: str
    track_count: int


class Library(Base):
    """The row whose lock serializes every write to a venue's tracks and playlists."""

    __tablename__ = "libraries"

    venue_id: Mapped[UUID] = mapped_column(
        ForeignKey("venues.id", ondelete="CASCADE"), primary_key=True
    )
    track_count: Mapped[int] = mapped_column(default=0)


class LibraryTrack(Base):
    __tablename__ = "tracks"
    __table_args__ = (
        UniqueConstraint("venue_id", "id"),
        CheckConstraint("duration_sec >= 0", name="duration_sec"),
    )

    key: Mapped[UUID] = mapped_column(primary_key=True)
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id", ondelete="CASCADE"))
    id: Mapped[str] = mapped_column(Text(collation="C"))
    title: Mapped[str]
    artist: Mapped[str]
    genre: Mapped[str]
    duration_sec: Mapped[int]
    artwork_url: Mapped[str | None]
    sort_title: Mapped[str] = mapped_column(Text(collation="C"))
    search_text: Mapped[str]
    search_grams: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    artist_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    genre_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))


class LibraryPlaylist(Base):
    __tablename__ = "playlists"
    __table_args__ = (
        UniqueConstraint("venue_id", "id"),
        CheckConstraint("kind IN ('manual', 'smart')", name="kind"),
        CheckConstraint("(kind = 'smart') = (rule IS NOT NULL)", name="rule"),
    )

    key: Mapped[UUID] = mapped_column(primary_key=True)
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id", ondelete="CASCADE"))
    id: Mapped[str] = mapped_column(Text(collation="C"))
    name: Mapped[str]
    kind: Mapped[PlaylistKind]
    # XORed into the grams of its entries, so that a search reads no other playlist's.
    gram_mask: Mapped[int] = mapped_column(Identity())
    track_count: Mapped[int] = mapped_column(default=0)
    genres: Mapped[list[GenreCount]] = mapped_column(JSONB, default=list)
    rule: Mapped[dict[str, list[str]] | None] = mapped_column(JSONB(none_as_null=True))
    artist_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    genre_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))


class PlaylistEntry(Base):
    """The membership of a track in a playlist of either kind, read by Browse and the queue.

    It repeats the track's filter and sort columns, so that Browse counts and pages without a join.
    """

    __tablename__ = "playlist_entries"
    __table_args__ = (
        Index(None, "playlist_key", "sort_title", "track_key"),
        Index(
            None,
            "search_grams",
            postgresql_using="gin",
            # Every search scans the whole list of pending index entries; the unit is kilobytes.
            postgresql_with={"gin_pending_list_limit": 512},
        ),
    )

    track_key: Mapped[UUID] = mapped_column(
        ForeignKey("tracks.key", ondelete="CASCADE"), primary_key=True
    )
    playlist_key: Mapped[UUID] = mapped_column(
        ForeignKey("playlists.key", ondelete="CASCADE"), primary_key=True
    )
    # The index in a manual playlist's `trackIds`; null in a smart playlist.
    position: Mapped[int | None]
    search_text: Mapped[str]
    sort_title: Mapped[str] = mapped_column(Text(collation="C"))
    genre: Mapped[str]
    genre_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    search_grams: Mapped[list[int]] = mapped_column(ARRAY(Integer))


class PlaylistTag(Base):
    """The number of a playlist's entries with one genre tag, so that no write recounts them."""

    __tablename__ = "playlist_tags"

    playlist_key: Mapped[UUID] = mapped_column(
        ForeignKey("playlists.key", ondelete="CASCADE"), primary_key=True
    )
    genre: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    entry_count: Mapped[int]
