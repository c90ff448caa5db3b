"""The tracks and playlists that the seeded venues choose from."""

import tomllib
from pathlib import Path
from random import Random

from dev.player.config import Album, LibraryTrack, Playlist, SmartRule

ALBUMS_FILE = Path(__file__).with_name("albums.toml")


def load_tracks() -> list[LibraryTrack]:
    tracks: list[LibraryTrack] = []
    for entry in tomllib.loads(ALBUMS_FILE.read_text(encoding="utf-8"))["albums"]:
        album = Album(title=entry["title"], artist=entry["artist"]) if "title" in entry else None
        for title in entry["tracks"]:
            tracks.append(
                LibraryTrack(
                    id=f"track-{len(tracks) + 1}",
                    title=title,
                    artist=entry["artist"],
                    genre=entry["genre"],
                    duration_sec=Random(title).randint(145, 265),
                    album=album,
                )
            )
    return tracks


TRACKS = load_tracks()


def format_slug(name: str) -> str:
    return "-".join(word for word in name.lower().split() if word.isalnum())


def create_smart_playlist(name: str, rule: SmartRule) -> Playlist:
    return Playlist(id=format_slug(name), name=name, kind="smart", rule=rule)


def create_genre_playlist(name: str, *genres: str) -> Playlist:
    return create_smart_playlist(name, SmartRule(genres=list(genres)))


def create_manual_playlist(name: str, track_count: int, *genres: str) -> Playlist:
    candidate_ids = [track.id for track in TRACKS if track.genre in genres]
    track_ids = Random(name).sample(candidate_ids, track_count)
    return Playlist(id=format_slug(name), name=name, kind="manual", track_ids=track_ids)


SUNSET_SOUL = create_genre_playlist("Sunset Soul", "Soul", "Funk", "Disco", "Reggae", "Jazz")
LATE_DISCO = create_genre_playlist("Late Disco", "Disco", "Funk", "House", "Pop")
SLOW_MORNINGS = create_genre_playlist("Slow Mornings", "Jazz", "Folk", "Soul", "Trip-Hop")
DEEP_HOUSE = create_genre_playlist("Deep House", "House", "Techno")
INDIE_HOURS = create_genre_playlist("Indie Hours", "Indie", "Rock", "Folk")
BASS_CULTURE = create_genre_playlist("Bass Culture", "Drum & Bass", "Reggae", "Hip-Hop")
CELLAR_JAZZ = create_genre_playlist("Cellar Jazz", "Jazz", "Soul")
TROPICAL_HEAT = create_genre_playlist("Tropical Heat", "Latin", "Afrobeat", "Reggae")
LOCAL_HEROES = create_smart_playlist(
    "Local Heroes",
    SmartRule(artists=["Grey Avon", "Yara Stokes", "Gorge Patrol", "Otto Venn", "The Lanterns"]),
)
FLOOR_FILLERS = create_manual_playlist(
    "Floor Fillers", 120, "Disco", "Funk", "House", "Indie", "Pop", "Latin", "Hip-Hop"
)
STAFF_PICKS = create_manual_playlist(
    "Staff Picks", 90, "Soul", "Indie", "Rock", "Pop", "Afrobeat", "Trip-Hop", "Funk"
)
PUB_CLASSICS = create_manual_playlist("Pub Classics", 60, "Rock", "Indie", "Soul", "Folk")
