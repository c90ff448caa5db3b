"""These sockets close on the event itself: the periodic ping is too far off to do it."""

import pytest

from tests.support.sockets import subscribe_to_venue


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"socket_ping_interval_sec": 3600})


async def test_announces_the_venue_offline_before_closing(socket_url, player, patron):
    async with subscribe_to_venue(socket_url, patron, player) as socket:
        await player.send_heartbeat(online=False)

        assert (await socket.receive_event("venueOnline"))["online"] is False
        assert await socket.wait_for_close_code() == 4403


async def test_closes_on_a_check_in_elsewhere(socket_url, factory, player, patron):
    async with subscribe_to_venue(socket_url, patron, player) as socket:
        await patron.check_in(await factory.create_online_venue())

        assert await socket.wait_for_close_code() == 4403
