import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SEC = 10


class EventSocket:
    def __init__(self, connection):
        self.connection = connection

    async def receive_event(self, event_type=None):
        """Return the next event of `event_type`, or the next one that is not a ping."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_SEC):
            while True:
                event = json.loads(await self.connection.recv())
                if event["type"] == event_type or (event_type is None and event["type"] != "ping"):
                    return event

    async def wait_for_close_code(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SEC):
            await self.connection.wait_closed()
        return self.connection.close_code


@asynccontextmanager
async def open_socket(url, headers):
    async with connect(url, additional_headers=headers, proxy=None, max_queue=None) as connection:
        yield EventSocket(connection)


@asynccontextmanager
async def subscribe_to_venue(socket_url, patron, player):
    """Open a patron's socket and wait for its first ping, after which no event is missed."""
    url = f"{socket_url}/venues/{player.venue_id}/events"
    async with open_socket(url, patron.headers) as socket:
        await socket.receive_event("ping")
        yield socket
