"""The exception hierarchy. Each error carries the status and the code of its response."""

from typing import Any

from starlette.exceptions import HTTPException

from jukepin.schemas import ErrorBody


class ApiError(HTTPException):
    """Extends HTTPException, the only type that FastAPI lets through while it reads a body."""

    status_code = 500
    code = "internal_error"
    message = "The server failed to handle the request"

    def __init__(
        self,
        message: str | None = None,
        *,
        details: dict[str, Any] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        self.message = message or self.message
        self.details = details
        super().__init__(self.status_code, self.message, headers)


class MalformedBodyError(ApiError):
    status_code = 400
    code = "bad_request"
    message = "The request body cannot be parsed"


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "The bearer token is missing, invalid, expired or revoked"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "The record does not exist"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = "The request body exceeds the size limit"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    message = "A parameter or a field is invalid"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
    message = "The database is unavailable; retry the request"


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of a route that raises `error_types`."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types:
        codes_by_status.setdefault(error_type.status_code, []).append(f"`{error_type.code}`")
    return {
        status_code: {"model": ErrorBody, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }
