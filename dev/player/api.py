"""A client for the Player API. It shares no code with the server, like a real player."""

from datetime import datetime
from typing import Literal
from uuid import uuid4

import httpx
from websockets.asyncio.client import connect

from dev.player.config import CamelModel, LibraryTrack, Playlist, Schedule, VenueMode

REQUEST_TIMEOUT_SEC = 30
PAGE_SIZE = 200


class Track(CamelModel):
    id: str
    title: str
    artist: str
    duration_sec: int
    artwork_url: str | None = None


class TrackPage(CamelModel):
    items: list[Track]
    next_cursor: str | None


class PendingItem(CamelModel):
    id: str
    track: Track
    source: Literal["patron", "venue"]


class NowPlaying(CamelModel):
    queue_item_id: str
    track: Track
    started_at: datetime


class QueueSnapshot(CamelModel):
    version: int
    server_time: datetime
    online: bool
    mode: VenueMode
    now_playing: NowPlaying | None
    queue: list[PendingItem]


class VenueState(CamelModel):
    scheduled_playlist_id: str | None


class HeartbeatReply(CamelModel):
    server_time: datetime
    scheduled_playlist_id: str | None
    next_change_at: datetime | None


class PlayerApiError(Exception):
    def __init__(self, response: httpx.Response) -> None:
        request = response.request
        super().__init__(
            f"{request.method} {request.url.path} returned {response.status_code}: {response.text}"
        )


def create_http_client(api_url: str) -> httpx.AsyncClient:
    return httpx.AsyncClient(base_url=api_url, timeout=REQUEST_TIMEOUT_SEC, trust_env=False)


class PlayerApi:
    def __init__(self, client: httpx.AsyncClient, player_key: str) -> None:
        self._client = client
        self._headers = {"Authorization": f"Bearer {player_key}"}

    async def list_tracks(self) -> list[Track]:
        tracks: list[Track] = []
        query = httpx.QueryParams(limit=PAGE_SIZE)
        while True:
            page = TrackPage.model_validate_json(await self._request("GET", f"tracks?{query}"))
            tracks += page.items
            if page.next_cursor is None:
                return tracks
            query = query.set("cursor", page.next_cursor)

    async def upsert_tracks(self, tracks: list[LibraryTrack], artwork_urls: dict[str, str]) -> None:
        """Upsert `tracks`. One whose id is not in `artwork_urls` keeps its stored artwork."""
        records = [track.model_dump(exclude={"album"}) for track in tracks]
        for record in records:
            if record["id"] in artwork_urls:
                record["artworkUrl"] = artwork_urls[record["id"]]
        await self._request("POST", "tracks/upsert", {"tracks": records})

    async def delete_tracks(self, track_ids: list[str]) -> None:
        await self._request("POST", "tracks/delete", {"ids": track_ids})

    async def upload_artwork(self, jpeg: bytes) -> str:
        response = await self._client.post(
            "/player/artwork",
            files={"file": ("artwork.jpg", jpeg, "image/jpeg")},
            headers=self._headers,
        )
        if response.is_error:
            raise PlayerApiError(response)
        return str(response.json()["artworkUrl"])

    async def put_playlist(self, playlist: Playlist) -> None:
        body = playlist.model_dump(exclude={"id"}, exclude_defaults=True)
        await self._request("PUT", f"playlists/{playlist.id}", body)

    async def put_schedule(self, schedule: Schedule) -> None:
        await self._request("PUT", "schedule", schedule.model_dump())

    async def get_venue(self) -> VenueState:
        return VenueState.model_validate_json(await self._request("GET", "venue"))

    async def set_mode(self, mode: VenueMode) -> None:
        await self._request("PATCH", "venue", {"mode": mode})

    async def send_heartbeat(self, active_playlist_id: str | None) -> HeartbeatReply:
        body = {"online": active_playlist_id is not None, "activePlaylistId": active_playlist_id}
        return HeartbeatReply.model_validate_json(await self._request("POST", "heartbeat", body))

    async def get_queue(self) -> QueueSnapshot:
        return QueueSnapshot.model_validate_json(await self._request("GET", "queue"))

    async def add_item(self, track_id: str, before_item_id: str | None = None) -> None:
        body = {"trackId": track_id, "beforeQueueItemId": before_item_id}
        await self._request("POST", "queue", body, {"Idempotency-Key": str(uuid4())})

    async def start_item(self, item_id: str) -> None:
        await self._request("POST", f"queue/{item_id}/start", {"positionSec": 0})

    async def finish_item(self, item_id: str) -> None:
        await self._request("POST", f"queue/{item_id}/finish")

    async def reject_item(self, item_id: str, reason: str) -> None:
        await self._request("POST", f"queue/{item_id}/reject", {"reason": reason})

    def connect_events(self) -> connect:
        base_url = self._client.base_url
        url = base_url.copy_with(scheme=base_url.scheme.replace("http", "ws"))
        return connect(
            str(url.join("/player/events")), additional_headers=self._headers, proxy=None
        )

    async def _request(
        self, method: str, path: str, body: object = None, headers: dict[str, str] | None = None
    ) -> bytes:
        response = await self._client.request(
            method, f"/player/{path}", json=body, headers=self._headers | (headers or {})
        )
        if response.is_error:
            raise PlayerApiError(response)
        return response.content
