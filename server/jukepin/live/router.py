from uuid import UUID

from fastapi import APIRouter, WebSocket

from jukepin.auth.dependencies import PatronDep
from jukepin.auth.sessions import authenticate_patron
from jukepin.checkins.errors import NotCheckedInError
from jukepin.checkins.service import require_check_in
from jukepin.errors import UnauthorizedError, describe_errors
from jukepin.live.schemas import LiveSnapshot, SocketEvent
from jukepin.live.snapshot import read_snapshot
from jukepin.live.sockets import serve_socket
from jukepin.live.subscribers import Subscriber
from jukepin.resources import Resources, ResourcesDep
from jukepin.venues.player_keys import authenticate_player

router = APIRouter(tags=["live"])


@router.get(
    "/venues/{venue_id}/live", responses=describe_errors(UnauthorizedError, NotCheckedInError)
)
async def get_live_snapshot(
    venue_id: UUID, caller: PatronDep, resources: ResourcesDep
) -> LiveSnapshot:
    async with resources.snapshot() as session:
        await require_check_in(session, caller.patron_id, venue_id)
        return await read_snapshot(session, venue_id, caller.patron_id)


@router.websocket("/venues/{venue_id}/events")
async def stream_patron_events(websocket: WebSocket, venue_id: UUID) -> None:
    async def authenticate(resources: Resources, token: str) -> Subscriber:
        return Subscriber(venue_id, await authenticate_patron(resources, token))

    await serve_socket(websocket, authenticate)


@router.websocket("/player/events")
async def stream_player_events(websocket: WebSocket) -> None:
    async def authenticate(resources: Resources, player_key: str) -> Subscriber:
        player = await authenticate_player(resources, player_key)
        return Subscriber(player.venue_id, player)

    await serve_socket(websocket, authenticate)


# OpenAPI has no WebSocket paths; a webhook is its way to describe a message that the server sends.
event_documentation = APIRouter()


@event_documentation.post("socketEvent")
def describe_socket_event(event: SocketEvent) -> None:
    """A text frame on the WebSockets `/venues/{venue_id}/events` and `/player/events`."""
