from uuid import UUID

from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from jukepin.library.grams import hash_query_grams, hash_text_grams
from jukepin.library.models import PlaylistEntry
from jukepin.text import normalize_search_text
from tests.support.drivers import read_json
from tests.support.search import matches_query

VENUE_ID = UUID(int=1)
# A small alphabet makes matches frequent.
ALPHABET = "aás夜 -!$%"


@settings(max_examples=500)
@given(st.text(ALPHABET, min_size=5, max_size=30), st.text(ALPHABET, min_size=1, max_size=4))
def test_the_index_never_hides_a_match(name, query):
    search_text = normalize_search_text(name)
    is_match = matches_query(search_text, query)

    missing_grams = set(hash_query_grams(VENUE_ID, query)).difference(
        hash_text_grams(VENUE_ID, search_text)
    )

    assert not (is_match and missing_grams)


def test_two_venues_share_no_gram():
    grams = hash_text_grams(VENUE_ID, "saltwater")

    assert set(grams).isdisjoint(hash_text_grams(UUID(int=2), "saltwater"))


async def test_two_playlists_index_a_track_under_different_grams(resources, player):
    read_json(await player.put_playlist("main", trackIds=["t1"]))
    read_json(await player.put_playlist("late", trackIds=["t1"]))

    async with resources.read() as session:
        main_grams, late_grams = await session.scalars(select(PlaylistEntry.search_grams))

    assert set(main_grams).isdisjoint(late_grams)
