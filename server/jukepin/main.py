"""The production entry point: `app` for uvicorn and `worker` for Celery."""

from jukepin.app import create_app
from jukepin.credits.stores import create_receipt_verifiers
from jukepin.logs import configure_logging
from jukepin.resources import Services
from jukepin.settings import Settings
from jukepin.worker import create_worker

settings = Settings()
configure_logging(settings.log_level)

services = Services(receipt_verifiers=create_receipt_verifiers(settings))
app = create_app(settings, services)
worker = create_worker(settings, services)
