import asyncio

import pytest
from sqlalchemy import update

from jukepin.app import create_app
from jukepin.venues.administration import rotate_player_key
from jukepin.venues.models import Venue
from tests.support.drivers import read_json
from tests.support.server import serve_app
from tests.support.sockets import open_socket, subscribe_to_venue


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"socket_ping_interval_sec": 0.2})


@pytest.fixture
async def socket(socket_url, patron, player):
    async with subscribe_to_venue(socket_url, patron, player) as socket:
        yield socket


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_closes_with_4401_without_a_valid_token(socket_url, player, headers):
    async with open_socket(f"{socket_url}/venues/{player.venue_id}/events", headers) as socket:
        assert await socket.wait_for_close_code() == 4401


async def test_closes_with_4403_without_a_check_in(socket_url, factory, player):
    patron = await factory.create_patron()
    url = f"{socket_url}/venues/{player.venue_id}/events"

    async with open_socket(url, patron.headers) as socket:
        assert await socket.wait_for_close_code() == 4403


async def test_closes_with_4403_on_check_out(socket, patron):
    await patron.check_out()

    assert await socket.wait_for_close_code() == 4403


async def test_closes_with_4403_when_the_check_in_expires(clock, socket):
    clock.shift(4 * 3600)

    assert await socket.wait_for_close_code() == 4403


async def test_closes_with_4401_on_logout(socket, patron):
    await patron.request("POST", "/auth/logout")

    assert await socket.wait_for_close_code() == 4401


async def test_a_request_arrives_with_its_queue_position(socket, player, patron):
    venue_item = read_json(await player.add_item("t4"))
    await socket.receive_event("queue")

    item = read_json(await patron.queue_track(player, "t1"))

    [added_item] = (await socket.receive_event("queue"))["addedItems"]
    assert added_item["item"]["id"] == item["id"]
    assert added_item["beforeQueueItemId"] == venue_item["id"]


async def test_concurrent_requests_get_consecutive_versions(socket, factory, player, patron):
    patrons = [await factory.create_patron(checked_in_at=player) for _ in range(10)]
    version = (await patron.get_live(player))["version"]

    await asyncio.gather(*(other.queue_track(player, "t1") for other in patrons))

    versions = [(await socket.receive_event("queue"))["version"] for _ in patrons]
    assert sorted(versions) == list(range(version + 1, version + 11))


async def test_a_start_announces_now_playing(socket, player):
    item = read_json(await player.add_item("t4"))

    await player.start_item(item["id"])

    assert (await socket.receive_event("nowPlaying"))["nowPlaying"]["track"]["id"] == "t4"


async def test_the_requester_receives_the_rejection_reason(socket, player, patron):
    item = read_json(await patron.queue_track(player, "t1"))
    await socket.receive_event("requestUpdated")

    await player.reject_item(item["id"], "explicit lyrics")

    event = await socket.receive_event("requestUpdated")
    assert event["item"]["rejectReason"] == "explicit lyrics"


async def test_other_patrons_receive_only_the_queue_changes(socket, factory, player):
    requester = await factory.create_patron(checked_in_at=player)
    item = read_json(await requester.queue_track(player, "t1"))
    await player.reject_item(item["id"])
    await player.set_mode("paid")

    events = [await socket.receive_event() for _ in range(3)]

    assert [event["type"] for event in events] == ["queue", "queue", "modeChanged"]
    assert events[1]["removedItemIds"] == [item["id"]]


async def test_omits_other_venues_events(socket, factory, player):
    await (await factory.create_online_venue()).add_item("t1")
    await player.set_mode("paid")

    assert (await socket.receive_event())["type"] == "modeChanged"


async def test_a_playlist_switch_arrives(socket, player):
    await player.put_playlist("late", name="Late Disco", trackIds=["t5"])

    await player.send_heartbeat(playlist_id="late")

    assert (await socket.receive_event("playlistChanged"))["activePlaylist"]["name"] == "Late Disco"


async def test_a_ping_reveals_a_version_whose_event_was_lost(socket, resources):
    async with resources.transaction() as session:
        await session.execute(update(Venue).values(version=99))

    versions = [(await socket.receive_event("ping"))["version"] for _ in range(5)]

    assert versions[-1] == 99


async def test_events_reach_a_socket_on_another_worker(settings, services, player, patron):
    other_app = create_app(settings, services)
    async with (
        other_app.router.lifespan_context(other_app),
        serve_app(other_app) as address,
        subscribe_to_venue(f"ws://{address}", patron, player) as socket,
    ):
        await socket.receive_event("ping")
        await player.set_mode("paid")

        assert (await socket.receive_event())["mode"] == "paid"


async def test_the_player_receives_requests(socket_url, player, patron):
    async with open_socket(f"{socket_url}/player/events", player.headers) as socket:
        await socket.receive_event("ping")
        await patron.queue_track(player, "t1")

        assert (await socket.receive_event())["addedItems"][0]["item"]["source"] == "patron"


async def test_rotating_the_key_closes_the_players_socket(socket_url, resources, player):
    async with open_socket(f"{socket_url}/player/events", player.headers) as socket:
        await socket.receive_event("ping")
        async with resources.transaction() as session:
            await rotate_player_key(session, player.venue_id)

        assert await socket.wait_for_close_code() == 4401
