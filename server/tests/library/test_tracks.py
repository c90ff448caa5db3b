import json

import pytest

from tests.support.credits import buy_credits, get_balance
from tests.support.drivers import build_track, read_error, read_json
from tests.support.library import (
    browse_track_ids,
    delete_tracks,
    list_all_items,
    list_library,
)

COVER_URL = "https://covers.example/a.jpg"


@pytest.fixture
async def empty_player(factory):
    return await factory.create_venue()


async def test_stores_a_track_that_has_only_an_id_and_a_title(empty_player):
    await empty_player.upsert_tracks([{"id": "t1", "title": "Saltwater"}])

    assert (await list_library(empty_player))["t1"] == {
        "id": "t1",
        "venueId": empty_player.venue_id,
        "title": "Saltwater",
        "artist": "",
        "genre": "",
        "durationSec": 0,
        "artworkUrl": None,
        "thumbnailUrl": None,
        "dominantColor": None,
    }


async def test_counts_created_updated_and_unchanged_tracks(player):
    batch = [build_track("t1"), build_track("t2"), build_track("t3", title="B"), build_track("t9")]

    result = read_json(await player.upsert_tracks(batch))

    assert result == {"createdCount": 1, "updatedCount": 1, "unchangedCount": 2}


async def test_the_last_of_two_tracks_with_one_id_counts(empty_player):
    await empty_player.upsert_tracks([build_track("t1", title="A"), build_track("t1", title="B")])

    assert (await list_library(empty_player))["t1"]["title"] == "B"


async def test_stores_a_track_whose_json_holds_nan_and_half_a_surrogate_pair(empty_player):
    track = build_track("t1", title="Neon Rain \ud83c", durationSec=float("nan"))

    await empty_player.request(
        "POST",
        "/player/tracks/upsert",
        {"Content-Type": "application/json"},
        content=json.dumps({"tracks": [track]}),
    )

    stored_track = (await list_library(empty_player))["t1"]
    assert (stored_track["title"], stored_track["durationSec"]) == ("Neon Rain", 0)


@pytest.mark.parametrize("track_id", ["C:\\Music\\50% ü/?.mp3", " ", "'\";--", "é" * 127])
async def test_keeps_a_track_id_as_it_is(empty_player, track_id):
    await empty_player.upsert_tracks([build_track(track_id)])

    assert list(await list_library(empty_player)) == [track_id]


@pytest.mark.parametrize(
    ("track", "expected_field"),
    [
        ({"title": "Saltwater"}, "tracks[1].id"),
        ({"id": "", "title": "Saltwater"}, "tracks[1].id"),
        ({"id": "a\x00", "title": "Saltwater"}, "tracks[1].id"),
        ({"id": "é" * 128, "title": "Saltwater"}, "tracks[1].id"),
        ({"id": "t2"}, "tracks[1].title"),
        ({"id": "t2", "title": None}, "tracks[1].title"),
        ({"id": "t2", "title": " \x00"}, "tracks[1].title"),
        ("t2", "tracks[1]"),
    ],
)
async def test_a_refused_batch_names_the_index_and_the_field(empty_player, track, expected_field):
    response = await empty_player.upsert_tracks([build_track("t1"), track])

    assert read_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"{expected_field}: ")


async def test_a_refused_batch_changes_nothing(empty_player):
    await empty_player.upsert_tracks([build_track("t1"), {"id": "t2"}])

    assert await list_library(empty_player) == {}


async def test_accepts_a_batch_of_5000_tracks(empty_player):
    response = await empty_player.upsert_tracks([build_track(str(n)) for n in range(5000)])

    assert read_json(response)["createdCount"] == 5000


async def test_refuses_a_batch_of_5001_tracks(empty_player):
    response = await empty_player.upsert_tracks([build_track(str(n)) for n in range(5001)])

    assert read_error(response) == (422, "invalid_request")
    assert "at most 5000 items" in response.json()["message"]


async def test_refuses_a_whole_batch_that_exceeds_the_library_limit(player, monkeypatch):
    monkeypatch.setattr("jukepin.library.tracks.MAX_LIBRARY_TRACK_COUNT", 6)

    response = await player.upsert_tracks([build_track("t6"), build_track("t7")])

    assert read_error(response) == (422, "library_limit_exceeded")
    assert list(await list_library(player)) == ["t1", "t2", "t3", "t4", "t5"]


async def test_an_omitted_artwork_url_keeps_the_stored_one(player):
    await player.upsert_tracks([build_track("t1", artworkUrl=COVER_URL)])

    await player.upsert_tracks([build_track("t1", title="Retitled")])

    assert (await list_library(player))["t1"]["artworkUrl"] == COVER_URL


async def test_a_null_artwork_url_removes_the_stored_one(player):
    await player.upsert_tracks([build_track("t1", artworkUrl=COVER_URL)])

    await player.upsert_tracks([build_track("t1", artworkUrl=None)])

    assert (await list_library(player))["t1"]["artworkUrl"] is None


async def test_external_artwork_is_its_own_thumbnail(player):
    await player.upsert_tracks([build_track("t1", artworkUrl=COVER_URL)])

    assert (await list_library(player))["t1"]["thumbnailUrl"] == COVER_URL


async def test_lists_every_track_once_across_pages(player):
    tracks = await list_all_items(player, "/player/tracks", limit=2)

    assert [track["id"] for track in tracks] == ["t1", "t2", "t3", "t4", "t5"]


async def test_an_upsert_leaves_the_same_id_at_another_venue_alone(player, empty_player):
    await empty_player.upsert_tracks([build_track("t1", title="Elsewhere")])

    assert (await list_library(player))["t1"]["title"] == "Title t1"


async def test_a_deletion_leaves_the_same_id_at_another_venue_alone(player, empty_player):
    await delete_tracks(empty_player, ["t1"])

    assert "t1" in await list_library(player)


async def test_a_deletion_ignores_unknown_and_repeated_ids(player):
    response = await delete_tracks(player, ["t1", "t1", "t9"])

    assert read_json(response) == {"deletedCount": 1}
    assert list(await list_library(player)) == ["t2", "t3", "t4", "t5"]


async def test_a_deleted_track_leaves_browse(player, patron):
    await delete_tracks(player, ["t2"])

    assert await browse_track_ids(patron, player) == ["t1", "t3"]


async def test_a_deletion_rejects_pending_requests_and_history_keeps_the_title(player, patron):
    await patron.queue_track(player, "t1")

    await delete_tracks(player, ["t1"])

    [request] = await patron.list_requests()
    assert (request["status"], request["rejectReason"]) == ("rejected", "track no longer available")
    assert request["track"]["title"] == "Title t1"


async def test_a_deletion_refunds_only_the_requests_for_that_track(player, patron):
    await player.set_mode("paid")
    await buy_credits(patron)
    for track_id in ["t1", "t2", "t1"]:
        read_json(await patron.queue_track(player, track_id, expected_credits=1))

    await delete_tracks(player, ["t1"])

    assert await get_balance(patron) == 4


async def test_a_deletion_removes_the_venues_own_queue_items(player):
    await player.add_item("t4")
    await player.add_item("t5")

    await delete_tracks(player, ["t4"])

    assert await player.list_queued_track_ids() == ["t5"]


async def test_a_deleted_track_keeps_playing(player, patron):
    item = read_json(await patron.queue_track(player, "t1"))
    await player.start_item(item["id"])

    await delete_tracks(player, ["t1"])

    assert (await patron.get_live(player))["nowPlaying"]["track"]["title"] == "Title t1"
