"""The life of one WebSocket, for patrons and players alike."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from sqlalchemy.exc import SQLAlchemyError
from starlette.types import Receive, Scope, Send

from jukepin.errors import UnauthorizedError
from jukepin.live.hub import EventHub
from jukepin.live.pings import ping_subscribers
from jukepin.live.subscribers import CloseCode, Subscriber
from jukepin.resources import Resources

# Below the 25 s after which a client abandons a silent socket, so none is admitted in vain.
HANDSHAKE_TIMEOUT_SEC = 20

Authenticator = Callable[[Resources, WebSocket], Awaitable[Subscriber]]


class SocketEndpoint:
    """An ASGI application that streams events to the callers whom `authenticate` admits."""

    def __init__(self, authenticate: Authenticator) -> None:
        self.authenticate = authenticate

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        websocket = WebSocket(scope, receive, send)
        hub: EventHub = websocket.app.state.hub
        # A close code reaches the client only after the handshake is accepted.
        await websocket.accept()
        with suppress(WebSocketDisconnect):
            try:
                subscriber = await self._open_subscription(hub, websocket)
            except UnauthorizedError:
                await websocket.close(CloseCode.UNAUTHORIZED)
                return
            except (SQLAlchemyError, TimeoutError):
                await websocket.close(CloseCode.TRY_AGAIN_LATER)
                return

            try:
                await relay_payloads(websocket, send, subscriber)
            finally:
                hub.unsubscribe(subscriber)

    async def _open_subscription(self, hub: EventHub, websocket: WebSocket) -> Subscriber:
        """Subscribe the caller, and buffer the first ping or set the close code."""
        async with (
            asyncio.timeout(HANDSHAKE_TIMEOUT_SEC),
            hub.handshake_queue.run_handshake(websocket.scope["path"]),
        ):
            subscriber = await self.authenticate(hub.resources, websocket)
            # Subscribing before the version is read leaves no moment in which events are lost.
            hub.subscribe(subscriber)
            try:
                async with hub.resources.read() as session:
                    await ping_subscribers(session, [subscriber])
            except BaseException:
                hub.unsubscribe(subscriber)
                raise
        return subscriber


async def relay_payloads(websocket: WebSocket, send: Send, subscriber: Subscriber) -> None:
    """Send until either side closes. Clients have nothing to say, so their frames are dropped."""
    if subscriber.close_code is not None:
        # Events buffered during the access check must not reach a caller who failed it.
        await websocket.close(subscriber.close_code)
        return
    sender = asyncio.create_task(send_payloads(send, subscriber))
    try:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
    finally:
        sender.cancel()


async def send_payloads(send: Send, subscriber: Subscriber) -> None:
    """Use ASGI's `send`: Starlette's wrapper adds a tenth to the time of a large delivery."""
    # ASGI specifies OSError for a send to a closed connection.
    with suppress(OSError):
        while isinstance(message := await subscriber.pop_message(), str):
            await send({"type": "websocket.send", "text": message})
        await send({"type": "websocket.close", "code": message})
