from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jukepin.auth.dependencies import PatronDep
from jukepin.discovery import service
from jukepin.discovery.schemas import VenueDetail, VenueList
from jukepin.errors import InvalidRequestError, UnauthorizedError, describe_errors
from jukepin.geo import Coordinates, Latitude, Longitude
from jukepin.resources import ResourcesDep
from jukepin.schemas import SearchQuery
from jukepin.venues.errors import VenueNotFoundError

DEFAULT_RADIUS_M = 25_000

router = APIRouter(tags=["discovery"], responses=describe_errors(UnauthorizedError))


@router.get("/venues")
async def list_venues(
    _: PatronDep,
    resources: ResourcesDep,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
    radius_m: Annotated[
        float, Query(alias="radiusM", gt=0, allow_inf_nan=False)
    ] = DEFAULT_RADIUS_M,
    q: SearchQuery = "",
) -> VenueList:
    """Up to 200 venues: online first, then nearest; by name when there are no coordinates."""
    async with resources.read_unprepared() as session:
        if lat is not None and lng is not None:
            origin = Coordinates(lat, lng)
            venues = await service.list_venues_by_distance(session, origin, radius_m, q)
        elif lat is None and lng is None:
            venues = await service.list_venues_by_name(session, q)
        else:
            raise InvalidRequestError("lat and lng must be given together")
    return VenueList(items=venues)


@router.get("/venues/{venue_id}", responses=describe_errors(VenueNotFoundError))
async def get_venue(venue_id: UUID, _: PatronDep, resources: ResourcesDep) -> VenueDetail:
    async with resources.read() as session:
        return await service.get_venue_detail(session, venue_id)
