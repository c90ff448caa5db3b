"""The production entry point: `app` for uvicorn and `worker` for Celery."""

import gc

from jukepin.app import create_app
from jukepin.commands import exit_on_expected_error
from jukepin.credits.stores import create_receipt_verifiers
from jukepin.logs import configure_logging
from jukepin.resources import Services
from jukepin.settings import Settings
from jukepin.worker import create_worker

with exit_on_expected_error():
    settings = Settings()
    services = Services(receipt_verifiers=create_receipt_verifiers(settings))

configure_logging(settings.log_level)
app = create_app(settings, services)
worker = create_worker(settings, services)

# A collection stalls every request. Leave out the imported modules, and collect less often than
# once per 700 allocations, which a single event to a full venue exceeds.
gc.freeze()
gc.set_threshold(10_000)
