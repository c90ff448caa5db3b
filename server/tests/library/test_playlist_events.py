import pytest

from tests.support.drivers import build_track
from tests.support.library import (
    build_slot,
    delete_tracks,
    get_version,
    put_schedule,
    put_smart_playlist,
)
from tests.support.sockets import subscribe_to_venue

VISIBLE_CHANGES = {
    "retitled track": lambda player: player.upsert_tracks([build_track("t1", title="New")]),
    "new duration": lambda player: player.upsert_tracks([build_track("t1", durationSec=9)]),
    "deleted track": lambda player: delete_tracks(player, ["t1"]),
    "new track list": lambda player: player.put_playlist("main", trackIds=["t1"]),
    "new rule": lambda player: put_smart_playlist(player, genres=["Soul"]),
    "new schedule": lambda player: put_schedule(player, [build_slot(5, "22:00", "02:00")]),
}

INVISIBLE_CHANGES = {
    "repeated upsert": lambda player: player.upsert_tracks([build_track("t1")]),
    "retitled other track": lambda player: player.upsert_tracks([build_track("t4", title="New")]),
    "deleted other track": lambda player: delete_tracks(player, ["t4"]),
    "repeated playlist": lambda player: player.put_playlist("main", trackIds=["t1", "t2", "t3"]),
    "other playlist": lambda player: player.put_playlist("late", trackIds=["t1"]),
    "repeated schedule": lambda player: put_schedule(player, [], "UTC"),
}


@pytest.mark.parametrize("change", VISIBLE_CHANGES)
async def test_a_change_that_patrons_can_see_sends_playlist_changed(
    socket_url, player, patron, change
):
    version = await get_version(player)
    async with subscribe_to_venue(socket_url, patron, player) as socket:
        await VISIBLE_CHANGES[change](player)

        event = await socket.receive_event()

    assert (event["type"], event["version"]) == ("playlistChanged", version + 1)


@pytest.mark.parametrize("change", INVISIBLE_CHANGES)
async def test_a_change_that_patrons_cannot_see_sends_no_event(player, change):
    version = await get_version(player)

    (await INVISIBLE_CHANGES[change](player)).raise_for_status()

    assert await get_version(player) == version


async def test_a_batch_that_extends_the_active_smart_playlist_sends_one_event(player):
    await put_smart_playlist(player, genres=["Soul"])
    version = await get_version(player)

    await player.upsert_tracks([build_track(f"n{number}") for number in range(600)])

    assert await get_version(player) == version + 1


async def test_renaming_the_active_playlist_reaches_patrons(socket_url, player, patron):
    async with subscribe_to_venue(socket_url, patron, player) as socket:
        await player.put_playlist("main", name="Late Set", trackIds=["t1", "t2", "t3"])

        event = await socket.receive_event()

    assert event["activePlaylist"] == {"id": "main", "name": "Late Set", "endsAt": None}


async def test_a_request_stays_queued_when_its_track_leaves_the_playlist(player, patron):
    await patron.queue_track(player, "t1")

    await player.put_playlist("main", trackIds=["t2"])

    assert await player.list_queued_track_ids() == ["t1"]
