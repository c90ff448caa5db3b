from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.accounts.schemas import Me
from jukepin.auth.sessions import PatronIdentity, revoke_session
from jukepin.checkins.models import EndReason
from jukepin.checkins.service import end_current_check_in, get_check_in_state
from jukepin.errors import UnauthorizedError
from jukepin.patrons.models import Patron
from jukepin.patrons.service import lock_patron


async def get_patron(session: AsyncSession, patron_id: UUID) -> Patron:
    """Read the caller's row, which is missing if the account was deleted during the request."""
    patron = await session.get(Patron, patron_id)
    if patron is None:
        raise UnauthorizedError
    return patron


async def describe_patron(session: AsyncSession, patron_id: UUID) -> Me:
    patron = await get_patron(session, patron_id)
    state = await get_check_in_state(session, patron_id)
    return Me(
        id=patron.id,
        auth_subject=patron.auth_subject,
        display_name=patron.display_name,
        created_at=patron.created_at,
        credit_balance=patron.credit_balance,
        current_check_in_id=state.check_in.id if state.check_in else None,
        check_in=state.check_in,
        last_check_in=state.last_check_in,
    )


async def end_patron_session(session: AsyncSession, caller: PatronIdentity) -> None:
    patron = await lock_patron(session, caller.patron_id)
    await end_current_check_in(session, patron, EndReason.LOGGED_OUT)
    await revoke_session(session, caller)
