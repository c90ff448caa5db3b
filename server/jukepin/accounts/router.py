from fastapi import APIRouter

from jukepin.accounts.deletion import delete_account
from jukepin.accounts.schemas import Me
from jukepin.accounts.service import describe_patron, end_patron_session, get_patron
from jukepin.auth.dependencies import PatronDep, PatronWriteLimit
from jukepin.errors import UnauthorizedError, describe_errors
from jukepin.rate_limits import RateLimitedError
from jukepin.resources import ResourcesDep

router = APIRouter(tags=["accounts"], responses=describe_errors(UnauthorizedError))


@router.get("/me")
async def get_me(caller: PatronDep, resources: ResourcesDep) -> Me:
    async with resources.read() as session:
        return await describe_patron(session, caller.patron_id)


@router.delete(
    "/me",
    status_code=204,
    dependencies=[PatronWriteLimit],
    responses=describe_errors(RateLimitedError),
)
async def delete_me(caller: PatronDep, resources: ResourcesDep) -> None:
    """Delete the account, its credits and its history. Purchases stay, without the patron."""
    async with resources.read() as session:
        patron = await get_patron(session, caller.patron_id)
    await delete_account(resources, patron.auth_subject)


@router.post(
    "/auth/logout",
    status_code=204,
    dependencies=[PatronWriteLimit],
    responses=describe_errors(RateLimitedError),
)
async def log_out(caller: PatronDep, resources: ResourcesDep) -> None:
    """Revoke this token and end the check-in."""
    async with resources.transaction() as session:
        await end_patron_session(session, caller)
