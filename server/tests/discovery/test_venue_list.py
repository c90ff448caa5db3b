import pytest

from tests.support.drivers import VENUE_LAT, VENUE_LNG, read_error

ORIGIN = {"lat": VENUE_LAT, "lng": VENUE_LNG}


@pytest.fixture
async def patron(factory):
    return await factory.create_patron()


async def list_names(patron, **params):
    return [venue["name"] for venue in (await patron.get_json("/venues", **params))["items"]]


async def test_lists_online_venues_first_then_by_distance(factory, patron):
    await factory.create_venue(name="Offline far", lat=VENUE_LAT + 0.002)
    await factory.create_venue(name="Offline near")
    await factory.create_online_venue(name="Online far", lat=VENUE_LAT + 0.009)
    await factory.create_online_venue(name="Online near", lat=VENUE_LAT + 0.003)

    names = await list_names(patron, **ORIGIN)

    assert names == ["Online near", "Online far", "Offline near", "Offline far"]


async def test_the_default_radius_is_25_km(factory, patron):
    await factory.create_venue(name="24 km", lat=VENUE_LAT + 0.216)
    await factory.create_venue(name="26 km", lat=VENUE_LAT + 0.234)

    assert await list_names(patron, **ORIGIN) == ["24 km"]


async def test_a_name_matches_at_any_distance(factory, patron):
    await factory.create_venue(name="The Copper Fox")
    await factory.create_venue(name="Harbour Lounge", lat=-33.86, lng=151.21)

    assert await list_names(patron, **ORIGIN, q="harbour") == ["Harbour Lounge"]


@pytest.mark.parametrize("query", ["cafe brond", "CAFÉ BRØND", " brond  caf ", "cafe\x00"])
async def test_search_ignores_case_accents_and_word_order(factory, patron, query):
    await factory.create_venue(name="Café Brønd")
    await factory.create_venue(name="Harbour Lounge")

    assert await list_names(patron, **ORIGIN, q=query) == ["Café Brønd"]


@pytest.mark.parametrize("query", ["酒", "居酒", "酒屋", "屋 b", "b-7", "7"])
async def test_one_or_two_characters_match_at_any_offset(factory, patron, query):
    await factory.create_venue(name="居酒屋 B7")
    await factory.create_venue(name="Harbour Lounge")

    assert await list_names(patron, **ORIGIN, q=query) == ["居酒屋 B7"]


async def test_orders_by_name_without_coordinates(factory, patron):
    await factory.create_online_venue(name="Zinc")
    await factory.create_venue(name="Écluse")
    await factory.create_venue(name="anchor")

    assert await list_names(patron) == ["anchor", "Écluse", "Zinc"]


async def test_a_timed_out_heartbeat_lists_as_offline(clock, player, patron):
    clock.shift(121)

    [venue] = (await patron.get_json("/venues", **ORIGIN))["items"]

    assert (venue["online"], venue["activePlaylistName"]) == (False, None)


async def test_lists_at_most_200_venues(factory, patron):
    for _ in range(200):
        await factory.create_venue()
    await factory.create_online_venue(name="Online", lat=VENUE_LAT + 0.1)

    names = await list_names(patron, **ORIGIN)

    assert (len(names), names[0]) == (200, "Online")


@pytest.mark.parametrize(
    "params",
    [
        {"lat": "NaN", "lng": 0},
        {"lat": 0, "lng": "inf"},
        {"lat": 90.01, "lng": 0},
        {"lat": 0, "lng": -180.01},
        {"lat": 0},
        {**ORIGIN, "radiusM": "NaN"},
        {**ORIGIN, "radiusM": 0},
        {"q": "x" * 101},
    ],
)
async def test_refuses_invalid_parameters(patron, params):
    response = await patron.request("GET", "/venues", params=params)

    assert read_error(response) == (422, "invalid_request")


async def test_returns_one_venue_with_its_playlist(player, patron):
    venue = await patron.get_json(f"/venues/{player.venue_id}")

    assert (venue["online"], venue["activePlaylistName"]) == (True, "Sunset Soul")
