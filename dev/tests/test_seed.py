from datetime import time

import pytest

from dev.backend.seed.venues import DAILY, VENUES
from jukepin.geo import Coordinates, calculate_distance_m


def is_always_open(venue):
    """Adjacent daily slots cover the whole day when each one ends where the next starts."""
    slots = sorted(venue.slots, key=lambda slot: time.fromisoformat(slot.start_time))
    return bool(slots) and all(
        slot.weekdays == DAILY and slot.end_time == following.start_time
        for slot, following in zip(slots, slots[1:] + slots[:1], strict=True)
    )


@pytest.mark.parametrize("center", [(51.451, -2.595), (69.65, 18.96), (-16.8, 179.9999)])
def test_a_free_and_a_paid_venue_are_always_open_within_check_in_range(center):
    modes = [
        venue.mode
        for venue in VENUES
        if is_always_open(venue)
        and calculate_distance_m(
            Coordinates(*center), Coordinates(*venue.calculate_position(*center))
        )
        < 300
    ]

    assert modes == ["free", "paid"]


def test_every_playlist_has_at_least_20_tracks():
    configs = [venue.build_player_config("UTC") for venue in VENUES]

    short_playlist_ids = {
        playlist.id
        for config in configs
        for playlist in config.playlists
        if len(config.list_playlist_tracks(playlist.id)) < 20
    }

    assert short_playlist_ids == set()
