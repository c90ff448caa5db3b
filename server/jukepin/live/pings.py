"""Pings carry the venue's version, and end the sockets that have lost their access."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, and_, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.auth.models import AuthSession
from jukepin.auth.sessions import PatronIdentity
from jukepin.checkins.models import CheckIn
from jukepin.checkins.service import IS_CURRENT
from jukepin.clock import get_now
from jukepin.live.schemas import PingEvent
from jukepin.live.subscribers import CloseCode, Subscriber
from jukepin.venues.models import Venue
from jukepin.venues.service import IS_ONLINE

# One array; IN would bind thousands of parameters.
ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))

SELECT_VENUE_STATES = select(Venue.id, Venue.player_key_hash, Venue.version, IS_ONLINE).where(
    Venue.id == ANY_ID
)
SELECT_CHECKED_IN_VENUE_IDS = (
    select(AuthSession.id, CheckIn.venue_id)
    .outerjoin(CheckIn, and_(CheckIn.patron_id == AuthSession.patron_id, IS_CURRENT))
    .where(AuthSession.id == ANY_ID, AuthSession.expires_at > bindparam("now", callable_=get_now))
)


async def ping_subscribers(session: AsyncSession, subscribers: Collection[Subscriber]) -> None:
    """Ping or close each of `subscribers`, with two queries however many they are."""
    identities = [subscriber.identity for subscriber in subscribers]
    session_ids = {item.session_id for item in identities if isinstance(item, PatronIdentity)}
    venue_ids_by_session = await read_checked_in_venue_ids(session, session_ids)

    venue_ids = {subscriber.venue_id for subscriber in subscribers}
    venue_rows = await session.execute(SELECT_VENUE_STATES, {"ids": list(venue_ids)})
    key_hashes, pings = {}, {}
    for venue_id, key_hash, version, online in venue_rows:
        key_hashes[venue_id] = key_hash
        ping = PingEvent(version=version, online=online, server_time=get_now())
        pings[venue_id] = ping.model_dump_json()

    for subscriber in subscribers:
        if close_code := find_close_code(subscriber, venue_ids_by_session, key_hashes):
            subscriber.request_close(close_code)
        else:
            subscriber.push_payload(pings[subscriber.venue_id])


def find_close_code(
    subscriber: Subscriber,
    venue_ids_by_session: dict[UUID, UUID | None],
    key_hashes: dict[UUID, bytes],
) -> CloseCode | None:
    identity = subscriber.identity
    if not isinstance(identity, PatronIdentity):
        is_key_current = key_hashes.get(identity.venue_id) == identity.key_hash
        return None if is_key_current else CloseCode.UNAUTHORIZED
    if identity.session_id not in venue_ids_by_session:
        return CloseCode.UNAUTHORIZED
    if venue_ids_by_session[identity.session_id] != subscriber.venue_id:
        return CloseCode.NOT_CHECKED_IN
    return None


async def read_checked_in_venue_ids(
    session: AsyncSession, session_ids: set[UUID]
) -> dict[UUID, UUID | None]:
    """Map each valid session to the venue at which its patron is checked in, if any."""
    rows = await session.execute(SELECT_CHECKED_IN_VENUE_IDS, {"ids": list(session_ids)})
    return {row.id: row.venue_id for row in rows}
