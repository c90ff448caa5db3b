"""The transaction and the chunking that every library write shares."""

from collections import Counter
from collections.abc import AsyncIterator, Collection, Iterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, any_, literal, text
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.library.models import Library
from jukepin.resources import Resources

# The event loop serves other requests between chunks, so this bounds how long a sync holds it.
CHUNK_SIZE = 250
ANALYZE_THRESHOLD_ROW_COUNT = 1_000

ItemT = TypeVar("ItemT")


@dataclass
class LibraryWrite:
    """An open write to the library of one venue, and what it has changed so far."""

    session: AsyncSession
    library: Library
    # The number of added, updated and removed entries, by playlist key.
    changed_entry_counts: Counter[UUID] = field(default_factory=Counter)
    has_stale_statistics: bool = False

    @property
    def venue_id(self) -> UUID:
        return self.library.venue_id

    def check_statistics(self, changed_row_count: int, total_row_count: int) -> None:
        """Schedule ANALYZE if the write made up at least half of a large library or playlist."""
        if changed_row_count >= max(ANALYZE_THRESHOLD_ROW_COUNT, total_row_count / 2):
            self.has_stale_statistics = True


@asynccontextmanager
async def open_library_write(resources: Resources, venue_id: UUID) -> AsyncIterator[LibraryWrite]:
    """Open a transaction that holds the venue's library lock.

    The library lock serializes the writes to one library, and comes before the venue lock, which
    a write takes only at its end. Patrons and heartbeats never wait for the library lock.
    """
    async with resources.library_write_semaphore:
        async with resources.transaction() as session:
            write = LibraryWrite(session, await _lock_library(session, venue_id))
            yield write

        if write.has_stale_statistics:
            await _refresh_statistics(resources)


def split_chunks(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    for start in range(0, len(items), CHUNK_SIZE):
        yield items[start : start + CHUNK_SIZE]


def build_key_array(keys: Collection[UUID]) -> ColumnElement[Sequence[UUID]]:
    return literal(list(keys), ARRAY(Uuid()))


def build_key_filter(
    column: SQLColumnExpression[UUID], keys: Collection[UUID]
) -> ColumnElement[bool]:
    """Filter with one array parameter, which is cheaper to compile than an IN list."""
    return column == any_(build_key_array(keys))


async def _lock_library(session: AsyncSession, venue_id: UUID) -> Library:
    await session.execute(insert(Library).values(venue_id=venue_id).on_conflict_do_nothing())
    return await session.get_one(Library, venue_id, with_for_update={"key_share": True})


async def _refresh_statistics(resources: Resources) -> None:
    """Until autovacuum ran, the planner would take a freshly loaded playlist for an empty one."""
    async with resources.read() as session:
        await session.execute(
            text(
                "ANALYZE (SKIP_LOCKED) tracks (venue_id),"
                " playlist_entries (playlist_key, search_text, genre_keys)"
            )
        )
