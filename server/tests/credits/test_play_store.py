import socket
from uuid import UUID

import pytest
import structlog.testing
from sqlalchemy import select

from jukepin.credits.consumption import consume_pending_purchases
from jukepin.credits.errors import StoreUnavailableError
from jukepin.credits.models import PendingConsumption
from jukepin.credits.play_store import PlayStoreVerifier
from jukepin.credits.receipts import ReceiptClaim
from jukepin.credits.tasks import apply_play_store_refunds
from jukepin.resources import Services
from tests.credits.fake_play_api import PACKAGE_NAME, FakePlayApi, write_service_account_file
from tests.support.credits import get_balance, list_purchase_statuses, post_receipt
from tests.support.drivers import read_error, read_json
from tests.support.mail import run_queued_tasks
from tests.support.server import serve_app


def create_verifier(directory, *, token_url, api_url):
    account_file = write_service_account_file(directory / "account.json", token_url)
    return PlayStoreVerifier(
        service_account_file=account_file, package_name=PACKAGE_NAME, api_url=api_url
    )


@pytest.fixture
def play():
    return FakePlayApi()


@pytest.fixture
async def play_url(play):
    async with serve_app(play.app) as address:
        yield f"http://{address}"


@pytest.fixture
def services(play_url, tmp_path):
    verifier = create_verifier(tmp_path, token_url=play_url, api_url=play_url)
    return Services(receipt_verifiers={"play_store": verifier})


async def post_token(patron, token):
    return await post_receipt(patron, token, provider="play_store")


async def list_stored_tokens(resources):
    async with resources.read() as session:
        return list(await session.scalars(select(PendingConsumption.purchase_token)))


async def test_credits_the_purchased_product_and_not_the_claimed_pack(play, buyer):
    await post_token(buyer, play.add_purchase(buyer, product_id="credits_12"))

    assert await get_balance(buyer) == 12


async def test_multiplies_the_credits_by_the_quantity(play, buyer):
    await post_token(buyer, play.add_purchase(buyer, quantity=2))

    assert await get_balance(buyer) == 10


async def test_the_provider_ref_is_the_sha256_of_the_token(play, buyer):
    purchase = read_json(await post_token(buyer, play.add_purchase(buyer, token="abc")))

    assert purchase["providerRef"] == (
        "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"
    )


async def test_records_the_total_of_the_order(play, buyer):
    play.order_totals["GPA.1"] = {"currencyCode": "EUR", "units": "3", "nanos": 490_000_000}

    purchase = read_json(await post_token(buyer, play.add_purchase(buyer)))

    assert (purchase["amountMinor"], purchase["currency"]) == (349, "EUR")


@pytest.mark.parametrize("order_id", [None, "GPA.unreadable"])
async def test_credits_a_purchase_whose_price_is_unknown(play, buyer, order_id):
    purchase = read_json(await post_token(buyer, play.add_purchase(buyer, orderId=order_id)))

    assert (purchase["credits"], purchase["amountMinor"]) == (5, None)


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        pytest.param({"state": "PENDING"}, (409, "receipt_pending"), id="pending"),
        pytest.param({"state": "CANCELLED"}, (422, "receipt_revoked"), id="revoked"),
        pytest.param({"product_id": "gems"}, (422, "receipt_product_unknown"), id="wrong-product"),
        pytest.param({"productLineItem": []}, (422, "receipt_invalid"), id="no-product"),
        pytest.param(
            {"testPurchaseContext": {"fopType": "TEST"}}, (422, "receipt_sandbox"), id="sandbox"
        ),
        pytest.param(
            {"obfuscatedExternalAccountId": str(UUID(int=1))},
            (409, "receipt_patron_mismatch"),
            id="another-patron",
        ),
    ],
)
async def test_a_refused_purchase_is_neither_credited_nor_consumed(
    resources, play, buyer, fields, expected_error
):
    response = await post_token(buyer, play.add_purchase(buyer, **fields))
    await consume_pending_purchases(resources)

    assert read_error(response) == expected_error
    assert (await get_balance(buyer), play.consumed_tokens) == (0, [])


async def test_refuses_a_token_that_google_did_not_issue(buyer):
    assert read_error(await post_token(buyer, "forged")) == (422, "receipt_invalid")


@pytest.mark.parametrize("suffix", ["?x", "#x", "/."])
async def test_a_url_suffix_does_not_redeem_a_token_again(play, buyer, suffix):
    token = play.add_purchase(buyer)
    await post_token(buyer, token)

    assert read_error(await post_token(buyer, token + suffix)) == (422, "receipt_invalid")


async def test_a_percent_encoded_spelling_does_not_redeem_a_token_again(play, buyer):
    await post_token(buyer, play.add_purchase(buyer, token="token-1"))

    assert read_error(await post_token(buyer, "token-%31")) == (422, "receipt_invalid")


async def test_credits_a_pending_purchase_once_it_is_paid(play, buyer):
    await post_token(buyer, play.add_purchase(buyer, state="PENDING"))

    await post_token(buyer, play.add_purchase(buyer, state="PURCHASED"))

    assert await get_balance(buyer) == 5


@pytest.mark.parametrize("status", [401, 403, 429, 500, 503])
async def test_a_failing_api_gives_503_and_credits_nothing(play, buyer, status):
    play.failure_status = status

    response = await post_token(buyer, play.add_purchase(buyer))

    assert read_error(response) == (503, "store_unavailable")
    assert await get_balance(buyer) == 0


async def test_a_disabled_service_account_gives_503(play, buyer):
    play.is_account_enabled = False

    response = await post_token(buyer, play.add_purchase(buyer))

    assert read_error(response) == (503, "store_unavailable")


async def test_credits_a_receipt_that_is_resent_after_an_outage(play, buyer):
    token = play.add_purchase(buyer)
    play.failure_status = 503
    await post_token(buyer, token)
    play.failure_status = None

    await post_token(buyer, token)

    assert await get_balance(buyer) == 5


async def test_an_unreachable_api_is_logged_without_the_token(play_url, tmp_path):
    with socket.socket() as unlistened_socket, structlog.testing.capture_logs() as logs:
        unlistened_socket.bind(("127.0.0.1", 0))
        api_url = f"http://127.0.0.1:{unlistened_socket.getsockname()[1]}"
        verifier = create_verifier(tmp_path, token_url=play_url, api_url=api_url)
        with pytest.raises(StoreUnavailableError):
            await verifier.verify_receipt(ReceiptClaim("secret-token", "credits_5", UUID(int=1)))

    assert logs == [
        {
            "event": "play_store_request_failed",
            "error_type": "ConnectionError",
            "log_level": "error",
        }
    ]


async def test_a_task_consumes_a_credited_purchase_and_deletes_its_token(resources, play, buyer):
    await post_token(buyer, play.add_purchase(buyer))

    await run_queued_tasks(resources)

    assert (play.consumed_tokens, await list_stored_tokens(resources)) == (["token-1"], [])


async def test_retries_a_consumption_that_failed(resources, play, buyer):
    await post_token(buyer, play.add_purchase(buyer))
    play.failure_status = 503
    await consume_pending_purchases(resources)
    play.failure_status = None

    await consume_pending_purchases(resources)

    assert play.consumed_tokens == ["token-1"]


async def test_stops_retrying_a_purchase_that_the_app_consumed(resources, play, buyer):
    await post_token(buyer, play.add_purchase(buyer))
    play.consumed_tokens.append("token-1")

    await consume_pending_purchases(resources)

    assert await list_stored_tokens(resources) == []


async def test_account_deletion_deletes_a_stored_token(resources, play, buyer):
    await post_token(buyer, play.add_purchase(buyer))

    await buyer.request("DELETE", "/me")

    assert await list_stored_tokens(resources) == []


async def test_refunds_voided_purchases_on_every_page(resources, play, buyer):
    for token in ("kept", "first-page", "last-page"):
        await post_token(buyer, play.add_purchase(buyer, token=token))
    play.voided_tokens = ["first-page", "unknown-1", "unknown-2", "unknown-3", "last-page"]

    await apply_play_store_refunds(resources)

    assert await list_purchase_statuses(buyer) == ["refunded", "refunded", "succeeded"]


async def test_a_second_run_does_not_refund_again(resources, play, buyer):
    for token in ("kept", "voided"):
        await post_token(buyer, play.add_purchase(buyer, token=token))
    play.voided_tokens = ["voided"]

    await apply_play_store_refunds(resources)
    await apply_play_store_refunds(resources)

    assert await get_balance(buyer) == 5
