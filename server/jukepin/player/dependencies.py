"""Authentication of the Player API."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from jukepin.bearer import read_bearer_token
from jukepin.body_limit import set_body_limit
from jukepin.errors import BodyTooLargeError, UnauthorizedError, describe_errors
from jukepin.resources import get_resources
from jukepin.venues.player_keys import authenticate_player

PLAYER_BODY_LIMIT_BYTES = 32 * 1024 * 1024
MAX_JSON_VALUE_COUNT = 2_000_000


class PlayerRequest(Request):
    async def json(self) -> Any:
        """Bound the parser's memory: 32 MB of `{},` would become 900 MB of objects."""
        body = await self.body()
        # Every nested value follows one of these bytes, so their count is an upper bound.
        if sum(map(body.count, b",[{")) > MAX_JSON_VALUE_COUNT:
            raise BodyTooLargeError(f"The request body exceeds {MAX_JSON_VALUE_COUNT} JSON values")
        return await super().json()


class PlayerRoute(APIRoute):
    """Checks the key first: FastAPI reads the whole body before it runs any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            resources = await get_resources(request)
            player = await authenticate_player(resources, read_bearer_token(request))
            request.state.venue_id = player.venue_id
            set_body_limit(request.scope, PLAYER_BODY_LIMIT_BYTES)
            return await handle_request(PlayerRequest(request.scope, request.receive))

        return handle_authenticated_request


def create_player_router() -> APIRouter:
    return APIRouter(
        prefix="/player",
        tags=["player"],
        route_class=PlayerRoute,
        # Only declares the scheme in the OpenAPI document.
        dependencies=[Depends(HTTPBearer(scheme_name="playerKey", auto_error=False))],
        responses=describe_errors(UnauthorizedError),
    )


async def get_player_venue_id(request: Request) -> UUID:
    venue_id: UUID = request.state.venue_id
    return venue_id


PlayerVenueId = Annotated[UUID, Depends(get_player_venue_id)]
