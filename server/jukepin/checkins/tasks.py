from celery import shared_task

from jukepin.checkins.service import end_expired_check_ins
from jukepin.jobs import run_transaction


@shared_task(name="checkins.end_expired")
def end_expired() -> None:
    run_transaction(end_expired_check_ins)
