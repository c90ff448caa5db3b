"""Stores artwork files by content hash."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from hashlib import sha256
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

from jukepin.artwork.errors import ArtworkNotFoundError
from jukepin.artwork.images import encode_artwork
from jukepin.artwork.urls import ArtworkName, format_artwork_url

# A 40-megapixel image decodes to hundreds of megabytes, so each process decodes one at a time.
_decoder_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="artwork")


async def store_artwork(artwork_directory: Path, content: bytes) -> str:
    """Store both sizes of the image in `content`, and return the URL of the card size."""
    loop = asyncio.get_running_loop()
    artwork = await loop.run_in_executor(_decoder_executor, encode_artwork, content)
    name = ArtworkName(sha256(artwork.card_content).hexdigest()[:32], artwork.color_hex)
    await _write_file(_get_file_path(artwork_directory, name.list_file_name), artwork.list_content)
    await _write_file(_get_file_path(artwork_directory, name.card_file_name), artwork.card_content)
    return format_artwork_url(name.card_file_name)


async def read_artwork(artwork_directory: Path, file_name: str) -> bytes:
    """Read `file_name`, which must match FILE_NAME_PATTERN."""
    try:
        async with aiofiles.open(_get_file_path(artwork_directory, file_name), "rb") as file:
            return await file.read()
    except FileNotFoundError as error:
        raise ArtworkNotFoundError from error


def _get_file_path(artwork_directory: Path, file_name: str) -> Path:
    return artwork_directory / file_name[:2] / file_name


async def _write_file(path: Path, content: bytes) -> None:
    """Write through a rename, so that no reader caches a partial file."""
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f".{uuid4().hex}.tmp")
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await aiofiles.os.replace(temporary_path, path)
