import pytest

from tests.support.drivers import read_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_refuses_a_patron_body_over_64_kb(patron):
    response = await patron.request("POST", "/checkins", JSON_HEADERS, content=b" " * 65_537)

    assert read_error(response) == (413, "body_too_large")


async def test_stops_reading_a_chunked_body_at_the_limit(patron):
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        for _ in range(1_000):
            chunk_count += 1
            yield b" " * 1024

    response = await patron.request("POST", "/checkins", JSON_HEADERS, content=generate_chunks())

    assert (response.status_code, chunk_count) == (413, 65)


async def test_accepts_a_large_player_body(player):
    body = b'{"online": true, "activePlaylistId": "main"}' + b" " * 1_000_000

    response = await player.request("POST", "/player/heartbeat", JSON_HEADERS, content=body)

    assert response.status_code == 200


async def test_refuses_a_player_body_over_32_mb(player):
    body = b" " * (32 * 1024 * 1024 + 1)

    response = await player.request("POST", "/player/heartbeat", JSON_HEADERS, content=body)

    assert read_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    "values", [b"{}," * 1_000_000, b"1," * 2_000_000], ids=["objects", "numbers"]
)
async def test_refuses_a_player_body_of_over_2_million_values(player, values):
    body = b'{"tracks": [' + values + b"null]}"

    response = await player.request("POST", "/player/tracks/upsert", JSON_HEADERS, content=body)

    assert read_error(response) == (413, "body_too_large")


async def test_reads_no_body_from_an_unauthenticated_player(client):
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        chunk_count += 1
        yield b"{}"

    response = await client.post("/player/heartbeat", content=generate_chunks())

    assert (response.status_code, chunk_count) == (401, 0)
