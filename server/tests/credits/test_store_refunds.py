from tests.support.credits import (
    buy_credits,
    get_balance,
    list_purchase_statuses,
    post_receipt,
    send_refund_notice,
)
from tests.support.drivers import read_error


async def spend_credits(patron, player, credits):
    await patron.check_in(player)
    for _ in range(credits):
        (await patron.queue_track(player, "t1", expected_credits=1)).raise_for_status()


async def test_a_refund_takes_the_credits_of_its_purchase_only(resources, buyer):
    await buy_credits(buyer, "credits_12")
    await buy_credits(buyer, "credits_5", receipt="refunded")

    await send_refund_notice(resources, "refunded")

    assert await get_balance(buyer) == 12
    assert await list_purchase_statuses(buyer) == ["refunded", "succeeded"]


async def test_a_refund_stops_at_a_balance_of_0(resources, buyer, paid_player):
    await buy_credits(buyer, receipt="refunded")
    await spend_credits(buyer, paid_player, 3)

    await send_refund_notice(resources, "refunded")

    assert await get_balance(buyer) == 0


async def test_a_reversal_restores_only_what_the_refund_took(resources, buyer, paid_player):
    await buy_credits(buyer, receipt="refunded")
    await spend_credits(buyer, paid_player, 3)
    await send_refund_notice(resources, "refunded", "refund", 1)

    await send_refund_notice(resources, "refunded", "refund_reversal", 2)

    assert await get_balance(buyer) == 2


async def test_a_redelivered_refund_does_not_undo_its_reversal(resources, buyer):
    await buy_credits(buyer, receipt="refunded")
    await send_refund_notice(resources, "refunded", "refund", 1)
    await send_refund_notice(resources, "refunded", "refund_reversal", 2)

    await send_refund_notice(resources, "refunded", "refund", 1)

    assert await get_balance(buyer) == 5


async def test_a_refund_that_arrives_after_its_reversal_takes_nothing(resources, buyer):
    await buy_credits(buyer, receipt="refunded")
    await send_refund_notice(resources, "refunded", "refund_reversal", 2)

    await send_refund_notice(resources, "refunded", "refund", 1)

    assert (await get_balance(buyer), await list_purchase_statuses(buyer)) == (5, ["succeeded"])


async def test_a_receipt_that_follows_its_refund_credits_nothing(resources, buyer):
    await send_refund_notice(resources, "refunded")

    purchase = await buy_credits(buyer, receipt="refunded")

    assert (purchase["status"], await get_balance(buyer)) == ("refunded", 0)


async def test_a_reversal_grants_the_credits_that_an_early_refund_withheld(resources, buyer):
    await send_refund_notice(resources, "refunded", "refund", 1)
    await buy_credits(buyer, receipt="refunded")

    await send_refund_notice(resources, "refunded", "refund_reversal", 2)

    assert await get_balance(buyer) == 5


async def test_resending_a_refunded_receipt_credits_nothing(resources, buyer):
    await buy_credits(buyer, receipt="refunded")
    await send_refund_notice(resources, "refunded")

    await buy_credits(buyer, receipt="refunded")

    assert await get_balance(buyer) == 0


async def test_a_refund_after_account_deletion_keeps_the_receipt_redeemed(
    resources, factory, buyer
):
    await buy_credits(buyer, receipt="refunded")
    (await buyer.request("DELETE", "/me")).raise_for_status()

    await send_refund_notice(resources, "refunded")

    response = await post_receipt(await factory.create_patron(), "refunded")
    assert read_error(response) == (409, "receipt_already_redeemed")
