"""One venue's desktop player."""

import asyncio
import json
import logging
from contextlib import suppress
from time import monotonic

import httpx
from websockets.exceptions import WebSocketException

from dev.player import playback
from dev.player.api import PlayerApi, PlayerApiError, QueueSnapshot
from dev.player.config import PlayerConfig
from dev.player.library_sync import ArtworkUploader, sync_library

RETRY_DELAY_SEC = 2

logger = logging.getLogger(__name__)


class PlayerSimulator:
    def __init__(self, api: PlayerApi, config: PlayerConfig, uploader: ArtworkUploader) -> None:
        self.api = api
        self.config = config
        self.is_connected = True
        """False simulates a lost network connection: no heartbeats and no playback calls."""
        self.lock = asyncio.Lock()
        """Held by each step and each command, so that neither acts on an outdated snapshot."""
        self._uploader = uploader
        self._wake_event = asyncio.Event()
        self._is_synced = False
        self._needs_recovery = True
        self._scheduled_playlist_id: str | None = None
        self._active_playlist_id: str | None = None
        self._heartbeat_deadline = 0.0
        self._version = 0

    async def run(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self._run_steps())
            tasks.create_task(self._watch_events())

    async def step(self) -> float:
        """Send whatever is due, and return the delay in seconds until the next step."""
        if not self.is_connected:
            return playback.HEARTBEAT_INTERVAL_SEC
        if not self._is_synced:
            await sync_library(self.api, self.config, self._uploader)
            self._is_synced = True
        if self._needs_recovery:
            await self._recover()
        if monotonic() >= self._heartbeat_deadline:
            await self._send_heartbeat()
        if self._active_playlist_id is None:
            return self._heartbeat_deadline - monotonic()

        snapshot = await self.api.get_queue()
        while snapshot.online and await self._update_queue(snapshot, self._active_playlist_id):
            snapshot = await self.api.get_queue()
        self._version = snapshot.version
        track_delay_sec = playback.calculate_remaining_sec(snapshot) or RETRY_DELAY_SEC
        return min(track_delay_sec, self._heartbeat_deadline - monotonic())

    def set_connected(self, is_connected: bool) -> None:
        self.is_connected = is_connected
        self._needs_recovery = True

    def switch_playlist(self, playlist_id: str | None) -> None:
        """Override the schedule until its next change. None takes the venue offline."""
        self._active_playlist_id = playlist_id
        self._heartbeat_deadline = 0

    def follow_schedule(self) -> None:
        self.switch_playlist(self._scheduled_playlist_id)

    def wake(self) -> None:
        self._wake_event.set()

    async def _recover(self) -> None:
        # The schedule is read first because a heartbeat with `online: false` ends every check-in.
        venue = await self.api.get_venue()
        self._apply_schedule(venue.scheduled_playlist_id)
        self._heartbeat_deadline = 0
        self._needs_recovery = False

    async def _send_heartbeat(self) -> None:
        sent_playlist_id = self._active_playlist_id
        reply = await self.api.send_heartbeat(sent_playlist_id)
        self._apply_schedule(reply.scheduled_playlist_id)
        if self._active_playlist_id != sent_playlist_id:
            reply = await self.api.send_heartbeat(self._active_playlist_id)
        self._heartbeat_deadline = monotonic() + playback.calculate_heartbeat_delay_sec(reply)

    def _apply_schedule(self, playlist_id: str | None) -> None:
        if playlist_id != self._scheduled_playlist_id:
            self._scheduled_playlist_id = self._active_playlist_id = playlist_id

    async def _update_queue(self, snapshot: QueueSnapshot, playlist_id: str) -> bool:
        """Make at most one change to the queue, and return whether one was made."""
        playlist = self.config.list_playlist_tracks(playlist_id)
        has_track_ended = playback.calculate_remaining_sec(snapshot) == 0
        interleave_item_id = playback.find_interleave_item_id(snapshot.queue)

        if obsolete_item_id := playback.find_obsolete_item_id(snapshot.queue, playlist):
            await self.api.reject_item(obsolete_item_id, "playlist changed")
        elif has_track_ended and snapshot.now_playing:
            await self.api.finish_item(snapshot.now_playing.queue_item_id)
        elif has_track_ended and snapshot.queue:
            await self.api.start_item(snapshot.queue[0].id)
        elif playlist and (interleave_item_id or playback.needs_venue_item(snapshot.queue)):
            track = playback.choose_track(snapshot, playlist)
            await self.api.add_item(track.id, interleave_item_id)
        else:
            return False
        return True

    async def _run_steps(self) -> None:
        last_error = ""
        while True:
            self._wake_event.clear()
            try:
                async with self.lock:
                    delay_sec = await self.step()
                last_error = ""
            except (httpx.TransportError, PlayerApiError) as error:
                if repr(error) != last_error:
                    logger.warning("%s: %r; retrying", self.config.slug, error)
                last_error = repr(error)
                self._needs_recovery = True
                delay_sec = RETRY_DELAY_SEC
            with suppress(TimeoutError):
                await asyncio.wait_for(self._wake_event.wait(), delay_sec)

    async def _watch_events(self) -> None:
        """Wake the step loop when an event or a ping carries a version that it has not read."""
        while True:
            # The step loop reports an unreachable API, and its timers cover missed events.
            with suppress(OSError, WebSocketException):
                async with self.api.connect_events() as socket:
                    async for message in socket:
                        if json.loads(message)["version"] > self._version:
                            self.wake()
            await asyncio.sleep(RETRY_DELAY_SEC)
