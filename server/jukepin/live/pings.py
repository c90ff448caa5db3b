"""Pings carry the venue's version, and end the sockets that have lost their access."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Row, Uuid, and_, bindparam, func, select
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

# Two arrays; VALUES would bind thousands of parameters.
SOCKETS = (
    func.unnest(
        bindparam("venue_ids", type_=ARRAY(Uuid)), bindparam("session_ids", type_=ARRAY(Uuid))
    )
    .table_valued("venue_id", "session_id", with_ordinality="number")
    .render_derived()
)
IS_UNEXPIRED = AuthSession.expires_at > bindparam("now", callable_=get_now)

# One row for each socket, in the order of the arrays.
SELECT_SOCKET_STATES = (
    select(
        Venue.version,
        IS_ONLINE.label("is_online"),
        Venue.player_key_hash,
        AuthSession.id.is_not(None).label("has_session"),
        (CheckIn.venue_id == SOCKETS.c.venue_id).label("is_checked_in"),
    )
    .select_from(SOCKETS)
    .outerjoin(Venue, Venue.id == SOCKETS.c.venue_id)
    .outerjoin(AuthSession, and_(AuthSession.id == SOCKETS.c.session_id, IS_UNEXPIRED))
    .outerjoin(CheckIn, and_(CheckIn.patron_id == AuthSession.patron_id, IS_CURRENT))
    .order_by(SOCKETS.c.number)
)


async def ping_subscribers(session: AsyncSession, subscribers: Sequence[Subscriber]) -> None:
    """Ping or close each of `subscribers`, with one query however many they are."""
    parameters = {
        "venue_ids": [subscriber.venue_id for subscriber in subscribers],
        "session_ids": [get_session_id(subscriber) for subscriber in subscribers],
    }
    states = await session.execute(SELECT_SOCKET_STATES, parameters)

    payloads_by_venue_id: dict[UUID, str] = {}
    for subscriber, state in zip(subscribers, states, strict=True):
        if close_code := find_close_code(subscriber, state):
            subscriber.request_close(close_code)
            continue
        if subscriber.venue_id not in payloads_by_venue_id:
            ping = PingEvent(version=state.version, online=state.is_online, server_time=get_now())
            payloads_by_venue_id[subscriber.venue_id] = ping.model_dump_json()
        subscriber.push_payload(payloads_by_venue_id[subscriber.venue_id])


def get_session_id(subscriber: Subscriber) -> UUID | None:
    identity = subscriber.identity
    return identity.session_id if isinstance(identity, PatronIdentity) else None


def find_close_code(subscriber: Subscriber, state: Row[*tuple[Any, ...]]) -> CloseCode | None:
    identity = subscriber.identity
    if not isinstance(identity, PatronIdentity):
        return None if identity.key_hash == state.player_key_hash else CloseCode.UNAUTHORIZED
    if not state.has_session:
        return CloseCode.UNAUTHORIZED
    return None if state.is_checked_in else CloseCode.NOT_CHECKED_IN
