"""Keeps the entries of playlists current as tracks, rules and track lists change."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Delete,
    Insert,
    Integer,
    Update,
    and_,
    delete,
    func,
    literal,
    or_,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert

from jukepin.library.models import (
    LibraryPlaylist,
    LibraryTrack,
    PlaylistEntry,
    PlaylistKind,
    derive_key,
)
from jukepin.library.summaries import build_tag_count_upsert
from jukepin.library.writes import (
    CHUNK_SIZE,
    LibraryWrite,
    build_key_array,
    build_key_filter,
    split_chunks,
)

TRACK_GRAM = func.unnest(LibraryTrack.search_grams).column_valued("gram")
MASKED_GRAMS = func.array(
    select(TRACK_GRAM.bitwise_xor(LibraryPlaylist.gram_mask))
    .correlate(LibraryTrack, LibraryPlaylist)
    .scalar_subquery()
)
# The values that an entry takes from its track. A statement that uses them joins the playlist too.
COPIED_COLUMNS = {
    "search_text": LibraryTrack.search_text,
    "search_grams": MASKED_GRAMS,
    "sort_title": LibraryTrack.sort_title,
    "genre": LibraryTrack.genre,
    "genre_keys": LibraryTrack.genre_keys,
}

JOINS_TRACK_AND_PLAYLIST = and_(
    PlaylistEntry.track_key == LibraryTrack.key, PlaylistEntry.playlist_key == LibraryPlaylist.key
)
RULE_MATCHES_TRACK = or_(
    LibraryPlaylist.genre_keys.overlap(LibraryTrack.genre_keys),
    LibraryPlaylist.artist_keys.overlap(LibraryTrack.artist_keys),
)


async def add_track_entries(write: LibraryWrite, track_keys: Collection[UUID]) -> None:
    """Add the tracks to the smart playlists whose rule they match."""
    await _insert_matching_entries(write, build_key_filter(LibraryTrack.key, track_keys))


async def refresh_track_entries(write: LibraryWrite, track_keys: Collection[UUID]) -> None:
    """Update the entries of changed tracks, and drop those whose rule no longer matches."""
    scope = build_key_filter(PlaylistEntry.track_key, track_keys)
    await _delete_unmatched_entries(write, scope)
    statement = update(PlaylistEntry).where(scope, JOINS_TRACK_AND_PLAYLIST).values(COPIED_COLUMNS)
    await _change_entries(write, statement, overwritten_scope=scope)


async def delete_track_entries(write: LibraryWrite, track_keys: Collection[UUID]) -> None:
    scope = build_key_filter(PlaylistEntry.track_key, track_keys)
    await _change_entries(write, delete(PlaylistEntry).where(scope))


async def delete_playlist_entries(write: LibraryWrite, playlist_key: UUID) -> None:
    scope = PlaylistEntry.playlist_key == playlist_key
    await _change_entries(write, delete(PlaylistEntry).where(scope))


async def replace_smart_entries(write: LibraryWrite, playlist_key: UUID) -> None:
    await _delete_unmatched_entries(write, PlaylistEntry.playlist_key == playlist_key)
    await _insert_matching_entries(
        write, LibraryPlaylist.key == playlist_key, LibraryTrack.venue_id == write.venue_id
    )


async def replace_manual_entries(
    write: LibraryWrite, playlist_key: UUID, track_ids: list[str]
) -> None:
    """Write only the differences from `track_ids`, which must be unique. Skip unknown ids."""
    stored_positions = await _load_positions(write, playlist_key)
    for chunk in split_chunks(list(enumerate(track_ids))):
        positions = {derive_key(write.venue_id, track_id): index for index, track_id in chunk}
        old_positions = {key: stored_positions.pop(key, None) for key in positions}
        changed_positions = {
            key: new for key, new in positions.items() if new != old_positions[key]
        }
        moved_keys = [key for key in changed_positions if old_positions[key] is not None]
        # Runs for an unchanged chunk too, which gives the event loop its turn.
        await _upsert_manual_entries(write, playlist_key, changed_positions, moved_keys)

    for removed_keys in split_chunks(list(stored_positions)):
        scope = _build_entry_filter(playlist_key, removed_keys)
        await _change_entries(write, delete(PlaylistEntry).where(scope))


def _build_entry_filter(playlist_key: UUID, track_keys: Collection[UUID]) -> ColumnElement[bool]:
    in_playlist = PlaylistEntry.playlist_key == playlist_key
    return in_playlist & build_key_filter(PlaylistEntry.track_key, track_keys)


async def _load_positions(write: LibraryWrite, playlist_key: UUID) -> dict[UUID, int | None]:
    result = await write.session.stream(
        select(PlaylistEntry.track_key, PlaylistEntry.position)
        .where(PlaylistEntry.playlist_key == playlist_key)
        .execution_options(yield_per=CHUNK_SIZE)
    )
    return {key: position async for rows in result.partitions() for key, position in rows}


async def _upsert_manual_entries(
    write: LibraryWrite, playlist_key: UUID, positions: dict[UUID, int], moved_keys: list[UUID]
) -> None:
    requested = (
        func.unnest(build_key_array(positions), literal(list(positions.values()), ARRAY(Integer)))
        .table_valued("track_key", "position")
        .render_derived()
    )
    rows = (
        select(
            LibraryTrack.key, LibraryPlaylist.key, requested.c.position, *COPIED_COLUMNS.values()
        )
        .join_from(LibraryTrack, requested, requested.c.track_key == LibraryTrack.key)
        .join(LibraryPlaylist, LibraryPlaylist.key == playlist_key)
    )
    statement = insert(PlaylistEntry).from_select(
        ["track_key", "playlist_key", "position", *COPIED_COLUMNS], rows
    )
    await _change_entries(
        write,
        statement.on_conflict_do_update(
            index_elements=["track_key", "playlist_key"],
            set_={"position": statement.excluded.position},
        ),
        overwritten_scope=_build_entry_filter(playlist_key, moved_keys) if moved_keys else None,
    )


async def _insert_matching_entries(write: LibraryWrite, *scope: ColumnElement[bool]) -> None:
    rows = (
        select(LibraryTrack.key, LibraryPlaylist.key, *COPIED_COLUMNS.values())
        .join_from(LibraryTrack, LibraryPlaylist, RULE_MATCHES_TRACK)
        .where(LibraryPlaylist.venue_id == write.venue_id, *scope)
    )
    statement = insert(PlaylistEntry).from_select(
        ["track_key", "playlist_key", *COPIED_COLUMNS], rows
    )
    await _change_entries(write, statement.on_conflict_do_nothing())


async def _delete_unmatched_entries(write: LibraryWrite, scope: ColumnElement[bool]) -> None:
    await _change_entries(
        write,
        delete(PlaylistEntry).where(
            scope,
            JOINS_TRACK_AND_PLAYLIST,
            LibraryPlaylist.kind == PlaylistKind.SMART,
            ~RULE_MATCHES_TRACK,
        ),
    )


async def _change_entries(
    write: LibraryWrite,
    statement: Insert | Update | Delete,
    *,
    overwritten_scope: ColumnElement[bool] | None = None,
) -> None:
    """Execute `statement`, update the tag counts, and record which playlists it changed.

    `overwritten_scope` must select the stored entries that `statement` updates, if there are any.
    """
    tag_columns = (PlaylistEntry.playlist_key, PlaylistEntry.genre)
    if overwritten_scope is not None:
        overwritten = select(*tag_columns).where(overwritten_scope).cte()
        await write.session.execute(build_tag_count_upsert(overwritten, sign=-1))

    changed = statement.returning(*tag_columns).cte()
    tag_count_upsert = build_tag_count_upsert(changed, sign=-1 if statement.is_delete else 1)
    rows = await write.session.execute(
        select(changed.c.playlist_key, func.count())
        .group_by(changed.c.playlist_key)
        .add_cte(tag_count_upsert.cte())
    )
    for playlist_key, entry_count in rows:
        write.changed_entry_counts[playlist_key] += entry_count
