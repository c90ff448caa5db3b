"""Routes that answer every failure with a page, where the API would answer with JSON."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.routing import APIRoute
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from jukepin.error_handlers import DATABASE_OUTAGE_ERRORS, log_database_outage
from jukepin.pages.authorization import InvalidLinkError
from jukepin.pages.page import render_template


class HostedPageRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except InvalidLinkError:
                return render_template("invalid_link.html", {}, status_code=400)
            except HTTPException as error:
                return render_template("unreadable_form.html", {}, status_code=error.status_code)
            except ClientDisconnect:
                return render_template("unreadable_form.html", {}, status_code=400)
            except DATABASE_OUTAGE_ERRORS as error:
                log_database_outage(error)
                return render_template("unavailable.html", {}, status_code=503)

        return handle_page_request


def create_page_router() -> APIRouter:
    return APIRouter(route_class=HostedPageRoute, include_in_schema=False)
