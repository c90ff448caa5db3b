"""What a route or a job works with: connections, settings and external services."""

import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import TYPE_CHECKING, Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from jukepin.connections import Connections
from jukepin.passwords import PasswordHasher
from jukepin.priority import PriorityScheduler
from jukepin.rate_limits import RateLimiter
from jukepin.settings import Settings

if TYPE_CHECKING:
    from jukepin.credits.receipts import ReceiptVerifier


@dataclass(frozen=True)
class Services:
    """External services, passed in by the entry point."""

    receipt_verifiers: Mapping[str, "ReceiptVerifier"] = field(default_factory=dict)


class Resources(Connections):
    settings: Settings

    def __init__(self, settings: Settings, services: Services) -> None:
        super().__init__(settings)
        self.services = services
        self.rate_limiter = RateLimiter(settings, self.redis)
        self.password_hasher = PasswordHasher(settings)
        self.scheduler = PriorityScheduler()
        # Leaves most of the connection pool to patrons, however many players are syncing.
        self.library_write_semaphore = asyncio.Semaphore(max(1, settings.database_pool_size // 5))


@asynccontextmanager
async def open_resources(settings: Settings, services: Services) -> AsyncIterator[Resources]:
    resources = Resources(settings, services)
    try:
        yield resources
    finally:
        await resources.close()


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]
