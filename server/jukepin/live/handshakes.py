"""The order in which a worker checks its new sockets."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from weakref import WeakValueDictionary

from jukepin.priority import PriorityScheduler


class HandshakeQueue:
    """Runs one handshake at a time, at low priority, and serves venues in round-robin order.

    A phone refetches after its first ping, and later handshakes wait behind those refetches. So a
    wave of reconnections waits here, where it costs nothing, and not in the database's pool.
    """

    def __init__(self, scheduler: PriorityScheduler) -> None:
        self._scheduler = scheduler
        self._lock = asyncio.Lock()
        self._locks_by_path: WeakValueDictionary[str, asyncio.Lock] = WeakValueDictionary()

    @asynccontextmanager
    async def run_handshake(self, path: str) -> AsyncIterator[None]:
        # Only the first socket of each path, and so of each venue, waits for the shared lock.
        path_lock = self._locks_by_path.setdefault(path, asyncio.Lock())
        async with path_lock, self._lock, self._scheduler.run_low_priority():
            yield
