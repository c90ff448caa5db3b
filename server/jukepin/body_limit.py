"""Limits the size of a request body while it is read."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from jukepin.errors import BodyTooLargeError

DEFAULT_BODY_LIMIT_BYTES = 64 * 1024
SCOPE_KEY = "jukepin.body_limit_bytes"


def set_body_limit(scope: Scope, limit_bytes: int) -> None:
    """Replace the default limit for one request. Call it before the body is read."""
    scope[SCOPE_KEY] = limit_bytes


class BodyLimitMiddleware:
    """Starlette's own middleware answers in plain text, and fixes its limit before routing."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            limit_bytes = scope.get(SCOPE_KEY, DEFAULT_BODY_LIMIT_BYTES)
            if size_bytes > limit_bytes:
                raise BodyTooLargeError(f"The request body exceeds {limit_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
