import asyncio

from jukepin.live.handshakes import HandshakeQueue
from jukepin.priority import PriorityScheduler
from tests.support.sockets import open_socket
from tests.support.tasks import disable_priority_timeouts


async def test_waiting_venues_are_served_in_round_robin_order():
    queue = HandshakeQueue(PriorityScheduler())
    served_paths = []

    async def connect_socket(path):
        async with queue.run_handshake(path):
            served_paths.append(path)
            await asyncio.sleep(0)

    await asyncio.gather(*map(connect_socket, ["/a", "/a", "/a", "/b", "/b", "/c"]))

    assert served_paths == ["/a", "/b", "/c", "/a", "/b", "/a"]


async def test_closes_with_1013_when_the_handshake_waits_too_long(
    monkeypatch, resources, socket_url, player
):
    disable_priority_timeouts(monkeypatch)
    monkeypatch.setattr("jukepin.live.sockets.HANDSHAKE_TIMEOUT_SEC", 0.01)

    with resources.scheduler.run_normal_priority():
        async with open_socket(f"{socket_url}/player/events", player.headers) as socket:
            assert await socket.wait_for_close_code() == 1013
