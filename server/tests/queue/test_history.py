from tests.support.drivers import read_json


async def test_a_record_has_the_venue_the_track_and_the_reason(player, patron):
    item = read_json(await patron.queue_track(player, "t1"))
    await player.reject_item(item["id"], "explicit lyrics")

    [record] = await patron.list_requests()

    assert record["venueName"] == "Harbour Lounge"
    assert record["track"]["title"] == "Title t1"
    assert record["rejectReason"] == "explicit lyrics"


async def test_pages_run_from_newest_to_oldest(player, patron):
    for track_id in ("t1", "t2", "t3"):
        await player.finish_item(read_json(await patron.queue_track(player, track_id))["id"])

    first_page = await patron.get_json("/me/requests", limit=2)
    last_page = await patron.get_json("/me/requests", limit=2, cursor=first_page["nextCursor"])

    assert [item["trackId"] for item in first_page["items"]] == ["t3", "t2"]
    assert [item["trackId"] for item in last_page["items"]] == ["t1"]
    assert last_page["nextCursor"] is None


async def test_omits_other_patrons_requests(patron, queue_request):
    await queue_request("t1")

    assert await patron.list_requests() == []


async def test_refuses_a_malformed_cursor(patron):
    response = await patron.request("GET", "/me/requests", params={"cursor": "é?"})

    assert response.status_code == 422
