from datetime import UTC, datetime, timedelta

from dev.player.api import NowPlaying, PendingItem, QueueSnapshot, Track
from dev.player.config import LibraryTrack

SERVER_TIME = datetime(2027, 1, 8, 22, tzinfo=UTC)


def build_library_track(track_id, artist="Nina Okoye", genre="Soul"):
    return LibraryTrack(id=track_id, title=track_id, artist=artist, genre=genre, duration_sec=200)


def build_track(track_id, artist="Nina Okoye", duration_sec=200):
    return Track(id=track_id, title=track_id, artist=artist, duration_sec=duration_sec)


def build_item(item_id, source="patron"):
    return PendingItem(id=item_id, track=build_track(item_id), source=source)


def build_now_playing(item_id, elapsed_sec=0, duration_sec=200):
    return NowPlaying(
        queue_item_id=item_id,
        track=build_track(item_id, duration_sec=duration_sec),
        started_at=SERVER_TIME - timedelta(seconds=elapsed_sec),
    )


def build_snapshot(now_playing=None, queue=()):
    return QueueSnapshot(
        version=1,
        server_time=SERVER_TIME,
        online=True,
        mode="free",
        now_playing=now_playing,
        queue=list(queue),
    )
