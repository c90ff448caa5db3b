"""Search and genre filters over the entries of one playlist."""

from collections import Counter, defaultdict
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.library.metadata import build_match_key, split_genres
from jukepin.library.models import LibraryTrack, PlaylistEntry
from jukepin.library.schemas import Genre, TrackPage
from jukepin.library.service import TRACK_COLUMNS, build_track
from jukepin.pagination import decode_cursor, split_page
from jukepin.schemas import ExternalId
from jukepin.text import build_search_filter

# Bounds the work for a library whose genre tags hold something else, such as album titles.
MAX_GENRE_TAG_COUNT = 1_000

BROWSE_KEY: TypeAdapter[tuple[str, UUID]] = TypeAdapter(tuple[ExternalId, UUID])


async def search_playlist_tracks(
    session: AsyncSession,
    playlist_key: UUID,
    *,
    query: str,
    genre: str,
    cursor: str | None,
    limit: int,
) -> TrackPage:
    filters = [
        PlaylistEntry.playlist_key == playlist_key,
        build_search_filter(PlaylistEntry.search_text, query),
    ]
    if genre_key := build_match_key(genre):
        filters.append(PlaylistEntry.genre_keys.contains([genre_key]))

    sort_columns = (PlaylistEntry.sort_title, PlaylistEntry.track_key)
    entries = select(*sort_columns).where(*filters).order_by(*sort_columns).limit(limit + 1)
    if cursor:
        entries = entries.where(tuple_(*sort_columns) > decode_cursor(cursor, BROWSE_KEY))
    page = entries.subquery()
    total_count = select(func.count()).where(*filters).scalar_subquery()
    result = await session.execute(
        select(*TRACK_COLUMNS, page.c.sort_title, page.c.track_key, total_count.label("total"))
        .join(page, page.c.track_key == LibraryTrack.key)
        .order_by(page.c.sort_title, page.c.track_key)
    )
    rows, next_cursor = split_page(result.all(), limit, lambda row: (row.sort_title, row.track_key))
    return TrackPage(
        items=[build_track(row) for row in rows],
        next_cursor=next_cursor,
        total_count=rows[0].total if rows else 0,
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
