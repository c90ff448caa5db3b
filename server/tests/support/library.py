"""Sets up a library through the Player API and reads it through Browse."""

from tests.support.drivers import build_track, read_json


async def put_smart_playlist(player, playlist_id="main", *, artists=(), genres=()):
    rule = {"artists": artists, "genres": genres}
    return read_json(await player.put_playlist(playlist_id, kind="smart", rule=rule))


async def activate_tracks(player, tracks):
    """Make `tracks` the content of the active playlist."""
    read_json(await player.upsert_tracks(tracks))
    read_json(await player.put_playlist("main", trackIds=[track["id"] for track in tracks]))


async def activate_tagged_tracks(player, field, values):
    """Activate one track per value of `field`, with that value as its id."""
    await activate_tracks(player, [build_track(value, **{field: value}) for value in values])


async def delete_tracks(player, track_ids):
    return await player.request("POST", "/player/tracks/delete", json={"ids": track_ids})


async def list_all_items(driver, path, **params):
    page = await driver.get_json(path, **params)
    items = page["items"]
    while page["nextCursor"]:
        page = await driver.get_json(path, **params, cursor=page["nextCursor"])
        items += page["items"]
    return items


async def list_library(player):
    return {track["id"]: track for track in await list_all_items(player, "/player/tracks")}


async def browse_track_ids(patron, player, **params):
    tracks = await list_all_items(patron, f"/venues/{player.venue_id}/tracks", **params)
    return [track["id"] for track in tracks]


async def browse_genres(patron, player):
    genres = (await patron.get_json(f"/venues/{player.venue_id}/genres"))["items"]
    return [(genre["name"], genre["trackCount"]) for genre in genres]


async def get_version(player):
    return (await player.get_json("/player/queue"))["version"]


def build_slot(weekday, start_time, end_time, playlist_id="main"):
    return {
        "weekday": weekday,
        "startTime": start_time,
        "endTime": end_time,
        "playlistId": playlist_id,
    }


async def put_schedule(player, slots, time_zone="Europe/London"):
    body = {"timeZone": time_zone, "slots": slots}
    return await player.request("PUT", "/player/schedule", json=body)
