import asyncio

from tests.support.drivers import read_error, read_json


async def test_concurrent_repeats_return_one_item(player, patron):
    responses = await asyncio.gather(
        *(patron.queue_track(player, "t1", key="key") for _ in range(10))
    )

    assert len({read_json(response)["id"] for response in responses}) == 1
    assert await player.list_queued_track_ids() == ["t1"]


async def test_a_repeat_after_the_venue_went_offline_returns_the_rejected_item(player, patron):
    item = read_json(await patron.queue_track(player, "t1", key="key"))
    await player.send_heartbeat(online=False)

    repeat = read_json(await patron.queue_track(player, "t1", key="key"))

    assert (repeat["id"], repeat["status"]) == (item["id"], "rejected")


async def test_refuses_a_key_with_a_different_body(player, patron):
    await patron.queue_track(player, "t1", key="key")

    response = await patron.queue_track(player, "t2", key="key")

    assert read_error(response) == (422, "idempotency_key_reused")


async def test_a_key_is_scoped_to_its_patron(factory, player, patron):
    other_patron = await factory.create_patron(checked_in_at=player)
    await patron.queue_track(player, "t1", key="key")

    await other_patron.queue_track(player, "t2", key="key")

    assert await player.list_queued_track_ids() == ["t1", "t2"]


async def test_a_refusal_is_not_stored(factory, player):
    patron = await factory.create_patron()
    await patron.queue_track(player, "t1", key="key")
    await patron.check_in(player)

    assert (await patron.queue_track(player, "t1", key="key")).status_code == 201


async def test_a_player_repeat_adds_one_item(player):
    await player.add_item("t4", key="key")
    await player.add_item("t4", key="key")

    assert await player.list_queued_track_ids() == ["t4"]


async def test_a_player_key_does_not_match_a_patron_key(player, patron):
    await patron.queue_track(player, "t1", key="key")

    await player.add_item("t1", key="key")

    assert await player.list_queued_track_ids() == ["t1", "t1"]


async def test_refuses_a_player_key_with_a_different_track(player):
    await player.add_item("t4", key="key")

    assert read_error(await player.add_item("t5", key="key")) == (422, "idempotency_key_reused")
