from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from jukepin.credits.models import PurchaseStatus
from jukepin.schemas import ApiModel, ExternalId

PRINTABLE_ASCII_PATTERN = r"^[ -~]+$"


class BalanceEvent(ApiModel):
    type: Literal["balance"] = "balance"
    credit_balance: int


class CreditPack(ApiModel):
    id: str
    credits: int
    price_minor: int
    currency: str


class PurchaseRequest(ApiModel):
    pack_id: ExternalId
    billing_provider: ExternalId
    receipt: str = Field(pattern=PRINTABLE_ASCII_PATTERN)


class Purchase(ApiModel):
    id: UUID
    patron_id: UUID
    pack_id: str
    credits: int
    amount_minor: int | None = Field(description="Null if the store reported no price")
    currency: str | None
    status: PurchaseStatus
    provider_ref: str
    created_at: datetime


class AppStoreNotification(ApiModel):
    signed_payload: str = Field(pattern=PRINTABLE_ASCII_PATTERN)
