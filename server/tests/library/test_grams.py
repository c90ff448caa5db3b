from uuid import UUID

from hypothesis import given, settings
from hypothesis import strategies as st

from jukepin.library.grams import hash_query_grams, hash_text_grams
from jukepin.text import normalize_search_text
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
