"""Walks openapi.json, so that a new route fails here until its access rules are listed."""

import json
import re
from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from jukepin.database import Base
from jukepin.library.models import derive_key
from jukepin.openapi import OPENAPI_PATH
from jukepin.resources import Services
from tests.support.credits import FAKE_PROVIDER, FakeReceiptVerifier, buy_credits
from tests.support.drivers import (
    VENUE_LAT,
    VENUE_LNG,
    PatronDriver,
    PlayerDriver,
    build_track,
    read_error,
    read_json,
)
from tests.support.sockets import open_socket

SCHEME_BY_ROUTE = {
    f"{method.upper()} {path}": next(iter(operation.get("security", [{None: []}])[0]))
    for path, operations in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method, operation in operations.items()
}
PRIVATE_ROUTES = [route for route, scheme in SCHEME_BY_ROUTE.items() if scheme]

# The reply to an outsider who names the owner's records wherever the route takes an id.
# A success acts on the outsider's own records, or on what every patron may see.
OUTSIDER_STATUS_BY_ROUTE = {
    "GET /me": 200,
    "DELETE /me": 204,
    "GET /me/requests": 200,
    "GET /me/purchases": 200,
    "POST /auth/logout": 204,
    "GET /venues": 200,
    "GET /venues/{venue_id}": 200,
    "GET /places": 200,
    "POST /checkins": 201,
    "DELETE /checkins/current": 204,
    "GET /venues/{venue_id}/live": 403,
    "GET /venues/{venue_id}/tracks": 403,
    "GET /venues/{venue_id}/genres": 403,
    "POST /queue": 403,
    "GET /credit-packs": 200,
    "POST /purchases": 409,
    "GET /player/venue": 200,
    "PATCH /player/venue": 200,
    "POST /player/heartbeat": 422,
    "GET /player/tracks": 200,
    "POST /player/tracks/upsert": 200,
    "POST /player/tracks/delete": 200,
    "POST /player/artwork": 422,
    "GET /player/playlists": 200,
    "PUT /player/playlists/{playlist_id}": 200,
    "DELETE /player/playlists/{playlist_id}": 204,
    "GET /player/schedule": 200,
    "PUT /player/schedule": 422,
    "GET /player/queue": 200,
    "POST /player/queue": 409,
    "POST /player/queue/{item_id}/start": 404,
    "POST /player/queue/{item_id}/finish": 404,
    "POST /player/queue/{item_id}/reject": 404,
}

SECRET_TITLE = "Private Pressing"
SLOT = {"weekday": 1, "startTime": "20:00", "endTime": "23:00", "playlistId": "private"}


@dataclass
class Party:
    player: PlayerDriver
    patron: PatronDriver

    def get_driver(self, scheme):
        return self.patron if scheme == "sessionToken" else self.player


@pytest.fixture
def services():
    return Services(receipt_verifiers={FAKE_PROVIDER: FakeReceiptVerifier()})


@pytest.fixture
async def owner(factory):
    """A paid venue with a track, a playlist and a schedule of its own, and a paying patron."""
    player = await factory.create_online_venue(mode="paid")
    read_json(await player.upsert_tracks([build_track("private", title=SECRET_TITLE)]))
    read_json(await player.put_playlist("private", trackIds=["private"]))
    read_json(await player.send_heartbeat(playlist_id="private"))
    schedule = {"timeZone": "UTC", "slots": [SLOT]}
    read_json(await player.request("PUT", "/player/schedule", json=schedule))
    patron = await factory.create_patron(checked_in_at=player)
    await buy_credits(patron, receipt="owner-receipt")
    return Party(player, patron)


@pytest.fixture
async def item_id(owner):
    response = await owner.patron.queue_track(owner.player, "private", 1, key="owner-key")
    return read_json(response)["id"]


@pytest.fixture
def outsider(player, patron):
    """Another venue, and a patron who is checked in there."""
    return Party(player, patron)


async def call_route(driver, route, venue_id, item_id):
    """Send a well-formed request that names the owner's records."""
    body_by_route = {
        "POST /checkins": {"venueId": venue_id, "lat": VENUE_LAT, "lng": VENUE_LNG},
        "POST /queue": {"venueId": venue_id, "trackId": "private", "expectedCredits": 1},
        "POST /purchases": {
            "packId": "credits_5",
            "billingProvider": FAKE_PROVIDER,
            "receipt": "owner-receipt",
        },
        "PATCH /player/venue": {"mode": "free"},
        "POST /player/heartbeat": {"online": True, "activePlaylistId": "private"},
        "POST /player/tracks/upsert": {"tracks": [build_track("private")]},
        "POST /player/tracks/delete": {"ids": ["private"]},
        "PUT /player/playlists/{playlist_id}": {"name": "Mine", "kind": "manual", "trackIds": []},
        "PUT /player/schedule": {"timeZone": "UTC", "slots": [SLOT]},
        "POST /player/queue": {"trackId": "t1", "beforeQueueItemId": item_id},
        "POST /player/queue/{item_id}/start": {"positionSec": 0},
        "POST /player/queue/{item_id}/reject": {"reason": "skipped"},
    }
    method, path_template = route.split()
    return await driver.request(
        method,
        path_template.format(venue_id=venue_id, item_id=item_id, playlist_id="private"),
        headers={"Idempotency-Key": "owner-key"},
        params={"q": "Bristol"} if route == "GET /places" else None,
        json=body_by_route.get(route),
    )


async def read_all_rows(resources):
    async with resources.read() as session:
        return {
            f"{table.name} {row._asdict()}"
            for table in Base.metadata.sorted_tables
            if table.name != "places"
            for row in await session.execute(select(table))
        }


def test_only_the_listed_routes_are_public():
    assert {route for route, scheme in SCHEME_BY_ROUTE.items() if scheme is None} == {
        "GET /health",
        "GET /health/ready",
        "GET /artwork/{file_name}",
        "POST /auth/token",
        "POST /app-store/notifications",
    }


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
async def test_a_private_route_refuses_a_missing_token(client, route):
    method, path = re.sub(r"\{\w+\}", str(uuid4()), route).split()

    assert read_error(await client.request(method, path)) == (401, "unauthorized")


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
async def test_a_private_route_refuses_the_other_kind_of_token(player, patron, route):
    driver = player if SCHEME_BY_ROUTE[route] == "sessionToken" else patron

    response = await call_route(driver, route, player.venue_id, str(uuid4()))

    assert read_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
async def test_an_outsider_neither_reads_nor_changes_the_owners_records(
    owner, outsider, item_id, resources, route
):
    venue_id, patron_id = owner.player.venue_id, str(owner.patron.patron_id)
    owner_keys = (venue_id, patron_id, str(derive_key(UUID(venue_id), "private")))
    rows = await read_all_rows(resources)
    owner_rows = {row for row in rows if any(key in row for key in owner_keys)}
    driver = outsider.get_driver(SCHEME_BY_ROUTE[route])

    response = await call_route(driver, route, venue_id, item_id)

    assert response.status_code == OUTSIDER_STATUS_BY_ROUTE[route]
    assert [value for value in (patron_id, item_id, SECRET_TITLE) if value in response.text] == []
    assert owner_rows - await read_all_rows(resources) == set()


@pytest.mark.parametrize(
    ("path", "caller", "expected_close_code"),
    [
        ("/venues/{venue_id}/events", "anonymous", 4401),
        ("/venues/{venue_id}/events", "player", 4401),
        ("/venues/{venue_id}/events", "outsider", 4403),
        ("/player/events", "anonymous", 4401),
        ("/player/events", "outsider", 4401),
    ],
)
async def test_a_socket_refuses_a_caller_without_access(
    owner, outsider, socket_url, path, caller, expected_close_code
):
    headers = {"anonymous": {}, "player": owner.player.headers, "outsider": outsider.patron.headers}
    url = socket_url + path.format(venue_id=owner.player.venue_id)

    async with open_socket(url, headers[caller]) as socket:
        assert await socket.wait_for_close_code() == expected_close_code
