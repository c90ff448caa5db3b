import asyncio

from dev.player.api import PlayerApi
from dev.player.artwork.renderer import render_artwork
from dev.player.config import Album, PlayerConfig


class ArtworkUploader:
    """Uploads each album's artwork once, however many venues hold the album."""

    def __init__(self) -> None:
        self._urls: dict[Album, str] = {}
        self._lock = asyncio.Lock()

    async def get_url(self, api: PlayerApi, album: Album) -> str:
        async with self._lock:
            if album not in self._urls:
                jpeg = await asyncio.to_thread(render_artwork, album)
                self._urls[album] = await api.upload_artwork(jpeg)
            return self._urls[album]


async def sync_library(api: PlayerApi, config: PlayerConfig, uploader: ArtworkUploader) -> None:
    """Make the server's library match `config`: tracks, playlists, schedule, then deletions."""
    stored_tracks = await api.list_tracks()
    ids_with_artwork = {track.id for track in stored_tracks if track.artwork_url}
    artwork_urls = {
        track.id: await uploader.get_url(api, track.album)
        for track in config.tracks
        if track.album and track.id not in ids_with_artwork
    }
    await api.upsert_tracks(config.tracks, artwork_urls)

    for playlist in config.playlists:
        await api.put_playlist(playlist)
    await api.put_schedule(config.schedule)

    removed_ids = {track.id for track in stored_tracks} - {track.id for track in config.tracks}
    if removed_ids:
        await api.delete_tracks(sorted(removed_ids))
