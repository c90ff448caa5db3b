from fastapi import APIRouter

from jukepin.auth.dependencies import PatronDep
from jukepin.errors import UnauthorizedError, describe_errors
from jukepin.places.schemas import PlaceList
from jukepin.places.service import search_places
from jukepin.resources import ResourcesDep
from jukepin.schemas import SearchQuery

router = APIRouter(tags=["discovery"], responses=describe_errors(UnauthorizedError))


@router.get("/places")
async def list_places(q: SearchQuery, _: PatronDep, resources: ResourcesDep) -> PlaceList:
    async with resources.read_unprepared() as session:
        return PlaceList(items=await search_places(session, q))
