"""Search and genre filters over the entries of one playlist."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.library.grams import hash_genre_grams, hash_query_grams
from jukepin.library.metadata import build_match_keys
from jukepin.library.models import LibraryPlaylist, LibraryTrack, PlaylistEntry
from jukepin.library.schemas import TrackPage, VenueTrack
from jukepin.library.service import TRACK_COLUMNS
from jukepin.library.tracks import build_venue_track
from jukepin.pagination import decode_cursor, split_page
from jukepin.schemas import ExternalId
from jukepin.text import build_search_filter

# A one-letter query matches most of a playlist, and counting all of it costs more than the page.
MAX_MATCH_COUNT = 1_000

BROWSE_KEY: TypeAdapter[tuple[str, UUID]] = TypeAdapter(tuple[ExternalId, UUID])
ENTRY_ORDER = (PlaylistEntry.sort_title, PlaylistEntry.track_key)
TRACK_ORDER = (LibraryTrack.sort_title, LibraryTrack.key)
SELECT_ENTRY_KEYS = select(PlaylistEntry.track_key).order_by(*ENTRY_ORDER)
SELECT_TRACKS = select(*TRACK_COLUMNS, *TRACK_ORDER).order_by(*TRACK_ORDER)


async def search_playlist_tracks(
    session: AsyncSession,
    playlist: LibraryPlaylist,
    *,
    query: str,
    genre: str,
    cursor: str | None,
    limit: int,
) -> TrackPage:
    genre_keys = build_match_keys([genre])
    filters = [
        PlaylistEntry.playlist_key == playlist.key,
        build_search_filter(PlaylistEntry.search_text, query),
        *(PlaylistEntry.genre_keys.contains([key]) for key in genre_keys),
    ]
    query_grams = hash_query_grams(playlist.venue_id, query)
    grams = query_grams + hash_genre_grams(playlist.venue_id, genre_keys)
    gram_filter = PlaylistEntry.search_grams.contains([gram ^ playlist.gram_mask for gram in grams])

    total_count = None if query_grams else _find_stored_count(playlist, genre_keys)
    is_capped = False
    if total_count is None:
        total_count = await _count_matches(session, [*filters, gram_filter])
        is_capped = total_count > MAX_MATCH_COUNT
    # Few matches are fetched by gram and sorted. Many fill a page sooner in title order.
    if (query_grams or genre_keys) and total_count <= MAX_MATCH_COUNT:
        filters.append(gram_filter)

    tracks, next_cursor = await _select_page(session, playlist.venue_id, filters, cursor, limit)
    return TrackPage(
        items=tracks,
        next_cursor=next_cursor,
        total_count=MAX_MATCH_COUNT if is_capped else total_count,
        is_total_count_capped=is_capped,
    )


def _find_stored_count(playlist: LibraryPlaylist, genre_keys: list[str]) -> int | None:
    if not genre_keys:
        return playlist.track_count
    counts = (genre["track_count"] for genre in playlist.genres if genre["key"] in genre_keys)
    return next(counts, None)


async def _count_matches(session: AsyncSession, filters: list[ColumnElement[bool]]) -> int:
    """Count up to one more than MAX_MATCH_COUNT."""
    matches = select(PlaylistEntry.playlist_key).where(*filters).limit(MAX_MATCH_COUNT + 1)
    result = await session.execute(select(func.count()).select_from(matches.subquery()))
    return result.scalar_one()


async def _select_page(
    session: AsyncSession,
    venue_id: UUID,
    filters: list[ColumnElement[bool]],
    cursor: str | None,
    limit: int,
) -> tuple[list[VenueTrack], str | None]:
    entry_keys = SELECT_ENTRY_KEYS.where(*filters).limit(limit + 1)
    if cursor:
        entry_keys = entry_keys.where(tuple_(*ENTRY_ORDER) > decode_cursor(cursor, BROWSE_KEY))
    result = await session.execute(SELECT_TRACKS.where(LibraryTrack.key.in_(entry_keys)))
    rows, next_cursor = split_page(result.all(), limit, lambda row: (row.sort_title, row.key))
    return [build_venue_track(row, venue_id) for row in rows], next_cursor
