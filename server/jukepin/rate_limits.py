"""Fixed-window rate limits, counted in Redis so that all API workers share them."""

import math
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

import limits
import structlog
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError
from redis.asyncio import Redis

from jukepin.clock import get_now
from jukepin.errors import ApiError
from jukepin.settings import Settings

logger = structlog.get_logger()


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_sec: float, message: str | None = None) -> None:
        wait_sec = max(1, math.ceil(retry_after_sec))
        wait_text = "a minute" if wait_sec <= 60 else f"{math.ceil(wait_sec / 60)} minutes"
        super().__init__(
            message or f"Too many attempts. Try again in {wait_text}.",
            details={"retryAfterSec": wait_sec},
            headers={"Retry-After": str(wait_sec)},
        )


@dataclass(frozen=True)
class Quota:
    """The counter `key`, limited to a `rate` such as "10 per 15 minutes"."""

    key: str
    rate: str
    has_memory_fallback: bool = True
    """Whether each API worker counts by itself while Redis is down, or nothing is enforced."""

    @property
    def limit(self) -> limits.RateLimitItem:
        return limits.parse(self.rate)


class RateLimiter:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        redis_storage = RedisStorage(
            # The pool holds the address. `limits` would refuse a REDIS_URL that has no port.
            "async+redis://",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}rate-limit",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._redis_limiter = FixedWindowRateLimiter(redis_storage)
        self._memory_limiter = FixedWindowRateLimiter(MemoryStorage())

    async def consume_quota(self, quota: Quota) -> None:
        """Count one use, and raise RateLimitedError if it exceeds the quota."""

        async def consume(limiter: FixedWindowRateLimiter) -> None:
            if not await limiter.hit(quota.limit, quota.key):
                raise await build_rate_limited_error(limiter, quota)

        await self._run_with_fallback(quota, consume)

    async def check_quota(self, quota: Quota) -> None:
        """Raise RateLimitedError if the quota is used up, without counting a use."""

        async def check(limiter: FixedWindowRateLimiter) -> None:
            if not await limiter.test(quota.limit, quota.key):
                raise await build_rate_limited_error(limiter, quota)

        await self._run_with_fallback(quota, check)

    async def reset_quota(self, quota: Quota) -> None:
        await self._run_with_fallback(quota, lambda limiter: limiter.clear(quota.limit, quota.key))

    async def _run_with_fallback(
        self, quota: Quota, operation: Callable[[FixedWindowRateLimiter], Awaitable[None]]
    ) -> None:
        try:
            await operation(self._redis_limiter)
        except RedisError as error:
            logger.warning("rate_limit_storage_failed", error=str(error))
            if quota.has_memory_fallback:
                await operation(self._memory_limiter)


async def build_rate_limited_error(
    limiter: FixedWindowRateLimiter, quota: Quota
) -> RateLimitedError:
    window = await limiter.get_window_stats(quota.limit, quota.key)
    return RateLimitedError(window.reset_time - get_now().timestamp())
