"""Search and genre filters over the entries of one playlist."""

from collections import Counter, defaultdict
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.library.grams import hash_query_grams
from jukepin.library.metadata import build_match_key, split_genres
from jukepin.library.models import LibraryPlaylist, LibraryTrack, PlaylistEntry
from jukepin.library.schemas import Genre, Track, TrackPage
from jukepin.library.service import TRACK_COLUMNS, build_track
from jukepin.pagination import decode_cursor, split_page
from jukepin.schemas import ExternalId
from jukepin.text import build_search_filter

# A one-letter query matches most of a playlist, and counting all of it costs more than the page.
MAX_MATCH_COUNT = 1_000
# Bounds the work for a library whose genre tags hold something else, such as album titles.
MAX_GENRE_TAG_COUNT = 1_000

BROWSE_KEY: TypeAdapter[tuple[str, UUID]] = TypeAdapter(tuple[ExternalId, UUID])


class BrowsedPlaylist(NamedTuple):
    venue_id: UUID
    key: UUID


async def search_playlist_tracks(
    session: AsyncSession,
    playlist: BrowsedPlaylist,
    *,
    query: str,
    genre: str,
    cursor: str | None,
    limit: int,
) -> TrackPage:
    filters = [PlaylistEntry.playlist_key == playlist.key]
    if genre_key := build_match_key(genre):
        filters.append(PlaylistEntry.genre_keys.contains([genre_key]))

    is_capped = False
    if grams := hash_query_grams(playlist.venue_id, query):
        filters.append(build_search_filter(PlaylistEntry.search_text, query))
        gram_filter = PlaylistEntry.search_grams.contains(grams)
        match_count = await _count_entries(session, [*filters, gram_filter], MAX_MATCH_COUNT + 1)
        total_count, is_capped = min(match_count, MAX_MATCH_COUNT), match_count > MAX_MATCH_COUNT
        # Few matches are fetched by gram and sorted. Many fill a page sooner in title order.
        if not is_capped:
            filters.append(gram_filter)
    elif genre_key:
        total_count = await _count_entries(session, filters)
    else:
        total_count = await _get_track_count(session, playlist.key)

    tracks, next_cursor = await _select_page(session, filters, cursor, limit)
    return TrackPage(
        items=tracks,
        next_cursor=next_cursor,
        total_count=total_count,
        is_total_count_capped=is_capped,
    )


async def list_playlist_genres(session: AsyncSession, playlist_key: UUID) -> list[Genre]:
    """List the genres by track count, each under its most frequent spelling."""
    rows = await session.execute(
        select(PlaylistEntry.genre, func.count())
        .where(PlaylistEntry.playlist_key == playlist_key)
        .group_by(PlaylistEntry.genre)
        .order_by(func.count().desc(), PlaylistEntry.genre.collate("C"))
        .limit(MAX_GENRE_TAG_COUNT)
    )
    track_counts: Counter[str] = Counter()
    spellings: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for genre, track_count in rows:
        names_by_key = {build_match_key(name): name for name in split_genres(genre)}
        for key, name in names_by_key.items():
            spellings[key][name] += track_count
        # The filter also matches a whole tag, so `Hip/Hop` counts toward `Hip-Hop`.
        for key in {build_match_key(genre), *names_by_key}:
            track_counts[key] += track_count

    keys = sorted(spellings.keys() - {""}, key=lambda key: (-track_counts[key], key))
    return [
        Genre(name=spellings[key].most_common(1)[0][0], track_count=track_counts[key])
        for key in keys
    ]


async def _get_track_count(session: AsyncSession, playlist_key: UUID) -> int:
    statement = select(LibraryPlaylist.track_count).where(LibraryPlaylist.key == playlist_key)
    return await session.scalar(statement) or 0


async def _count_entries(
    session: AsyncSession, filters: list[ColumnElement[bool]], limit: int | None = None
) -> int:
    entries = select(PlaylistEntry.playlist_key).where(*filters).limit(limit).subquery()
    return (await session.execute(select(func.count()).select_from(entries))).scalar_one()


async def _select_page(
    session: AsyncSession, filters: list[ColumnElement[bool]], cursor: str | None, limit: int
) -> tuple[list[Track], str | None]:
    sort_columns = (PlaylistEntry.sort_title, PlaylistEntry.track_key)
    entries = select(*sort_columns).where(*filters).order_by(*sort_columns).limit(limit + 1)
    if cursor:
        entries = entries.where(tuple_(*sort_columns) > decode_cursor(cursor, BROWSE_KEY))
    page = entries.subquery()
    result = await session.execute(
        select(*TRACK_COLUMNS, page.c.sort_title, page.c.track_key)
        .join(page, page.c.track_key == LibraryTrack.key)
        .order_by(page.c.sort_title, page.c.track_key)
    )
    rows, next_cursor = split_page(result.all(), limit, lambda row: (row.sort_title, row.track_key))
    return [build_track(row) for row in rows], next_cursor
