from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFont

from dev.player.artwork.designs import DESIGNS, SIZE, Palette
from dev.player.config import Album
from dev.settings import REPOSITORY_ROOT

FONT_DIRECTORY = REPOSITORY_ROOT / "assets" / "fonts"
OUTPUT_SIZE = 720
MARGIN = 76
MAX_TITLE_SIZE = 124
GRAIN_OPACITY = 0.045

PALETTES = [
    Palette("#1B0B2E", "#5B1A6B", "#D6336C", "#FF8A5B", "#FFE3B3"),
    Palette("#041C2C", "#0B4F6C", "#12A5B0", "#7FE0C8", "#F4F7DC"),
    Palette("#2A0F0A", "#8C2513", "#E2571E", "#F6AE2D", "#FFF1CF"),
    Palette("#0A0F33", "#1F2FA8", "#6C63FF", "#FF8FD0", "#FFEAF4"),
    Palette("#0D1F17", "#1E5137", "#5C9E4F", "#E3C94F", "#FAF3D7"),
    Palette("#12122B", "#27406E", "#E4572E", "#F3B562", "#F7EFE2"),
    Palette("#26060F", "#7A0F2B", "#E0314B", "#FF9EA0", "#FFEDE1"),
    Palette("#101010", "#2E2E33", "#D7352B", "#E9C46A", "#F2EEE6"),
    Palette("#071A1F", "#10505A", "#F25F5C", "#FFB88C", "#FFF4E0"),
    Palette("#16082B", "#47209C", "#00B8D9", "#B6F55A", "#F6FFE3"),
    Palette("#1F140E", "#5E3A24", "#C0763A", "#8FBFB0", "#F5E9D3"),
    Palette("#03142E", "#0A3F8F", "#2B8CEB", "#FFD23F", "#FFFBEA"),
    Palette("#21102A", "#623A78", "#B57EDC", "#F7B7A3", "#FFF3E6"),
]


def render_artwork(album: Album) -> bytes:
    """Return a JPEG that depends only on `album`."""
    random = Random(f"{album.artist}/{album.title}")
    palette = random.choice(PALETTES)
    image = random.choice(DESIGNS)(palette, random)
    draw_credits(image, album, palette.lightest)

    # ImageDraw does not antialias, so designs are drawn large and reduced.
    image = image.resize((OUTPUT_SIZE, OUTPUT_SIZE), Image.Resampling.LANCZOS)
    grain = Image.frombytes("L", image.size, random.randbytes(OUTPUT_SIZE**2)).convert("RGB")
    output = BytesIO()
    Image.blend(image, grain, GRAIN_OPACITY).save(output, "JPEG", quality=90)
    return output.getvalue()


def draw_credits(image: Image.Image, album: Album, color: str) -> None:
    artist_font = ImageFont.truetype(FONT_DIRECTORY / "Figtree-Bold.ttf", 46)
    title_font = ImageFont.truetype(FONT_DIRECTORY / "Figtree-Black.ttf", MAX_TITLE_SIZE)
    scale = min(1, (SIZE - 2 * MARGIN) / title_font.getlength(album.title))

    draw = ImageDraw.Draw(image)
    draw.text((MARGIN, 62), album.artist.upper(), color, artist_font)
    draw.text(
        (MARGIN, 112), album.title, color, title_font.font_variant(size=MAX_TITLE_SIZE * scale)
    )
