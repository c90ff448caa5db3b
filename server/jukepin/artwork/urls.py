"""Artwork URLs. The name of an upload holds its content hash and its dominant color, so a track
needs nothing but its URL to expose both sizes and the color."""

import re
from typing import NamedTuple

URL_PREFIX = "/artwork"
FILE_NAME_PATTERN = r"^[0-9a-f]{32}-[0-9a-f]{6}-(card|list)\.webp$"
MAX_URL_LENGTH = 2048

_UPLOAD_URL = re.compile(
    rf"{URL_PREFIX}/(?P<content_hash>[0-9a-f]{{32}})-(?P<color_hex>[0-9a-f]{{6}})-card\.webp"
)
_HTTPS_URL = re.compile(r"https://[^\s/?#]\S*", re.IGNORECASE)


class ArtworkName(NamedTuple):
    content_hash: str
    color_hex: str

    @property
    def card_file_name(self) -> str:
        return f"{self.content_hash}-{self.color_hex}-card.webp"

    @property
    def list_file_name(self) -> str:
        return f"{self.content_hash}-{self.color_hex}-list.webp"


def format_artwork_url(file_name: str) -> str:
    return f"{URL_PREFIX}/{file_name}"


def parse_upload_url(url: str) -> ArtworkName | None:
    match = _UPLOAD_URL.fullmatch(url)
    return ArtworkName(*match.groups()) if match else None


def clean_artwork_url(value: object) -> str | None:
    """Keep the URL of an upload or an external https URL; anything else becomes None."""
    if not isinstance(value, str):
        return None
    url = value.strip().replace(" ", "%20")
    if len(url) > MAX_URL_LENGTH or not url.isprintable():
        return None
    return url if _UPLOAD_URL.fullmatch(url) or _HTTPS_URL.fullmatch(url) else None
