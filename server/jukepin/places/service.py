from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.places import schemas
from jukepin.places.models import Place
from jukepin.text import build_search_filter, normalize_name

MAX_PLACE_COUNT = 10


async def search_places(session: AsyncSession, query: str) -> list[schemas.Place]:
    """List places named `query`, in English or another language, then partial matches.

    Each group is ordered by population. The first word of a partial match is in the name;
    later ones may name the region or country.
    """
    query = query.replace(",", " ")
    exact_name = normalize_name(query)
    if not exact_name:
        return []

    select_places = select(Place.name, Place.region, Place.country_code, Place.lat, Place.lng)
    exact_matches = await session.execute(
        select_places.where(Place.exact_names.contains([exact_name]))
        .order_by(Place.exact_names[1] != exact_name, Place.rank)
        .limit(MAX_PLACE_COUNT)
    )
    partial_matches = await session.execute(
        select_places.where(
            build_search_filter(Place.search_name, query.split()[0], Place.search_grams),
            build_search_filter(Place.search_text, query),
        )
        .order_by(Place.rank)
        .limit(MAX_PLACE_COUNT)
    )
    rows = list(dict.fromkeys([*exact_matches, *partial_matches]))
    return [schemas.Place.model_validate(row) for row in rows[:MAX_PLACE_COUNT]]
