import pytest


async def test_an_unknown_path_gets_the_error_body(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_a_validation_error_names_the_field(player, patron):
    response = await patron.queue_track(player, "t\x00")

    assert response.json()["message"] == "trackId: must not contain NUL"


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"\xff", b'{"trackId": "\\ud800"}', b"[" * 60_000],
    ids=lambda body: repr(body[:20]),
)
async def test_a_malformed_body_is_a_client_error(patron, body):
    headers = {"Content-Type": "application/json", "Idempotency-Key": "key"}

    response = await patron.request("POST", "/queue", headers, content=body)

    assert response.status_code in (400, 422)
