import asyncio
from contextlib import asynccontextmanager
from uuid import UUID

from jukepin.library import tracks
from jukepin.library.schemas import TrackInput
from jukepin.library.writes import open_library_write
from tests.support.drivers import build_track, read_json
from tests.support.library import browse_track_ids, delete_tracks, put_smart_playlist

DEADLOCK_TIMEOUT_SEC = 30


@asynccontextmanager
async def hold_unfinished_sync(resources, player):
    """Rewrite t1, and keep the transaction open as a long batch does."""
    async with (
        asyncio.timeout(DEADLOCK_TIMEOUT_SEC),
        open_library_write(resources, UUID(player.venue_id)) as write,
    ):
        await tracks.upsert_tracks(write, [TrackInput(id="t1", title="Retitled")])
        await tracks.upsert_tracks(write, [TrackInput(id="t6", title="Added")])
        yield


async def test_an_unfinished_sync_does_not_block_a_heartbeat(resources, player):
    async with hold_unfinished_sync(resources, player):
        assert (await player.send_heartbeat()).status_code == 200


async def test_an_unfinished_sync_does_not_block_a_request_for_its_track(resources, player, patron):
    async with hold_unfinished_sync(resources, player):
        assert (await patron.queue_track(player, "t1")).status_code == 201


async def test_waiting_batches_leave_database_connections_to_patrons(resources, player, patron):
    batch_count = 2 * resources.settings.database_pool_size
    async with asyncio.TaskGroup() as batches, hold_unfinished_sync(resources, player):
        for number in range(batch_count):
            batches.create_task(player.upsert_tracks([build_track(f"n{number}")]))

        for _ in range(10):
            assert await browse_track_ids(patron, player) == ["t1", "t2", "t3"]


async def test_a_rule_saved_during_a_sync_includes_the_synced_tracks(player, patron):
    track_ids = [f"n{number:03}" for number in range(600)]

    await asyncio.gather(
        player.upsert_tracks([build_track(track_id, genre="Ska") for track_id in track_ids]),
        put_smart_playlist(player, genres=["Ska"]),
    )

    assert await browse_track_ids(patron, player, limit=200) == track_ids


async def test_no_request_outlives_the_deletion_of_its_track(factory, player):
    patrons = [await factory.create_patron(checked_in_at=player) for _ in range(8)]

    deletion, *_ = await asyncio.gather(
        delete_tracks(player, ["t1"]), *(patron.queue_track(player, "t1") for patron in patrons)
    )

    assert read_json(deletion) == {"deletedCount": 1}
    assert await player.list_queued_track_ids() == []
