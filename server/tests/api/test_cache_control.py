import pytest


@pytest.mark.parametrize("path", ["/me", "/venues?lat=51.45&lng=-2.59", "/health", "/unknown"])
async def test_a_phone_may_not_store_an_api_response(patron, path):
    response = await patron.request("GET", path)

    assert response.headers["Cache-Control"] == "no-store"


async def test_a_browser_revalidates_a_static_file(client):
    response = await client.get("/static/pages.css")

    assert response.headers["Cache-Control"] == "no-cache"
