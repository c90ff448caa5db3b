"""Each request runs in its own PostgreSQL transaction, so the locks are really contended."""

import asyncio
from collections import Counter

import pytest

from tests.support.credits import (
    audit_balances,
    buy_credits,
    get_balance,
    list_purchase_statuses,
    post_receipt,
    send_refund_notice,
)
from tests.support.drivers import read_json

RACE_COUNT = 10


@pytest.fixture(autouse=True)
async def assert_ledger_matches(resources):
    yield
    assert await audit_balances(resources) == []


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


async def test_50_requests_with_one_key_make_one_item_and_one_debit(funded_patron, paid_player):
    responses = await asyncio.gather(
        *(funded_patron.queue_track(paid_player, "t1", 1, key="one-key") for _ in range(50))
    )

    assert len({read_json(response)["id"] for response in responses}) == 1
    assert await paid_player.list_queued_track_ids() == ["t1"]
    assert await get_balance(funded_patron) == 4


async def test_50_keys_against_5_credits_make_5_items(funded_patron, paid_player):
    responses = await asyncio.gather(
        *(funded_patron.queue_track(paid_player, "t1", 1) for _ in range(50))
    )

    assert count_statuses(responses) == {201: 5, 402: 45}
    assert await paid_player.list_queued_track_ids() == ["t1"] * 5
    assert await get_balance(funded_patron) == 0


async def test_20_posts_of_one_receipt_credit_once(buyer):
    responses = await asyncio.gather(*(post_receipt(buyer, "receipt-1") for _ in range(20)))

    assert len({read_json(response)["id"] for response in responses}) == 1
    assert await get_balance(buyer) == 5


async def test_one_receipt_posted_by_10_patrons_credits_one_of_them(factory):
    patrons = [await factory.create_patron() for _ in range(10)]

    responses = await asyncio.gather(*(post_receipt(patron, "receipt-1") for patron in patrons))

    assert count_statuses(responses) == {201: 1, 409: 9}


async def test_20_receipts_of_one_patron_all_count(buyer):
    await asyncio.gather(*(buy_credits(buyer) for _ in range(20)))

    assert await get_balance(buyer) == 100


async def test_a_rejection_racing_the_offline_transition_refunds_once(funded_patron, paid_player):
    for _ in range(RACE_COUNT):
        await paid_player.send_heartbeat()
        await funded_patron.check_in(paid_player)
        item = read_json(await funded_patron.queue_track(paid_player, "t1", 1))

        responses = await asyncio.gather(
            paid_player.reject_item(item["id"]), paid_player.send_heartbeat(online=False)
        )

        assert count_statuses(responses) == {200: 2}
        assert await get_balance(funded_patron) == 5


async def test_a_receipt_racing_its_store_refund_leaves_no_credits(resources, buyer):
    for index in range(RACE_COUNT):
        receipt = f"receipt-{index}"
        await asyncio.gather(
            buy_credits(buyer, receipt=receipt), send_refund_notice(resources, receipt)
        )

    assert await list_purchase_statuses(buyer) == ["refunded"] * RACE_COUNT
    assert await get_balance(buyer) == 0
