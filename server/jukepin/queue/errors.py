from jukepin.errors import ApiError, NotFoundError


class IdempotencyKeyReusedError(ApiError):
    status_code = 422
    code = "idempotency_key_reused"
    message = "The key was used with a different body"


class TrackUnavailableError(ApiError):
    status_code = 409
    code = "track_unavailable"
    message = "track no longer available"


class PriceChangedError(ApiError):
    status_code = 409
    code = "price_changed"
    message = "expectedCredits differs from the venue's current cost"


class AlreadyQueuedError(ApiError):
    status_code = 409
    code = "already_queued"
    message = "Your track is already queued"


class QueueItemNotFoundError(NotFoundError):
    code = "queue_item_not_found"
    message = "The venue has no queue item with this id"


class QueueItemNotPendingError(ApiError):
    status_code = 409
    code = "queue_item_not_pending"
    message = "beforeQueueItemId must be the id of a pending item"


class QueueOrderViolationError(ApiError):
    status_code = 409
    code = "queue_order_violation"
    message = "An earlier patron request is still pending; start or reject it first"


class InvalidTransitionError(ApiError):
    status_code = 409
    code = "invalid_transition"
    message = "A played or rejected item cannot change its status"
