import asyncio

import pytest

from jukepin.player.presence import expire_silent_venues
from tests.support.drivers import read_error, read_json


async def is_online(player):
    return (await player.get_json("/player/venue"))["online"]


async def test_a_venue_is_online_within_120_s_of_a_heartbeat(clock, player):
    clock.shift(110)

    assert await is_online(player) is True


async def test_a_venue_is_offline_after_120_s_without_the_job(clock, player):
    clock.shift(121)

    assert await is_online(player) is False


@pytest.mark.parametrize("playlist_id", [None, "unknown"])
async def test_going_online_needs_a_known_playlist(factory, playlist_id):
    player = await factory.create_venue()

    response = await player.send_heartbeat(playlist_id=playlist_id)

    assert read_error(response) == (422, "unknown_playlist")


async def test_an_unchanged_heartbeat_publishes_no_event(player):
    version = (await player.get_json("/player/queue"))["version"]

    await player.send_heartbeat()

    assert (await player.get_json("/player/queue"))["version"] == version


@pytest.fixture(params=["player reports offline", "job finds a timeout", "heartbeat after a gap"])
def take_offline(request, clock, resources, player):
    async def run_trigger():
        if request.param == "player reports offline":
            await player.send_heartbeat(online=False)
            return
        clock.shift(121)
        if request.param == "job finds a timeout":
            await expire_silent_venues(resources)
        else:
            await player.send_heartbeat()

    return run_trigger


async def test_going_offline_ends_check_ins(patron, take_offline):
    await take_offline()

    me = await patron.get_json("/me")
    assert (me["checkIn"], me["lastCheckIn"]["endReason"]) == (None, "venue_offline")


async def test_going_offline_rejects_pending_requests(player, patron, take_offline):
    await patron.queue_track(player, "t1")

    await take_offline()

    [record] = await patron.list_requests()
    assert (record["status"], record["rejectReason"]) == ("rejected", "venue offline")


async def test_going_offline_clears_the_queue_and_now_playing(player, take_offline):
    await player.start_item(read_json(await player.add_item("t4"))["id"])
    await player.add_item("t5")

    await take_offline()

    snapshot = await player.get_json("/player/queue")
    assert (snapshot["nowPlaying"], snapshot["queue"]) == (None, [])


async def test_a_heartbeat_after_a_gap_brings_the_venue_back(clock, player):
    clock.shift(121)

    await player.send_heartbeat()

    assert await is_online(player) is True


async def test_the_job_leaves_an_online_venue_alone(resources, player, patron):
    await patron.queue_track(player, "t1")

    await expire_silent_venues(resources)

    assert await player.list_queued_track_ids() == ["t1"]


async def test_venues_with_patrons_in_common_go_offline_concurrently(factory):
    players = [await factory.create_online_venue() for _ in range(2)]
    for patron_index in range(10):
        patron = await factory.create_patron()
        for player in players if patron_index % 2 else reversed(players):
            await patron.check_in(player)
            await patron.queue_track(player, "t1")

    responses = await asyncio.gather(*(player.send_heartbeat(online=False) for player in players))

    assert [response.status_code for response in responses] == [200, 200]
