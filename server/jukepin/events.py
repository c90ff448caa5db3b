"""Events and tasks that a transaction collects, to be sent after it commits."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.schemas import ApiModel
from jukepin.settings import ConnectionSettings

RECHECK_PAYLOAD = "recheck"

TopicMessage = tuple[str, str]
"""A topic and its payload: a serialized event or RECHECK_PAYLOAD."""


class VenueEvent(ApiModel):
    version: int


@dataclass
class PendingEffects:
    messages: list[TopicMessage] = field(default_factory=list)
    tasks: list[tuple[str, dict[str, Any]]] = field(default_factory=list)


def get_pending_effects(session: AsyncSession) -> PendingEffects:
    effects: PendingEffects = session.info.setdefault("effects", PendingEffects())
    return effects


def format_channel_name(settings: ConnectionSettings) -> str:
    return f"{settings.redis_key_prefix}events"


def format_venue_topic(venue_id: UUID) -> str:
    return f"venue:{venue_id}"


def format_patron_topic(patron_id: UUID) -> str:
    return f"patron:{patron_id}"


def publish_event(session: AsyncSession, topic: str, event: ApiModel) -> None:
    get_pending_effects(session).messages.append((topic, event.model_dump_json()))


def publish_patron_event(session: AsyncSession, patron_id: UUID, event: ApiModel) -> None:
    publish_event(session, format_patron_topic(patron_id), event)


def request_socket_recheck(session: AsyncSession, topic: str) -> None:
    """Make every API worker close those sockets of `topic` that have lost their access."""
    get_pending_effects(session).messages.append((topic, RECHECK_PAYLOAD))


def enqueue_task(session: AsyncSession, name: str, /, **arguments: Any) -> None:
    get_pending_effects(session).tasks.append((name, arguments))
