import pytest

from tests.support.drivers import read_json


@pytest.fixture
def queue_request(factory, player):
    """Queue a track as a new patron, and return the item's id."""

    async def queue_as_new_patron(track_id):
        patron = await factory.create_patron(checked_in_at=player)
        return read_json(await patron.queue_track(player, track_id))["id"]

    return queue_as_new_patron
