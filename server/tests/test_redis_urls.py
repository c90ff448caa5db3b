import ssl

import pytest

from jukepin.broker import create_celery_app
from jukepin.resources import Services, open_resources


@pytest.mark.parametrize("redis_url", ["redis://127.0.0.1", "rediss://:secret@127.0.0.1/2"])
async def test_the_port_defaults_to_6379(settings, redis_url):
    settings.redis_url = redis_url

    async with open_resources(settings, Services()) as resources:
        assert resources.redis.connection_pool.make_connection().port == 6379


def test_celery_verifies_the_certificate_of_a_tls_broker(settings):
    settings.redis_url = "rediss://127.0.0.1:6379"

    connection = create_celery_app(settings).connection_for_write()

    assert connection.ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED}


def test_celery_takes_a_private_certificate_authority_from_the_url(settings):
    settings.redis_url = "rediss://127.0.0.1:6379?ssl_ca_certs=/etc/redis/ca.pem"

    connection = create_celery_app(settings).connection_for_write()

    assert connection.ssl["ssl_ca_certs"] == "/etc/redis/ca.pem"
