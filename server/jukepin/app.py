"""Assembles the API from its routers."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from jukepin import health
from jukepin.accounts import router as accounts
from jukepin.artwork import router as artwork
from jukepin.auth import router as auth
from jukepin.body_limit import BodyLimitMiddleware
from jukepin.cache_control import DefaultCacheControlMiddleware
from jukepin.checkins import router as checkins
from jukepin.credits import router as credits
from jukepin.discovery import router as discovery
from jukepin.error_handlers import add_error_handlers
from jukepin.errors import (
    BodyTooLargeError,
    DatabaseUnavailableError,
    InvalidRequestError,
    MalformedBodyError,
    describe_errors,
)
from jukepin.library import router as library
from jukepin.live import router as live
from jukepin.live.hub import run_event_hub
from jukepin.logs import RequestLogMiddleware
from jukepin.pages import router as pages
from jukepin.places import router as places
from jukepin.player import library_router as player_library
from jukepin.player import queue_router as player_queue
from jukepin.player import venue_router as player_venue
from jukepin.priority import PriorityMiddleware
from jukepin.queue import router as queue
from jukepin.resources import Services, open_resources
from jukepin.settings import Settings

ROUTERS = [
    health.router,
    pages.router,
    auth.router,
    accounts.router,
    discovery.router,
    places.router,
    checkins.router,
    library.router,
    artwork.router,
    live.router,
    queue.router,
    player_venue.router,
    player_library.router,
    player_queue.router,
    credits.router,
]


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_resources(settings, services) as resources, run_event_hub(resources) as hub:
            app.state.resources = resources
            app.state.hub = hub
            yield

    app = FastAPI(
        title="Jukepin API",
        version="1.0.0",
        lifespan=manage_lifespan,
        # The interactive page loads scripts from a CDN; /openapi.json is enough.
        docs=None,
        webhooks=live.event_documentation,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_errors(
            MalformedBodyError, BodyTooLargeError, InvalidRequestError, DatabaseUnavailableError
        ),
    )
    app.add_middleware(PriorityMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    # A phone's HTTP stack would otherwise write responses to disk, where they outlive a logout.
    app.add_middleware(DefaultCacheControlMiddleware, directive="no-store")
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(live.SocketRoutingMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", DefaultCacheControlMiddleware(pages.static_files, directive="no-cache"))
    return app
