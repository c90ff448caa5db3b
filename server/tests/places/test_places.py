import pytest


@pytest.fixture
def search(factory):
    async def search_places(query):
        patron = await factory.create_patron()
        places = (await patron.get_json("/places", q=query))["items"]
        return [(place["name"], place["region"], place["countryCode"]) for place in places]

    return search_places


async def test_namesakes_are_ordered_by_population(search):
    places = await search("portland")

    assert places[:2] == [("Portland", "Oregon", "US"), ("Portland", "Maine", "US")]


async def test_an_exact_name_precedes_larger_partial_matches(search):
    assert (await search("york"))[0] == ("York", "England", "GB")


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("sao paulo", "São Paulo"),
        ("  MALMO ", "Malmö"),
        ("brist", "Bristol"),
        ("new york", "New York City"),
        ("München", "Munich"),
        ("東京", "Tokyo"),
    ],
)
async def test_finds_a_name_as_people_type_it(search, query, expected_name):
    assert (await search(query))[0][0] == expected_name


@pytest.mark.parametrize("query", ["portland maine", "Portland, ME", "portland,maine usa"])
async def test_a_region_narrows_the_search(search, query):
    assert (await search(query))[0] == ("Portland", "Maine", "US")


@pytest.mark.parametrize("query", ["", " , ", "%", "\x00", "zzqqzz"])
async def test_finds_nothing_for_a_query_that_names_no_place(search, query):
    assert await search(query) == []
