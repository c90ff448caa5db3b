"""Batch writes and the listing of a venue's tracks."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Row, Text, bindparam, cast, column, delete, func, select
from sqlalchemy.dialects.postgresql import JSON, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.library.entries import (
    add_track_entries,
    delete_track_entries,
    refresh_track_entries,
)
from jukepin.library.errors import LibraryLimitExceededError
from jukepin.library.grams import hash_genre_grams, hash_text_grams
from jukepin.library.metadata import build_artist_keys, build_genre_keys
from jukepin.library.models import LibraryTrack, derive_key
from jukepin.library.schemas import EXTERNAL_ID_KEY, TrackInput, TrackUpsertResult, VenueTrack
from jukepin.library.service import TRACK_COLUMNS, build_track
from jukepin.library.summaries import refresh_playlist_summaries
from jukepin.library.writes import LibraryWrite, build_key_filter, split_chunks
from jukepin.pagination import decode_cursor, split_page
from jukepin.schemas import Page
from jukepin.text import normalize_name, normalize_search_text

MAX_LIBRARY_TRACK_COUNT = 500_000
# At 4 bytes a character, a sort title stays within the 255 bytes that a cursor allows.
MAX_SORT_TITLE_LENGTH = 63


async def upsert_tracks(write: LibraryWrite, tracks: list[TrackInput]) -> TrackUpsertResult:
    """Create or update `tracks`. Of several with one id, the last one counts."""
    unique_tracks = list({track.id: track for track in tracks}.values())
    created_count = updated_count = 0
    for chunk in split_chunks(unique_tracks):
        created_keys, updated_keys = await _write_changed_tracks(write, chunk)
        if updated_keys:
            await refresh_track_entries(write, updated_keys)
        if created_keys or updated_keys:
            await add_track_entries(write, created_keys + updated_keys)
        created_count += len(created_keys)
        updated_count += len(updated_keys)

    write.library.track_count += created_count
    _check_track_limit(write.library.track_count)
    write.check_statistics(created_count, write.library.track_count)
    await refresh_playlist_summaries(write)
    return TrackUpsertResult(
        created_count=created_count,
        updated_count=updated_count,
        unchanged_count=len(unique_tracks) - created_count - updated_count,
    )


async def delete_tracks(write: LibraryWrite, track_ids: list[str]) -> list[str]:
    """Delete the tracks, and return the ids of those that existed."""
    deleted_ids: list[str] = []
    for chunk in split_chunks(track_ids):
        keys = [derive_key(write.venue_id, track_id) for track_id in chunk]
        await delete_track_entries(write, keys)
        deleted_ids += await write.session.scalars(
            delete(LibraryTrack)
            .where(build_key_filter(LibraryTrack.key, keys))
            .returning(LibraryTrack.id)
            .execution_options(synchronize_session=False)
        )
    write.library.track_count -= len(deleted_ids)
    await refresh_playlist_summaries(write)
    return deleted_ids


async def list_tracks(
    session: AsyncSession, venue_id: UUID, *, cursor: str | None, limit: int
) -> Page[VenueTrack]:
    statement = select(*TRACK_COLUMNS).where(LibraryTrack.venue_id == venue_id)
    if cursor:
        statement = statement.where(LibraryTrack.id > decode_cursor(cursor, EXTERNAL_ID_KEY))
    result = await session.execute(statement.order_by(LibraryTrack.id).limit(limit + 1))
    rows, next_cursor = split_page(result.all(), limit, lambda row: row.id)
    return Page(items=[build_venue_track(row, venue_id) for row in rows], next_cursor=next_cursor)


def build_venue_track(row: Row[*tuple[Any, ...]], venue_id: UUID) -> VenueTrack:
    return VenueTrack(**vars(build_track(row)), venue_id=venue_id)


async def _write_changed_tracks(
    write: LibraryWrite, tracks: Sequence[TrackInput]
) -> tuple[list[UUID], list[UUID]]:
    """Write the tracks that differ from the stored ones; return the created and updated keys."""
    keys = [derive_key(write.venue_id, track.id) for track in tracks]
    stored_rows = await write.session.execute(
        select(*TRACK_COLUMNS).where(build_key_filter(LibraryTrack.key, keys))
    )
    stored_tags_by_id = {row.id: row._asdict() for row in stored_rows}

    created_keys: list[UUID] = []
    updated_keys: list[UUID] = []
    rows = []
    for key, track in zip(keys, tracks, strict=True):
        tags = track.model_dump(by_alias=False)
        stored_tags = stored_tags_by_id.get(track.id)
        if stored_tags and "artwork_url" not in track.model_fields_set:
            tags["artwork_url"] = stored_tags["artwork_url"]
        if tags != stored_tags:
            (updated_keys if stored_tags else created_keys).append(key)
            rows.append({"key": key, **tags, **_derive_columns(write.venue_id, track)})

    if rows:
        connection = await write.session.connection()
        await connection.execute(UPSERT_STATEMENT, {"rows_json": to_json(rows).decode()})
    return created_keys, updated_keys


def _derive_columns(venue_id: UUID, track: TrackInput) -> dict[str, Any]:
    search_text = normalize_search_text(f"{track.title} {track.artist}")
    genre_keys = build_genre_keys(track.genre)
    grams = hash_text_grams(venue_id, search_text) + hash_genre_grams(venue_id, genre_keys)
    return {
        "venue_id": venue_id,
        "sort_title": (normalize_name(track.title) or track.title)[:MAX_SORT_TITLE_LENGTH],
        "search_text": search_text,
        "search_grams": grams,
        "artist_keys": build_artist_keys(track.artist),
        "genre_keys": genre_keys,
    }


def _check_track_limit(track_count: int) -> None:
    if track_count > MAX_LIBRARY_TRACK_COUNT:
        raise LibraryLimitExceededError(
            f"tracks: the library would hold {track_count} tracks;"
            f" the limit is {MAX_LIBRARY_TRACK_COUNT}"
        )


def _build_upsert_statement() -> Insert:
    """Take all rows as one JSON parameter; binding each value costs more than the insert."""
    columns = LibraryTrack.__table__.columns
    rows = (
        func.json_to_recordset(cast(bindparam("rows_json", type_=Text), JSON))
        .table_valued(*(column(name, source.type) for name, source in columns.items()))
        .render_derived(with_types=True)
    )
    statement = insert(LibraryTrack).from_select(columns.keys(), select(rows))
    return statement.on_conflict_do_update(
        index_elements=["key"],
        set_={name: value for name, value in statement.excluded.items() if name != "key"},
    )


UPSERT_STATEMENT = _build_upsert_statement()
