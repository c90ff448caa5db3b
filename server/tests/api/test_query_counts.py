"""The number of statements that a request runs does not depend on the number of rows."""

import pytest
from sqlalchemy import event

from tests.support.credits import buy_credits
from tests.support.drivers import build_track, read_json


class GrowingVenue:
    """A paid venue in which every table that an endpoint reads grows together."""

    def __init__(self, factory, player, patron):
        self.factory = factory
        self.player = player
        self.patron = patron
        self.track_ids = []

    async def grow(self, row_count):
        for _ in range(row_count):
            await self.add_rows(f"row-{len(self.track_ids)}")
        slots = [
            {"weekday": day, "startTime": "18:00", "endTime": "23:00", "playlistId": playlist_id}
            for day, playlist_id in enumerate(self.track_ids, start=1)
        ]
        schedule = {"timeZone": "Europe/London", "slots": slots}
        read_json(await self.player.request("PUT", "/player/schedule", json=schedule))

    async def add_rows(self, name):
        self.track_ids.append(name)
        read_json(await self.player.upsert_tracks([build_track(name, genre=name)]))
        read_json(await self.player.put_playlist(name, trackIds=self.track_ids))
        read_json(await self.player.put_playlist("main", trackIds=self.track_ids))
        await self.factory.create_venue(name=name)
        other_patron = await self.factory.create_patron(checked_in_at=self.player)
        for patron in (self.patron, other_patron):
            await buy_credits(patron)
            read_json(await patron.queue_track(self.player, name, 1))
        read_json(await self.player.add_item(name))
        self.queue = (await self.player.get_json("/player/queue"))["queue"]


def get_as_patron(path):
    return lambda venue: venue.patron.request("GET", path.format(id=venue.player.venue_id))


def get_as_player(path):
    return lambda venue: venue.player.request("GET", path)


PATRON_PATHS = [
    "/me",
    "/me/requests",
    "/me/purchases",
    "/venues",
    "/venues?lat=51.45&lng=-2.59",
    "/venues/{id}",
    "/venues/{id}/live",
    "/venues/{id}/tracks",
    "/venues/{id}/tracks?q=row",
    "/venues/{id}/genres",
]
PLAYER_PATHS = ["/player/queue", "/player/tracks", "/player/playlists", "/player/schedule"]
CALLS = {
    **{path: get_as_patron(path) for path in PATRON_PATHS},
    **{path: get_as_player(path) for path in PLAYER_PATHS},
    "request": lambda venue: venue.patron.queue_track(venue.player, "row-0", 1),
    "check-in": lambda venue: venue.patron.check_in(venue.player),
    "heartbeat": lambda venue: venue.player.send_heartbeat(),
    "offline": lambda venue: venue.player.send_heartbeat(online=False),
    "start": lambda venue: venue.player.start_item(venue.queue[0]["id"]),
    "reject": lambda venue: venue.player.reject_item(venue.queue[0]["id"]),
    "insert": lambda venue: venue.player.add_item("row-0", before_id=venue.queue[0]["id"]),
    "upsert": lambda venue: venue.player.upsert_tracks(
        [build_track(track_id, title="Renamed") for track_id in venue.track_ids]
    ),
    "delete tracks": lambda venue: venue.player.request(
        "POST", "/player/tracks/delete", json={"ids": venue.track_ids}
    ),
    "delete account": lambda venue: venue.patron.request("DELETE", "/me"),
}


@pytest.fixture
def count_statements(factory, resources):
    async def count(call, row_count):
        player = await factory.create_online_venue(mode="paid")
        venue = GrowingVenue(factory, player, await factory.create_patron(checked_in_at=player))
        await venue.grow(row_count)
        statements = []

        def record_statement(statement, **_):
            statements.append(statement)

        engine = resources.engine.sync_engine
        event.listen(engine, "before_cursor_execute", record_statement, named=True)
        try:
            (await call(venue)).raise_for_status()
        finally:
            event.remove(engine, "before_cursor_execute", record_statement)
        assert statements
        return len(statements)

    return count


@pytest.mark.parametrize("name", CALLS)
async def test_the_statement_count_does_not_grow_with_rows(count_statements, name):
    assert await count_statements(CALLS[name], 1) == await count_statements(CALLS[name], 3)


async def test_a_paid_request_ahead_of_venue_items_runs_nine_statements(count_statements):
    assert await count_statements(CALLS["request"], 1) == 9
