from dev.player.api import HeartbeatReply, PendingItem, VenueState
from dev.tests.builders import SERVER_TIME, build_now_playing, build_snapshot, build_track


class FakePlayerApi:
    """Holds one venue in memory. Its next schedule change is always due, so every step sends a
    heartbeat."""

    def __init__(self):
        self.scheduled_playlist_id = "soul"
        self.now_playing = None
        self.queue = []
        self.heartbeats = []
        self.finished_item_ids = []

    async def list_tracks(self):
        return []

    async def upsert_tracks(self, tracks, artwork_urls):
        pass

    async def put_playlist(self, playlist):
        pass

    async def put_schedule(self, schedule):
        pass

    async def get_venue(self):
        return VenueState(scheduled_playlist_id=self.scheduled_playlist_id)

    async def send_heartbeat(self, active_playlist_id):
        self.heartbeats.append(active_playlist_id)
        return HeartbeatReply(
            server_time=SERVER_TIME,
            scheduled_playlist_id=self.scheduled_playlist_id,
            next_change_at=SERVER_TIME,
        )

    async def get_queue(self):
        return build_snapshot(self.now_playing, self.queue)

    async def add_item(self, track_id, before_item_id=None):
        item_ids = [item.id for item in self.queue]
        index = item_ids.index(before_item_id) if before_item_id else len(item_ids)
        item = PendingItem(id=track_id, track=build_track(track_id), source="venue")
        self.queue.insert(index, item)

    async def start_item(self, item_id):
        self._remove_item(item_id)
        self.now_playing = build_now_playing(item_id)

    async def finish_item(self, item_id):
        self.finished_item_ids.append(item_id)
        self.now_playing = None

    async def reject_item(self, item_id, reason):
        self._remove_item(item_id)

    def _remove_item(self, item_id):
        self.queue = [item for item in self.queue if item.id != item_id]
