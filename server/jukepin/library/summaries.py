"""The track count and the genres of a playlist, stored on each change.

Every phone in a venue reloads Browse after `playlistChanged`, so reads must not scan the playlist.
"""

from collections import Counter, defaultdict

from sqlalchemy import func, select, update

from jukepin.library.metadata import build_match_key, split_genres
from jukepin.library.models import GenreCount, LibraryPlaylist, PlaylistEntry
from jukepin.library.writes import LibraryWrite

# Bounds the work for a library whose genre tags hold something else, such as album titles.
MAX_GENRE_TAG_COUNT = 1_000


async def refresh_playlist_summaries(write: LibraryWrite) -> None:
    for playlist_key, changed_entry_count in write.changed_entry_counts.items():
        result = await write.session.execute(
            select(
                PlaylistEntry.genre,
                func.count().label("tag_count"),
                func.sum(func.count()).over().label("track_count"),
            )
            .where(PlaylistEntry.playlist_key == playlist_key)
            .group_by(PlaylistEntry.genre)
            .order_by(func.count().desc(), PlaylistEntry.genre.collate("C"))
            .limit(MAX_GENRE_TAG_COUNT)
        )
        rows = result.all()
        track_count = int(rows[0].track_count) if rows else 0
        write.check_statistics(changed_entry_count, track_count)
        await write.session.execute(
            update(LibraryPlaylist)
            .where(LibraryPlaylist.key == playlist_key)
            .values(
                track_count=track_count,
                genres=_count_genres({row.genre: row.tag_count for row in rows}),
            )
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
