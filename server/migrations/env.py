"""Alembic's entry point. The database is the caller's `database_url` attribute or DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import jukepin.models  # noqa: F401
from jukepin.database import Base, build_driver_url
from jukepin.settings import ConnectionSettings

database_url = context.config.attributes.get("database_url") or ConnectionSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
