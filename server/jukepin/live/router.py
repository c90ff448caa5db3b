from uuid import UUID

from fastapi import APIRouter, WebSocket
from starlette.routing import Router, WebSocketRoute
from starlette.types import ASGIApp, Receive, Scope, Send

from jukepin.auth.dependencies import PatronDep
from jukepin.auth.sessions import authenticate_patron
from jukepin.bearer import read_bearer_token
from jukepin.checkins.errors import NotCheckedInError
from jukepin.errors import UnauthorizedError, describe_errors
from jukepin.live.schemas import LiveSnapshot, SocketEvent
from jukepin.live.snapshot import read_patron_snapshot
from jukepin.live.sockets import SocketEndpoint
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
    async with resources.read() as session:
        return await read_patron_snapshot(session, venue_id, caller.patron_id)


async def authenticate_patron_socket(resources: Resources, websocket: WebSocket) -> Subscriber:
    patron = await authenticate_patron(resources, read_bearer_token(websocket))
    return Subscriber(websocket.path_params["venue_id"], patron)


async def authenticate_player_socket(resources: Resources, websocket: WebSocket) -> Subscriber:
    player = await authenticate_player(resources, read_bearer_token(websocket))
    return Subscriber(player.venue_id, player)


socket_router = Router(
    [
        WebSocketRoute(
            "/venues/{venue_id:uuid}/events", SocketEndpoint(authenticate_patron_socket)
        ),
        WebSocketRoute("/player/events", SocketEndpoint(authenticate_player_socket)),
    ]
)


class SocketRoutingMiddleware:
    """Routes sockets past the HTTP middleware and FastAPI's dependency resolution.

    Each layer that a socket passes through stays in memory for as long as the socket is open.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = socket_router if scope["type"] == "websocket" else self.app
        await app(scope, receive, send)


# OpenAPI has no WebSocket paths; a webhook is its way to describe a message that the server sends.
event_documentation = APIRouter()


@event_documentation.post("socketEvent")
def describe_socket_event(event: SocketEvent) -> None:
    """A text frame on the WebSockets `/venues/{venue_id}/events` and `/player/events`."""
