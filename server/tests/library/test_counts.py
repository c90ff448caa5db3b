"""The stored counts follow every kind of write, since nothing recounts them."""

from collections import Counter

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.drivers import build_track, read_json
from tests.support.library import (
    browse_genres,
    delete_tracks,
    put_smart_playlist,
)

track_ids = st.sampled_from(["a", "b", "c", "d"])
genres = st.sampled_from(["Ska", "Dub", "Funk"])
writes = st.one_of(
    st.tuples(st.just("upsert"), st.dictionaries(track_ids, genres, min_size=1)),
    st.tuples(st.just("delete"), st.lists(track_ids)),
    st.tuples(st.just("manual"), st.lists(track_ids)),
    st.tuples(st.just("smart"), st.lists(genres)),
    st.tuples(st.just("replace other playlist"), st.lists(track_ids)),
)


async def apply_write(player, kind, values):
    match kind:
        case "upsert":
            tracks = [build_track(track_id, genre=genre) for track_id, genre in values.items()]
            read_json(await player.upsert_tracks(tracks))
        case "delete":
            read_json(await delete_tracks(player, values))
        case "manual":
            read_json(await player.put_playlist("main", trackIds=values))
        case "smart":
            await put_smart_playlist(player, genres=values)
        case "replace other playlist":
            (await player.request("DELETE", "/player/playlists/other")).raise_for_status()
            read_json(await player.put_playlist("other", trackIds=values))


# One venue serves every example, so an error in a count would carry over to the next.
@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(write_sequence=st.lists(writes, min_size=3, max_size=6))
async def test_the_counts_equal_the_browsed_tracks(player, patron, write_sequence):
    await player.send_heartbeat()
    for kind, values in write_sequence:
        await apply_write(player, kind, values)

    page = await patron.get_json(f"/venues/{player.venue_id}/tracks")
    expected_counts = Counter(track["genre"] for track in page["items"])
    assert dict(await browse_genres(patron, player)) == expected_counts
    assert page["totalCount"] == expected_counts.total()


async def test_reordering_a_playlist_keeps_its_total_count(player, patron):
    await player.put_playlist("main", trackIds=["t3", "t2", "t1"])

    assert (await patron.get_json(f"/venues/{player.venue_id}/tracks"))["totalCount"] == 3


@pytest.fixture
def limit_library_to_five_tracks(monkeypatch):
    monkeypatch.setattr("jukepin.library.tracks.MAX_LIBRARY_TRACK_COUNT", 5)


async def test_a_deletion_makes_room_in_a_full_library(player, limit_library_to_five_tracks):
    await delete_tracks(player, ["t5", "unknown"])

    assert (await player.upsert_tracks([build_track("t6")])).status_code == 200
    assert (await player.upsert_tracks([build_track("t7")])).status_code == 422


async def test_a_full_library_accepts_changed_tags(player, limit_library_to_five_tracks):
    response = await player.upsert_tracks([build_track("t1", title="Retitled")])

    assert read_json(response)["updatedCount"] == 1
