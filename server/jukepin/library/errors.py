from jukepin.errors import ApiError


class LibraryLimitExceededError(ApiError):
    status_code = 422
    code = "library_limit_exceeded"


class PlaylistInUseError(ApiError):
    status_code = 409
    code = "playlist_in_use"
