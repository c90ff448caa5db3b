"""The venue lock, the derived online state and the event version."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.clock import get_now
from jukepin.events import VenueEvent, format_venue_topic, publish_event
from jukepin.venues.errors import VenueNotFoundError
from jukepin.venues.models import Venue, VenueMode
from jukepin.venues.schemas import ModeChangedEvent

HEARTBEAT_TIMEOUT_SEC = 120


def get_heartbeat_cutoff() -> datetime:
    return get_now() - timedelta(seconds=HEARTBEAT_TIMEOUT_SEC)


def is_venue_online(venue: Venue) -> bool:
    return (
        venue.online
        and venue.last_heartbeat_at is not None
        and venue.last_heartbeat_at >= get_heartbeat_cutoff()
    )


def build_online_condition() -> ColumnElement[bool]:
    """Build the SQL form of `is_venue_online`."""
    return and_(Venue.online, Venue.last_heartbeat_at >= get_heartbeat_cutoff())


async def get_venue(session: AsyncSession, venue_id: UUID) -> Venue:
    venue = await session.get(Venue, venue_id)
    if venue is None:
        raise VenueNotFoundError
    return venue


async def lock_venue(session: AsyncSession, venue_id: UUID) -> Venue:
    """Take FOR NO KEY UPDATE, which does not block inserts that reference the venue."""
    venue = await session.get(
        Venue, venue_id, with_for_update={"key_share": True}, populate_existing=True
    )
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
