from datetime import UTC, datetime

import pytest

from tests.support.drivers import read_error, read_json
from tests.support.library import build_slot, put_schedule

FRIDAY_NIGHT = [build_slot(5, "20:00", "23:00"), build_slot(5, "23:00", "02:00", "late")]


@pytest.fixture
async def player(clock, factory):
    """An online venue on a Friday at 21:00 in London, which is an hour ahead of UTC."""
    clock.move_to(datetime(2027, 7, 2, 20, tzinfo=UTC))
    player = await factory.create_online_venue()
    read_json(await player.put_playlist("late", name="Late Set"))
    return player


async def test_returns_the_saved_schedule_in_order(player):
    await put_schedule(player, FRIDAY_NIGHT[::-1])

    schedule = await player.get_json("/player/schedule")

    assert schedule == {"timeZone": "Europe/London", "slots": FRIDAY_NIGHT}


async def test_a_heartbeat_names_the_scheduled_playlist_and_the_next_change(player):
    await put_schedule(player, FRIDAY_NIGHT)

    reply = read_json(await player.send_heartbeat())

    assert (reply["scheduledPlaylistId"], reply["nextChangeAt"]) == ("main", "2027-07-02T22:00:00Z")


async def test_patrons_see_when_the_playlist_ends_and_the_venue_closes(player, patron):
    await put_schedule(player, FRIDAY_NIGHT)

    live = await patron.get_live(player)

    assert live["activePlaylist"]["endsAt"] == "2027-07-02T22:00:00Z"
    assert live["closesAt"] == "2027-07-03T01:00:00Z"


async def test_a_playlist_that_plays_outside_its_slot_has_no_end(player, patron):
    await put_schedule(player, FRIDAY_NIGHT)

    await player.send_heartbeat(playlist_id="late")

    assert (await patron.get_live(player))["activePlaylist"]["endsAt"] is None


async def test_upcoming_slots_cover_seven_days_from_the_running_slot(player, patron):
    await put_schedule(player, FRIDAY_NIGHT)

    venue = await patron.get_json(f"/venues/{player.venue_id}")

    assert [(slot["startsAt"], slot["playlistName"]) for slot in venue["upcomingSlots"]] == [
        ("2027-07-02T19:00:00Z", "Sunset Soul"),
        ("2027-07-02T22:00:00Z", "Late Set"),
        ("2027-07-09T19:00:00Z", "Sunset Soul"),
    ]


@pytest.mark.parametrize(
    "slots",
    [
        pytest.param([(5, "20:00", "23:00"), (5, "22:59", "23:30")], id="partly"),
        pytest.param([(5, "20:00", "23:00"), (5, "20:00", "23:00")], id="equal"),
        pytest.param([(5, "22:00", "02:00"), (6, "01:00", "03:00")], id="past midnight"),
        pytest.param([(7, "22:00", "02:00"), (1, "01:00", "03:00")], id="Sunday into Monday"),
        pytest.param([(5, "12:00", "12:00"), (6, "11:00", "13:00")], id="24 hours"),
    ],
)
async def test_refuses_overlapping_slots(player, slots):
    response = await put_schedule(player, [build_slot(*slot) for slot in slots])

    assert read_error(response) == (422, "schedule_overlap")
    assert response.json()["message"] == "slots[0]: overlaps slots[1]"


@pytest.mark.parametrize(
    ("slot", "expected_field"),
    [
        (build_slot(0, "20:00", "23:00"), "slots[0].weekday"),
        (build_slot(8, "20:00", "23:00"), "slots[0].weekday"),
        (build_slot(5, "8pm", "23:00"), "slots[0].startTime"),
        (build_slot(5, "20:00", "24:00"), "slots[0].endTime"),
        (build_slot(5, "20:00", "23:00", "unknown"), "slots[0].playlistId"),
        (build_slot(5, "20:00", "23:00", "main\x00"), "slots[0].playlistId"),
    ],
)
async def test_an_invalid_slot_is_named_by_index_and_field(player, slot, expected_field):
    response = await put_schedule(player, [slot])

    assert (response.status_code, response.json()["details"]) == (422, {"field": expected_field})


@pytest.mark.parametrize("time_zone", ["", "London", "Europe", "localtime", "UTC\x00"])
async def test_refuses_an_unknown_time_zone(player, time_zone):
    response = await put_schedule(player, [], time_zone)

    assert (response.status_code, response.json()["details"]) == (422, {"field": "timeZone"})


async def test_a_refused_schedule_keeps_the_stored_one(player):
    await put_schedule(player, FRIDAY_NIGHT)

    await put_schedule(player, [build_slot(1, "20:00", "23:00", "unknown")])

    assert (await player.get_json("/player/schedule"))["slots"] == FRIDAY_NIGHT
