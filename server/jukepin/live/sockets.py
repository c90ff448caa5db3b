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
            except SQLAlchemyError:
                await websocket.close(CloseCode.TRY_AGAIN_LATER)
                return

            try:
                await relay_payloads(websocket, subscriber)
            finally:
                hub.unsubscribe(subscriber)

    async def _open_subscription(self, hub: EventHub, websocket: WebSocket) -> Subscriber:
        """Subscribe the caller, and buffer the first ping or set the close code."""
        async with hub.handshake_limit:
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


async def relay_payloads(websocket: WebSocket, subscriber: Subscriber) -> None:
    """Send until either side closes. Clients have nothing to say, so their frames are dropped."""
    if subscriber.close_code is not None:
        # Events buffered during the access check must not reach a caller who failed it.
        await websocket.close(subscriber.close_code)
        return
    sender = asyncio.create_task(send_payloads(websocket, subscriber))
    try:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
    finally:
        sender.cancel()


async def send_payloads(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(message := await subscriber.pop_message(), str):
            await websocket.send_text(message)
        await websocket.close(message)
