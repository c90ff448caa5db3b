import pytest

from dev.player.commands import Command, CommandError, run_command, select_simulators
from dev.player.config import PlayerConfig, Playlist, Schedule, SmartRule
from dev.player.library_sync import ArtworkUploader
from dev.player.simulator import PlayerSimulator
from dev.tests.builders import build_item, build_library_track, build_now_playing
from dev.tests.fake_player_api import FakePlayerApi

GENRES = ["soul", "disco"]


def create_simulator(api, slug="harbour-lounge"):
    config = PlayerConfig(
        slug=slug,
        player_key="key",
        tracks=[
            build_library_track(f"{genre}-{index}", genre=genre)
            for genre in GENRES
            for index in range(8)
        ],
        playlists=[
            Playlist(id=genre, name=genre, kind="smart", rule=SmartRule(genres=[genre]))
            for genre in GENRES
        ],
        schedule=Schedule(time_zone="UTC", slots=[]),
    )
    return PlayerSimulator(api, config, ArtworkUploader())


@pytest.fixture
def api():
    return FakePlayerApi()


@pytest.fixture
def simulator(api):
    return create_simulator(api)


async def test_first_heartbeat_during_a_slot_is_online(api, simulator):
    await simulator.step()

    assert api.heartbeats == ["soul"]


async def test_comes_online_when_a_slot_starts(api, simulator):
    api.scheduled_playlist_id = None
    await simulator.step()

    api.scheduled_playlist_id = "soul"
    await simulator.step()

    assert api.heartbeats == [None, None, "soul"]


async def test_goes_offline_when_the_last_slot_ends(api, simulator):
    await simulator.step()

    api.scheduled_playlist_id = None
    await simulator.step()

    assert api.heartbeats == ["soul", "soul", None]


async def test_starts_the_first_request_when_the_track_ends(api, simulator):
    api.now_playing = build_now_playing("ended", elapsed_sec=200)
    api.queue = [build_item("first"), build_item("second")]

    await simulator.step()

    assert api.finished_item_ids == ["ended"]
    assert api.now_playing.queue_item_id == "first"


async def test_resumes_the_playing_track_after_a_restart(api, simulator):
    api.now_playing = build_now_playing("playing", elapsed_sec=50)

    await simulator.step()

    assert api.now_playing == build_now_playing("playing", elapsed_sec=50)


async def test_keeps_four_venue_tracks_pending(api, simulator):
    await simulator.step()

    assert [item.source for item in api.queue] == ["venue"] * 4


async def test_interleaves_a_venue_track_after_three_requests(api, simulator):
    api.now_playing = build_now_playing("playing")
    api.queue = [build_item(item_id) for item_id in "abcd"]

    await simulator.step()

    sources = [item.source for item in api.queue[:5]]
    assert sources == ["patron", "patron", "patron", "venue", "patron"]


async def test_playlist_switch_replaces_venue_tracks_and_keeps_requests(api, simulator):
    await simulator.step()
    api.queue.insert(0, build_item("request"))

    await run_command(simulator, Command(action="playlist", playlist_id="disco"))

    assert [item.id.split("-")[0] for item in api.queue] == ["request", *["disco"] * 4]


async def test_schedule_change_ends_a_playlist_override(api, simulator):
    await simulator.step()
    await run_command(simulator, Command(action="close"))

    api.scheduled_playlist_id = "disco"
    await simulator.step()

    assert api.heartbeats == ["soul", None, None, "disco"]


async def test_sends_no_heartbeat_while_stopped(api, simulator):
    await run_command(simulator, Command(action="stop-heartbeats"))

    await simulator.step()

    assert api.heartbeats == []


async def test_reads_the_schedule_before_its_first_heartbeat_after_a_gap(api, simulator):
    api.scheduled_playlist_id = None
    await simulator.step()
    await run_command(simulator, Command(action="stop-heartbeats"))

    api.scheduled_playlist_id = "disco"
    await run_command(simulator, Command(action="resume-heartbeats"))

    assert api.heartbeats == [None, "disco"]


async def test_unknown_playlist_lists_the_known_ones(simulator):
    with pytest.raises(CommandError, match="playlist 'jazz' must be one of: soul, disco"):
        await run_command(simulator, Command(action="playlist", playlist_id="jazz"))


def test_selects_a_venue_by_part_of_its_name(api):
    simulators = [create_simulator(api, "harbour-lounge"), create_simulator(api, "copper-fox")]

    assert select_simulators(simulators, "Copper Fox") == [simulators[1]]


def test_ambiguous_venue_lists_the_matches(api):
    simulators = [create_simulator(api, "cafe-brond"), create_simulator(api, "cafe-electrique")]

    with pytest.raises(CommandError, match="exactly one of: cafe-brond, cafe-electrique"):
        select_simulators(simulators, "cafe")
