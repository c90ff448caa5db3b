import pytest

from tests.support.credits import get_balance
from tests.support.drivers import read_error, read_json
from tests.support.sockets import subscribe_to_venue


@pytest.fixture
async def request_id(funded_patron, paid_player):
    """A pending request for track t1, which leaves `funded_patron` with 4 credits."""
    return read_json(await funded_patron.queue_track(paid_player, "t1", 1))["id"]


async def get_outcome(patron):
    """Return the status, reason and refund flag of the only request, and the balance."""
    [request] = await patron.list_requests()
    balance = await get_balance(patron)
    return request["status"], request["rejectReason"], request["refunded"], balance


async def test_each_request_costs_one_credit_with_no_cap(funded_patron, paid_player):
    for track_id in ("t1", "t2", "t3"):
        await funded_patron.queue_track(paid_player, track_id, 1)

    requests = await funded_patron.list_requests()
    assert [(item["status"], item["creditsSpent"]) for item in requests] == [("pending", 1)] * 3
    assert await get_balance(funded_patron) == 2


async def test_a_request_without_credits_is_refused_and_not_queued(buyer, paid_player):
    await buyer.check_in(paid_player)

    response = await buyer.queue_track(paid_player, "t1", 1)

    assert read_error(response) == (402, "insufficient_credits")
    assert await paid_player.list_queued_track_ids() == []


async def test_a_refused_request_costs_nothing(funded_patron, paid_player):
    response = await funded_patron.queue_track(paid_player, "t5", 1)

    assert read_error(response) == (409, "track_unavailable")
    assert await get_balance(funded_patron) == 5


async def test_a_retry_of_the_request_that_spent_the_last_credit_succeeds(
    funded_patron, paid_player
):
    for index in range(5):
        await funded_patron.queue_track(paid_player, "t1", 1, key=f"key-{index}")

    response = await funded_patron.queue_track(paid_player, "t1", 1, key="key-4")

    assert response.status_code == 201


async def test_a_played_request_is_not_refunded(funded_patron, paid_player, request_id):
    await paid_player.start_item(request_id)
    await paid_player.finish_item(request_id)

    await paid_player.send_heartbeat(online=False)

    assert await get_outcome(funded_patron) == ("played", None, False, 4)


async def test_a_rejection_refunds(funded_patron, paid_player, request_id):
    await paid_player.reject_item(request_id, "not tonight")

    assert await get_outcome(funded_patron) == ("rejected", "not tonight", True, 5)


async def test_a_repeated_rejection_refunds_once(funded_patron, paid_player, request_id):
    await paid_player.reject_item(request_id)

    response = await paid_player.reject_item(request_id)

    assert (response.status_code, await get_balance(funded_patron)) == (200, 5)


async def test_a_skip_refunds(funded_patron, paid_player, request_id):
    await paid_player.start_item(request_id)

    await paid_player.reject_item(request_id, "skipped by staff")

    assert await get_outcome(funded_patron) == ("rejected", "skipped by staff", True, 5)


async def test_a_track_deletion_refunds(funded_patron, paid_player, request_id):
    await paid_player.request("POST", "/player/tracks/delete", json={"ids": ["t1"]})

    assert await get_outcome(funded_patron) == ("rejected", "track no longer available", True, 5)


async def test_going_offline_refunds_a_pending_request(funded_patron, paid_player, request_id):
    await paid_player.send_heartbeat(online=False)

    assert await get_outcome(funded_patron) == ("rejected", "venue offline", True, 5)


async def test_going_offline_refunds_a_playing_request(funded_patron, paid_player, request_id):
    await paid_player.start_item(request_id)

    await paid_player.send_heartbeat(online=False)

    assert await get_outcome(funded_patron) == ("rejected", "venue offline", True, 5)


async def test_a_heartbeat_gap_refunds(funded_patron, paid_player, request_id, clock):
    clock.shift(121)

    await paid_player.send_heartbeat()

    assert await get_outcome(funded_patron) == ("rejected", "venue offline", True, 5)


async def test_a_patron_who_checked_out_is_refunded(funded_patron, paid_player, request_id):
    await funded_patron.check_out()

    await paid_player.reject_item(request_id)

    assert await get_balance(funded_patron) == 5


@pytest.mark.parametrize(("mode", "shown_credits"), [("paid", 0), ("free", 1)])
async def test_nobody_pays_a_cost_that_was_not_shown(
    funded_patron, paid_player, mode, shown_credits
):
    await paid_player.set_mode(mode)

    response = await funded_patron.queue_track(paid_player, "t1", shown_credits)

    assert read_error(response) == (409, "price_changed")
    assert await get_balance(funded_patron) == 5


async def test_a_paid_request_is_refunded_after_the_venue_turns_free(
    funded_patron, paid_player, request_id
):
    await paid_player.set_mode("free")

    await paid_player.reject_item(request_id)

    assert await get_balance(funded_patron) == 5


async def test_a_free_request_earns_no_refund_after_the_venue_turns_paid(patron, player):
    item = read_json(await patron.queue_track(player, "t1"))
    await player.set_mode("paid")

    await player.reject_item(item["id"], "not tonight")

    assert await get_outcome(patron) == ("rejected", "not tonight", False, 0)


async def test_a_mode_change_reaches_the_socket(socket_url, funded_patron, paid_player):
    async with subscribe_to_venue(socket_url, funded_patron, paid_player) as socket:
        await paid_player.set_mode("free")

        assert (await socket.receive_event("modeChanged"))["mode"] == "free"


@pytest.mark.parametrize(
    ("event_type", "read_value", "expected_value"),
    [
        ("balance", lambda event: event["creditBalance"], 4),
        ("requestUpdated", lambda event: event["item"]["rejectReason"], "not tonight"),
    ],
)
async def test_rejecting_the_first_of_two_requests_notifies_the_requester(
    socket_url, funded_patron, paid_player, request_id, event_type, read_value, expected_value
):
    await funded_patron.queue_track(paid_player, "t2", 1)

    async with subscribe_to_venue(socket_url, funded_patron, paid_player) as socket:
        await paid_player.reject_item(request_id, "not tonight")

        assert read_value(await socket.receive_event(event_type)) == expected_value
