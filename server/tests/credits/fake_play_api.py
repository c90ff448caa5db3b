"""Google's token endpoint and the four Play Developer API methods that the server calls.

Paths and fields follow the androidpublisher v3 discovery document.
"""

import json
from typing import Annotated

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter, Depends, FastAPI, Form, Header, HTTPException

PACKAGE_NAME = "app.jukepin"
ACCESS_TOKEN = "fake-access-token"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
VOIDED_PAGE_SIZE = 2


def write_service_account_file(path, base_url):
    private_key = SERVICE_ACCOUNT_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    account = {
        "type": "service_account",
        "client_email": "billing@example.com",
        "private_key": private_key.decode(),
        "token_uri": f"{base_url}/token",
    }
    path.write_text(json.dumps(account))
    return path


class FakePlayApi:
    def __init__(self):
        self.purchases = {}
        self.order_totals = {"GPA.1": {"currencyCode": "GBP", "units": "2", "nanos": 990_000_000}}
        self.consumed_tokens = []
        self.voided_tokens = []
        self.failure_status = None
        self.is_account_enabled = True

        router = APIRouter(dependencies=[Depends(self.check_request)])
        router.get("/purchases/productsv2/tokens/{token}")(self.get_purchase)
        router.post("/purchases/products/{product_id}/tokens/{token}:consume")(self.consume)
        router.get("/purchases/voidedpurchases")(self.list_voided_purchases)
        router.get("/orders/{order_id}")(self.get_order)
        self.app = FastAPI()
        self.app.post("/token")(self.create_access_token)
        self.app.include_router(router, prefix=f"/androidpublisher/v3/applications/{PACKAGE_NAME}")

    def add_purchase(
        self, patron, token="token-1", product_id="credits_5", state="PURCHASED", **fields
    ):
        offer = {
            "quantity": fields.pop("quantity", 1),
            "consumptionState": "CONSUMPTION_STATE_YET_TO_BE_CONSUMED",
        }
        self.purchases[token] = {
            "purchaseStateContext": {"purchaseState": state},
            "productLineItem": [{"productId": product_id, "productOfferDetails": offer}],
            "obfuscatedExternalAccountId": str(patron.patron_id),
            "orderId": "GPA.1",
            **fields,
        }
        return token

    async def create_access_token(self, assertion: Annotated[str, Form()]):
        claims = jwt.decode(
            assertion,
            jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256"),
            algorithms=["RS256"],
            options={"verify_aud": False},
        )
        has_scope = claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        if not (has_scope and self.is_account_enabled):
            raise HTTPException(400, "invalid_grant")
        return {"access_token": ACCESS_TOKEN, "expires_in": 3600, "token_type": "Bearer"}

    async def check_request(self, authorization: Annotated[str, Header()]):
        if authorization != f"Bearer {ACCESS_TOKEN}":
            raise HTTPException(401)
        if self.failure_status:
            raise HTTPException(self.failure_status)

    async def get_purchase(self, token: str):
        if token not in self.purchases:
            raise HTTPException(400)
        return self.purchases[token]

    async def consume(self, product_id: str, token: str):
        [line_item] = (await self.get_purchase(token))["productLineItem"]
        if line_item["productId"] != product_id or token in self.consumed_tokens:
            raise HTTPException(400)
        self.consumed_tokens.append(token)

    async def list_voided_purchases(self, token: int = 0):
        end_index = token + VOIDED_PAGE_SIZE
        page = {}
        if tokens := self.voided_tokens[token:end_index]:
            page["voidedPurchases"] = [
                {"purchaseToken": voided, "voidedTimeMillis": "1799600000000"} for voided in tokens
            ]
        if end_index < len(self.voided_tokens):
            page["tokenPagination"] = {"nextPageToken": str(end_index)}
        return page

    async def get_order(self, order_id: str):
        if order_id not in self.order_totals:
            raise HTTPException(403)
        return {"orderId": order_id, "total": self.order_totals[order_id]}
