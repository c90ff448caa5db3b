"""Finding venues by distance and by name."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Double, Row, bindparam, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.discovery import schemas
from jukepin.geo import Coordinates, calculate_unit_chord, calculate_unit_vector
from jukepin.schedules.service import get_next_open_at, list_upcoming_slots
from jukepin.text import build_search_filter, parse_search_terms
from jukepin.venues.models import UNIT_VECTOR_SQL, Venue
from jukepin.venues.service import IS_ONLINE, get_venue, is_venue_online

MAX_VENUE_COUNT = 200

VENUE_POINT: ColumnElement[Any] = literal_column(UNIT_VECTOR_SQL)
ORIGIN_POINT = func.cube(bindparam("origin", type_=ARRAY(Double)))
CHORD = VENUE_POINT.op("<->", return_type=Double)(ORIGIN_POINT)
MAX_CHORD = bindparam("max_chord", type_=Double)

SELECT_VENUES = select(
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
).limit(bindparam("row_limit"))
SELECT_BY_NAME = SELECT_VENUES.order_by(Venue.search_name)
# One query for each group, because an index can only order by distance alone.
SELECT_ONLINE = SELECT_VENUES.where(IS_ONLINE).order_by(CHORD)
SELECT_OFFLINE = SELECT_VENUES.where(~IS_ONLINE).order_by(CHORD)
# The enclosing cube is what lets the index scan stop at the radius.
IS_IN_RADIUS = VENUE_POINT.bool_op("<@")(func.cube_enlarge(ORIGIN_POINT, MAX_CHORD, 3)) & (
    CHORD <= MAX_CHORD
)


def build_name_filter(name_query: str) -> ColumnElement[bool]:
    return build_search_filter(Venue.search_name, name_query, Venue.search_grams)


async def list_venues_by_name(session: AsyncSession, name_query: str) -> list[schemas.Venue]:
    query = SELECT_BY_NAME.where(build_name_filter(name_query))
    rows = await session.execute(query, {"row_limit": MAX_VENUE_COUNT})
    return [describe_venue(row, row.online) for row in rows]


async def list_venues_by_distance(
    session: AsyncSession, origin: Coordinates, radius_m: float, name_query: str
) -> list[schemas.Venue]:
    """List online venues, then offline ones, each nearest first. A name matches at any distance."""
    condition = build_name_filter(name_query) if parse_search_terms(name_query) else IS_IN_RADIUS
    area = {"origin": calculate_unit_vector(origin), "max_chord": calculate_unit_chord(radius_m)}

    # By id, since a venue that went offline between the two queries is in both results.
    rows_by_id: dict[UUID, Row[*tuple[Any, ...]]] = {}
    for query in (SELECT_ONLINE, SELECT_OFFLINE):
        if row_limit := MAX_VENUE_COUNT - len(rows_by_id):
            rows = await session.execute(query.where(condition), {**area, "row_limit": row_limit})
            rows_by_id |= {row.id: row for row in rows if row.id not in rows_by_id}
    return [describe_venue(row, row.online) for row in rows_by_id.values()]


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
