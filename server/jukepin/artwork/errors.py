from jukepin.errors import ApiError, NotFoundError


class ArtworkNotFoundError(NotFoundError):
    code = "artwork_not_found"
    message = "The artwork does not exist"


class ArtworkTooLargeError(ApiError):
    status_code = 413
    code = "artwork_too_large"


class InvalidArtworkError(ApiError):
    status_code = 422
    code = "invalid_artwork"
