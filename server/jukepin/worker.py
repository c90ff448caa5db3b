"""The Celery worker's tasks and Celery beat's schedule."""

from celery import Celery, signals

from jukepin.broker import create_celery_app
from jukepin.logs import configure_logging
from jukepin.resources import Services
from jukepin.settings import Settings

TASK_MODULES = [
    "jukepin.auth.tasks",
    "jukepin.checkins.tasks",
    "jukepin.credits.tasks",
    "jukepin.player.tasks",
]

INTERVAL_SEC_BY_TASK = {
    "auth.delete_expired": 600,
    "checkins.end_expired": 60,
    "credits.consume_purchases": 300,
    "credits.refund_voided_purchases": 3600,
    "player.expire_venues": 5,
}


def create_worker(settings: Settings, services: Services) -> Celery:
    worker = create_celery_app(settings)
    worker.conf.update(
        imports=["jukepin.models", *TASK_MODULES],
        # A run that waits longer than its interval is dropped, so an outage leaves no backlog.
        beat_schedule={
            name: {"task": name, "schedule": interval_sec, "options": {"expires": interval_sec}}
            for name, interval_sec in INTERVAL_SEC_BY_TASK.items()
        },
        jukepin_settings=settings,
        jukepin_services=services,
    )
    worker.set_default()
    signals.setup_logging.connect(lambda **_: configure_logging(settings.log_level), weak=False)
    return worker
