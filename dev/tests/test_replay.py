import json
from contextlib import suppress

import pytest
from pydantic import TypeAdapter
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosedError

from dev.player.api import create_http_client
from dev.player.replay import ReplayServer, build_events, build_snapshot
from jukepin.live.schemas import LiveSnapshot, SocketEvent


@pytest.fixture
async def address():
    replay = ReplayServer(interval_sec=0)
    async with await replay.start(port=0) as server:
        yield f"127.0.0.1:{server.sockets[0].getsockname()[1]}"
        replay.stop()


async def receive_versions(address, scenario):
    """Return the versions of the events that precede the final ping or an aborted connection."""
    versions = []
    async with (
        connect(f"ws://{address}/venues/{scenario}/events", proxy=None) as socket,
        create_http_client(f"http://{address}") as client,
    ):
        await socket.recv()
        await client.get(f"/venues/{scenario}/live")
        with suppress(ConnectionClosedError):
            while (event := json.loads(await socket.recv()))["type"] != "ping":
                versions.append(event["version"])
    return versions


@pytest.mark.parametrize(
    ("scenario", "expected_versions"),
    [
        ("in-order", [1, 2, 3, 4, 5, 6, 7]),
        ("gap", [1, 2, 5, 6, 7]),
        ("lost-tail", [1, 2, 3, 4, 5]),
        ("duplicate", [1, 2, 3, 4, 1, 2, 3, 4, 5, 6, 7]),
        ("drop", [1, 2]),
    ],
)
async def test_delivers_the_versions_of_its_scenario(address, scenario, expected_versions):
    assert await receive_versions(address, scenario) == expected_versions


async def test_snapshot_includes_omitted_events(address):
    await receive_versions(address, "lost-tail")

    async with create_http_client(f"http://{address}") as client:
        snapshot = (await client.get("/venues/lost-tail/live")).json()

    assert snapshot["nowPlaying"]["track"]["title"] == "Neon Orchard"


def test_events_match_the_server_schema():
    assert len(TypeAdapter(list[SocketEvent]).validate_python(build_events())) == 7


def test_snapshot_matches_the_server_schema():
    assert LiveSnapshot.model_validate(build_snapshot(build_events())).version == 7
