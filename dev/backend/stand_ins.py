"""What the development entry point adds to the server, for the browser preview."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from jukepin.credits.receipts import Price, ReceiptClaim, StoreTransaction
from jukepin.credits.stores import create_receipt_verifiers
from jukepin.resources import Services
from jukepin.settings import Settings

BEARER_SUBPROTOCOL = "bearer"
DEV_BILLING_PROVIDER = "dev"
PRICE_BY_PACK_ID = {
    "credits_5": Price(299, "GBP"),
    "credits_12": Price(599, "GBP"),
    "credits_30": Price(1299, "GBP"),
}


class StubReceiptVerifier:
    """Accepts any receipt string as the id of a paid transaction for the claimed pack."""

    async def verify_receipt(self, claim: ReceiptClaim) -> StoreTransaction:
        return StoreTransaction(
            provider_ref=claim.receipt,
            product_id=claim.pack_id,
            patron_id=claim.patron_id,
            price=PRICE_BY_PACK_ID.get(claim.pack_id),
        )


def create_dev_services(settings: Settings) -> Services:
    store_verifiers = create_receipt_verifiers(settings)
    return Services(
        receipt_verifiers={**store_verifiers, DEV_BILLING_PROVIDER: StubReceiptVerifier()}
    )


class SubprotocolTokenMiddleware:
    """Moves the token of the subprotocols `bearer, <token>` into the Authorization header.

    A browser cannot set headers on a WebSocket handshake.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        subprotocols = scope.get("subprotocols", [])
        if len(subprotocols) != 2 or subprotocols[0] != BEARER_SUBPROTOCOL:
            await self.app(scope, receive, send)
            return

        async def send_with_subprotocol(message: Message) -> None:
            # A browser fails the handshake unless the server selects an offered subprotocol.
            if message["type"] == "websocket.accept":
                message["subprotocol"] = BEARER_SUBPROTOCOL
            await send(message)

        MutableHeaders(scope=scope)["Authorization"] = f"Bearer {subprotocols[1]}"
        await self.app(scope, receive, send_with_subprotocol)
