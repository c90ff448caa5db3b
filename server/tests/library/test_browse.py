import pytest

from jukepin.pagination import encode_cursor
from tests.support.drivers import build_track, read_error
from tests.support.library import (
    activate_tagged_tracks,
    activate_tracks,
    browse_genres,
    browse_track_ids,
    delete_tracks,
    put_smart_playlist,
)

TAGGED_TRACKS = [
    build_track("lokke", title="Fjord", artist="Søstrene Løkke"),
    build_track("tab", title="Nobody’s Tab"),
    build_track("night", title="港町の夜風"),
    build_track("tide", title="Paper Moon Tide", artist="The Lanterns"),
    build_track("proof", title="40% Proof"),
    build_track("dance", title="Slow Dance"),
    build_track("acdc", title="One", artist="AC/DC"),
    build_track("rem", title="Two", artist="R.E.M."),
    build_track("pink", title="Six", artist="P!nk"),
    build_track("kesha", title="Ten", artist="Ke$ha"),
]


@pytest.mark.parametrize(
    ("queries", "expected_ids"),
    [
        (["sostrene", "søstrene"], ["lokke"]),
        (["nobody's", "nobody’s", "nobodys"], ["tab"]),
        (["夜風", "夜"], ["night"]),
        (["lanterns  tide ", "TIDE\x00"], ["tide"]),
        (["%"], ["proof"]),
        (["_", "\\", "tidethe", "lanterns dance"], []),
        (["acdc", "ac dc"], ["acdc"]),
        (["rem"], ["rem"]),
        (["pink"], ["pink"]),
        (["kesha"], ["kesha"]),
    ],
)
async def test_searches_titles_and_artists(player, patron, queries, expected_ids):
    await activate_tracks(player, TAGGED_TRACKS)

    for query in queries:
        assert await browse_track_ids(patron, player, q=query) == expected_ids, query


async def test_lists_only_the_active_playlist(player, patron):
    await player.put_playlist("late", trackIds=["t4"])

    assert await browse_track_ids(patron, player) == ["t1", "t2", "t3"]


async def test_a_track_names_its_venue(player, patron):
    page = await patron.get_json(f"/venues/{player.venue_id}/tracks")

    assert page["items"][0]["venueId"] == player.venue_id


async def test_follows_a_switch_of_playlist(player, patron):
    await player.put_playlist("late", trackIds=["t4"])

    await player.send_heartbeat(playlist_id="late")

    assert await browse_track_ids(patron, player) == ["t4"]


async def test_sorts_by_title_ignoring_case_accents_and_punctuation(player, patron):
    await activate_tagged_tracks(player, "title", ["Zebra", "Écho", '"Heroes"', "apple"])

    assert await browse_track_ids(patron, player) == ["apple", "Écho", '"Heroes"', "Zebra"]


@pytest.mark.parametrize("title", ["Intro", "𠮷" * 500, "\u200b", "\u200b \u200b"], ids=len)
async def test_pages_list_tracks_of_one_title_once_each(player, patron, title):
    await activate_tracks(player, [build_track(track_id, title=title) for track_id in "abcde"])

    assert sorted(await browse_track_ids(patron, player, limit=2)) == ["a", "b", "c", "d", "e"]


async def test_total_count_covers_the_matches_of_all_pages(player, patron):
    await activate_tagged_tracks(player, "title", ["Blue 1", "Blue 2", "Blue 3", "Red"])
    path = f"/venues/{player.venue_id}/tracks"

    first_page = await patron.get_json(path, q="blue", limit=2)
    last_page = await patron.get_json(path, q="blue", limit=2, cursor=first_page["nextCursor"])

    assert (first_page["totalCount"], last_page["totalCount"]) == (3, 3)


async def count_tracks(patron, player, **params):
    page = await patron.get_json(f"/venues/{player.venue_id}/tracks", **params)
    return page["totalCount"], page["isTotalCountCapped"]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"q": "title"}, (1000, True)),
        ({"q": "otto"}, (1000, False)),
        ({"genre": "soul"}, (1001, False)),
        ({}, (1001, False)),
    ],
)
async def test_only_a_search_stops_counting_at_1000(player, patron, params, expected):
    tracks = [build_track(str(number), artist="Otto") for number in range(1000)]
    await activate_tracks(player, [*tracks, build_track("last")])

    assert await count_tracks(patron, player, **params) == expected


async def test_a_search_with_a_capped_count_lists_every_match(player, patron, monkeypatch):
    monkeypatch.setattr("jukepin.library.browse.MAX_MATCH_COUNT", 1)
    await activate_tagged_tracks(player, "title", ["Blue 3", "Blue 2", "Blue 1", "Amber"])

    track_ids = await browse_track_ids(patron, player, q="blue", limit=2)

    assert track_ids == ["Blue 1", "Blue 2", "Blue 3"]


async def test_total_count_follows_added_tracks(player, patron):
    await put_smart_playlist(player, genres=["Soul"])

    await player.upsert_tracks([build_track("t6")])

    assert await count_tracks(patron, player) == (6, False)


async def test_total_count_follows_deleted_tracks(player, patron):
    await delete_tracks(player, ["t1"])

    assert await count_tracks(patron, player) == (2, False)


async def test_an_empty_playlist_is_an_empty_page(player, patron):
    await put_smart_playlist(player)

    page = await patron.get_json(f"/venues/{player.venue_id}/tracks")

    assert page == {"items": [], "nextCursor": None, "totalCount": 0, "isTotalCountCapped": False}


async def test_filters_by_a_genre_component(player, patron):
    await activate_tagged_tracks(player, "genre", ["Funk; Soul", "Soulful House"])

    assert await browse_track_ids(patron, player, genre="soul") == ["Funk; Soul"]


async def test_combines_the_query_and_the_genre(player, patron):
    await activate_tracks(
        player,
        [
            build_track("a", title="Blue", genre="Ska"),
            build_track("b", title="Blue", genre="Dub"),
            build_track("c", title="Red", genre="Ska"),
        ],
    )

    assert await browse_track_ids(patron, player, q="blue", genre="Ska") == ["a"]


async def test_spellings_of_a_genre_are_one_entry_under_the_most_frequent(player, patron):
    await activate_tagged_tracks(player, "genre", ["hip hop", "Hip-Hop", "Hip-Hop/Rap", " "])

    assert await browse_genres(patron, player) == [("Hip-Hop", 3), ("Rap", 1)]


async def test_the_count_of_each_genre_equals_its_filter_results(player, patron):
    await activate_tagged_tracks(player, "genre", ["Hip/Hop", "Hip-Hop", "Ska; ska", "Ska, Hop"])

    for name, track_count in await browse_genres(patron, player):
        assert len(await browse_track_ids(patron, player, genre=name)) == track_count, name


async def test_nul_separates_genres(player, patron):
    await activate_tracks(player, [build_track("a", genre="Ska\x00Dub")])

    assert await browse_genres(patron, player) == [("Dub", 1), ("Ska", 1)]


async def test_nul_in_the_genre_filter_is_ignored(player, patron):
    assert await browse_track_ids(patron, player, genre="Soul\x00") == ["t1", "t2", "t3"]


@pytest.mark.parametrize(
    "params",
    [
        {"q": "a" * 101},
        {"limit": 0},
        {"limit": 201},
        {"cursor": "é"},
        {"cursor": encode_cursor(["a\x00", "00000000-0000-0000-0000-000000000000"])},
    ],
)
async def test_refuses_an_invalid_parameter(player, patron, params):
    response = await patron.request("GET", f"/venues/{player.venue_id}/tracks", params=params)

    assert read_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("resource", ["tracks", "genres"])
async def test_needs_a_check_in_at_that_venue(factory, patron, resource):
    other_player = await factory.create_online_venue()

    response = await patron.request("GET", f"/venues/{other_player.venue_id}/{resource}")

    assert read_error(response) == (403, "not_checked_in")
