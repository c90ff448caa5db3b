"""Makes the order of asyncio tasks independent of the machine's speed."""

import asyncio

LOOP_ITERATION_COUNT = 100


async def run_ready_tasks():
    """Let every task run until it waits for I/O, a timer or another task."""
    for _ in range(LOOP_ITERATION_COUNT):
        await asyncio.sleep(0)


def disable_priority_timeouts(monkeypatch):
    for name in ("MAX_DELAY_SEC", "MAX_YIELD_SEC", "MAX_HOLD_SEC", "GRACE_PERIOD_SEC"):
        monkeypatch.setattr(f"jukepin.priority.{name}", 3600)
