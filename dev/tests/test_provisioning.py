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


@pytest.mark.parametrize(
    "database_url",
    [
        "postgresql://127.0.0.1",
        "postgresql://dj:50%off@127.0.0.1/x",
        "postgresql://dj:p@ss@127.0.0.1/x",
        "postgresql://dj:ac/dc@127.0.0.1/x",
    ],
)
def test_malformed_database_url_is_refused(database_url):
    with pytest.raises(ProvisioningError, match="DATABASE_URL must be"):
        provisioning.get_database_name(database_url)
