"""The venue lock, the derived online state and the event version."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.clock import get_now
from jukepin.events import VenueEvent, format_venue_topic, publish_event
from jukepin.venues.errors import VenueNotFoundError
from jukepin.venues.models import Venue, VenueMode
from jukepin.venues.schemas import ModeChangedEvent

HEARTBEAT_TIMEOUT_SEC = 120

SELECT_VENUE = select(Venue).where(Venue.id == bindparam("venue_id"))
LOCK_VENUE = SELECT_VENUE.with_for_update(key_share=True).execution_options(populate_existing=True)


def get_heartbeat_cutoff() -> datetime:
    return get_now() - timedelta(seconds=HEARTBEAT_TIMEOUT_SEC)


def is_venue_online(venue: Venue) -> bool:
    return (
        venue.online
        and venue.last_heartbeat_at is not None
        and venue.last_heartbeat_at >= get_heartbeat_cutoff()
    )


IS_ONLINE = and_(
    Venue.online,
    Venue.last_heartbeat_at >= bindparam("heartbeat_cutoff", callable_=get_heartbeat_cutoff),
)
"""The SQL form of `is_venue_online`. The clock is read at each execution."""


async def get_venue(session: AsyncSession, venue_id: UUID) -> Venue:
    venue = await session.scalar(SELECT_VENUE, {"venue_id": venue_id})
    if venue is None:
        raise VenueNotFoundError
    return venue


async def lock_venue(session: AsyncSession, venue_id: UUID) -> Venue:
    """Take FOR NO KEY UPDATE, which does not block inserts that reference the venue."""
    venue = await session.scalar(LOCK_VENUE, {"venue_id": venue_id})
    if venue is None:
        raise VenueNotFoundError
    return venue


def publish_venue_event(
    session: AsyncSession, venue: Venue, event_type: type[VenueEvent], **fields: Any
) -> None:
    """Publish an event under the next version of `venue`, which must be locked."""
    venue.version += 1
    event = event_type(version=venue.version, **fields)
    publish_event(session, format_venue_topic(venue.id), event)


def set_venue_mode(session: AsyncSession, venue: Venue, mode: VenueMode) -> None:
    if venue.mode != mode:
        venue.mode = mode
        publish_venue_event(session, venue, ModeChangedEvent, mode=mode)
