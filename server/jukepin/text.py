"""Text normalization for search, sorting and smart playlist rules.

The app mirrors the search functions for its offline venue list. Both implementations are tested
against test/fixtures/name-search.json.
"""

import unicodedata

import regex
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_, true
from sqlalchemy.orm import InstrumentedAttribute

# A query word as its alternative spellings; search text matches if it contains any of them.
SearchTerm = tuple[str, ...]

# pg_trgm cannot index substrings this short, with which every search starts.
MAX_GRAM_LENGTH = 2
# The characters of `search_name`, its pairs at even offsets, and its pairs at odd offsets.
SEARCH_GRAMS_SQL = (
    "string_to_array(search_name, NULL)"
    r" || string_to_array(regexp_replace(search_name, '..', E'\\&\n', 'g'), E'\n')"
    r" || string_to_array(regexp_replace(substr(search_name, 2), '..', E'\\&\n', 'g'), E'\n')"
)

# Letters that have no Unicode decomposition into a base letter and an accent.
_LETTER_FOLDS = str.maketrans(
    {
        "ß": "ss",
        "æ": "ae",
        "ð": "d",
        "ø": "o",
        "þ": "th",
        "đ": "d",
        "ħ": "h",
        "ı": "i",
        "ł": "l",
        "ŋ": "n",
        "œ": "oe",
        "ŧ": "t",
        "ə": "e",
        "ς": "σ",
    }
)
_APOSTROPHE = regex.compile(r"[`´ʹʻʼ‘’′]")
# Accents, Hebrew and Arabic vowel points, variation selectors and invisible characters. Other
# combining marks, such as Devanagari vowel signs, are part of the spelling.
_IGNORED = regex.compile(
    r"[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\ufe00-\ufe0f\p{Cf}\p{Cs}]"
)
_CONTROL = regex.compile(r"\p{Cc}")
_ALPHANUMERIC = regex.compile(r"[\p{L}\p{M}\p{N}]")
_PUNCTUATION_RUN = regex.compile(r"[^\p{L}\p{M}\p{N}\s]+")
_INNER_EXCLAMATION = regex.compile(r"(?<=\p{L})!(?=\p{L})")


def normalize_search_text(text: str) -> str:
    """Return the form of `text` that search terms are matched against.

    It holds the words without punctuation, then the runs of punctuation for literal queries:
    `40% Proof` becomes `40 proof %`.
    """
    folded_text = _fold_text(text)
    return " ".join([*_split_words(folded_text), *_PUNCTUATION_RUN.findall(folded_text)])


def normalize_name(text: str) -> str:
    """Return the words of `text` for sorting and equality, or its punctuation if it has none."""
    folded_text = _fold_text(text)
    return " ".join(_split_words(folded_text) or folded_text.split())


def parse_search_terms(query: str) -> list[SearchTerm]:
    """Return one term per word of `query`. `jay-z` yields `("jayz", "jay z")`."""
    folded_query = _fold_text(query)
    if not _ALPHANUMERIC.search(folded_query):
        return [(token,) for token in dict.fromkeys(folded_query.split())]

    terms: list[SearchTerm] = []
    for token in _replace_stylized_letters(folded_query).split():
        parts = _PUNCTUATION_RUN.sub(" ", token).split()
        if len(parts) == 1:
            terms.append((parts[0],))
        elif parts:
            terms.append(("".join(parts), " ".join(parts)))
    return list(dict.fromkeys(terms))


def build_search_filter(
    column: SQLColumnExpression[str],
    query: str,
    grams_column: InstrumentedAttribute[list[str]] | None = None,
) -> ColumnElement[bool]:
    """Match in SQL; `column` holds results of `normalize_search_text`.

    `grams_column`, generated from it by SEARCH_GRAMS_SQL, lets an index serve short words.
    """

    def match_spelling(spelling: str) -> ColumnElement[bool]:
        if grams_column is not None and len(spelling) <= MAX_GRAM_LENGTH:
            return grams_column.contains([spelling])
        return column.like(_format_like_pattern(spelling))

    conditions = (or_(*map(match_spelling, term)) for term in parse_search_terms(query))
    return and_(true(), *conditions)


def _fold_text(text: str) -> str:
    # Apostrophes go first, because NFKD decomposes U+00B4 into a space and an accent.
    decomposed_text = unicodedata.normalize("NFKD", _APOSTROPHE.sub("'", text))
    base_text = _IGNORED.sub("", decomposed_text.lower()).translate(_LETTER_FOLDS)
    return unicodedata.normalize("NFC", _CONTROL.sub(" ", base_text))


def _split_words(folded_text: str) -> list[str]:
    if not _ALPHANUMERIC.search(folded_text):
        return []
    return _PUNCTUATION_RUN.sub("", _replace_stylized_letters(folded_text)).split()


def _replace_stylized_letters(folded_text: str) -> str:
    return _INNER_EXCLAMATION.sub("i", folded_text.replace("$", "s"))


def _format_like_pattern(substring: str) -> str:
    # Backslash is PostgreSQL's default LIKE escape character.
    escaped_substring = substring.replace("\\", r"\\").replace("%", r"\%").replace("_", r"\_")
    return f"%{escaped_substring}%"
