"""Cleans the tags of a track, and splits artists and genres into their components."""

import math
import re
from functools import lru_cache

from jukepin.text import normalize_name

MAX_TEXT_LENGTH = 500
MAX_LIST_VALUE_COUNT = 50
MAX_DURATION_SEC = 24 * 60 * 60
UNKNOWN_DURATION_SEC = 0
VALUE_SEPARATOR = "; "

_LEADING_PADDING = re.compile(r"[\s\x00\ufeff]*")
_SURROGATE = re.compile(r"[\ud800-\udfff]")
_CONTROL_RUN = re.compile(r"[\x00-\x1f\x7f-\x9f]+")
_ARTIST_SEPARATOR = re.compile(r"[\s(\[](?:feat\.?|ft\.|featuring)\s|\s/\s|;", re.IGNORECASE)
_GENRE_SEPARATOR = re.compile(r"[;/,]")


def clean_text(value: object) -> str:
    """Return `value` as trimmed text on one line, truncated to MAX_TEXT_LENGTH."""
    return _CONTROL_RUN.sub(" ", _truncate_text(value)).strip()


def clean_multi_value_text(value: object) -> str:
    """Like `clean_text`, for tags that can hold several values: a list, or ID3's NUL separator."""
    if isinstance(value, list):
        value = "\x00".join(map(_truncate_text, value[:MAX_LIST_VALUE_COUNT]))
    parts = map(str.strip, _truncate_text(value).split("\x00"))
    return clean_text(VALUE_SEPARATOR.join(filter(None, parts)))


def clean_duration(value: object) -> int:
    """Round `value` to whole seconds. What cannot be a duration becomes UNKNOWN_DURATION_SEC."""
    try:
        duration_sec = float(_truncate_text(value))
    except ValueError:
        return UNKNOWN_DURATION_SEC
    if not 0 < duration_sec <= MAX_DURATION_SEC:
        return UNKNOWN_DURATION_SEC
    return math.floor(duration_sec + 0.5)


# A library repeats its artists and genres many times.
@lru_cache(maxsize=8_192)
def build_match_key(name: str) -> str:
    """Return the form in which rules and filters compare names: `Hip-Hop` equals `hip hop`."""
    return normalize_name(name).replace(" ", "")


def build_match_keys(names: list[str]) -> list[str]:
    return sorted({build_match_key(name) for name in set(names)} - {""})


def split_genres(genre: str) -> list[str]:
    return [name for part in _GENRE_SEPARATOR.split(genre) if (name := part.strip())]


def build_artist_keys(artist: str) -> list[str]:
    return build_match_keys([artist, *_ARTIST_SEPARATOR.split(artist)])


def build_genre_keys(genre: str) -> list[str]:
    return build_match_keys([genre, *split_genres(genre)])


def _truncate_text(value: object) -> str:
    # Tag readers emit a title such as "1999" as a number.
    if isinstance(value, bool) or not isinstance(value, str | int | float):
        return ""
    text = _LEADING_PADDING.sub("", str(value), count=1)
    # A client that cuts UTF-16 text can leave half of a surrogate pair, which has no UTF-8 form.
    return _SURROGATE.sub("", text[:MAX_TEXT_LENGTH])
