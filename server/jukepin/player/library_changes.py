"""Library use cases. Each does its bulk work first and takes the venue lock last, so a sync
holds that lock no longer than a heartbeat does."""

from uuid import UUID

from jukepin.library import playlists, tracks
from jukepin.library.errors import PlaylistInUseError
from jukepin.library.schemas import (
    PlaylistInput,
    SavedPlaylist,
    TrackDeleteResult,
    TrackInput,
    TrackUpsertResult,
)
from jukepin.library.service import derive_active_playlist_key
from jukepin.library.writes import LibraryWrite, open_library_write
from jukepin.queue.transitions import reject_track_requests
from jukepin.resources import Resources
from jukepin.schedules.service import is_playlist_scheduled, publish_playlist_changed
from jukepin.venues.models import Venue
from jukepin.venues.service import lock_venue


async def upsert_tracks(
    resources: Resources, venue_id: UUID, batch: list[TrackInput]
) -> TrackUpsertResult:
    async with open_library_write(resources, venue_id) as write:
        result = await tracks.upsert_tracks(write, batch)
        venue = await lock_venue(write.session, venue_id)
        if has_changed_active_playlist(write, venue):
            publish_playlist_changed(write.session, venue)
    return result


async def delete_tracks(
    resources: Resources, venue_id: UUID, track_ids: list[str]
) -> TrackDeleteResult:
    async with open_library_write(resources, venue_id) as write:
        deleted_ids = await tracks.delete_tracks(write, track_ids)
        # The lock also waits for any request that was accepted while the tracks were visible.
        venue = await lock_venue(write.session, venue_id)
        await reject_track_requests(write.session, venue, deleted_ids)
        if has_changed_active_playlist(write, venue):
            publish_playlist_changed(write.session, venue)
    return TrackDeleteResult(deleted_count=len(deleted_ids))


async def save_playlist(
    resources: Resources, venue_id: UUID, playlist_id: str, request: PlaylistInput
) -> SavedPlaylist:
    async with open_library_write(resources, venue_id) as write:
        playlist = await playlists.save_playlist(write, playlist_id, request)
        venue = await lock_venue(write.session, venue_id)
        if venue.active_playlist_id == playlist_id and (
            venue.active_playlist_name != playlist.name or has_changed_active_playlist(write, venue)
        ):
            venue.active_playlist_name = playlist.name
            publish_playlist_changed(write.session, venue)
    return playlist


async def delete_playlist(resources: Resources, venue_id: UUID, playlist_id: str) -> None:
    async with open_library_write(resources, venue_id) as write:
        await playlists.delete_playlist(write, playlist_id)
        venue = await lock_venue(write.session, venue_id)
        if venue.active_playlist_id == playlist_id:
            raise PlaylistInUseError(f"Playlist {playlist_id!r} is active; switch playlists first")
        if is_playlist_scheduled(venue, playlist_id):
            raise PlaylistInUseError(f"Playlist {playlist_id!r} is scheduled; unschedule it first")


def has_changed_active_playlist(write: LibraryWrite, venue: Venue) -> bool:
    return derive_active_playlist_key(venue) in write.changed_entry_counts
