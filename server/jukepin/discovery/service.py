"""Finding venues by distance and by name."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Double,
    Row,
    Select,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.discovery import schemas
from jukepin.geo import Coordinates, calculate_unit_chord, calculate_unit_vector
from jukepin.schedules.service import get_next_open_at, list_upcoming_slots
from jukepin.text import build_search_filter, parse_search_terms
from jukepin.venues.errors import VenueNotFoundError
from jukepin.venues.models import UNIT_VECTOR_SQL, Venue
from jukepin.venues.service import IS_ONLINE

MAX_VENUE_COUNT = 200

VENUE_POINT: ColumnElement[Any] = literal_column(UNIT_VECTOR_SQL)
ORIGIN_POINT = func.cube(bindparam("origin", type_=ARRAY(Double)))
CHORD = VENUE_POINT.op("<->", return_type=Double)(ORIGIN_POINT)
MAX_CHORD = bindparam("max_chord", type_=Double)

LISTED_COLUMNS = (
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
    IS_ONLINE.label("is_online"),
)
SELECT_DETAIL = select(*LISTED_COLUMNS, Venue).where(Venue.id == bindparam("venue_id"))
SELECT_VENUES = select(*LISTED_COLUMNS).limit(bindparam("row_limit"))
SELECT_BY_NAME = SELECT_VENUES.order_by(Venue.search_name)
# Equal to IS_ONLINE. The planner takes the flag and the heartbeat for independent, so with that
# form it expects too few online venues, and sorts every match of a frequent word.
IS_ONLINE_FOR_PLANNER = Venue.online & (IS_ONLINE | ~Venue.online)
# One query for each group, because an index can only order by distance alone.
SELECT_ONLINE = SELECT_VENUES.where(IS_ONLINE_FOR_PLANNER).order_by(CHORD)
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
    return [describe_venue(row) for row in rows.all()]


async def list_venues_by_distance(
    session: AsyncSession, origin: Coordinates, radius_m: float, name_query: str
) -> list[schemas.Venue]:
    """List online venues, then offline ones, each nearest first. A name matches at any distance."""
    condition = build_name_filter(name_query) if parse_search_terms(name_query) else IS_IN_RADIUS
    area = {"origin": calculate_unit_vector(origin), "max_chord": calculate_unit_chord(radius_m)}

    async def list_nearest(query: Select[*tuple[Any, ...]], row_limit: int) -> list[schemas.Venue]:
        rows = await session.execute(query.where(condition), {**area, "row_limit": row_limit})
        return [describe_venue(row) for row in rows.all()]

    venues = await list_nearest(SELECT_ONLINE, MAX_VENUE_COUNT)
    if remaining_count := MAX_VENUE_COUNT - len(venues):
        # A venue that went offline between the two queries is in both results.
        online_ids = {venue.id for venue in venues}
        offline_venues = await list_nearest(SELECT_OFFLINE, remaining_count)
        venues += [venue for venue in offline_venues if venue.id not in online_ids]
    return venues


async def get_venue_detail(session: AsyncSession, venue_id: UUID) -> schemas.VenueDetail:
    row = (await session.execute(SELECT_DETAIL, {"venue_id": venue_id})).one_or_none()
    if row is None:
        raise VenueNotFoundError
    return schemas.VenueDetail(
        **dict(describe_venue(row)),
        time_zone=row.time_zone,
        upcoming_slots=await list_upcoming_slots(session, row.Venue),
    )


def describe_venue(row: Row[*tuple[Any, ...]]) -> schemas.Venue:
    """Build the schema from a row that starts with LISTED_COLUMNS."""
    # Reading a Row by attribute would add 1 ms to a list of 200.
    venue_id, name, address_line, lat, lng, mode, *state = row
    playlist_id, playlist_name, last_heartbeat_at, time_zone, weekly_slots, is_online, *_ = state
    return schemas.Venue(
        id=venue_id,
        name=name,
        address_line=address_line,
        lat=lat,
        lng=lng,
        mode=mode,
        online=is_online,
        active_playlist_id=playlist_id if is_online else None,
        active_playlist_name=playlist_name if is_online else None,
        last_heartbeat_at=last_heartbeat_at,
        next_open_at=get_next_open_at(time_zone, weekly_slots),
    )
