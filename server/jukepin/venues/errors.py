from jukepin.errors import ApiError, NotFoundError


class VenueNotFoundError(NotFoundError):
    code = "venue_not_found"
    message = "The venue does not exist"


class VenueOfflineError(ApiError):
    status_code = 409
    code = "venue_offline"
    message = "venue offline"
