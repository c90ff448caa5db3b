"""Finding venues by distance and by name."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Double,
    Row,
    Select,
    func,
    literal,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.discovery import schemas
from jukepin.geo import Coordinates, calculate_unit_chord, calculate_unit_vector
from jukepin.schedules.service import get_next_open_at, list_upcoming_slots
from jukepin.text import build_search_filter, parse_search_terms
from jukepin.venues.models import UNIT_VECTOR_SQL, Venue
from jukepin.venues.service import IS_ONLINE, get_venue, is_venue_online

MAX_VENUE_COUNT = 200


def select_venues(name_query: str) -> Select[*tuple[Any, ...]]:
    return select(
        Venue.id,
        Venue.name,
        Venue.address_line,
        Venue.lat,
        Venue.lng,
        Venue.mode,
        Venue.active_playlist_id,
        Venue.active_playlist_name,
        Venue.last_heartbeat_at,
        Venue.time_zone,
        Venue.weekly_slots,
        IS_ONLINE.label("online"),
    ).where(build_search_filter(Venue.search_name, name_query))


async def list_venues_by_name(session: AsyncSession, name_query: str) -> list[schemas.Venue]:
    query = select_venues(name_query).order_by(Venue.search_name).limit(MAX_VENUE_COUNT)
    return [describe_venue(row, row.online) for row in await session.execute(query)]


async def list_venues_by_distance(
    session: AsyncSession, origin: Coordinates, radius_m: float, name_query: str
) -> list[schemas.Venue]:
    """List online venues, then offline ones, each nearest first. A name matches at any distance."""
    venue_point: ColumnElement[Any] = literal_column(UNIT_VECTOR_SQL)
    origin_point = func.cube(literal(calculate_unit_vector(origin), ARRAY(Double)))
    chord = venue_point.op("<->", return_type=Double)(origin_point)

    query = select_venues(name_query).order_by(chord)
    if not parse_search_terms(name_query):
        max_chord = calculate_unit_chord(radius_m)
        # The enclosing cube is what lets the index scan stop at the radius.
        enclosing_cube = func.cube_enlarge(origin_point, max_chord, 3)
        query = query.where(venue_point.bool_op("<@")(enclosing_cube), chord <= max_chord)

    # One query for each group, because the index can only order by distance alone.
    is_online = IS_ONLINE
    rows = list(await session.execute(query.where(is_online).limit(MAX_VENUE_COUNT)))
    if remaining_count := MAX_VENUE_COUNT - len(rows):
        offline_rows = await session.execute(query.where(~is_online).limit(remaining_count))
        # A venue that went offline between the two queries is in both results.
        online_ids = {row.id for row in rows}
        rows += [row for row in offline_rows if row.id not in online_ids]
    return [describe_venue(row, row.online) for row in rows]


async def get_venue_detail(session: AsyncSession, venue_id: UUID) -> schemas.VenueDetail:
    venue = await get_venue(session, venue_id)
    return schemas.VenueDetail(
        **dict(describe_venue(venue, is_venue_online(venue))),
        time_zone=venue.time_zone,
        upcoming_slots=await list_upcoming_slots(session, venue),
    )


def describe_venue(venue: Venue | Row[*tuple[Any, ...]], online: bool) -> schemas.Venue:
    return schemas.Venue(
        id=venue.id,
        name=venue.name,
        address_line=venue.address_line,
        lat=venue.lat,
        lng=venue.lng,
        mode=venue.mode,
        online=online,
        active_playlist_id=venue.active_playlist_id if online else None,
        active_playlist_name=venue.active_playlist_name if online else None,
        last_heartbeat_at=venue.last_heartbeat_at,
        next_open_at=get_next_open_at(venue.time_zone, venue.weekly_slots),
    )
