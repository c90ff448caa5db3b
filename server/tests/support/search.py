from jukepin.text import parse_search_terms


def matches_query(search_text, query):
    """The in-memory equivalent of `build_search_filter`, fast enough for property tests."""
    return all(
        any(spelling in search_text for spelling in term) for term in parse_search_terms(query)
    )
