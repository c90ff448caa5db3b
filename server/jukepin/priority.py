"""Runs deferrable work between the requests that someone is waiting for.

An event loop shares its time equally among its tasks. Without priorities, the handshakes and
refetches of 1,000 reconnecting phones would slow every other request on the worker.
"""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import ExitStack, asynccontextmanager, contextmanager, suppress

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

# RFC 9218's lowest urgency, in the `Priority` header.
LOW_PRIORITY_PARAMETER = "u=7"
# One can use the CPU while the other waits for the database.
LOW_PRIORITY_SLOT_COUNT = 2
# Low-priority work that has waited this long starts without a slot.
MAX_DELAY_SEC = 2
# On a worker that is never idle, low-priority work waits this long once per grace period.
MAX_YIELD_SEC = 0.05
GRACE_PERIOD_SEC = 0.2
# Work that takes longer is waiting for something else, such as an upload, and holds nothing up.
MAX_HOLD_SEC = 0.05


class PriorityScheduler:
    def __init__(self) -> None:
        self._low_priority_slots = asyncio.Semaphore(LOW_PRIORITY_SLOT_COUNT)
        self._normal_count = 0
        self._no_normal_work = asyncio.Event()
        self._no_normal_work.set()
        self._grace_end_time = 0.0

    @contextmanager
    def run_normal_priority(self) -> Iterator[None]:
        """Run the block at once, and make low-priority work wait for it."""
        self._normal_count += 1
        self._no_normal_work.clear()
        with ExitStack() as stack:
            stack.callback(self._end_normal_work)
            limit_hold_time(stack)
            yield

    @asynccontextmanager
    async def run_low_priority(self) -> AsyncIterator[None]:
        """Run the block once it has a slot and no normal work is running. It never refuses."""
        with ExitStack() as stack:
            with suppress(TimeoutError):
                async with asyncio.timeout(MAX_DELAY_SEC):
                    await self._low_priority_slots.acquire()
                    stack.callback(self._low_priority_slots.release)
                    await self._yield_to_normal_work()
            limit_hold_time(stack)
            yield

    async def _yield_to_normal_work(self) -> None:
        loop = asyncio.get_running_loop()
        if loop.time() < self._grace_end_time:
            return
        try:
            async with asyncio.timeout(MAX_YIELD_SEC):
                await self._no_normal_work.wait()
        except TimeoutError:
            self._grace_end_time = loop.time() + GRACE_PERIOD_SEC

    def _end_normal_work(self) -> None:
        self._normal_count -= 1
        if self._normal_count == 0:
            self._no_normal_work.set()


def limit_hold_time(stack: ExitStack) -> None:
    """Run the callbacks of `stack` after MAX_HOLD_SEC, unless its block has ended by then."""
    timer = asyncio.get_running_loop().call_later(MAX_HOLD_SEC, stack.close)
    stack.callback(timer.cancel)


class PriorityMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        scheduler: PriorityScheduler = scope["app"].state.resources.scheduler
        if LOW_PRIORITY_PARAMETER in Headers(scope=scope).get("priority", ""):
            async with scheduler.run_low_priority():
                await self.app(scope, receive, send)
        else:
            with scheduler.run_normal_priority():
                await self.app(scope, receive, send)
