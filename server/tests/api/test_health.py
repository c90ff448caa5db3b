import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_liveness_answers_204(client, method):
    assert (await client.request(method, "/health")).status_code == 204


async def test_readiness_reports_redis(client):
    assert (await client.get("/health/ready")).json() == {"redis": True}


async def test_each_response_has_its_own_request_id(client):
    responses = [await client.get("/health") for _ in range(2)]

    assert len({response.headers["X-Request-Id"] for response in responses}) == 2
