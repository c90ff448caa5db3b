"""Clients that call the API as a patron's phone and a venue's player do."""

from uuid import uuid4

from jukepin.auth.sessions import create_session_token
from jukepin.patrons.models import Patron
from jukepin.venues.administration import create_venue
from jukepin.venues.schemas import VenueProfile

VENUE_LAT = 51.45
VENUE_LNG = -2.59


def read_json(response):
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json()


def read_error(response):
    """Return the status and the error code, for one comparison."""
    return response.status_code, response.json().get("code")


def build_track(track_id, **fields):
    defaults = {"title": f"Title {track_id}", "artist": "Artist", "genre": "Soul"}
    return {"id": track_id, "durationSec": 200, **defaults, **fields}


class Driver:
    def __init__(self, client, token):
        self.client = client
        self.token = token
        self.headers = {"Authorization": f"Bearer {token}"}

    async def request(self, method, path, headers=None, **options):
        return await self.client.request(
            method, path, headers=self.headers | (headers or {}), **options
        )

    async def get_json(self, path, **params):
        return read_json(await self.request("GET", path, params=params))


class PlayerDriver(Driver):
    def __init__(self, client, token, venue_id):
        super().__init__(client, token)
        self.venue_id = str(venue_id)

    async def upsert_tracks(self, tracks):
        return await self.request("POST", "/player/tracks/upsert", json={"tracks": tracks})

    async def put_playlist(self, playlist_id, **fields):
        body = {"name": "Sunset Soul", "kind": "manual", "rule": None, "trackIds": [], **fields}
        return await self.request("PUT", f"/player/playlists/{playlist_id}", json=body)

    async def send_heartbeat(self, online=True, playlist_id="main"):
        body = {"online": online, "activePlaylistId": playlist_id}
        return await self.request("POST", "/player/heartbeat", json=body)

    async def set_mode(self, mode):
        return await self.request("PATCH", "/player/venue", json={"mode": mode})

    async def add_item(self, track_id, before_id=None, key=None):
        body = {"trackId": track_id, "beforeQueueItemId": before_id}
        headers = {"Idempotency-Key": key or str(uuid4())}
        return await self.request("POST", "/player/queue", headers, json=body)

    async def start_item(self, item_id, position_sec=0):
        body = {"positionSec": position_sec}
        return await self.request("POST", f"/player/queue/{item_id}/start", json=body)

    async def finish_item(self, item_id):
        return await self.request("POST", f"/player/queue/{item_id}/finish")

    async def reject_item(self, item_id, reason="skipped by staff"):
        body = {"reason": reason}
        return await self.request("POST", f"/player/queue/{item_id}/reject", json=body)

    async def list_queued_track_ids(self):
        return [item["track"]["id"] for item in (await self.get_json("/player/queue"))["queue"]]


class PatronDriver(Driver):
    def __init__(self, client, token, patron_id):
        super().__init__(client, token)
        self.patron_id = patron_id

    async def check_in(self, player, lat=VENUE_LAT, lng=VENUE_LNG):
        body = {"venueId": player.venue_id, "lat": lat, "lng": lng}
        return await self.request("POST", "/checkins", json=body)

    async def check_out(self):
        return await self.request("DELETE", "/checkins/current")

    async def queue_track(self, player, track_id, expected_credits=0, key=None):
        body = {
            "venueId": player.venue_id,
            "trackId": track_id,
            "expectedCredits": expected_credits,
        }
        headers = {"Idempotency-Key": key or str(uuid4())}
        return await self.request("POST", "/queue", headers, json=body)

    async def get_live(self, player):
        return await self.get_json(f"/venues/{player.venue_id}/live")

    async def list_requests(self):
        return (await self.get_json("/me/requests"))["items"]


class Factory:
    def __init__(self, client, resources):
        self.client = client
        self.resources = resources

    async def create_venue(self, **fields):
        """Create an offline venue with an empty library, and return its player."""
        defaults = {
            "name": "Harbour Lounge",
            "address_line": "14 Quay Street",
            "lat": VENUE_LAT,
            "lng": VENUE_LNG,
            "mode": "free",
            "currency": "GBP",
        }
        async with self.resources.transaction() as session:
            venue, player_key = await create_venue(session, VenueProfile(**defaults | fields))
        return PlayerDriver(self.client, player_key, venue.id)

    async def create_online_venue(self, **fields):
        player = await self.create_venue(**fields)
        tracks = [build_track(f"t{number}") for number in range(1, 6)]
        (await player.upsert_tracks(tracks)).raise_for_status()
        (await player.put_playlist("main", trackIds=["t1", "t2", "t3"])).raise_for_status()
        (await player.send_heartbeat()).raise_for_status()
        return player

    async def create_patron(self, checked_in_at=None):
        """Create a signed-in patron without the cost of hashing a password."""
        async with self.resources.transaction() as session:
            patron = Patron(auth_subject=str(uuid4()), display_name="Sam")
            session.add(patron)
            await session.flush()
            token = create_session_token(session, self.resources.settings, patron)
        driver = PatronDriver(self.client, token, patron.id)
        if checked_in_at:
            read_json(await driver.check_in(checked_in_at))
        return driver
