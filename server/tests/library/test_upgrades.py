"""A library that was stored under an earlier schema works after the upgrade."""

import pytest
from alembic import command
from sqlalchemy import select, update

from jukepin.library.models import LibraryTrack, PlaylistEntry
from jukepin.migration import build_alembic_config
from tests.support.drivers import build_track, read_error
from tests.support.library import (
    activate_tracks,
    browse_genres,
    browse_track_ids,
    delete_tracks,
)

TRACKS = [
    build_track("t1", title="Blue Moon", genre="Ska"),
    build_track("t2", title="Red Sun", genre="Ska"),
    build_track("t3", title="Blue Sky", genre="Dub"),
]


@pytest.fixture(autouse=True)
async def upgrade_stored_library(database_url, resources, player):
    await activate_tracks(player, TRACKS)
    config = build_alembic_config(database_url)
    command.downgrade(config, "0006")
    # In that schema, an entry has its track's grams unchanged.
    track_grams = select(LibraryTrack.search_grams).where(
        LibraryTrack.key == PlaylistEntry.track_key
    )
    async with resources.transaction() as session:
        await session.execute(
            update(PlaylistEntry).values(search_grams=track_grams.scalar_subquery())
        )
    command.upgrade(config, "head")


async def test_stored_tracks_count_toward_the_limit(monkeypatch, player):
    monkeypatch.setattr("jukepin.library.tracks.MAX_LIBRARY_TRACK_COUNT", 5)

    response = await player.upsert_tracks([build_track("t6")])

    assert read_error(response) == (422, "library_limit_exceeded")


async def test_stored_entries_count_toward_their_genres(player, patron):
    await delete_tracks(player, ["t1"])

    assert await browse_genres(patron, player) == [("Dub", 1), ("Ska", 1)]


async def test_a_search_finds_stored_entries(player, patron):
    assert await browse_track_ids(patron, player, q="blue") == ["t1", "t3"]
