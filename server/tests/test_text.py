import json
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import literal, select

from jukepin.text import build_search_filter, normalize_name, normalize_search_text
from tests.support.search import matches_query

FIXTURE_PATH = Path(__file__).parents[2] / "test" / "fixtures" / "name-search.json"
FIXTURE = json.loads(FIXTURE_PATH.read_text(encoding="utf-8"))


@pytest.mark.parametrize("case", FIXTURE["searchTexts"], ids=repr)
def test_normalizes_a_name(case):
    assert normalize_search_text(case["name"]) == case["expected"]


@pytest.mark.parametrize("case", FIXTURE["matches"], ids=repr)
def test_matches_a_query_in_memory(case):
    search_text = normalize_search_text(case["name"])

    assert matches_query(search_text, case["query"]) == case["expected"]


async def test_matches_every_query_in_sql(resources):
    cases = FIXTURE["matches"]
    filters = [
        build_search_filter(literal(normalize_search_text(case["name"])), case["query"])
        for case in cases
    ]

    async with resources.read() as session:
        results = [await session.scalar(select(condition)) for condition in filters]

    assert results == [case["expected"] for case in cases]


@given(st.text())
def test_a_name_is_found_by_itself(name):
    assert matches_query(normalize_search_text(name), name)


@given(st.text(st.characters(exclude_categories=())))
def test_search_text_can_be_stored_in_postgresql(name):
    assert b"\x00" not in normalize_search_text(name).encode()


@pytest.mark.parametrize(
    ("name", "expected"), [('"Héroes" (Live)', "heroes live"), (" !!! ", "!!!"), ("", "")]
)
def test_a_normalized_name_keeps_punctuation_only_without_words(name, expected):
    assert normalize_name(name) == expected
