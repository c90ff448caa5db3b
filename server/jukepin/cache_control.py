"""The `Cache-Control` of responses that set none."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class DefaultCacheControlMiddleware:
    def __init__(self, app: ASGIApp, directive: str) -> None:
        self.app = app
        self.directive = directive

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        async def send_with_directive(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", self.directive)
            await send(message)

        await self.app(scope, receive, send_with_directive)
