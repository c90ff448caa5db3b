import asyncio

import pytest

from tests.support.drivers import read_error, read_json


async def test_creates_a_pending_request(player, patron):
    response = await patron.queue_track(player, "t1")

    item = response.json()
    assert response.status_code == 201
    assert (item["trackId"], item["status"], item["creditsSpent"]) == ("t1", "pending", 0)


async def test_refuses_a_patron_who_is_checked_in_elsewhere(factory, player):
    patron = await factory.create_patron(checked_in_at=await factory.create_online_venue())

    assert read_error(await patron.queue_track(player, "t1")) == (403, "not_checked_in")


@pytest.mark.parametrize("track_id", ["t4", "unknown"])
async def test_refuses_a_track_outside_the_active_playlist(player, patron, track_id):
    response = await patron.queue_track(player, track_id)

    assert response.status_code == 409
    assert response.json() == {"code": "track_unavailable", "message": "track no longer available"}


async def test_reports_an_offline_venue_before_the_ended_check_in(player, patron):
    await player.send_heartbeat(online=False)

    assert read_error(await patron.queue_track(player, "t1")) == (409, "venue_offline")


async def test_refuses_a_cost_that_the_patron_was_not_shown(player, patron):
    await player.set_mode("paid")

    assert read_error(await patron.queue_track(player, "t1")) == (409, "price_changed")


async def test_requires_an_idempotency_key(player, patron):
    body = {"venueId": player.venue_id, "trackId": "t1", "expectedCredits": 0}

    response = await patron.request("POST", "/queue", json=body)

    assert (response.status_code, response.json()["details"]) == (422, {"field": "Idempotency-Key"})


async def test_refuses_a_second_request_at_a_free_venue(player, patron):
    await patron.queue_track(player, "t1")

    response = await patron.queue_track(player, "t2")

    assert response.status_code == 409
    assert response.json() == {"code": "already_queued", "message": "Your track is already queued"}


async def test_a_playing_request_counts_toward_the_free_limit(player, patron):
    item = read_json(await patron.queue_track(player, "t1"))
    await player.start_item(item["id"])

    assert read_error(await patron.queue_track(player, "t2")) == (409, "already_queued")


@pytest.mark.parametrize("action", ["finish_item", "reject_item"])
async def test_an_ended_request_frees_the_limit(player, patron, action):
    item = read_json(await patron.queue_track(player, "t1"))
    await getattr(player, action)(item["id"])

    assert (await patron.queue_track(player, "t2")).status_code == 201


async def test_the_free_limit_is_per_venue(factory, player, patron):
    await patron.queue_track(player, "t1")
    other_player = await factory.create_online_venue()
    await patron.check_in(other_player)

    assert (await patron.queue_track(other_player, "t1")).status_code == 201


async def test_the_free_limit_holds_under_concurrent_requests(player, patron):
    responses = await asyncio.gather(*(patron.queue_track(player, "t1") for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [201, *[409] * 9]


async def test_the_free_limit_survives_checking_out_and_in(player, patron):
    await patron.queue_track(player, "t1")
    await patron.check_out()
    await patron.check_in(player)

    await patron.queue_track(player, "t2")

    assert await player.list_queued_track_ids() == ["t1"]


async def test_a_request_stays_queued_when_the_playlist_changes(player, patron):
    await patron.queue_track(player, "t1")
    await player.put_playlist("late", trackIds=["t5"])

    await player.send_heartbeat(playlist_id="late")

    assert await player.list_queued_track_ids() == ["t1"]


async def test_two_patrons_may_request_the_same_track(player, queue_request):
    await queue_request("t1")
    await queue_request("t1")

    assert await player.list_queued_track_ids() == ["t1", "t1"]
