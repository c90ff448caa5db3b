from tests.support.drivers import read_error, read_json


async def test_requires_a_check_in(factory, player):
    patron = await factory.create_patron()

    response = await patron.request("GET", f"/venues/{player.venue_id}/live")

    assert read_error(response) == (403, "not_checked_in")


async def test_marks_only_the_callers_requests(factory, player, patron):
    other_patron = await factory.create_patron(checked_in_at=player)
    await other_patron.queue_track(player, "t2")
    own_item = read_json(await patron.queue_track(player, "t1"))

    assert (await patron.get_live(player))["ownRequestIds"] == [own_item["id"]]


async def test_a_playing_request_is_still_an_own_request(player, patron):
    item = read_json(await patron.queue_track(player, "t1"))
    await player.start_item(item["id"])

    assert (await patron.get_live(player))["ownRequestIds"] == [item["id"]]


async def test_holds_no_other_patrons_id(factory, player, patron):
    other_patron = await factory.create_patron(checked_in_at=player)
    await other_patron.queue_track(player, "t1")

    assert str(other_patron.patron_id) not in str(await patron.get_live(player))


async def test_names_the_active_playlist(player, patron):
    snapshot = await patron.get_live(player)

    assert snapshot["activePlaylist"] == {"id": "main", "name": "Sunset Soul", "endsAt": None}


async def test_the_players_snapshot_has_no_own_request_ids(player):
    assert "ownRequestIds" not in await player.get_json("/player/queue")
