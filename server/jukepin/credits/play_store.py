"""Verifies, consumes and lists voided purchases through the Google Play Developer API."""

import asyncio
import hashlib
from collections.abc import AsyncIterator, Mapping
from datetime import UTC, datetime
from http import HTTPStatus
from pathlib import Path
from typing import TypeVar
from urllib.parse import quote

import requests
import structlog
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import BaseModel, ValidationError

from jukepin.credits.errors import (
    InvalidReceiptError,
    PendingReceiptError,
    RevokedReceiptError,
    StoreUnavailableError,
)
from jukepin.credits.models import StoreEventKind
from jukepin.credits.play_store_schemas import Order, ProductPurchase, VoidedPurchasePage
from jukepin.credits.receipts import (
    PLAY_STORE,
    Price,
    ReceiptClaim,
    RefundNotice,
    StoreTransaction,
    parse_patron_id,
)

API_URL = "https://androidpublisher.googleapis.com"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SEC = 4

# Any other failure, 401 and 403 included, says nothing about the purchase token.
INVALID_TOKEN_STATUSES = {
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.NOT_FOUND,
    HTTPStatus.GONE,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    HTTPStatus.REQUEST_URI_TOO_LONG,
}

ResourceT = TypeVar("ResourceT", bound=BaseModel)

logger = structlog.get_logger()


class PlayStoreVerifier:
    def __init__(
        self, *, service_account_file: Path, package_name: str, api_url: str = API_URL
    ) -> None:
        credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            service_account_file, scopes=[API_SCOPE]
        )
        self._http = AuthorizedSession(credentials)  # type: ignore[no-untyped-call]
        self._application_url = f"{api_url}/androidpublisher/v3/applications/{package_name}"

    async def verify_receipt(self, claim: ReceiptClaim) -> StoreTransaction:
        token = claim.receipt
        purchase = await self._get_resource(
            f"purchases/productsv2/tokens/{quote(token, safe='')}", ProductPurchase
        )
        state = purchase.purchase_state_context.purchase_state
        if state == "CANCELLED":
            raise RevokedReceiptError
        if state != "PURCHASED":
            raise PendingReceiptError
        if len(purchase.product_line_item) != 1:
            raise InvalidReceiptError("The purchase must have exactly one productLineItem")

        [line_item] = purchase.product_line_item
        offer = line_item.product_offer_details
        is_consumed = offer.consumption_state == "CONSUMPTION_STATE_CONSUMED"
        return StoreTransaction(
            provider_ref=hash_purchase_token(token),
            product_id=line_item.product_id,
            patron_id=parse_patron_id(purchase.obfuscated_external_account_id),
            quantity=offer.quantity,
            price=await self._find_order_price(purchase.order_id),
            is_sandbox=purchase.test_purchase_context is not None,
            unconsumed_token=None if is_consumed else token,
        )

    async def consume_purchase(self, product_id: str, token: str) -> None:
        """Consume the purchase, which also acknowledges it."""
        path = f"purchases/products/{product_id}/tokens/{quote(token, safe='')}:consume"
        await self._send_request("POST", path)

    async def iterate_refund_notices(self) -> AsyncIterator[RefundNotice]:
        """Yield the purchases voided in the last 30 days, the API's default and maximum range."""
        query: dict[str, str] = {}
        while True:
            page = await self._get_resource("purchases/voidedpurchases", VoidedPurchasePage, query)
            for purchase in page.voided_purchases:
                yield RefundNotice(
                    billing_provider=PLAY_STORE,
                    provider_ref=hash_purchase_token(purchase.purchase_token),
                    event_ref="voided",
                    kind=StoreEventKind.REFUND,
                    occurred_at=datetime.fromtimestamp(purchase.voided_time_millis / 1000, UTC),
                )
            if not page.token_pagination.next_page_token:
                return
            query = {"token": page.token_pagination.next_page_token}

    async def _find_order_price(self, order_id: str | None) -> Price | None:
        """Return None on any failure: the price is informational and must not delay the credit."""
        if order_id is None:
            return None
        try:
            order = await self._get_resource(f"orders/{quote(order_id, safe='')}", Order)
        except (InvalidReceiptError, StoreUnavailableError):
            return None
        return Price.from_amount(order.total.amount, order.total.currency_code)

    async def _get_resource(
        self, path: str, resource_type: type[ResourceT], query: Mapping[str, str] | None = None
    ) -> ResourceT:
        body = await self._send_request("GET", path, query)
        try:
            return resource_type.model_validate_json(body)
        except ValidationError:
            logger.error("play_store_response_invalid", resource=resource_type.__name__)
            raise StoreUnavailableError from None

    async def _send_request(
        self, method: str, path: str, query: Mapping[str, str] | None = None
    ) -> bytes:
        url = f"{self._application_url}/{path}"
        try:
            response: requests.Response = await asyncio.to_thread(
                self._http.request, method, url, params=query, timeout=REQUEST_TIMEOUT_SEC
            )
        except (GoogleAuthError, requests.RequestException) as error:
            # The exception's text holds the URL, and so the purchase token.
            logger.error("play_store_request_failed", error_type=type(error).__name__)
            raise StoreUnavailableError from None

        if response.ok:
            return response.content
        logger.warning("play_store_request_refused", status=response.status_code)
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError
        raise StoreUnavailableError


def hash_purchase_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
