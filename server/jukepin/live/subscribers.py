"""An open socket, as the hub sees it."""

import asyncio
from enum import IntEnum
from uuid import UUID

from jukepin.auth.sessions import PatronIdentity
from jukepin.events import format_patron_topic, format_venue_topic
from jukepin.venues.player_keys import PlayerIdentity

SEND_BUFFER_LIMIT = 256


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    NOT_CHECKED_IN = 4403


class Subscriber:
    """Buffers payloads for one socket, so that a slow client never delays the others."""

    def __init__(self, venue_id: UUID, identity: PatronIdentity | PlayerIdentity) -> None:
        self.venue_id = venue_id
        self.identity = identity
        self.close_code: CloseCode | None = None
        # An asyncio.Queue would add 3 KB to each socket, and time to each delivery.
        self._payloads: list[str] = []
        self._changed: asyncio.Future[None] | None = None

    @property
    def topics(self) -> list[str]:
        topics = [format_venue_topic(self.venue_id)]
        if isinstance(self.identity, PatronIdentity):
            topics.append(format_patron_topic(self.identity.patron_id))
        return topics

    def push_payload(self, payload: str) -> None:
        if self.close_code is not None:
            return
        if len(self._payloads) >= SEND_BUFFER_LIMIT:
            self._payloads.clear()
            self.request_close(CloseCode.TRY_AGAIN_LATER)
            return
        self._payloads.append(payload)
        self._wake_sender()

    def request_close(self, close_code: CloseCode) -> None:
        """Close the socket once the buffered payloads are sent."""
        self.close_code = self.close_code or close_code
        self._wake_sender()

    async def pop_message(self) -> str | CloseCode:
        """Wait for the next payload or, after the last one, for the close code."""
        while not self._payloads:
            if self.close_code is not None:
                return self.close_code
            self._changed = asyncio.Future()
            await self._changed
        return self._payloads.pop(0)

    def _wake_sender(self) -> None:
        if self._changed is not None and not self._changed.done():
            self._changed.set_result(None)
