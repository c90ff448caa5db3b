import httpx
import pytest


@pytest.fixture
async def failed_response(app):
    """The response of a route that raises an exception which no handler expects."""

    @app.get("/failure")
    async def raise_unexpected_error():
        raise RuntimeError("internal detail")

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        return await client.get("/failure")


def test_an_unexpected_exception_gets_the_error_body(failed_response):
    assert failed_response.json() == {
        "code": "internal_error",
        "message": "The server failed to handle the request",
    }


def test_an_unexpected_exception_returns_the_request_id(failed_response):
    assert "X-Request-Id" in failed_response.headers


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
