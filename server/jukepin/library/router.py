"""Browse: the active playlist of a venue, for the patrons who are checked in there."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from jukepin.auth.dependencies import PatronDep
from jukepin.checkins.errors import NotCheckedInError
from jukepin.checkins.service import IS_CHECKED_IN
from jukepin.errors import UnauthorizedError, describe_errors
from jukepin.library.browse import search_playlist_tracks
from jukepin.library.metadata import MAX_TEXT_LENGTH
from jukepin.library.models import LibraryPlaylist
from jukepin.library.schemas import Genre, TrackPage
from jukepin.pagination import DEFAULT_PAGE_LIMIT, CursorQuery, LimitQuery
from jukepin.resources import ResourcesDep
from jukepin.schemas import ItemList, SearchQuery
from jukepin.venues.models import Venue

SELECT_ACTIVE_PLAYLIST = (
    select(LibraryPlaylist)
    .options(
        load_only(
            LibraryPlaylist.venue_id,
            LibraryPlaylist.gram_mask,
            LibraryPlaylist.track_count,
            LibraryPlaylist.genres,
            raiseload=True,
        )
    )
    .join(Venue)
    .where(Venue.active_playlist_id == LibraryPlaylist.id)
    .where(Venue.id == bindparam("venue_id"), IS_CHECKED_IN)
)

router = APIRouter(
    prefix="/venues/{venue_id}",
    tags=["browse"],
    responses=describe_errors(UnauthorizedError, NotCheckedInError),
)


@router.get("/tracks")
async def browse_tracks(
    venue_id: UUID,
    patron: PatronDep,
    resources: ResourcesDep,
    q: SearchQuery = "",
    genre: Annotated[str, Query(max_length=MAX_TEXT_LENGTH)] = "",
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_LIMIT,
) -> TrackPage:
    async with resources.read() as session:
        playlist = await get_browsed_playlist(session, patron.patron_id, venue_id)
        return await search_playlist_tracks(
            session, playlist, query=q, genre=genre, cursor=cursor, limit=limit
        )


@router.get("/genres")
async def browse_genres(
    venue_id: UUID, patron: PatronDep, resources: ResourcesDep
) -> ItemList[Genre]:
    async with resources.read() as session:
        playlist = await get_browsed_playlist(session, patron.patron_id, venue_id)
    return ItemList(items=[Genre.model_validate(genre) for genre in playlist.genres])


async def get_browsed_playlist(
    session: AsyncSession, patron_id: UUID, venue_id: UUID
) -> LibraryPlaylist:
    parameters = {"patron_id": patron_id, "venue_id": venue_id}
    playlist = await session.scalar(SELECT_ACTIVE_PLAYLIST, parameters)
    # A venue with a check-in is online, so it has an active playlist.
    if playlist is None:
        raise NotCheckedInError
    return playlist
