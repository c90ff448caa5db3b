import secrets
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url

from jukepin.migration import upgrade_database
from tests.support.addresses import DATABASE_URL


def format_database_url(name):
    """Return the URL of database `name` on the server that DATABASE_URL names."""
    return make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    name = f"jukepin_test_{secrets.token_hex(6)}"
    with psycopg.connect(format_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        upgrade_database(format_database_url(name))
        yield format_database_url(name)
    finally:
        with psycopg.connect(format_database_url("postgres"), autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
