"""Maps every exception to the one error body, `{message, code, details}`."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus

import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from jukepin.errors import ApiError, DatabaseUnavailableError, InvalidRequestError
from jukepin.schemas import ErrorBody

DATABASE_OUTAGE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError)

logger = structlog.get_logger()


def log_database_outage(error: Exception) -> None:
    logger.error("database_unavailable", error=str(error))


def build_response(
    status_code: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), status_code, headers)


def render_error(error: ApiError) -> JSONResponse:
    body = ErrorBody(message=error.message, code=error.code, details=error.details)
    return build_response(error.status_code, body, error.headers)


def format_field_path(location: Sequence[str | int]) -> str:
    """Format `("body", "tracks", 3, "title")` as `tracks[3].title`."""
    source, *parts = location
    path = "".join(f"[{part}]" if isinstance(part, int) else f".{part}" for part in parts)
    return path.removeprefix(".") if path.startswith(".") else f"{source}{path}"


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return render_error(error)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        body = ErrorBody(message=error.detail, code=HTTPStatus(error.status_code).name.lower())
        return build_response(error.status_code, body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        field = format_field_path(first_error["loc"])
        reason = first_error["msg"].removeprefix("Value error, ")
        return render_error(InvalidRequestError(f"{field}: {reason}", details={"field": field}))

    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        log_database_outage(error)
        return render_error(DatabaseUnavailableError(headers={"Retry-After": "1"}))

    for error_type in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_database_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        # This handler runs outside the middleware that adds the header to other responses.
        request_id = structlog.contextvars.get_contextvars()["request_id"]
        return render_error(ApiError(headers={"X-Request-Id": request_id}))
