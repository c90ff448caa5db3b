"""The index terms of Browse: hashes of a track's characters, character pairs and genres.

pg_trgm cannot serve queries of one or two characters, which every search starts with and which are
whole words in Chinese and Japanese. Each venue has hashes of its own, which each playlist masks, so
the cost of a search does not grow with other libraries or playlists. The index only selects
candidates for the exact filters.
"""

from uuid import UUID
from zlib import crc32

from jukepin.text import parse_search_terms


def hash_text_grams(venue_id: UUID, search_text: str) -> list[int]:
    return _hash_grams(venue_id, set(search_text) | _split_pairs(search_text))


def hash_genre_grams(venue_id: UUID, genre_keys: list[str]) -> list[int]:
    return _hash_grams(venue_id, {f"genre:{key}" for key in genre_keys})


def hash_query_grams(venue_id: UUID, query: str) -> list[int]:
    """Return hashes that every search text that matches `query` has."""
    grams: set[str] = set()
    for spellings in parse_search_terms(query):
        shared_pairs = set.intersection(*map(_split_pairs, spellings))
        grams |= shared_pairs or set.intersection(*map(set, spellings))
    return _hash_grams(venue_id, grams)


def _split_pairs(text: str) -> set[str]:
    return {text[index : index + 2] for index in range(len(text) - 1)}


def _hash_grams(venue_id: UUID, grams: set[str]) -> list[int]:
    seed = crc32(venue_id.bytes)
    # The shift fits the hash into a signed 32-bit column.
    return [crc32(gram.encode(), seed) >> 1 for gram in grams if " " not in gram]
