"""The Celery application, configured once for the processes that send and run tasks."""

import ssl

from celery import Celery

from jukepin.settings import ConnectionSettings


def create_celery_app(settings: ConnectionSettings) -> Celery:
    celery_app = Celery("jukepin", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_ignore_result=True,
        worker_enable_remote_control=False,
    )
    if settings.redis_url.startswith("rediss://"):
        # Celery's default accepts any certificate. `ssl_*` parameters in the URL take precedence.
        celery_app.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    return celery_app


def create_task_sender(settings: ConnectionSettings) -> Celery:
    """Create a Celery application that fails fast, since a request waits for it."""
    celery_app = create_celery_app(settings)
    celery_app.conf.task_publish_retry = False
    celery_app.conf.broker_transport_options |= {
        "max_retries": 0,
        "socket_connect_timeout": settings.redis_timeout_sec,
        "socket_timeout": settings.redis_timeout_sec,
    }
    return celery_app
