import pytest
from PIL import Image

from tests.support.drivers import build_track, read_error, read_json
from tests.support.images import decode_image, encode_image

COVER = encode_image(Image.new("RGB", (1000, 1000), "#2040c0"), "WEBP", lossless=True)


@pytest.fixture
def settings(settings, tmp_path):
    return settings.model_copy(update={"artwork_directory": tmp_path})


async def upload_artwork(player, content):
    return await player.request("POST", "/player/artwork", files={"file": ("cover.jpg", content)})


@pytest.fixture
async def track(player, patron):
    """A track with uploaded artwork, as Browse lists it."""
    upload = read_json(await upload_artwork(player, COVER))
    await player.upsert_tracks([build_track("t1", artworkUrl=upload["artworkUrl"])])
    return (await patron.get_json(f"/venues/{player.venue_id}/tracks"))["items"][0]


async def test_a_track_exposes_the_dominant_color(track):
    assert track["dominantColor"] == "#2040c0"


@pytest.mark.parametrize(
    ("field", "expected_size"), [("artworkUrl", (960, 960)), ("thumbnailUrl", (192, 192))]
)
async def test_serves_each_size_without_a_token(client, track, field, expected_size):
    response = await client.get(track[field])

    assert response.headers["content-type"] == "image/webp"
    assert decode_image(response.content).size == expected_size


async def test_artwork_is_cached_as_immutable(client, track):
    response = await client.get(track["artworkUrl"])

    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


async def test_a_repeated_upload_stores_nothing_new(player, track, tmp_path):
    upload = read_json(await upload_artwork(player, COVER))

    assert upload == {"artworkUrl": track["artworkUrl"]}
    assert len(list(tmp_path.glob("*/*"))) == 2


async def test_refuses_a_corrupt_image_and_stores_nothing(player, tmp_path):
    response = await upload_artwork(player, COVER[:-20])

    assert read_error(response) == (422, "invalid_artwork")
    assert list(tmp_path.iterdir()) == []


async def test_refuses_a_file_over_10_megabytes(player):
    response = await upload_artwork(player, COVER.ljust(10 * 1024 * 1024 + 1))

    assert read_error(response) == (413, "artwork_too_large")


async def test_an_upload_without_a_file_names_the_field(player):
    response = await player.request("POST", "/player/artwork", files={"image": COVER})

    assert (response.status_code, response.json()["details"]) == (422, {"field": "file"})


async def test_unknown_artwork_is_not_found(client):
    response = await client.get(f"/artwork/{'0' * 32}-000000-card.webp")

    assert read_error(response) == (404, "artwork_not_found")


async def test_refuses_a_file_name_that_no_upload_has(client):
    assert read_error(await client.get("/artwork/..cover.webp")) == (422, "invalid_request")
