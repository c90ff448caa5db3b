from tests.support.drivers import read_error, read_json


async def test_requests_follow_acceptance_when_the_clock_goes_back(clock, player, queue_request):
    await queue_request("t3")
    clock.shift(-30)
    await queue_request("t1")

    assert await player.list_queued_track_ids() == ["t3", "t1"]


async def test_requests_go_ahead_of_trailing_venue_items(player, queue_request):
    await player.add_item("t4")
    await player.add_item("t5")

    await queue_request("t1")
    await queue_request("t2")

    assert await player.list_queued_track_ids() == ["t1", "t2", "t4", "t5"]


async def test_the_player_interleaves_an_item_between_requests(player, queue_request):
    await queue_request("t1")
    second_id = await queue_request("t2")

    await player.add_item("t4", before_id=second_id)
    await queue_request("t3")

    assert await player.list_queued_track_ids() == ["t1", "t4", "t2", "t3"]


async def test_refuses_to_insert_before_an_item_that_has_started(player, queue_request):
    item_id = await queue_request("t1")
    await player.start_item(item_id)

    response = await player.add_item("t4", before_id=item_id)

    assert read_error(response) == (409, "queue_item_not_pending")


async def test_refuses_a_venue_item_outside_the_library(player):
    assert read_error(await player.add_item("unknown")) == (409, "track_unavailable")


async def test_refuses_to_start_a_request_out_of_order(player, queue_request):
    await queue_request("t1")
    second_id = await queue_request("t2")

    assert read_error(await player.start_item(second_id)) == (409, "queue_order_violation")


async def test_starting_a_venue_item_keeps_the_requests_ahead(player, queue_request):
    await queue_request("t1")
    venue_item = read_json(await player.add_item("t4"))

    await player.start_item(venue_item["id"])

    assert await player.list_queued_track_ids() == ["t1"]


async def test_starting_an_item_drops_the_venue_items_ahead(player, queue_request):
    request_id = await queue_request("t1")
    await player.add_item("t4", before_id=request_id)
    await player.add_item("t5")

    await player.start_item(request_id)

    assert await player.list_queued_track_ids() == ["t5"]
