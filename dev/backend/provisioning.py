"""Checks PostgreSQL and Redis, and creates, migrates and drops the database."""

import re
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import psycopg
import redis
import sqlalchemy.exc
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from jukepin.migration import upgrade_database
from jukepin.settings import ConnectionSettings

CONNECT_TIMEOUT_SEC = 5
MAINTENANCE_DATABASE = "postgres"


class ProvisioningError(Exception):
    """The message is one line that names the cause and the variable, without the password."""


def check_redis(redis_url: str) -> None:
    try:
        with redis.Redis.from_url(
            redis_url,
            socket_connect_timeout=CONNECT_TIMEOUT_SEC,
            socket_timeout=CONNECT_TIMEOUT_SEC,
        ) as client:
            client.ping()
    except redis.AuthenticationError as error:
        raise ProvisioningError("Redis refused the login in REDIS_URL.") from error
    except redis.ResponseError as error:
        raise ProvisioningError(f"Redis refused a command; check REDIS_URL. {error}") from error
    except ValueError:
        raise ProvisioningError(
            "REDIS_URL must be redis://USER:PASSWORD@HOST:PORT, with PASSWORD percent-encoded."
        ) from None
    except redis.RedisError as error:
        raise ProvisioningError(
            f"Redis is unreachable; start it or set REDIS_URL. {error}"
        ) from error


def create_missing_database(database_url: str) -> None:
    name = get_database_name(database_url)
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SEC).close()
    except psycopg.Error:
        # Connection errors carry no SQLSTATE, so the catalog decides whether the database exists.
        with connect_to_maintenance_database(database_url) as connection:
            query = "SELECT FROM pg_database WHERE datname = %s"
            if connection.execute(query, [name]).rowcount == 0:
                statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
                connection.execute(statement.format(sql.Identifier(name)))


def migrate_database(database_url: str) -> None:
    with translate_database_errors():
        upgrade_database(database_url)


def drop_stored_data(settings: ConnectionSettings) -> None:
    """Drop the database, and delete the Redis keys that start with `redis_key_prefix`."""
    name = sql.Identifier(get_database_name(settings.database_url))
    with connect_to_maintenance_database(settings.database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
    with redis.Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}*"):
            client.delete(key)


def get_database_name(database_url: str) -> str:
    """Also refuses a malformed URL, since libpq's own errors would quote parts of the password."""
    with suppress(psycopg.ProgrammingError):
        parameters = conninfo_to_dict(database_url)
        has_valid_host = "@" not in str(parameters.get("host", ""))
        has_valid_port = str(parameters.get("port", 5432)).isdigit()
        if has_valid_host and has_valid_port and "dbname" in parameters:
            return str(parameters["dbname"])
    raise ProvisioningError(
        "DATABASE_URL must be postgresql://USER:PASSWORD@HOST:PORT/NAME, with PASSWORD "
        "percent-encoded."
    )


@contextmanager
def connect_to_maintenance_database(database_url: str) -> Iterator[psycopg.Connection]:
    with (
        translate_database_errors(),
        psycopg.connect(
            database_url,
            dbname=MAINTENANCE_DATABASE,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SEC,
        ) as connection,
    ):
        yield connection


@contextmanager
def translate_database_errors() -> Iterator[None]:
    try:
        yield
    except (psycopg.Error, sqlalchemy.exc.DBAPIError) as error:
        cause = error.orig if isinstance(error, sqlalchemy.exc.DBAPIError) else error
        if isinstance(cause, psycopg.errors.InsufficientPrivilege):
            raise ProvisioningError(
                "The role in DATABASE_URL lacks a privilege; give it CREATEDB or a database that "
                f"it owns: {cause.diag.message_primary}"
            ) from error
        if isinstance(cause, psycopg.OperationalError):
            raise ProvisioningError(describe_connection_error(str(cause))) from error
        raise


def describe_connection_error(message: str) -> str:
    first_line = message.splitlines()[0]
    if refusal := re.search(r"(?:FATAL|fe_sendauth):\s+(.+)", first_line):
        return f"PostgreSQL refused the login in DATABASE_URL: {refusal[1]}"
    return f"PostgreSQL is unreachable; start it or set DATABASE_URL: {first_line}"
