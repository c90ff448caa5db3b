"""Alembic's entry point. The database is the caller's `database_url` attribute or DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import jukepin.models  # noqa: F401
from jukepin.commands import exit_on_expected_error
from jukepin.database import Base, build_driver_url
from jukepin.settings import ConnectionSettings


def run_migrations(database_url: str) -> None:
    with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()


if database_url := context.config.attributes.get("database_url"):
    run_migrations(database_url)
else:
    with exit_on_expected_error():
        run_migrations(ConnectionSettings().database_url)
