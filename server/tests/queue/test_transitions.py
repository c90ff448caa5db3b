from datetime import datetime

import pytest

from tests.support.drivers import read_error, read_json


async def get_now_playing(player):
    return (await player.get_json("/player/queue"))["nowPlaying"]


async def get_elapsed_sec(player):
    snapshot = await player.get_json("/player/queue")
    started_at = datetime.fromisoformat(snapshot["nowPlaying"]["startedAt"])
    return (datetime.fromisoformat(snapshot["serverTime"]) - started_at).total_seconds()


async def test_starting_an_item_marks_the_previous_one_played(player, patron, queue_request):
    first_item = read_json(await patron.queue_track(player, "t1"))
    second_id = await queue_request("t2")
    await player.start_item(first_item["id"])

    await player.start_item(second_id)

    assert (await patron.list_requests())[0]["status"] == "played"


async def test_started_at_is_the_server_time_less_the_position(player, queue_request):
    await player.start_item(await queue_request("t1"), position_sec=50)

    assert await get_elapsed_sec(player) == pytest.approx(50, abs=5)


async def test_a_repeated_start_with_a_new_position_corrects_it(player, queue_request):
    item_id = await queue_request("t1")
    await player.start_item(item_id)

    await player.start_item(item_id, position_sec=90)

    assert await get_elapsed_sec(player) == pytest.approx(90, abs=5)


async def test_a_retried_start_changes_nothing(clock, player, queue_request):
    item_id = await queue_request("t1")
    await player.start_item(item_id)
    now_playing = await get_now_playing(player)
    clock.shift(20)

    await player.start_item(item_id)

    assert await get_now_playing(player) == now_playing


async def test_a_late_finish_leaves_the_next_track_playing(player, queue_request):
    first_id, second_id, _ = [await queue_request(track_id) for track_id in ("t1", "t2", "t3")]
    await player.start_item(first_id)
    await player.finish_item(first_id)
    await player.start_item(second_id)

    response = await player.finish_item(first_id)

    assert response.status_code == 200
    assert (await get_now_playing(player))["queueItemId"] == second_id
    assert await player.list_queued_track_ids() == ["t3"]


async def test_finishing_the_playing_item_clears_now_playing(player, queue_request):
    item_id = await queue_request("t1")
    await player.start_item(item_id)

    await player.finish_item(item_id)

    assert await get_now_playing(player) is None


async def test_finishes_a_pending_item_whose_start_was_lost(player, queue_request):
    assert read_json(await player.finish_item(await queue_request("t1")))["status"] == "played"


async def test_a_repeated_rejection_keeps_the_first_reason(player, queue_request):
    item_id = await queue_request("t1")
    await player.reject_item(item_id, "explicit lyrics")

    repeat = read_json(await player.reject_item(item_id, "other"))

    assert repeat["rejectReason"] == "explicit lyrics"


@pytest.mark.parametrize(
    ("first_action", "second_action"),
    [
        ("finish_item", "start_item"),
        ("finish_item", "reject_item"),
        ("reject_item", "start_item"),
        ("reject_item", "finish_item"),
    ],
)
async def test_refuses_to_leave_a_final_status(player, queue_request, first_action, second_action):
    item_id = await queue_request("t1")
    await getattr(player, first_action)(item_id)

    assert read_error(await getattr(player, second_action)(item_id)) == (409, "invalid_transition")


async def test_a_player_cannot_change_another_venues_item(factory, queue_request):
    other_player = await factory.create_online_venue()

    response = await other_player.reject_item(await queue_request("t1"))

    assert read_error(response) == (404, "queue_item_not_found")


async def test_the_player_never_sees_the_requester(player, queue_request):
    assert read_json(await player.start_item(await queue_request("t1")))["patronId"] is None
