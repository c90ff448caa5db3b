from datetime import datetime

from celery import shared_task
from sqlalchemy.exc import OperationalError

from jukepin.auth.cleanup import delete_expired_records
from jukepin.auth.password_reset import SEND_RESET_CODE_TASK, send_reset_code
from jukepin.jobs import run_job
from jukepin.mail.sender import TransientMailError


# The delays of 5, 10, 20, 40, 80, 160 and 320 s all fall within the code's lifetime.
@shared_task(
    name=SEND_RESET_CODE_TASK,
    autoretry_for=(TransientMailError, OperationalError),
    retry_backoff=5,
    retry_jitter=False,
    max_retries=7,
)
def run_reset_code_delivery(email_digest: str, requested_at: datetime) -> None:
    run_job(lambda resources: send_reset_code(resources, email_digest, requested_at))


@shared_task(name="auth.delete_expired")
def run_expired_record_deletion() -> None:
    run_job(delete_expired_records)
