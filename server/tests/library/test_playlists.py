import pytest

from tests.support.drivers import build_track, read_error, read_json
from tests.support.library import (
    browse_track_ids,
    build_slot,
    delete_tracks,
    list_all_items,
    put_schedule,
    put_smart_playlist,
)


async def list_playlist_ids(player):
    return [playlist["id"] for playlist in await list_all_items(player, "/player/playlists")]


async def test_a_manual_playlist_keeps_its_order_and_reports_unknown_ids(player):
    response = await player.put_playlist("late", name="Late", trackIds=["t3", "t9", "t1", "t3"])

    assert read_json(response) == {
        "id": "late",
        "venueId": player.venue_id,
        "name": "Late",
        "kind": "manual",
        "rule": None,
        "trackIds": ["t3", "t1"],
        "unknownTrackIds": ["t9"],
    }


async def test_saving_a_manual_playlist_replaces_its_tracks(player):
    response = await player.put_playlist("main", trackIds=["t4", "t2", "t1"])

    assert read_json(response)["trackIds"] == ["t4", "t2", "t1"]


async def test_a_manual_playlist_spans_several_chunks(player):
    track_ids = [f"n{number}" for number in range(600)]
    await player.upsert_tracks([build_track(track_id) for track_id in track_ids])
    await player.put_playlist("main", trackIds=track_ids)

    response = await player.put_playlist("main", trackIds=track_ids[:299:-1])

    assert read_json(response)["trackIds"] == track_ids[:299:-1]


async def test_a_track_of_another_venue_is_unknown(factory, player):
    other_player = await factory.create_venue()

    response = await other_player.put_playlist("main", trackIds=["t1"])

    assert read_json(response)["unknownTrackIds"] == ["t1"]


async def test_a_retagged_track_stays_in_a_manual_playlist(player, patron):
    await player.upsert_tracks([build_track("t1", title="Zither", genre="Folk")])

    assert await browse_track_ids(patron, player, q="zither", genre="folk") == ["t1"]


async def test_refuses_a_manual_playlist_of_100001_ids(player):
    response = await player.put_playlist("main", trackIds=["t1"] * 100_001)

    assert read_error(response) == (422, "invalid_request")
    assert response.json()["details"] == {"field": "trackIds"}


@pytest.mark.parametrize("playlist_id", ["a%20b", "caf%C3%A9", "a%00", "a%0A", "a" * 256])
async def test_refuses_a_playlist_id_that_is_not_url_safe(player, playlist_id):
    assert read_error(await player.put_playlist(playlist_id)) == (422, "invalid_request")


async def test_refuses_a_playlist_past_the_limit(player, monkeypatch):
    monkeypatch.setattr("jukepin.library.playlists.MAX_PLAYLIST_COUNT", 1)

    assert read_error(await player.put_playlist("late")) == (422, "library_limit_exceeded")


@pytest.mark.parametrize(
    ("field", "tags", "rule", "expected_tags"),
    [
        ("artist", ["AM/PM", "PM"], {"artists": ["PM"]}, ["PM"]),
        ("artist", ["Mara feat. Otto Venn"], {"artists": ["Otto Venn"]}, ["Mara feat. Otto Venn"]),
        ("artist", ["Mara feat. Otto Venn"], {"artists": ["Otto"]}, []),
        ("artist", ["Mara feat. Otto"], {"artists": ["Mara feat. Otto"]}, ["Mara feat. Otto"]),
        ("artist", ["Søstrene Løkke"], {"artists": [" SOSTRENE LOKKE\x00"]}, ["Søstrene Løkke"]),
        ("artist", ["!!!", "???"], {"artists": ["!!!"]}, ["!!!"]),
        ("artist", ["Polka"], {"genres": ["Polka"]}, []),
        ("genre", ["Funk; Ska", "Skate Punk"], {"genres": ["ska"]}, ["Funk; Ska"]),
        ("genre", ["Funk; Ska"], {"genres": ["funk", "ska"]}, ["Funk; Ska"]),
        ("genre", ["Hip-Hop", "hip hop"], {"genres": ["HipHop"]}, ["Hip-Hop", "hip hop"]),
        ("genre", ["Drum & Bass"], {"genres": ["Bass"]}, []),
        ("genre", [" "], {"genres": [""], "artists": [" "]}, []),
        ("genre", ["Funk"], {}, []),
    ],
)
async def test_a_rule_matches_whole_names_and_components(player, field, tags, rule, expected_tags):
    await player.upsert_tracks([build_track(tag, **{field: tag}) for tag in tags])

    playlist = await put_smart_playlist(player, **rule)

    assert sorted(playlist["trackIds"]) == expected_tags


async def test_a_rule_matches_by_artist_or_by_genre(player):
    await player.upsert_tracks([build_track("a", artist="Otto"), build_track("b", genre="Ska")])

    playlist = await put_smart_playlist(player, artists=["Otto"], genres=["Ska"])

    assert playlist["trackIds"] == ["a", "b"]


async def test_a_smart_playlist_gains_a_new_track(player, patron):
    await put_smart_playlist(player, genres=["Ska"])

    await player.upsert_tracks([build_track("t6", genre="Ska"), build_track("t7")])

    assert await browse_track_ids(patron, player) == ["t6"]


async def test_a_smart_playlist_follows_retagged_tracks(player, patron):
    await player.upsert_tracks([build_track("t1", genre="Ska")])
    await put_smart_playlist(player, genres=["Ska"])

    await player.upsert_tracks([build_track("t1", genre="Dub"), build_track("t2", genre="Ska")])

    assert await browse_track_ids(patron, player) == ["t2"]


async def test_a_smart_playlist_follows_its_rule(player, patron):
    await player.upsert_tracks([build_track("t1", genre="Ska")])
    await put_smart_playlist(player, genres=["Soul"])

    await put_smart_playlist(player, genres=["Ska"])

    assert await browse_track_ids(patron, player) == ["t1"]


async def test_a_smart_playlist_ignores_the_tracks_of_another_venue(factory, player):
    await put_smart_playlist(player, genres=["Ska"])
    other_player = await factory.create_venue()

    await other_player.upsert_tracks([build_track("t6", genre="Ska")])

    assert (await put_smart_playlist(player, genres=["Ska"]))["trackIds"] == []


async def test_a_smart_playlist_that_becomes_manual_stops_following_its_rule(player, patron):
    await put_smart_playlist(player, genres=["Soul"])
    await player.put_playlist("main", trackIds=["t4"], rule={"genres": ["Soul"]})

    await player.upsert_tracks([build_track("t6")])

    assert await browse_track_ids(patron, player) == ["t4"]


async def test_lists_playlists_with_their_current_tracks(player):
    await put_smart_playlist(player, "soul", genres=["Soul"])
    await delete_tracks(player, ["t2"])

    playlists = await list_all_items(player, "/player/playlists", limit=1)

    assert [(playlist["rule"], playlist["trackIds"]) for playlist in playlists] == [
        (None, ["t1", "t3"]),
        ({"artists": [], "genres": ["Soul"]}, ["t1", "t3", "t4", "t5"]),
    ]


async def test_a_page_of_playlists_ends_once_it_holds_enough_track_ids(player, monkeypatch):
    monkeypatch.setattr("jukepin.library.playlists.MAX_PLAYLIST_TRACK_COUNT", 3)
    await player.put_playlist("next")

    page = await player.get_json("/player/playlists")

    assert [playlist["id"] for playlist in page["items"]] == ["main"]
    assert await list_playlist_ids(player) == ["main", "next"]


async def test_deleting_a_playlist_is_safe_to_repeat(player):
    await player.put_playlist("late", trackIds=["t1"])

    responses = [await player.request("DELETE", "/player/playlists/late") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await list_playlist_ids(player) == ["main"]


async def test_refuses_to_delete_the_active_playlist(player, patron):
    response = await player.request("DELETE", "/player/playlists/main")

    assert read_error(response) == (409, "playlist_in_use")
    assert await browse_track_ids(patron, player) == ["t1", "t2", "t3"]


async def test_refuses_to_delete_a_scheduled_playlist(player):
    await player.put_playlist("late")
    await put_schedule(player, [build_slot(5, "22:00", "02:00", "late")])

    response = await player.request("DELETE", "/player/playlists/late")

    assert read_error(response) == (409, "playlist_in_use")
