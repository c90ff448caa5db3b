from fastapi import APIRouter

from jukepin.auth.dependencies import PatronDep
from jukepin.checkins.errors import NotCheckedInError
from jukepin.credits.errors import InsufficientCreditsError
from jukepin.errors import InvalidRequestError, UnauthorizedError, describe_errors
from jukepin.pagination import DEFAULT_PAGE_LIMIT, CursorQuery, LimitQuery
from jukepin.queue import errors, history, service
from jukepin.queue.schemas import IdempotencyKey, QueueItem, RequestCreate, RequestPage
from jukepin.resources import ResourcesDep
from jukepin.venues.errors import VenueNotFoundError, VenueOfflineError

router = APIRouter(tags=["queue"], responses=describe_errors(UnauthorizedError))


@router.post(
    "/queue",
    status_code=201,
    responses=describe_errors(
        InvalidRequestError,
        VenueNotFoundError,
        errors.IdempotencyKeyReusedError,
        VenueOfflineError,
        NotCheckedInError,
        errors.TrackUnavailableError,
        errors.PriceChangedError,
        errors.AlreadyQueuedError,
        InsufficientCreditsError,
    ),
)
async def create_request(
    body: RequestCreate, idempotency_key: IdempotencyKey, caller: PatronDep, resources: ResourcesDep
) -> QueueItem:
    """Queue a track. A repeat with the same key returns the same item in its current status."""
    async with resources.transaction() as session:
        item = await service.create_request(
            session, patron_id=caller.patron_id, request=body, idempotency_key=idempotency_key
        )
    return QueueItem.model_validate(item)


@router.get("/me/requests")
async def list_requests(
    caller: PatronDep,
    resources: ResourcesDep,
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_LIMIT,
) -> RequestPage:
    async with resources.read() as session:
        return await history.list_requests(session, caller.patron_id, cursor=cursor, limit=limit)
