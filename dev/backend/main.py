"""The development counterparts of `jukepin.main`."""

from celery import Celery
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.backend.stand_ins import SubprotocolTokenMiddleware, create_dev_services
from dev.settings import DevSettings
from jukepin.app import create_app
from jukepin.logs import configure_logging
from jukepin.settings import Settings
from jukepin.worker import create_worker


def create_dev_app() -> ASGIApp:
    settings = Settings()
    configure_logging(settings.log_level)
    app = create_app(settings, create_dev_services(settings))
    # CORS wraps the whole app so that a browser can also read a 500 response.
    return CORSMiddleware(
        SubprotocolTokenMiddleware(app),
        allow_origins=DevSettings().preview_origins,
        allow_methods=["*"],
        allow_headers=["Authorization", "Content-Type", "Idempotency-Key", "Priority"],
        expose_headers=["Retry-After"],
    )


def create_dev_worker() -> Celery:
    settings = Settings()
    return create_worker(settings, create_dev_services(settings))
