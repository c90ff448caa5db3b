import asyncio
import inspect

WAIT_TIMEOUT_SEC = 60


async def wait_until(condition):
    """Poll `condition`, a function or a coroutine function, until it returns a true value."""
    async with asyncio.timeout(WAIT_TIMEOUT_SEC):
        while True:
            result = condition()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(0.05)
