import pytest
from PIL import ExifTags, Image

from jukepin.artwork.errors import InvalidArtworkError
from jukepin.artwork.images import encode_artwork
from tests.support.images import decode_image, encode_image

RED = (255, 0, 0)
BLUE = (0, 0, 255)


def decode_card(content):
    return decode_image(encode_artwork(content).card_content)


def approximate_color(color):
    """Allow for lossy compression."""
    return pytest.approx(color, abs=12)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGBA"), ("WEBP", "RGB"), ("GIF", "P")],
)
def test_keeps_the_colors_of_each_format(image_format, mode):
    image = Image.new("RGB", (64, 64), RED).convert(mode)

    card = decode_card(encode_image(image, image_format))

    assert card.getpixel((32, 32)) == approximate_color(RED)


def test_scales_the_levels_of_a_16_bit_gray_image():
    card = decode_card(encode_image(Image.new("I;16", (64, 64), 0x8000)))

    assert card.getpixel((32, 32)) == approximate_color((128, 128, 128))


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((3000, 2000), (960, 960)), ((300, 400), (300, 300)), ((5000, 1), (1, 1))],
)
def test_crops_to_a_square_without_enlarging(size, expected_size):
    assert decode_card(encode_image(Image.new("RGB", size), "JPEG")).size == expected_size


def test_applies_the_exif_rotation():
    image = Image.new("RGB", (64, 64), BLUE)
    image.paste(RED, (0, 0, 32, 64))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    card = decode_card(encode_image(image, "JPEG", exif=exif))

    assert card.getpixel((56, 8)) == approximate_color(RED)
    assert card.getpixel((8, 56)) == approximate_color(BLUE)


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "WEBP"])
def test_accepts_an_image_with_a_damaged_exif_tag(image_format):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.YResolution: 72.0})
    exif_bytes = exif.tobytes()

    for index in range(len(exif_bytes)):
        damaged_exif = exif_bytes[:index] + b"\x02" + exif_bytes[index + 1 :]
        content = encode_image(Image.new("RGB", (8, 8)), image_format, exif=damaged_exif)

        assert decode_card(content).size == (8, 8)


def test_drops_the_exif_data():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Sam"

    card = decode_card(encode_image(Image.new("RGB", (64, 64)), "JPEG", exif=exif))

    assert dict(card.getexif()) == {}


def test_keeps_the_first_frame_of_an_animation():
    first_frame, second_frame = (Image.new("RGB", (64, 64), color) for color in (RED, BLUE))

    card = decode_card(encode_image(first_frame, "GIF", append_images=[second_frame]))

    assert card.n_frames == 1
    assert card.getpixel((32, 32)) == approximate_color(RED)


def test_fills_transparency_with_white():
    card = decode_card(encode_image(Image.new("RGBA", (64, 64), (0, 0, 0, 0))))

    assert card.getpixel((32, 32)) == approximate_color((255, 255, 255))


def test_the_dominant_color_prefers_a_small_vivid_area_to_a_black_background():
    image = Image.new("RGB", (100, 100), (0, 0, 0))
    image.paste(RED, (0, 0, 100, 20))

    color = tuple(bytes.fromhex(encode_artwork(encode_image(image)).color_hex))

    assert color == approximate_color(RED)


def test_the_dominant_color_covers_the_largest_area():
    image = Image.new("RGB", (100, 100), RED)
    image.paste(BLUE, (0, 30, 100, 100))

    color = tuple(bytes.fromhex(encode_artwork(encode_image(image)).color_hex))

    assert color == approximate_color(BLUE)


@pytest.mark.parametrize("size", [(8000, 5001), (10_000, 10_000), (20_000, 20_000)])
def test_refuses_more_than_40_megapixels(size):
    with pytest.raises(InvalidArtworkError, match="exceeds 40 megapixels"):
        encode_artwork(encode_image(Image.new("1", size)))


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image(Image.new("RGB", (8, 8)), "BMP")],
    ids=["empty", "SVG", "BMP"],
)
def test_refuses_another_format(content):
    with pytest.raises(InvalidArtworkError, match="not a readable JPEG, PNG, WebP or GIF"):
        encode_artwork(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF"])
def test_refuses_a_truncated_image(image_format):
    content = encode_image(Image.radial_gradient("L"), image_format)

    with pytest.raises(InvalidArtworkError, match="corrupt or truncated"):
        encode_artwork(content[: len(content) // 2])
