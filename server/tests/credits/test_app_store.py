import pytest
from fastapi import FastAPI, Response

from jukepin.credits.app_store import AppStoreVerifier
from jukepin.credits.errors import StoreUnavailableError
from jukepin.credits.receipts import ReceiptClaim
from jukepin.resources import Services
from tests.credits.app_store_signer import APP_APPLE_ID, BUNDLE_ID, AppStoreSigner
from tests.support.credits import get_balance, list_purchase_statuses, post_receipt
from tests.support.drivers import read_error, read_json
from tests.support.server import serve_app

SIGNER = AppStoreSigner()


def create_verifier(signer, enable_online_checks=False):
    return AppStoreVerifier(
        root_certificate_der=signer.root.certificate_der,
        bundle_id=BUNDLE_ID,
        app_apple_id=APP_APPLE_ID,
        enable_online_checks=enable_online_checks,
    )


@pytest.fixture
def services():
    return Services(receipt_verifiers={"app_store": create_verifier(SIGNER)})


@pytest.fixture
def reviewer(settings, buyer):
    settings.store_review_patron_ids = {buyer.patron_id}
    return buyer


async def post_transaction(patron, signer=SIGNER, **fields):
    receipt = signer.sign_transaction(patron, **fields)
    return await post_receipt(patron, receipt, provider="app_store")


async def post_notification(patron, notification_type, signer=SIGNER, environment="Production"):
    transaction = SIGNER.sign_transaction(patron, environment=environment, revocationDate=1)
    body = {"signedPayload": signer.sign_notification(notification_type, transaction, environment)}
    return await patron.client.post("/app-store/notifications", json=body)


async def test_credits_a_signed_transaction(buyer):
    purchase = read_json(await post_transaction(buyer))

    assert purchase["providerRef"] == "2000000001"
    assert await get_balance(buyer) == 5


async def test_credits_the_signed_product_and_not_the_claimed_pack(buyer):
    receipt = SIGNER.sign_transaction(buyer, productId="credits_5")

    await post_receipt(buyer, receipt, pack_id="credits_30", provider="app_store")

    assert await get_balance(buyer) == 5


async def test_multiplies_the_credits_by_the_quantity(buyer):
    await post_transaction(buyer, quantity=3)

    assert await get_balance(buyer) == 15


@pytest.mark.parametrize(
    ("price", "currency", "expected_amount_minor"),
    [(3490, "EUR", 349), (480_000, "JPY", 480), (1250, "KWD", 1250), (None, None, None)],
)
async def test_records_the_price_of_the_storefront(buyer, price, currency, expected_amount_minor):
    purchase = read_json(await post_transaction(buyer, price=price, currency=currency))

    assert (purchase["amountMinor"], purchase["currency"]) == (expected_amount_minor, currency)


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        pytest.param({"signer": AppStoreSigner()}, (422, "receipt_invalid"), id="forged"),
        pytest.param({"revocationDate": 1}, (422, "receipt_revoked"), id="revoked"),
        pytest.param({"bundleId": "app.other"}, (422, "receipt_invalid"), id="wrong-bundle"),
        pytest.param({"productId": "gems"}, (422, "receipt_product_unknown"), id="wrong-product"),
        pytest.param({"environment": "Sandbox"}, (422, "receipt_sandbox"), id="sandbox"),
        pytest.param({"environment": "Xcode"}, (422, "receipt_invalid"), id="xcode"),
        pytest.param({"transactionId": None}, (422, "receipt_invalid"), id="no-transaction-id"),
        pytest.param({"appAccountToken": None}, (409, "receipt_patron_mismatch"), id="no-patron"),
    ],
)
async def test_a_refused_transaction_credits_nothing(buyer, fields, expected_error):
    response = await post_transaction(buyer, **fields)

    assert read_error(response) == expected_error
    assert await get_balance(buyer) == 0


async def test_refuses_a_payload_that_was_changed_after_signing(buyer):
    header, _, signature = SIGNER.sign_transaction(buyer).split(".")
    _, other_payload, _ = SIGNER.sign_transaction(buyer, productId="credits_30").split(".")

    receipt = f"{header}.{other_payload}.{signature}"
    response = await post_receipt(buyer, receipt, provider="app_store")

    assert read_error(response) == (422, "receipt_invalid")


async def test_refuses_a_receipt_that_is_not_a_jws(buyer):
    response = await post_receipt(buyer, "not a signed transaction", provider="app_store")

    assert read_error(response) == (422, "receipt_invalid")


async def test_only_the_patron_in_the_transaction_is_credited(factory, buyer):
    other_patron = await factory.create_patron()
    receipt = SIGNER.sign_transaction(buyer)

    response = await post_receipt(other_patron, receipt, provider="app_store")
    await post_receipt(buyer, receipt, provider="app_store")

    assert read_error(response) == (409, "receipt_patron_mismatch")
    assert (await get_balance(buyer), await get_balance(other_patron)) == (5, 0)


async def test_credits_a_sandbox_transaction_to_a_review_account(reviewer):
    await post_transaction(reviewer, environment="Sandbox")

    assert await get_balance(reviewer) == 5


async def test_a_sandbox_id_does_not_collide_with_a_production_id(factory, reviewer):
    await post_transaction(reviewer, environment="Sandbox", transactionId="7")

    response = await post_transaction(await factory.create_patron(), transactionId="7")

    assert response.status_code == 201


async def test_the_store_is_unavailable_while_its_ocsp_responder_fails(buyer):
    responder = FastAPI()
    responder.post("/ocsp")(lambda: Response(status_code=503))

    async with serve_app(responder) as address:
        signer = AppStoreSigner(ocsp_url=f"http://{address}/ocsp")
        claim = ReceiptClaim(signer.sign_transaction(buyer), "credits_5", buyer.patron_id)
        with pytest.raises(StoreUnavailableError):
            await create_verifier(signer, enable_online_checks=True).verify_receipt(claim)


async def test_a_refund_notification_takes_the_credits_back(buyer):
    await post_transaction(buyer)

    response = await post_notification(buyer, "REFUND")

    assert response.status_code == 204
    assert (await get_balance(buyer), await list_purchase_statuses(buyer)) == (0, ["refunded"])


async def test_a_reversal_notification_restores_the_credits(buyer, clock):
    await post_transaction(buyer)
    await post_notification(buyer, "REFUND")
    clock.shift(60)

    await post_notification(buyer, "REFUND_REVERSED")

    assert (await get_balance(buyer), await list_purchase_statuses(buyer)) == (5, ["succeeded"])


async def test_a_sandbox_notification_refunds_a_sandbox_purchase(reviewer):
    await post_transaction(reviewer, environment="Sandbox")

    await post_notification(reviewer, "REFUND", environment="Sandbox")

    assert await list_purchase_statuses(reviewer) == ["refunded"]


async def test_a_forged_notification_changes_nothing(buyer):
    await post_transaction(buyer)

    response = await post_notification(buyer, "REFUND", signer=AppStoreSigner())

    assert read_error(response) == (422, "receipt_invalid")
    assert await get_balance(buyer) == 5


@pytest.mark.parametrize("notification_type", ["REFUND_DECLINED", "A_FUTURE_TYPE"])
async def test_acknowledges_and_ignores_other_notifications(buyer, notification_type):
    await post_transaction(buyer)

    response = await post_notification(buyer, notification_type)

    assert response.status_code == 204
    assert await get_balance(buyer) == 5
