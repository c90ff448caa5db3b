from celery import shared_task

from jukepin.jobs import run_job
from jukepin.player.presence import expire_silent_venues


@shared_task(name="player.expire_venues")
def expire_venues() -> None:
    run_job(expire_silent_venues)
