"""Patron locks. A transaction takes them after its venue locks."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.errors import UnauthorizedError
from jukepin.patrons.models import Patron

LOCK_PATRON = (
    select(Patron)
    .where(Patron.id == bindparam("patron_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_patron(session: AsyncSession, patron_id: UUID) -> Patron:
    """Lock the caller's row, which is missing if the account was deleted during the request."""
    patron = await session.scalar(LOCK_PATRON, {"patron_id": patron_id})
    if patron is None:
        raise UnauthorizedError
    return patron


async def lock_patrons(session: AsyncSession, patron_ids: Collection[UUID]) -> dict[UUID, Patron]:
    """Lock in id order, so that two transactions with patrons in common cannot deadlock."""
    if not patron_ids:
        return {}
    patrons = await session.scalars(
        select(Patron)
        .where(Patron.id.in_(patron_ids))
        .order_by(Patron.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {patron.id: patron for patron in patrons}
