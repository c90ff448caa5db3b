import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from jukepin.checkins.models import CheckIn
from jukepin.checkins.service import end_expired_check_ins
from tests.support.drivers import VENUE_LAT, read_error, read_json

METERS_PER_DEGREE = 111_194.927
FOUR_HOURS_SEC = 4 * 3600


def move_north(distance_m):
    return VENUE_LAT + distance_m / METERS_PER_DEGREE


async def list_end_reasons(resources):
    async with resources.read() as session:
        return list(await session.scalars(select(CheckIn.end_reason).order_by(CheckIn.created_at)))


async def test_accepts_a_position_299_m_away(factory, player):
    patron = await factory.create_patron()

    response = await patron.check_in(player, lat=move_north(299))

    assert (response.status_code, response.json()["venueId"]) == (201, player.venue_id)


async def test_refuses_a_position_beyond_300_m_with_the_distance(factory, player):
    patron = await factory.create_patron()

    response = await patron.check_in(player, lat=move_north(300.5))

    assert read_error(response) == (409, "distance_exceeded")
    assert response.json()["details"] == {"distanceM": 301}


async def test_a_refused_check_in_keeps_the_current_one(factory, player, patron):
    distant_player = await factory.create_online_venue(lat=move_north(800))

    await patron.check_in(distant_player)

    assert (await patron.get_json("/me"))["checkIn"]["venueId"] == player.venue_id


async def test_refuses_an_offline_venue(factory):
    patron = await factory.create_patron()

    response = await patron.check_in(await factory.create_venue())

    assert read_error(response) == (409, "venue_offline")


async def test_refuses_a_venue_whose_heartbeat_timed_out(clock, factory, player):
    patron = await factory.create_patron()
    clock.shift(121)

    assert read_error(await patron.check_in(player)) == (409, "venue_offline")


async def test_refuses_an_unknown_venue(patron):
    body = {"venueId": str(uuid4()), "lat": 0, "lng": 0}

    response = await patron.request("POST", "/checkins", json=body)

    assert read_error(response) == (404, "venue_not_found")


@pytest.mark.parametrize("lat", [90.1, "NaN", None])
async def test_refuses_an_invalid_latitude(player, patron, lat):
    response = await patron.check_in(player, lat=lat)

    assert (response.status_code, response.json()["details"]) == (422, {"field": "lat"})


async def test_a_new_check_in_ends_the_old_one(factory, player, patron):
    other_player = await factory.create_online_venue()

    await patron.check_in(other_player)

    me = await patron.get_json("/me")
    assert me["checkIn"]["venueId"] == other_player.venue_id
    assert me["lastCheckIn"]["venueId"] == player.venue_id
    assert me["lastCheckIn"]["endReason"] == "replaced"


async def test_a_repeat_at_the_same_venue_starts_a_new_check_in(resources, player, patron):
    await patron.check_in(player)

    assert await list_end_reasons(resources) == ["replaced", None]


async def test_concurrent_check_ins_leave_one_open(resources, factory):
    patron = await factory.create_patron()
    players = [await factory.create_online_venue() for _ in range(5)]

    await asyncio.gather(*(patron.check_in(player) for player in players))

    assert await list_end_reasons(resources) == [*["replaced"] * 4, None]


async def test_check_out_ends_the_check_in(patron):
    await patron.check_out()

    me = await patron.get_json("/me")
    assert (me["checkIn"], me["lastCheckIn"]["endReason"]) == (None, "checked_out")


async def test_check_out_without_a_check_in_succeeds(factory):
    patron = await factory.create_patron()

    assert (await patron.check_out()).status_code == 204


async def test_a_check_in_is_current_just_before_four_hours(clock, patron):
    clock.shift(FOUR_HOURS_SEC - 60)

    assert (await patron.get_json("/me"))["checkIn"] is not None


async def test_a_check_in_expires_without_the_job(clock, player, patron):
    clock.shift(FOUR_HOURS_SEC)

    response = await patron.request("GET", f"/venues/{player.venue_id}/live")

    assert read_error(response) == (403, "not_checked_in")


async def test_me_reports_an_expiry_at_its_due_time(clock, factory, player):
    patron = await factory.create_patron()
    check_in = read_json(await patron.check_in(player))
    clock.shift(FOUR_HOURS_SEC + 600)

    last_check_in = (await patron.get_json("/me"))["lastCheckIn"]

    assert last_check_in["endReason"] == "expired"
    assert last_check_in["endedAt"] == check_in["expiresAt"]


async def test_the_job_ends_only_expired_check_ins(clock, resources, factory, patron):
    clock.shift(FOUR_HOURS_SEC)
    await factory.create_patron(checked_in_at=await factory.create_online_venue())

    async with resources.transaction() as session:
        await end_expired_check_ins(session)

    assert await list_end_reasons(resources) == ["expired", None]
