"""Account deletion. Foreign keys remove the patron's other rows and anonymize the purchases."""

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.auth.credentials import find_patron, lock_credential
from jukepin.auth.models import Credential
from jukepin.auth.sessions import revoke_patron_sessions
from jukepin.patrons.models import Patron
from jukepin.patrons.service import lock_patrons
from jukepin.queue.ownership import list_active_venue_ids, remove_patron_requests
from jukepin.resources import Resources
from jukepin.venues.service import lock_venue


class VenueSetGrewError(Exception):
    """The patron queued at another venue, whose lock cannot be taken after the patron's."""


async def delete_account(resources: Resources, subject: str) -> None:
    """Delete the credential and the patron of `subject`. A repeated call does nothing."""
    while True:
        try:
            async with resources.transaction() as session:
                await lock_credential(session, subject)
                if patron := await find_patron(session, subject):
                    await delete_patron(session, patron)
                await session.execute(delete(Credential).where(Credential.subject == subject))
            return
        except VenueSetGrewError:
            continue


async def delete_patron(session: AsyncSession, patron: Patron) -> None:
    venue_ids = await list_active_venue_ids(session, patron.id)
    venues = [await lock_venue(session, venue_id) for venue_id in sorted(venue_ids)]
    await lock_patrons(session, [patron.id])
    if not await list_active_venue_ids(session, patron.id) <= venue_ids:
        raise VenueSetGrewError

    for venue in venues:
        await remove_patron_requests(session, venue, patron.id)
    await revoke_patron_sessions(session, patron.id)
    await session.execute(delete(Patron).where(Patron.id == patron.id))
