"""Decodes an uploaded image and re-encodes it in the two sizes that the app shows."""

import struct
from io import BytesIO
from typing import NamedTuple

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from jukepin.artwork.errors import InvalidArtworkError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_MEGAPIXELS = 40
CARD_SIZE_PX = 960
LIST_SIZE_PX = 192
WEBP_QUALITY = 82
PALETTE_COLOR_COUNT = 8
GRAY_WEIGHT = 8
BACKGROUND_COLOR = "white"
UPRIGHT_ORIENTATION = 1


class EncodedArtwork(NamedTuple):
    card_content: bytes
    list_content: bytes
    color_hex: str


def encode_artwork(content: bytes) -> EncodedArtwork:
    """Re-encode `content` without its metadata. CPU-bound: call it off the event loop."""
    too_many_pixels = InvalidArtworkError(f"file: exceeds {MAX_MEGAPIXELS} megapixels")
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise too_many_pixels
            card_image = _decode_card_image(image)
    except Image.DecompressionBombError as error:
        raise too_many_pixels from error
    except UnidentifiedImageError as error:
        raise InvalidArtworkError("file: is not a readable JPEG, PNG, WebP or GIF image") from error
    except (OSError, ValueError, SyntaxError) as error:
        raise InvalidArtworkError("file: the image data is corrupt or truncated") from error

    list_image = _crop_square(card_image, LIST_SIZE_PX)
    return EncodedArtwork(
        card_content=_encode_webp(card_image),
        list_content=_encode_webp(list_image),
        color_hex=_find_dominant_color(list_image),
    )


def _decode_card_image(image: Image.Image) -> Image.Image:
    """Decode the first frame of `image` as an upright, opaque RGB square."""
    # A JPEG decodes at a fraction of its size when the result still covers the card.
    image.draft(None, (CARD_SIZE_PX, CARD_SIZE_PX))
    image.load()
    orientation = _read_orientation(image)
    if image.mode == "I;16":
        # `convert` clips 16-bit gray levels instead of scaling them.
        image = image.point(lambda level: level / 256)

    square_image = _crop_square(image.convert("RGBA"), CARD_SIZE_PX)
    card_image = Image.new("RGB", square_image.size, BACKGROUND_COLOR)
    card_image.paste(square_image, mask=square_image)
    # `exif_transpose` re-encodes all tags of its image and fails on a malformed one, so it gets
    # an image that has only the orientation.
    card_image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(card_image, in_place=True)
    return card_image


def _read_orientation(image: Image.Image) -> int:
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation)
    except (IndexError, SyntaxError, ValueError, struct.error):
        return UPRIGHT_ORIENTATION
    return orientation if isinstance(orientation, int) else UPRIGHT_ORIENTATION


def _crop_square(image: Image.Image, max_size_px: int) -> Image.Image:
    size_px = min(max_size_px, *image.size)
    return ImageOps.fit(image, (size_px, size_px), Image.Resampling.LANCZOS)


def _encode_webp(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "WEBP", quality=WEBP_QUALITY)
    return buffer.getvalue()


def _find_dominant_color(image: Image.Image) -> str:
    """Weight each color's area by its chroma, since a black or gray background tints nothing."""
    palette_image = image.quantize(PALETTE_COLOR_COUNT, Image.Quantize.MEDIANCUT)
    palette = bytes(palette_image.getpalette() or [])
    colors = [palette[offset : offset + 3] for offset in range(0, len(palette), 3)]
    weights = [
        pixel_count * (max(color) - min(color) + GRAY_WEIGHT)
        for color, pixel_count in zip(colors, palette_image.histogram(), strict=False)
    ]
    return colors[weights.index(max(weights))].hex()
