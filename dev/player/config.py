"""The players file: what each simulated desktop player holds on its own disk."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, TypeAdapter
from pydantic.alias_generators import to_camel

VenueMode = Literal["free", "paid"]


class CamelModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, frozen=True
    )


class Album(CamelModel):
    title: str
    artist: str


class LibraryTrack(CamelModel):
    id: str
    title: str
    artist: str
    genre: str
    duration_sec: int
    album: Album | None = None
    """Source of the generated artwork. A track with no album has no artwork."""


class SmartRule(CamelModel):
    artists: list[str] = []
    genres: list[str] = []


class Playlist(CamelModel):
    id: str
    name: str
    kind: Literal["manual", "smart"]
    rule: SmartRule | None = None
    track_ids: list[str] = []


class Slot(CamelModel):
    weekday: int
    start_time: str
    end_time: str
    playlist_id: str


class Schedule(CamelModel):
    time_zone: str
    slots: list[Slot]


class PlayerConfig(CamelModel):
    slug: str
    """Identifies the venue in simulator commands."""
    player_key: str
    tracks: list[LibraryTrack]
    playlists: list[Playlist]
    schedule: Schedule

    def list_playlist_tracks(self, playlist_id: str) -> list[LibraryTrack]:
        """Return the tracks that the player picks its own from.

        Rules match whole values here. That is a subset of the server's membership, which also
        splits compound artists and genres.
        """
        playlist = next(playlist for playlist in self.playlists if playlist.id == playlist_id)
        rule = playlist.rule or SmartRule()
        return [
            track
            for track in self.tracks
            if track.id in playlist.track_ids
            or track.artist in rule.artists
            or track.genre in rule.genres
        ]


PLAYERS_FILE_ADAPTER = TypeAdapter(list[PlayerConfig])
