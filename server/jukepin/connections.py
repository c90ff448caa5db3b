"""The PostgreSQL and Redis connections of one process, and the transaction scope of a use case."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import cast

import kombu.exceptions
import psycopg
import structlog
from pydantic_core import to_json
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from jukepin.broker import create_task_sender
from jukepin.database import create_engine
from jukepin.events import PendingEffects, format_channel_name, get_pending_effects
from jukepin.settings import ConnectionSettings

logger = structlog.get_logger()


class Connections:
    def __init__(self, settings: ConnectionSettings) -> None:
        self.settings = settings
        self.engine = create_engine(settings)
        self.redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=settings.redis_timeout_sec,
            socket_connect_timeout=settings.redis_timeout_sec,
            # One retry replaces a pooled connection that a Redis restart has closed.
            retry=Retry(NoBackoff(), retries=1, supported_errors=(RedisConnectionError,)),
        )
        self._task_sender = create_task_sender(settings)
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self._snapshot_engine = self.engine.execution_options(isolation_level="REPEATABLE READ")

    def read(self) -> AsyncSession:
        """Open a session for independent reads, without the round trips of a transaction."""
        return self._create_session(bind=self._autocommit_engine)

    @asynccontextmanager
    async def read_unprepared(self) -> AsyncIterator[AsyncSession]:
        """Open a read session in which PostgreSQL plans each statement for its own values.

        A prepared statement can settle on one plan, and the index that suits a rare word is
        hundreds of times slower for a frequent one.
        """
        async with self.read() as session:
            pooled_connection = await (await session.connection()).get_raw_connection()
            connection = cast(psycopg.AsyncConnection, pooled_connection.driver_connection)
            prepare_threshold, connection.prepare_threshold = connection.prepare_threshold, None
            try:
                yield session
            finally:
                connection.prepare_threshold = prepare_threshold

    def snapshot(self) -> AsyncSession:
        """Open a session in which all reads see the same committed state."""
        return self._create_session(bind=self._snapshot_engine)

    @asynccontextmanager
    async def transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit on exit, then send the events and tasks that the session collected."""
        async with self._create_session() as session:
            yield session
            await session.commit()
        await self._send_effects(get_pending_effects(session))

    async def close(self) -> None:
        await self.redis.aclose()
        await self.engine.dispose()
        self._task_sender.close()

    async def _send_effects(self, effects: PendingEffects) -> None:
        # The transaction is committed, so a failure here must not fail the request.
        try:
            if effects.messages:
                channel_name = format_channel_name(self.settings)
                await self.redis.publish(channel_name, to_json(effects.messages))
        except RedisError as error:
            logger.warning("event_publish_failed", error=str(error))

        for name, arguments in effects.tasks:
            try:
                await asyncio.to_thread(
                    self._task_sender.send_task, name, kwargs=arguments, kwargsrepr="<hidden>"
                )
            except (RedisError, kombu.exceptions.OperationalError) as error:
                logger.error("task_send_failed", task=name, error=str(error))
