"""Serves artwork without authentication, so that image caches and CDNs can hold it."""

from typing import Annotated

from fastapi import APIRouter, Path, Response

from jukepin.artwork.errors import ArtworkNotFoundError
from jukepin.artwork.service import read_artwork
from jukepin.artwork.urls import FILE_NAME_PATTERN, URL_PREFIX
from jukepin.errors import describe_errors
from jukepin.resources import ResourcesDep

MEDIA_TYPE = "image/webp"
RESPONSE_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix=URL_PREFIX, tags=["artwork"])


@router.get(
    "/{file_name}",
    response_class=Response,
    responses={200: {"content": {MEDIA_TYPE: {}}}, **describe_errors(ArtworkNotFoundError)},
)
async def get_artwork(
    file_name: Annotated[str, Path(pattern=FILE_NAME_PATTERN)], resources: ResourcesDep
) -> Response:
    content = await read_artwork(resources.settings.artwork_directory, file_name)
    return Response(content, media_type=MEDIA_TYPE, headers=RESPONSE_HEADERS)
