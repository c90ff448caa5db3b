"""Replays a fixed sequence of venue events with delivery faults, for testing a socket client.

The venue id in the URL selects the scenario, and each scenario runs once per server.
"""

import asyncio
import json
import re
from datetime import UTC, datetime
from http import HTTPStatus
from typing import Any, Literal
from uuid import NAMESPACE_OID, uuid5

from websockets.asyncio.server import Server, ServerConnection, broadcast, serve
from websockets.http11 import Request, Response

Json = dict[str, Any]
Delivery = Literal["send", "omit", "repeat", "drop", "mute"]

ROUTE_PATTERN = re.compile(r"/venues/(?P<scenario>[\w-]+)/(?P<resource>live|events)")
PING_INTERVAL_SEC = 10
OPERATIONS = [
    ("add", "Saltwater"),
    ("add", "Neon Orchard"),
    ("start", "Saltwater"),
    ("add", "Paper Moons"),
    ("start", "Neon Orchard"),
]
"""Produces versions 1 to 7, since a start is a `queue` event and a `nowPlaying` event."""

FAULTS: dict[str, dict[int, Delivery]] = {
    "in-order": {},
    "gap": {3: "omit", 4: "omit"},
    "lost-tail": {6: "omit", 7: "omit"},
    "duplicate": {4: "repeat"},
    "drop": {3: "drop"},
    "silence": {3: "mute"},
}
CLOSE_CODES = {"unauthorized": 4401, "not-checked-in": 4403}


def format_now() -> str:
    return datetime.now(UTC).isoformat()


def build_events() -> list[Json]:
    events: list[Json] = []
    for operation, title in OPERATIONS:
        item_id = str(uuid5(NAMESPACE_OID, title))
        track = {
            "id": title,
            "title": title,
            "artist": "Nina Okoye",
            "genre": "Soul",
            "durationSec": 200,
            "artworkUrl": None,
            "thumbnailUrl": None,
            "dominantColor": None,
        }
        if operation == "add":
            item = {"id": item_id, "track": track, "source": "patron"}
            added_items = [{"item": item, "beforeQueueItemId": None}]
            events.append({"type": "queue", "addedItems": added_items, "removedItemIds": []})
        else:
            now_playing = {"queueItemId": item_id, "track": track, "startedAt": format_now()}
            events.append({"type": "queue", "addedItems": [], "removedItemIds": [item_id]})
            events.append({"type": "nowPlaying", "nowPlaying": now_playing})
    return [event | {"version": version} for version, event in enumerate(events, start=1)]


def build_snapshot(events: list[Json]) -> Json:
    queue: list[Json] = []
    now_playing = None
    for event in events:
        if event["type"] == "nowPlaying":
            now_playing = event["nowPlaying"]
        else:
            queue = [item for item in queue if item["id"] not in event["removedItemIds"]]
            queue += [added["item"] for added in event["addedItems"]]
    return {
        "version": len(events),
        "serverTime": format_now(),
        "online": True,
        "mode": "free",
        "activePlaylist": {"id": "sunset-soul", "name": "Sunset Soul", "endsAt": None},
        "closesAt": None,
        "nowPlaying": now_playing,
        "queue": queue,
        "ownRequestIds": [],
    }


class Scenario:
    def __init__(self, faults: dict[int, Delivery], interval_sec: float) -> None:
        self._faults = faults
        self._interval_sec = interval_sec
        self._past_events: list[Json] = []
        self._sockets: set[ServerConnection] = set()
        self._snapshot_served = asyncio.Event()
        self._task: asyncio.Task[None] | None = None

    def get_snapshot(self) -> Json:
        self._snapshot_served.set()
        return build_snapshot(self._past_events)

    async def attach_socket(self, socket: ServerConnection) -> None:
        self._sockets.add(socket)
        self._send_ping()
        self._task = self._task or asyncio.create_task(self._replay_events())
        await socket.wait_closed()
        self._sockets.discard(socket)

    def stop(self) -> None:
        if self._task:
            self._task.cancel()

    async def _replay_events(self) -> None:
        # Starting earlier would let the client's first snapshot cover the fault.
        await self._snapshot_served.wait()
        for event in build_events():
            await asyncio.sleep(self._interval_sec)
            self._past_events.append(event)
            self._deliver_event(event)
        while True:
            self._send_ping()
            await asyncio.sleep(PING_INTERVAL_SEC)

    def _deliver_event(self, event: Json) -> None:
        match self._faults.get(event["version"], "send"):
            case "send":
                self._send(event)
            case "omit":
                pass
            case "repeat":
                for past_event in [*self._past_events[-1:], *self._past_events]:
                    self._send(past_event)
            case "drop":
                for socket in self._sockets:
                    socket.transport.abort()
                self._sockets.clear()
            case "mute":
                self._sockets.clear()

    def _send_ping(self) -> None:
        version = len(self._past_events)
        self._send({"type": "ping", "version": version, "online": True, "serverTime": format_now()})

    def _send(self, message: Json) -> None:
        broadcast(self._sockets, json.dumps(message))


class ReplayServer:
    def __init__(self, interval_sec: float) -> None:
        self._scenarios = {name: Scenario(faults, interval_sec) for name, faults in FAULTS.items()}

    async def start(self, port: int) -> Server:
        # Protocol pings are off so that the `silence` scenario sends nothing at all.
        return await serve(
            self._handle_socket,
            "127.0.0.1",
            port,
            process_request=self._handle_request,
            ping_interval=None,
        )

    def stop(self) -> None:
        for scenario in self._scenarios.values():
            scenario.stop()

    def _handle_request(self, socket: ServerConnection, request: Request) -> Response | None:
        route = ROUTE_PATTERN.fullmatch(request.path)
        if route is None or route["scenario"] not in FAULTS | CLOSE_CODES:
            names = ", ".join(FAULTS | CLOSE_CODES)
            message = f"Expected /venues/SCENARIO/live or /events, with SCENARIO one of: {names}\n"
            return socket.respond(HTTPStatus.NOT_FOUND, message)
        if route["resource"] == "events":
            return None

        scenario = self._scenarios.get(route["scenario"])
        snapshot = scenario.get_snapshot() if scenario else build_snapshot([])
        response = socket.respond(HTTPStatus.OK, json.dumps(snapshot))
        del response.headers["Content-Type"]
        response.headers["Content-Type"] = "application/json"
        return response

    async def _handle_socket(self, socket: ServerConnection) -> None:
        assert socket.request is not None
        name = socket.request.path.split("/")[2]
        if name in CLOSE_CODES:
            await socket.close(CLOSE_CODES[name])
        else:
            await self._scenarios[name].attach_socket(socket)
