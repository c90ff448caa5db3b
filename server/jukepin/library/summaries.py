"""The track count and the genres of a playlist, stored on each change.

Every phone in a venue reloads Browse after `playlistChanged`, so reads must not scan the playlist.
"""

from collections import Counter, defaultdict
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Insert, Select, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from jukepin.library.metadata import build_match_key, split_genres
from jukepin.library.models import GenreCount, LibraryPlaylist, PlaylistTag
from jukepin.library.writes import LibraryWrite, build_key_filter

# Bounds the work for a library whose genre tags hold something else, such as album titles.
MAX_GENRE_TAG_COUNT = 1_000


def build_tag_count_upsert(entries: CTE, *, sign: int) -> Insert:
    """Add `entries` to the tag counts of their playlists, or subtract them if `sign` is -1."""
    columns = (entries.c.playlist_key, entries.c.genre)
    statement = insert(PlaylistTag).from_select(
        ["playlist_key", "genre", "entry_count"],
        select(*columns, func.count() * sign).group_by(*columns),
    )
    return statement.on_conflict_do_update(
        index_elements=["playlist_key", "genre"],
        set_={"entry_count": PlaylistTag.entry_count + statement.excluded.entry_count},
    )


async def refresh_playlist_summaries(write: LibraryWrite) -> None:
    if not write.changed_entry_counts:
        return
    in_changed_playlist = build_key_filter(PlaylistTag.playlist_key, write.changed_entry_counts)
    await write.session.execute(
        delete(PlaylistTag)
        .where(in_changed_playlist, PlaylistTag.entry_count == 0)
        .execution_options(synchronize_session=False)
    )

    track_counts: Counter[UUID] = Counter()
    counts_by_tag: defaultdict[UUID, dict[str, int]] = defaultdict(dict)
    rows = await write.session.execute(_select_tag_counts(in_changed_playlist))
    for playlist_key, tag, tag_count, track_count in rows:
        track_counts[playlist_key] = track_count
        counts_by_tag[playlist_key][tag] = tag_count

    summaries = []
    for key, changed_entry_count in write.changed_entry_counts.items():
        write.check_statistics(changed_entry_count, track_counts[key])
        genres = _count_genres(counts_by_tag[key])
        summaries.append({"key": key, "track_count": track_counts[key], "genres": genres})
    await write.session.execute(update(LibraryPlaylist), summaries)


def _select_tag_counts(scope: ColumnElement[bool]) -> Select[UUID, str, int, int]:
    """Select the most frequent genre tags of each playlist, their counts and its total."""
    track_count = func.sum(PlaylistTag.entry_count).over(partition_by=PlaylistTag.playlist_key)
    rank = func.row_number().over(
        partition_by=PlaylistTag.playlist_key,
        order_by=(PlaylistTag.entry_count.desc(), PlaylistTag.genre),
    )
    tags = (
        select(PlaylistTag, track_count.label("track_count"), rank.label("rank"))
        .where(scope)
        .subquery()
    )
    return (
        select(tags.c.playlist_key, tags.c.genre, tags.c.entry_count, tags.c.track_count)
        .where(tags.c.rank <= MAX_GENRE_TAG_COUNT)
        .order_by(tags.c.rank)
    )


def _count_genres(counts_by_tag: dict[str, int]) -> list[GenreCount]:
    """List the genres by track count, each under its most frequent spelling."""
    track_counts: Counter[str] = Counter()
    spellings: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for tag, tag_count in counts_by_tag.items():
        names_by_key = {build_match_key(name): name for name in split_genres(tag)}
        for key, name in names_by_key.items():
            spellings[key][name] += tag_count
        # The filter also matches a whole tag, so `Hip/Hop` counts toward `Hip-Hop`.
        for key in {build_match_key(tag), *names_by_key}:
            track_counts[key] += tag_count

    keys = sorted(spellings.keys() - {""}, key=lambda key: (-track_counts[key], key))
    return [
        GenreCount(key=key, name=spellings[key].most_common(1)[0][0], track_count=track_counts[key])
        for key in keys[:MAX_GENRE_TAG_COUNT]
    ]
