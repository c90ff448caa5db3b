"""Reads of single tracks and playlists."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.artwork.urls import format_artwork_url, parse_upload_url
from jukepin.library.models import LibraryPlaylist, LibraryTrack, PlaylistEntry, derive_key
from jukepin.library.schemas import Track
from jukepin.venues.models import Venue

TRACK_COLUMNS = (
    LibraryTrack.id,
    LibraryTrack.title,
    LibraryTrack.artist,
    LibraryTrack.genre,
    LibraryTrack.duration_sec,
    LibraryTrack.artwork_url,
)

HAS_TRACK_KEY = LibraryTrack.key == bindparam("track_key")
SELECT_TRACK = select(*TRACK_COLUMNS).where(HAS_TRACK_KEY)
PLAYLIST_TRACK = (
    select(func.json_build_array(*TRACK_COLUMNS, type_=JSON))
    .join_from(LibraryTrack, PlaylistEntry)
    .where(HAS_TRACK_KEY, PlaylistEntry.playlist_key == bindparam("playlist_key"))
    .scalar_subquery()
)
"""The track's TRACK_COLUMNS as one value, or null unless the playlist holds the track."""


def build_track(row: Sequence[Any]) -> Track:
    """Build the schema from a row that starts with TRACK_COLUMNS."""
    track_id, title, artist, genre, duration_sec, artwork_url, *_ = row
    upload = parse_upload_url(artwork_url) if artwork_url else None
    return Track(
        id=track_id,
        title=title,
        artist=artist,
        genre=genre,
        duration_sec=duration_sec,
        artwork_url=artwork_url,
        thumbnail_url=format_artwork_url(upload.list_file_name) if upload else artwork_url,
        dominant_color=f"#{upload.color_hex}" if upload else None,
    )


async def find_track(session: AsyncSession, venue_id: UUID, track_id: str) -> Track | None:
    keys = {"track_key": derive_key(venue_id, track_id)}
    row = (await session.execute(SELECT_TRACK, keys)).one_or_none()
    return build_track(row) if row else None


def derive_active_playlist_key(venue: Venue) -> UUID | None:
    playlist_id = venue.active_playlist_id
    return None if playlist_id is None else derive_key(venue.id, playlist_id)


async def find_playlist_name(session: AsyncSession, venue_id: UUID, playlist_id: str) -> str | None:
    return (await find_playlist_names(session, venue_id, [playlist_id])).get(playlist_id)


async def find_playlist_names(
    session: AsyncSession, venue_id: UUID, playlist_ids: Iterable[str]
) -> dict[str, str]:
    """Return the names by id of those playlists that exist."""
    rows = await session.execute(
        select(LibraryPlaylist.id, LibraryPlaylist.name).where(
            LibraryPlaylist.venue_id == venue_id, LibraryPlaylist.id.in_(set(playlist_ids))
        )
    )
    return {row.id: row.name for row in rows}
