import asyncio

import pytest
from sqlalchemy import select, text

from jukepin.accounts import deletion
from jukepin.credits.models import Purchase
from jukepin.database import Base
from jukepin.resources import Services
from tests.support.credits import (
    FAKE_PROVIDER,
    FakeReceiptVerifier,
    audit_balances,
    buy_credits,
    post_receipt,
)
from tests.support.drivers import read_error, read_json
from tests.support.pages import EMAIL, Browser
from tests.support.sockets import subscribe_to_venue

DISPLAY_NAME = "Ottoline Quill"
RECEIPT = "receipt-1"


@pytest.fixture
def services():
    return Services(receipt_verifiers={FAKE_PROVIDER: FakeReceiptVerifier()})


@pytest.fixture
async def player(factory):
    return await factory.create_online_venue(mode="paid")


@pytest.fixture
async def account(app, player):
    """A patron with a check-in, a purchase, an unused sign-in code and a password reset."""
    browser = Browser(app)
    account = await browser.finish_sign_in(await browser.register(display_name=DISPLAY_NAME))
    await browser.sign_in()
    await browser.request_reset()
    await account.check_in(player)
    await buy_credits(account, receipt=RECEIPT)
    return account


@pytest.fixture
async def request_id(account, player):
    """The id of a pending paid request of `account`."""
    return read_json(await account.queue_track(player, "t1", expected_credits=1))["id"]


async def delete_account(patron):
    assert (await patron.request("DELETE", "/me")).status_code == 204


async def find_tables_containing(resources, value):
    table_names = set()
    async with resources.read() as session:
        for name in Base.metadata.tables:
            query = text(f"SELECT 1 FROM {name} AS t WHERE strpos(t::text, :value) > 0")
            if await session.scalar(query, {"value": str(value)}):
                table_names.add(name)
    return table_names


@pytest.mark.parametrize("field", ["id", "authSubject", "displayName", "email"])
async def test_no_table_holds_a_deleted_patrons_identity(account, request_id, resources, field):
    value = (await account.get_json("/me") | {"email": EMAIL})[field]
    assert await find_tables_containing(resources, value)

    await delete_account(account)

    assert await find_tables_containing(resources, value) == set()


async def test_the_purchase_remains_without_its_patron(account, request_id, resources):
    await delete_account(account)

    async with resources.read() as session:
        purchase = (await session.scalars(select(Purchase))).one()
    assert (purchase.patron_id, purchase.credits, purchase.amount_minor) == (None, 5, 299)


async def test_the_receipt_cannot_be_redeemed_again(account, request_id, browser):
    await delete_account(account)
    new_account = await browser.finish_sign_in(await browser.register())

    response = await post_receipt(new_account, RECEIPT)

    assert read_error(response) == (409, "receipt_already_redeemed")


async def test_other_patrons_see_the_request_leave_up_next(
    account, request_id, patron, player, socket_url
):
    async with subscribe_to_venue(socket_url, patron, player) as socket:
        await delete_account(account)

        assert (await socket.receive_event("queue"))["removedItemIds"] == [request_id]


async def test_other_patrons_requests_stay_queued(account, request_id, patron, player):
    await buy_credits(patron)
    await patron.queue_track(player, "t2", expected_credits=1)

    await delete_account(account)

    assert await player.list_queued_track_ids() == ["t2"]


async def test_a_playing_request_continues(account, request_id, player):
    await player.start_item(request_id)

    await delete_account(account)

    assert (await player.get_json("/player/queue"))["nowPlaying"]["queueItemId"] == request_id


async def test_a_playing_request_is_not_refunded_when_skipped_later(account, request_id, player):
    await player.start_item(request_id)
    await delete_account(account)

    assert read_json(await player.reject_item(request_id))["refunded"] is False


async def test_requests_leave_every_venue(account, request_id, player, factory):
    other_player = await factory.create_online_venue()
    await account.check_in(other_player)
    read_json(await account.queue_track(other_player, "t2"))

    await delete_account(account)

    assert await player.list_queued_track_ids() == []
    assert await other_player.list_queued_track_ids() == []


async def test_a_request_made_during_the_deletion_leaves_up_next_too(
    account, patron, player, socket_url, monkeypatch
):
    lock_patrons = deletion.lock_patrons

    async def queue_before_locking(session, patron_ids):
        monkeypatch.undo()
        read_json(await account.queue_track(player, "t1", expected_credits=1))
        return await lock_patrons(session, patron_ids)

    monkeypatch.setattr(deletion, "lock_patrons", queue_before_locking)
    async with subscribe_to_venue(socket_url, patron, player) as socket:
        await delete_account(account)

        addition, removal = await socket.receive_event("queue"), await socket.receive_event("queue")
    assert removal["removedItemIds"] == [addition["addedItems"][0]["item"]["id"]]


async def test_deletion_racing_other_writes_fails_none_of_them_with_a_server_error(
    account, request_id, player, browser, resources
):
    responses = await asyncio.gather(
        account.request("DELETE", "/me"),
        account.request("DELETE", "/me"),
        account.queue_track(player, "t2", expected_credits=1),
        post_receipt(account, "receipt-2"),
        player.reject_item(request_id),
        player.send_heartbeat(online=False),
        browser.sign_in(),
        browser.request_reset(),
    )

    assert [response for response in responses if response.status_code >= 500] == []
    assert await audit_balances(resources) == []


async def test_deletion_revokes_the_token(account):
    await delete_account(account)

    assert read_error(await account.request("GET", "/me")) == (401, "unauthorized")


async def test_deletion_closes_the_open_socket(account, player, socket_url):
    async with subscribe_to_venue(socket_url, account, player) as socket:
        await delete_account(account)

        assert await socket.wait_for_close_code() == 4401


async def test_a_deleted_account_cannot_sign_in(account, browser):
    await delete_account(account)

    assert (await browser.sign_in()).status_code == 400


async def test_the_address_registers_again_as_a_new_patron(account, browser):
    await delete_account(account)

    new_account = await browser.finish_sign_in(await browser.register())

    assert (await new_account.get_json("/me"))["creditBalance"] == 0
