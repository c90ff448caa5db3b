from unittest.mock import ANY

import pytest

from tests.support.credits import buy_credits, get_balance, post_receipt
from tests.support.drivers import read_error
from tests.support.sockets import subscribe_to_venue


async def test_returns_the_purchase(buyer):
    response = await post_receipt(buyer, "receipt-1")

    assert response.status_code == 201
    assert response.json() == {
        "id": ANY,
        "patronId": str(buyer.patron_id),
        "packId": "credits_5",
        "credits": 5,
        "amountMinor": 299,
        "currency": "GBP",
        "status": "succeeded",
        "providerRef": "receipt-1",
        "createdAt": ANY,
    }


@pytest.mark.parametrize(
    ("pack_id", "expected_balance"), [("credits_5", 5), ("credits_12", 12), ("credits_30", 30)]
)
async def test_adds_the_credits_of_the_pack(buyer, pack_id, expected_balance):
    await buy_credits(buyer, pack_id)

    assert await get_balance(buyer) == expected_balance


async def test_sends_the_new_balance_to_the_socket_of_the_patron(socket_url, patron, player):
    async with subscribe_to_venue(socket_url, patron, player) as socket:
        await buy_credits(patron)

        assert await socket.receive_event() == {"type": "balance", "creditBalance": 5}


async def test_a_receipt_sent_twice_makes_one_purchase_of_5_credits(buyer):
    first_purchase = await buy_credits(buyer, receipt="receipt-1")
    second_purchase = await buy_credits(buyer, receipt="receipt-1")

    assert second_purchase == first_purchase
    assert (await buyer.get_json("/me/purchases"))["items"] == [first_purchase]
    assert await get_balance(buyer) == 5


async def test_refuses_a_receipt_that_another_patron_redeemed(factory, buyer):
    await buy_credits(await factory.create_patron(), receipt="receipt-1")

    response = await post_receipt(buyer, "receipt-1")

    assert read_error(response) == (409, "receipt_already_redeemed")
    assert await get_balance(buyer) == 0


@pytest.mark.parametrize("provider", ["app_store", "play_store"])
async def test_an_unconfigured_store_is_unavailable(buyer, provider):
    response = await post_receipt(buyer, "receipt-1", provider=provider)

    assert read_error(response) == (503, "store_unavailable")


async def test_refuses_a_provider_that_has_no_verifier(buyer):
    response = await post_receipt(buyer, "receipt-1", provider="dev")

    assert read_error(response) == (422, "billing_provider_unknown")


@pytest.mark.parametrize("receipt", ["", "receipt\x00", "receipt\n"])
async def test_refuses_a_receipt_that_is_not_printable_text(buyer, receipt):
    assert read_error(await post_receipt(buyer, receipt)) == (422, "invalid_request")


async def test_history_is_paged_newest_first(buyer):
    for receipt in ("first", "second", "third"):
        await buy_credits(buyer, receipt=receipt)

    first_page = await buyer.get_json("/me/purchases", limit=2)
    last_page = await buyer.get_json("/me/purchases", limit=2, cursor=first_page["nextCursor"])

    assert [item["providerRef"] for item in first_page["items"]] == ["third", "second"]
    assert [item["providerRef"] for item in last_page["items"]] == ["first"]
    assert last_page["nextCursor"] is None


async def test_an_empty_cursor_selects_the_first_page(buyer):
    await buy_credits(buyer)

    assert len((await buyer.get_json("/me/purchases", cursor=""))["items"]) == 1


async def test_history_omits_the_purchases_of_other_patrons(factory, buyer):
    await buy_credits(await factory.create_patron())

    assert (await buyer.get_json("/me/purchases"))["items"] == []
