"""Disconnects a client that has stopped reading, which an ASGI application cannot do.

uvicorn closes a connection only after flushing it, so such a client would keep its socket and its
buffers for as long as it liked.
"""

import asyncio
from typing import cast

from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol

WRITE_TIMEOUT_SEC = 10


class WriteTimeoutProtocol(WebSocketsSansIOProtocol):
    """Aborts the connection when the kernel has accepted no data for WRITE_TIMEOUT_SEC."""

    _abort_timer: asyncio.TimerHandle | None = None

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        super().connection_made(transport)
        # With the default limit, up to 64 KB could wait without a call to `pause_writing`.
        cast(asyncio.Transport, transport).set_write_buffer_limits(high=0)

    def pause_writing(self) -> None:
        super().pause_writing()
        self._abort_timer = self.loop.call_later(WRITE_TIMEOUT_SEC, self.transport.abort)

    def resume_writing(self) -> None:
        super().resume_writing()
        if self._abort_timer:
            self._abort_timer.cancel()
