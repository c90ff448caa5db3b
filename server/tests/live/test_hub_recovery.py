from jukepin.events import format_channel_name
from jukepin.live import hub
from tests.support.sockets import subscribe_to_venue
from tests.support.waiting import wait_until


async def test_events_flow_after_a_malformed_message(resources, socket_url, player, patron):
    async with subscribe_to_venue(socket_url, patron, player) as socket:
        await resources.redis.publish(format_channel_name(resources.settings), "not JSON")
        await player.set_mode("paid")

        assert (await socket.receive_event())["type"] == "modeChanged"


async def test_rechecks_resume_after_an_unexpected_error(monkeypatch, socket_url, player, patron):
    failed_calls = []

    async def fail_ping(*arguments):
        failed_calls.append(arguments)
        raise OSError

    async with subscribe_to_venue(socket_url, patron, player) as socket:
        with monkeypatch.context() as patch:
            patch.setattr(hub, "ping_subscribers", fail_ping)
            await patron.check_in(player)
            await wait_until(lambda: failed_calls)
        await patron.check_out()

        assert await socket.wait_for_close_code() == 4403
