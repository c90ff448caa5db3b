"""Verifies App Store signed transactions and version 2 server notifications."""

import asyncio
from collections.abc import Callable
from datetime import UTC, datetime
from decimal import Decimal
from typing import TypeVar

import structlog
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.NotificationTypeV2 import NotificationTypeV2
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from jukepin.credits.errors import InvalidReceiptError, RevokedReceiptError, StoreUnavailableError
from jukepin.credits.models import StoreEventKind
from jukepin.credits.receipts import (
    APP_STORE,
    Price,
    ReceiptClaim,
    RefundNotice,
    StoreTransaction,
    parse_patron_id,
)

# The library skips the signature check in its other environments, XCODE and LOCAL_TESTING.
SIGNED_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)

# A sandbox notification has no appAppleId, so production reports the second status for it.
OTHER_ENVIRONMENT_STATUSES = {
    VerificationStatus.INVALID_ENVIRONMENT,
    VerificationStatus.INVALID_APP_IDENTIFIER,
}

EVENT_KIND_BY_NOTIFICATION_TYPE: dict[NotificationTypeV2 | None, StoreEventKind] = {
    NotificationTypeV2.REFUND: StoreEventKind.REFUND,
    NotificationTypeV2.REFUND_REVERSED: StoreEventKind.REFUND_REVERSAL,
}

PayloadT = TypeVar("PayloadT")

logger = structlog.get_logger()


class AppStoreVerifier:
    def __init__(
        self,
        *,
        root_certificate_der: bytes,
        bundle_id: str,
        app_apple_id: int,
        enable_online_checks: bool = True,
    ) -> None:
        self._verifiers = [
            SignedDataVerifier(
                [root_certificate_der], enable_online_checks, environment, bundle_id, app_apple_id
            )
            for environment in SIGNED_ENVIRONMENTS
        ]

    async def verify_receipt(self, claim: ReceiptClaim) -> StoreTransaction:
        payload = await self._decode_transaction(claim.receipt)
        if payload.revocationDate is not None:
            raise RevokedReceiptError
        return StoreTransaction(
            provider_ref=format_provider_ref(payload),
            product_id=payload.productId or "",
            patron_id=parse_patron_id(payload.appAccountToken),
            quantity=payload.quantity or 1,
            price=parse_price(payload),
            is_sandbox=payload.environment != Environment.PRODUCTION,
        )

    async def verify_notification(self, signed_payload: str) -> RefundNotice | None:
        """Return None for an authentic notification that is not about a refund."""
        notification = await self._decode(
            SignedDataVerifier.verify_and_decode_notification, signed_payload
        )
        kind = EVENT_KIND_BY_NOTIFICATION_TYPE.get(notification.notificationType)
        if kind is None:
            return None

        signed_transaction = notification.data and notification.data.signedTransactionInfo
        if not (signed_transaction and notification.notificationUUID and notification.signedDate):
            raise InvalidReceiptError("The notification has no transaction, UUID or signedDate")
        return RefundNotice(
            billing_provider=APP_STORE,
            provider_ref=format_provider_ref(await self._decode_transaction(signed_transaction)),
            event_ref=notification.notificationUUID,
            kind=kind,
            occurred_at=datetime.fromtimestamp(notification.signedDate / 1000, UTC),
        )

    async def _decode_transaction(self, signed_transaction: str) -> JWSTransactionDecodedPayload:
        return await self._decode(
            SignedDataVerifier.verify_and_decode_signed_transaction, signed_transaction
        )

    async def _decode(
        self, verify_and_decode: Callable[[SignedDataVerifier, str], PayloadT], signed_data: str
    ) -> PayloadT:
        """Try production, then the sandbox, in which App Review buys from the production server."""
        for verifier in self._verifiers:
            try:
                return await asyncio.to_thread(verify_and_decode, verifier, signed_data)
            except VerificationException as error:
                status = error.status
            if status not in OTHER_ENVIRONMENT_STATUSES:
                break

        logger.warning("app_store_verification_failed", status=status.name)
        if status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
            raise StoreUnavailableError
        raise InvalidReceiptError


def format_provider_ref(payload: JWSTransactionDecodedPayload) -> str:
    """Prefix a sandbox id, so that it cannot collide with a production id."""
    if not payload.transactionId:
        raise InvalidReceiptError("The transaction has no transactionId")
    prefix = "" if payload.environment == Environment.PRODUCTION else "sandbox:"
    return prefix + payload.transactionId


def parse_price(payload: JWSTransactionDecodedPayload) -> Price | None:
    """Read `price`, which is in milliunits and covers the whole quantity."""
    if payload.price is None or payload.currency is None:
        return None
    return Price.from_amount(Decimal(payload.price) / 1000, payload.currency)
