"""Browse and POST /queue agree for any library, rule and order of changes."""

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.drivers import build_track, read_error, read_json
from tests.support.library import browse_track_ids, delete_tracks, list_library, put_smart_playlist

TRACK_IDS = ["a", "b", "c", "d"]

# Each tag with the names that select it. The model is written out, so it shares no server code.
NAMES_BY_ARTIST = {
    "": set(),
    "PM": {"pm"},
    "AM/PM": {"am-pm"},
    "Mara Quill feat. Ötto": {"MARA QUILL", "Otto"},
    "Otto; PM": {"Otto", "pm"},
}
NAMES_BY_GENRE = {
    "": set(),
    "Funk; Soul": {"soul", "Funk"},
    "Soulful House": {"Soulful House"},
    "Hip-Hop\x00Funk": {"hip hop", "Funk"},
}


def draw_names(names_by_tag):
    return st.sets(st.sampled_from(sorted(set().union(*names_by_tag.values()) | {""})), max_size=2)


track_id_sets = st.sets(st.sampled_from(TRACK_IDS))
tag_pairs = st.tuples(st.sampled_from(list(NAMES_BY_ARTIST)), st.sampled_from(list(NAMES_BY_GENRE)))
libraries = st.dictionaries(st.sampled_from(TRACK_IDS), tag_pairs, min_size=2)
rules = st.tuples(draw_names(NAMES_BY_ARTIST), draw_names(NAMES_BY_GENRE))


async def upsert_library(player, library):
    tracks = [
        build_track(track_id, artist=artist, genre=genre)
        for track_id, (artist, genre) in library.items()
    ]
    read_json(await player.upsert_tracks(tracks))


async def list_accepted_track_ids(patron, player):
    accepted_ids = []
    for track_id in TRACK_IDS:
        response = await patron.queue_track(player, track_id)
        if response.is_success:
            accepted_ids.append(track_id)
            read_json(await player.finish_item(response.json()["id"]))
        else:
            assert read_error(response) == (409, "track_unavailable")
    return accepted_ids


# One venue serves every example, so each example also starts from the previous one's state.
@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(library=libraries, rule=rules, later_tracks=libraries, deleted_ids=track_id_sets)
async def test_browse_lists_exactly_the_tracks_that_the_queue_accepts(
    player, patron, library, rule, later_tracks, deleted_ids
):
    artists, genres = rule
    await player.send_heartbeat()
    await delete_tracks(player, sorted((await list_library(player)).keys() - library.keys()))
    await upsert_library(player, library)
    await put_smart_playlist(player, artists=sorted(artists), genres=sorted(genres))
    await delete_tracks(player, sorted(deleted_ids))
    await upsert_library(player, later_tracks)

    kept_tracks = {key: tags for key, tags in library.items() if key not in deleted_ids}
    expected_ids = sorted(
        track_id
        for track_id, (artist, genre) in (kept_tracks | later_tracks).items()
        if NAMES_BY_ARTIST[artist] & artists or NAMES_BY_GENRE[genre] & genres
    )
    assert await browse_track_ids(patron, player) == expected_ids
    assert await list_accepted_track_ids(patron, player) == expected_ids
