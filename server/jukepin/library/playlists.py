"""Writes and the listing of a venue's playlists."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.library.entries import (
    delete_playlist_entries,
    replace_manual_entries,
    replace_smart_entries,
)
from jukepin.library.errors import LibraryLimitExceededError
from jukepin.library.metadata import build_match_keys
from jukepin.library.models import LibraryPlaylist, LibraryTrack, PlaylistEntry, derive_key
from jukepin.library.schemas import (
    EXTERNAL_ID_KEY,
    MAX_PLAYLIST_TRACK_COUNT,
    Playlist,
    PlaylistInput,
    PlaylistRule,
    SavedPlaylist,
)
from jukepin.library.summaries import refresh_playlist_summaries
from jukepin.library.writes import LibraryWrite, build_key_filter
from jukepin.pagination import decode_cursor, split_page
from jukepin.schemas import Page

MAX_PLAYLIST_COUNT = 1_000


async def save_playlist(
    write: LibraryWrite, playlist_id: str, request: PlaylistInput
) -> SavedPlaylist:
    key = derive_key(write.venue_id, playlist_id)
    playlist = await write.session.get(LibraryPlaylist, key)
    if playlist is None:
        await _check_playlist_limit(write)
        playlist = LibraryPlaylist(key=key, venue_id=write.venue_id, id=playlist_id)
    elif playlist.kind != request.kind:
        await delete_playlist_entries(write, key)

    rule = request.rule or PlaylistRule()
    playlist.name = request.name
    playlist.kind = request.kind
    playlist.rule = request.rule.model_dump() if request.rule else None
    playlist.artist_keys = build_match_keys(rule.artists)
    playlist.genre_keys = build_match_keys(rule.genres)
    write.session.add(playlist)
    await write.session.flush()

    requested_ids = list(dict.fromkeys(request.track_ids or []))
    if request.rule:
        await replace_smart_entries(write, key)
    else:
        await replace_manual_entries(write, key, requested_ids)
    await refresh_playlist_summaries(write)

    [saved] = await _build_playlists(write.session, [playlist])
    known_ids = set(saved.track_ids)
    unknown_ids = [track_id for track_id in requested_ids if track_id not in known_ids]
    return SavedPlaylist(**dict(saved), unknown_track_ids=unknown_ids)


async def delete_playlist(write: LibraryWrite, playlist_id: str) -> None:
    key = derive_key(write.venue_id, playlist_id)
    await write.session.execute(delete(LibraryPlaylist).where(LibraryPlaylist.key == key))


async def list_playlists(
    session: AsyncSession, venue_id: UUID, *, cursor: str | None, limit: int
) -> Page[Playlist]:
    """List playlists by id. A page ends early once it holds MAX_PLAYLIST_TRACK_COUNT track ids."""
    statement = select(LibraryPlaylist).where(LibraryPlaylist.venue_id == venue_id)
    if cursor:
        statement = statement.where(LibraryPlaylist.id > decode_cursor(cursor, EXTERNAL_ID_KEY))
    rows = (await session.scalars(statement.order_by(LibraryPlaylist.id).limit(limit + 1))).all()

    page_size = page_track_count = 0
    for playlist in rows[:limit]:
        page_size += 1
        page_track_count += playlist.track_count
        if page_track_count >= MAX_PLAYLIST_TRACK_COUNT:
            break

    playlists, next_cursor = split_page(rows, page_size, lambda row: row.id)
    return Page(items=await _build_playlists(session, playlists), next_cursor=next_cursor)


async def _build_playlists(
    session: AsyncSession, playlists: Sequence[LibraryPlaylist]
) -> list[Playlist]:
    # A subquery reads each track by its primary key. A join could be planned as a nested loop of
    # two scans, because a playlist that this transaction filled has no statistics yet.
    track_id = select(LibraryTrack.id).where(LibraryTrack.key == PlaylistEntry.track_key)
    ordered_track_ids = aggregate_order_by(
        track_id.scalar_subquery(),
        PlaylistEntry.position,
        PlaylistEntry.sort_title,
        PlaylistEntry.track_key,
    )
    keys = [playlist.key for playlist in playlists]
    rows = await session.execute(
        select(PlaylistEntry.playlist_key, func.json_agg(ordered_track_ids).label("track_ids"))
        .where(build_key_filter(PlaylistEntry.playlist_key, keys))
        .group_by(PlaylistEntry.playlist_key)
    )
    track_ids_by_key = {row.playlist_key: row.track_ids for row in rows}
    return [
        Playlist(
            id=playlist.id,
            venue_id=playlist.venue_id,
            name=playlist.name,
            kind=playlist.kind,
            rule=PlaylistRule(**playlist.rule) if playlist.rule else None,
            track_ids=track_ids_by_key.get(playlist.key, []),
        )
        for playlist in playlists
    ]


async def _check_playlist_limit(write: LibraryWrite) -> None:
    result = await write.session.execute(
        select(func.count()).where(LibraryPlaylist.venue_id == write.venue_id)
    )
    if result.scalar_one() >= MAX_PLAYLIST_COUNT:
        raise LibraryLimitExceededError(f"A venue can have at most {MAX_PLAYLIST_COUNT} playlists")
