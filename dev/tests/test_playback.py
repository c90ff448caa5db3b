from datetime import timedelta

import pytest

from dev.player import playback
from dev.player.api import HeartbeatReply
from dev.tests.builders import SERVER_TIME, build_library_track, build_now_playing, build_snapshot


@pytest.mark.parametrize(("until_change_sec", "expected_sec"), [(600, 30), (12, 12), (-1, 0)])
def test_heartbeat_is_due_no_later_than_the_schedule_change(until_change_sec, expected_sec):
    reply = HeartbeatReply(
        server_time=SERVER_TIME,
        scheduled_playlist_id=None,
        next_change_at=SERVER_TIME + timedelta(seconds=until_change_sec),
    )

    assert playback.calculate_heartbeat_delay_sec(reply) == expected_sec


def test_remaining_time_follows_the_server_clock():
    snapshot = build_snapshot(build_now_playing("a", elapsed_sec=50, duration_sec=200))

    assert playback.calculate_remaining_sec(snapshot) == 150


def test_unknown_duration_counts_as_210_seconds():
    snapshot = build_snapshot(build_now_playing("a", elapsed_sec=10, duration_sec=0))

    assert playback.calculate_remaining_sec(snapshot) == 200


def test_chooses_an_artist_who_is_not_queued():
    playlist = [build_library_track("b"), build_library_track("c", artist="Otis Vale")]

    assert playback.choose_track(build_snapshot(build_now_playing("a")), playlist).id == "c"


def test_repeats_a_track_when_the_playlist_has_no_other():
    playlist = [build_library_track("a")]

    assert playback.choose_track(build_snapshot(build_now_playing("a")), playlist).id == "a"
