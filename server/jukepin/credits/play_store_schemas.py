"""The fields that the server reads from Google Play Developer API v3 responses."""

from decimal import Decimal

from pydantic import Field

from jukepin.schemas import ApiModel


class PurchaseStateContext(ApiModel):
    purchase_state: str


class ProductOfferDetails(ApiModel):
    quantity: int = 1
    consumption_state: str | None = None


class ProductLineItem(ApiModel):
    product_id: str
    product_offer_details: ProductOfferDetails = Field(default_factory=ProductOfferDetails)


class ProductPurchase(ApiModel):
    purchase_state_context: PurchaseStateContext
    product_line_item: list[ProductLineItem] = Field(default_factory=list)
    obfuscated_external_account_id: str | None = None
    order_id: str | None = None
    test_purchase_context: dict[str, str] | None = None


class Money(ApiModel):
    currency_code: str
    units: int = 0
    nanos: int = 0

    @property
    def amount(self) -> Decimal:
        return self.units + Decimal(self.nanos).scaleb(-9)


class Order(ApiModel):
    total: Money


class VoidedPurchase(ApiModel):
    purchase_token: str
    voided_time_millis: int


class TokenPagination(ApiModel):
    next_page_token: str | None = None


class VoidedPurchasePage(ApiModel):
    voided_purchases: list[VoidedPurchase] = Field(default_factory=list)
    token_pagination: TokenPagination = Field(default_factory=TokenPagination)
