import asyncio
from contextlib import suppress
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from jukepin.library.schemas import TrackInput
from jukepin.library.tracks import upsert_tracks
from jukepin.library.writes import open_library_write
from jukepin.venues.administration import rotate_player_key
from jukepin.venues.service import lock_venue
from tests.support.waiting import WAIT_TIMEOUT_SEC, wait_until

SELECT_LOCK_WAITER = text(
    "SELECT pid FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def test_a_key_rotation_waits_for_a_sync_without_a_deadlock(resources, player):
    venue_id = UUID(player.venue_id)

    async def rotate_key():
        async with resources.transaction() as session:
            await rotate_player_key(session, venue_id)

    async def find_lock_waiter():
        async with resources.read() as session:
            return await session.scalar(SELECT_LOCK_WAITER)

    async with open_library_write(resources, venue_id) as write:
        await upsert_tracks(write, [TrackInput(id="t6", title="Saltwater")])
        rotation = asyncio.create_task(rotate_key())
        await wait_until(find_lock_waiter)
        await lock_venue(write.session, venue_id)
    await rotation

    assert (await player.send_heartbeat()).status_code == 401


async def test_the_lock_of_an_unresponsive_api_host_times_out(resources, player):
    with suppress(DBAPIError):
        async with resources.transaction() as abandoned_session:
            await lock_venue(abandoned_session, UUID(player.venue_id))
            response = await asyncio.wait_for(player.send_heartbeat(), WAIT_TIMEOUT_SEC)

    assert response.status_code == 200
