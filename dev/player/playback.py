"""Pure decisions about timing and the queue.

Each is computed from a server snapshot, so a restart or a network gap loses no player state.
"""

import random

from dev.player.api import HeartbeatReply, PendingItem, QueueSnapshot
from dev.player.config import LibraryTrack

HEARTBEAT_INTERVAL_SEC = 30
UNKNOWN_DURATION_SEC = 210
MIN_VENUE_ITEM_COUNT = 4
MAX_CONSECUTIVE_REQUESTS = 3


def calculate_heartbeat_delay_sec(reply: HeartbeatReply) -> float:
    """Return the regular interval, or the time to the next schedule change if that is shorter."""
    if reply.next_change_at is None:
        return HEARTBEAT_INTERVAL_SEC
    until_change_sec = (reply.next_change_at - reply.server_time).total_seconds()
    return max(0, min(HEARTBEAT_INTERVAL_SEC, until_change_sec))


def calculate_remaining_sec(snapshot: QueueSnapshot) -> float:
    """Return the time left in the playing track by the server's clock, or 0 if none is playing."""
    if snapshot.now_playing is None:
        return 0
    duration_sec = snapshot.now_playing.track.duration_sec or UNKNOWN_DURATION_SEC
    elapsed_sec = (snapshot.server_time - snapshot.now_playing.started_at).total_seconds()
    return max(0, duration_sec - elapsed_sec)


def find_interleave_item_id(queue: list[PendingItem]) -> str | None:
    """Return the first request that follows MAX_CONSECUTIVE_REQUESTS others with no venue item."""
    run_length = 0
    for item in queue:
        run_length = run_length + 1 if item.source == "patron" else 0
        if run_length > MAX_CONSECUTIVE_REQUESTS:
            return item.id
    return None


def needs_venue_item(queue: list[PendingItem]) -> bool:
    return sum(item.source == "venue" for item in queue) < MIN_VENUE_ITEM_COUNT


def find_obsolete_item_id(queue: list[PendingItem], playlist: list[LibraryTrack]) -> str | None:
    """Return the first venue item whose track is not in `playlist`. Requests always stay."""
    track_ids = {track.id for track in playlist}
    return next(
        (item.id for item in queue if item.source == "venue" and item.track.id not in track_ids),
        None,
    )


def choose_track(snapshot: QueueSnapshot, playlist: list[LibraryTrack]) -> LibraryTrack:
    """Choose at random, avoiding a queued artist, or failing that a queued track."""
    queued = [item.track for item in snapshot.queue]
    if snapshot.now_playing:
        queued.append(snapshot.now_playing.track)
    queued_ids = {track.id for track in queued}
    queued_artists = {track.artist for track in queued}

    unqueued = [track for track in playlist if track.id not in queued_ids]
    by_other_artists = [track for track in unqueued if track.artist not in queued_artists]
    return random.choice(by_other_artists or unqueued or playlist)
