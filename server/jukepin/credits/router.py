from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jukepin.auth.dependencies import PatronDep, PatronWriteLimit
from jukepin.credits import errors, packs, purchases
from jukepin.credits.receipts import ReceiptClaim
from jukepin.credits.schemas import AppStoreNotification, CreditPack, Purchase, PurchaseRequest
from jukepin.credits.store_refunds import apply_refund_notice
from jukepin.credits.stores import get_app_store, get_receipt_verifier
from jukepin.errors import UnauthorizedError, describe_errors
from jukepin.pagination import DEFAULT_PAGE_LIMIT, CursorQuery, LimitQuery
from jukepin.rate_limits import RateLimitedError
from jukepin.resources import ResourcesDep
from jukepin.schemas import ItemList, Page
from jukepin.venues.errors import VenueNotFoundError
from jukepin.venues.service import get_venue

router = APIRouter(tags=["credits"])


@router.get("/credit-packs", responses=describe_errors(UnauthorizedError, VenueNotFoundError))
async def list_credit_packs(
    resources: ResourcesDep,
    _: PatronDep,
    venue_id: Annotated[UUID | None, Query(alias="venueId")] = None,
) -> ItemList[CreditPack]:
    async with resources.read() as session:
        currency = resources.settings.default_currency
        if venue_id is not None:
            currency = (await get_venue(session, venue_id)).currency
        return ItemList(items=await packs.list_credit_packs(session, currency))


@router.post(
    "/purchases",
    status_code=201,
    dependencies=[PatronWriteLimit],
    responses=describe_errors(
        UnauthorizedError,
        RateLimitedError,
        errors.PendingReceiptError,
        errors.ReceiptAlreadyRedeemedError,
        errors.ReceiptPatronMismatchError,
        errors.UnknownBillingProviderError,
        errors.InvalidReceiptError,
        errors.RevokedReceiptError,
        errors.SandboxReceiptError,
        errors.UnknownProductError,
        errors.StoreUnavailableError,
    ),
)
async def create_purchase(
    resources: ResourcesDep, caller: PatronDep, body: PurchaseRequest
) -> Purchase:
    """Verify a store receipt and credit it once. The verified product decides the credits."""
    verifier = get_receipt_verifier(resources.services.receipt_verifiers, body.billing_provider)
    claim = ReceiptClaim(receipt=body.receipt, pack_id=body.pack_id, patron_id=caller.patron_id)
    transaction = await verifier.verify_receipt(claim)
    async with resources.transaction() as session:
        purchase = await purchases.redeem_transaction(
            session,
            patron_id=caller.patron_id,
            billing_provider=body.billing_provider,
            transaction=transaction,
            review_patron_ids=resources.settings.store_review_patron_ids,
        )
    return Purchase.model_validate(purchase)


@router.get("/me/purchases", responses=describe_errors(UnauthorizedError))
async def list_purchases(
    resources: ResourcesDep,
    caller: PatronDep,
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_LIMIT,
) -> Page[Purchase]:
    async with resources.read() as session:
        return await purchases.list_purchases(session, caller.patron_id, cursor=cursor, limit=limit)


@router.post(
    "/app-store/notifications",
    status_code=204,
    responses=describe_errors(errors.InvalidReceiptError, errors.StoreUnavailableError),
)
async def receive_app_store_notification(
    resources: ResourcesDep, body: AppStoreNotification
) -> None:
    """Receive App Store Server Notifications V2. Apple's signature authenticates the request."""
    app_store = get_app_store(resources.services.receipt_verifiers)
    notice = await app_store.verify_notification(body.signed_payload)
    if notice is not None:
        async with resources.transaction() as session:
            await apply_refund_notice(session, notice)
