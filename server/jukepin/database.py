"""The declarative base and the engine."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from pydantic_core import from_json
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from jukepin.settings import ConnectionSettings

POOL_TIMEOUT_SEC = 5
SESSION_PARAMETERS = {
    "timezone": "UTC",
    # Releases the locks of an API host that has vanished during a transaction.
    "idle_in_transaction_session_timeout": "10s",
    # The default of 4 assumes a spinning disk, and sorts every match rather than read an index.
    "random_page_cost": 1.1,
    # With the default of 4 MB, sorting a playlist of 50,000 tracks spills to disk.
    "work_mem": "16MB",
    # Compiling a query takes longer than any request should.
    "jit": "off",
}
CONNECT_ARGUMENTS = {
    "connect_timeout": 2,
    "options": " ".join(f"-c {name}={value}" for name, value in SESSION_PARAMETERS.items()),
    # Without these, a query to a database host that has vanished waits for minutes.
    "keepalives_idle": 5,
    "keepalives_interval": 1,
    "tcp_user_timeout": 8_000,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(settings: ConnectionSettings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SEC,
        connect_args=CONNECT_ARGUMENTS,
        json_deserializer=from_json,
        # Parameters hold e-mail addresses, receipts and coordinates, which must not reach logs.
        hide_parameters=True,
    )
