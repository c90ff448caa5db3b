"""The life of one WebSocket, for patrons and players alike."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import ExitStack, suppress

from fastapi import WebSocket, WebSocketDisconnect
from sqlalchemy.exc import SQLAlchemyError

from jukepin.bearer import read_bearer_token
from jukepin.errors import UnauthorizedError
from jukepin.live.hub import EventHub
from jukepin.live.pings import ping_subscribers
from jukepin.live.subscribers import CloseCode, Subscriber
from jukepin.resources import Resources

Authenticator = Callable[[Resources, str], Awaitable[Subscriber]]


async def serve_socket(websocket: WebSocket, authenticate: Authenticator) -> None:
    hub: EventHub = websocket.app.state.hub
    # A close code reaches the client only after the handshake is accepted.
    await websocket.accept()
    with suppress(WebSocketDisconnect), ExitStack() as subscription:
        try:
            async with hub.handshake_limit:
                subscriber = await authenticate(hub.resources, read_bearer_token(websocket))
                # Subscribing before the version is read leaves no moment in which events are lost.
                subscription.enter_context(hub.subscribe(subscriber))
                await send_first_ping(hub.resources, subscriber)
        except UnauthorizedError:
            await websocket.close(CloseCode.UNAUTHORIZED)
            return
        except SQLAlchemyError:
            await websocket.close(CloseCode.TRY_AGAIN_LATER)
            return

        if subscriber.close_code is not None:
            await websocket.close(subscriber.close_code)
            return
        await relay_payloads(websocket, subscriber)


async def send_first_ping(resources: Resources, subscriber: Subscriber) -> None:
    async with resources.read() as session:
        await ping_subscribers(session, [subscriber])


async def relay_payloads(websocket: WebSocket, subscriber: Subscriber) -> None:
    """Send until either side closes. Clients have nothing to say, so their frames are dropped."""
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
