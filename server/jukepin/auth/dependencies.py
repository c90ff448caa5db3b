from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer

from jukepin.auth.quotas import build_patron_write_quota
from jukepin.auth.sessions import PatronIdentity, authenticate_patron
from jukepin.bearer import read_bearer_token
from jukepin.resources import ResourcesDep, get_resources


class PatronBearer(HTTPBearer):
    """Authenticates the caller, and declares the scheme in the OpenAPI document."""

    async def __call__(self, request: Request) -> PatronIdentity:  # type: ignore[override]
        return await authenticate_patron(await get_resources(request), read_bearer_token(request))


PatronDep = Annotated[PatronIdentity, Depends(PatronBearer(scheme_name="sessionToken"))]


async def limit_patron_writes(caller: PatronDep, resources: ResourcesDep) -> None:
    quota = build_patron_write_quota(resources.settings, caller.patron_id)
    await resources.rate_limiter.consume_quota(quota)


PatronWriteLimit = Depends(limit_patron_writes)
"""For the `dependencies` of every patron route that writes, except POST /queue."""
