"""The only code that changes a balance. Each function takes a locked Patron."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.credits.errors import InsufficientCreditsError
from jukepin.credits.models import LedgerCause, LedgerEntry
from jukepin.credits.schemas import BalanceEvent
from jukepin.events import publish_patron_event
from jukepin.patrons.models import Patron


@dataclass(frozen=True)
class BalanceMismatch:
    patron_id: UUID
    credit_balance: int
    ledger_sum: int


def change_balance(
    session: AsyncSession, patron: Patron, credit_change: int, cause: LedgerCause, cause_id: UUID
) -> None:
    if credit_change == 0:
        return
    if patron.credit_balance + credit_change < 0:
        raise InsufficientCreditsError

    patron.credit_balance += credit_change
    session.add(
        LedgerEntry(
            cause=cause, cause_id=cause_id, patron_id=patron.id, credit_change=credit_change
        )
    )
    publish_patron_event(session, patron.id, BalanceEvent(credit_balance=patron.credit_balance))


async def find_balance_mismatches(session: AsyncSession) -> list[BalanceMismatch]:
    """Compare in one statement, so that concurrent transactions cause no false mismatch."""
    ledger_sum = func.coalesce(func.sum(LedgerEntry.credit_change), 0)
    rows = await session.execute(
        select(Patron.id, Patron.credit_balance, ledger_sum)
        .outerjoin(LedgerEntry)
        .group_by(Patron.id)
        .having(Patron.credit_balance != ledger_sum)
        .order_by(Patron.id)
    )
    return [BalanceMismatch(*row) for row in rows]
