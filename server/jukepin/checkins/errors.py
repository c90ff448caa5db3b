from jukepin.errors import ApiError


class NotCheckedInError(ApiError):
    status_code = 403
    code = "not_checked_in"
    message = "The patron has no current check-in at this venue"


class DistanceExceededError(ApiError):
    status_code = 409
    code = "distance_exceeded"

    def __init__(self, distance_m: int, radius_m: int) -> None:
        super().__init__(
            f"The position is {distance_m} m from the venue; the limit is {radius_m} m",
            details={"distanceM": distance_m},
        )
