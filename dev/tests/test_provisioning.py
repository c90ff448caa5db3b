import socket

import psycopg
import pytest

from dev.backend import provisioning
from dev.backend.provisioning import ProvisioningError


@pytest.fixture
def closed_port():
    """A port that is reserved but does not listen, so connections to it are refused."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


def test_unreachable_postgresql_is_one_line_without_the_password(closed_port):
    with pytest.raises(ProvisioningError) as raised:
        provisioning.create_missing_database(f"postgresql://dj:s3cret@127.0.0.1:{closed_port}/x")

    assert raised.match(r"\APostgreSQL is unreachable; start it or set DATABASE_URL: .+\Z")
    assert "s3cret" not in str(raised.value)


def test_unreachable_redis_is_one_line_without_the_password(closed_port):
    with pytest.raises(ProvisioningError) as raised:
        provisioning.check_redis(f"redis://:s3cret@127.0.0.1:{closed_port}")

    assert raised.match(r"\ARedis is unreachable; start it or set REDIS_URL\. .+\Z")
    assert "s3cret" not in str(raised.value)


def test_refused_login_names_the_cause():
    message = (
        'connection failed: connection to server at "127.0.0.1", port 5432 failed: '
        'FATAL:  password authentication failed for user "dj"\nconnection to server failed'
    )

    assert provisioning.describe_connection_error(message) == (
        'PostgreSQL refused the login in DATABASE_URL: password authentication failed for user "dj"'
    )


def test_missing_privilege_names_createdb():
    with (
        pytest.raises(ProvisioningError, match=r"DATABASE_URL lacks a privilege.+CREATEDB"),
        provisioning.translate_database_errors(),
    ):
        raise psycopg.errors.InsufficientPrivilege


def test_url_without_a_database_name_is_refused():
    with pytest.raises(ProvisioningError, match="DATABASE_URL must be"):
        provisioning.create_missing_database("postgresql://127.0.0.1")
