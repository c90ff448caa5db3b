"""Delivers the events that any worker publishes to the sockets that this worker holds."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable, Collection
from contextlib import asynccontextmanager

import structlog
from pydantic_core import from_json
from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError

from jukepin.events import RECHECK_PAYLOAD, TopicMessage, format_channel_name
from jukepin.live.handshakes import HandshakeQueue
from jukepin.live.pings import ping_subscribers
from jukepin.live.subscribers import Subscriber
from jukepin.resources import Resources

REDIS_POLL_TIMEOUT_SEC = 10
RESTART_DELAY_SEC = 1

logger = structlog.get_logger()


class EventHub:
    def __init__(self, resources: Resources) -> None:
        self.resources = resources
        self.handshake_queue = HandshakeQueue(resources.scheduler)
        self._subscribers_by_topic: defaultdict[str, set[Subscriber]] = defaultdict(set)
        self._recheck_subscribers: set[Subscriber] = set()
        self._recheck_requested = asyncio.Event()

    def subscribe(self, subscriber: Subscriber) -> None:
        for topic in subscriber.topics:
            self._subscribers_by_topic[topic].add(subscriber)

    def unsubscribe(self, subscriber: Subscriber) -> None:
        for topic in subscriber.topics:
            self._subscribers_by_topic[topic].discard(subscriber)
            if not self._subscribers_by_topic[topic]:
                del self._subscribers_by_topic[topic]

    def dispatch_messages(self, messages: list[TopicMessage]) -> None:
        for topic, payload in messages:
            subscribers = self._subscribers_by_topic.get(topic, ())
            if payload == RECHECK_PAYLOAD:
                self._request_recheck(subscribers)
            else:
                for subscriber in subscribers:
                    subscriber.push_payload(payload)

    def _dispatch_batch(self, batch_json: bytes) -> None:
        try:
            self.dispatch_messages(from_json(batch_json))
        except (TypeError, ValueError):
            logger.exception("event_batch_malformed")

    def _request_recheck(self, subscribers: Collection[Subscriber]) -> None:
        if subscribers:
            self._recheck_subscribers.update(subscribers)
            self._recheck_requested.set()

    async def forward_events(self) -> None:
        """Events published while Redis is unreachable are lost; the next ping reveals the gap."""
        while True:
            try:
                async with self.resources.redis.pubsub(ignore_subscribe_messages=True) as pubsub:
                    await pubsub.subscribe(format_channel_name(self.resources.settings))
                    while True:
                        if message := await pubsub.get_message(timeout=REDIS_POLL_TIMEOUT_SEC):
                            self._dispatch_batch(message["data"])
            except RedisError as error:
                logger.warning("event_subscription_failed", error=str(error))
                await asyncio.sleep(RESTART_DELAY_SEC)

    async def schedule_pings(self) -> None:
        while True:
            await asyncio.sleep(self.resources.settings.socket_ping_interval_sec)
            for subscribers in self._subscribers_by_topic.values():
                self._request_recheck(subscribers)

    async def send_pings(self) -> None:
        while True:
            await self._recheck_requested.wait()
            self._recheck_requested.clear()
            subscribers = list(self._recheck_subscribers)
            self._recheck_subscribers.clear()
            try:
                # The plan that suits a handshake's single socket can be quadratic in thousands.
                async with self.resources.read_unprepared() as session:
                    await ping_subscribers(session, subscribers)
            except SQLAlchemyError as error:
                logger.warning("socket_ping_failed", error=str(error))


async def supervise_loop(run_loop: Callable[[], Awaitable[None]]) -> None:
    """Restart `run_loop` after any exception; nothing else awaits it before shutdown."""
    while True:
        try:
            await run_loop()
        except Exception:
            logger.exception("event_hub_loop_failed", loop=run_loop.__name__)
            await asyncio.sleep(RESTART_DELAY_SEC)


@asynccontextmanager
async def run_event_hub(resources: Resources) -> AsyncIterator[EventHub]:
    hub = EventHub(resources)
    loops = (hub.forward_events, hub.schedule_pings, hub.send_pings)
    tasks = [asyncio.create_task(supervise_loop(run_loop)) for run_loop in loops]
    try:
        yield hub
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
