import gc
from urllib.parse import urlsplit

import psutil
import pytest

from jukepin.events import format_venue_topic
from jukepin.live.subscribers import Subscriber
from tests.support.sockets import subscribe_to_venue
from tests.support.waiting import wait_until

LARGE_PAYLOAD = "x" * 500_000


@pytest.fixture(autouse=True)
def shorten_write_timeout(monkeypatch):
    monkeypatch.setattr("jukepin.live.protocol.WRITE_TIMEOUT_SEC", 0.1)


def count_server_connections(socket_url):
    port = urlsplit(socket_url).port
    return sum(
        connection.laddr.port == port and connection.status != psutil.CONN_LISTEN
        for connection in psutil.Process().net_connections()
    )


def count_subscribers(player):
    gc.collect()
    subscribers = (item for item in gc.get_objects() if type(item) is Subscriber)
    return sum(str(subscriber.venue_id) == player.venue_id for subscriber in subscribers)


@pytest.fixture
async def stalled_socket(app, socket_url, player, patron):
    """A client that has stopped reading, and was sent more than any socket buffer holds."""
    async with subscribe_to_venue(socket_url, patron, player) as socket:
        assert (count_server_connections(socket_url), count_subscribers(player)) == (1, 1)
        socket.connection.transport.pause_reading()
        app.state.hub.dispatch_messages(
            [(format_venue_topic(player.venue_id), LARGE_PAYLOAD)] * 100
        )
        yield socket
        socket.connection.transport.abort()


async def test_disconnects_a_client_that_never_reads(socket_url, stalled_socket):
    await wait_until(lambda: count_server_connections(socket_url) == 0)


async def test_frees_the_buffer_of_a_client_that_never_reads(player, stalled_socket):
    await wait_until(lambda: count_subscribers(player) == 0)
