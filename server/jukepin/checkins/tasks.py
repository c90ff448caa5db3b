from celery import shared_task

from jukepin.checkins.service import end_expired_check_ins
from jukepin.jobs import run_job
from jukepin.resources import Resources


@shared_task(name="checkins.end_expired")
def end_expired() -> None:
    async def run_transaction(resources: Resources) -> None:
        async with resources.transaction() as session:
            await end_expired_check_ins(session)

    run_job(run_transaction)
