from typing import Annotated, Self
from uuid import UUID

from pydantic import BeforeValidator, Field, TypeAdapter, model_validator

from jukepin.artwork.urls import clean_artwork_url
from jukepin.library.metadata import (
    UNKNOWN_DURATION_SEC,
    clean_duration,
    clean_multi_value_text,
    clean_text,
)
from jukepin.library.models import PlaylistKind
from jukepin.schemas import ApiModel, ExternalId, Page

MAX_BATCH_TRACK_COUNT = 5_000
MAX_PLAYLIST_TRACK_COUNT = 100_000
MAX_RULE_VALUE_COUNT = 1_000
PLAYLIST_ID_PATTERN = r"^[A-Za-z0-9._~-]{1,255}$"

EXTERNAL_ID_KEY: TypeAdapter[str] = TypeAdapter(ExternalId)


def clean_required_text(value: object) -> str:
    text = clean_text(value)
    if not text:
        raise ValueError("must be text that is not blank")
    return text


RequiredText = Annotated[str, BeforeValidator(clean_required_text)]
MultiValueText = Annotated[
    str, BeforeValidator(clean_multi_value_text, json_schema_input_type=str | list[str] | None)
]
DurationSec = Annotated[int, BeforeValidator(clean_duration, json_schema_input_type=float | None)]
PlaylistTrackIds = Annotated[
    list[ExternalId], Field(max_length=MAX_PLAYLIST_TRACK_COUNT, fail_fast=True)
]
RuleValues = Annotated[list[MultiValueText], Field(max_length=MAX_RULE_VALUE_COUNT)]


class Track(ApiModel):
    id: str
    title: str
    artist: str
    genre: str
    duration_sec: int = Field(description="0 when unknown")
    artwork_url: str | None = Field(description="An https URL, or a path on this API")
    thumbnail_url: str | None
    dominant_color: str | None = Field(description="`#rrggbb`; null unless uploaded")


class VenueTrack(Track):
    """A track in a list. Queue items and events, which belong to one venue, omit `venueId`."""

    venue_id: UUID


class TrackPage(Page[VenueTrack]):
    total_count: int = Field(description="The number of matching tracks over all pages")
    is_total_count_capped: bool = Field(
        description="True when a search has more matches than `totalCount`"
    )


class Genre(ApiModel):
    name: str
    track_count: int


class TrackInput(ApiModel):
    """Malformed tags are repaired; only an invalid `id` or a blank `title` is refused."""

    id: ExternalId
    title: RequiredText
    artist: MultiValueText = ""
    genre: MultiValueText = ""
    duration_sec: DurationSec = UNKNOWN_DURATION_SEC
    artwork_url: Annotated[str | None, BeforeValidator(clean_artwork_url)] = Field(
        default=None, description="Omit it to keep the stored artwork; null removes it"
    )


class TrackUpsertRequest(ApiModel):
    tracks: list[TrackInput] = Field(max_length=MAX_BATCH_TRACK_COUNT, fail_fast=True)


class TrackUpsertResult(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int


class TrackDeleteRequest(ApiModel):
    ids: list[ExternalId] = Field(max_length=MAX_BATCH_TRACK_COUNT, fail_fast=True)


class TrackDeleteResult(ApiModel):
    deleted_count: int


class PlaylistRule(ApiModel):
    artists: RuleValues = Field(default_factory=list)
    genres: RuleValues = Field(default_factory=list)


class PlaylistInput(ApiModel):
    name: RequiredText
    kind: PlaylistKind
    rule: PlaylistRule | None = Field(default=None, description="Read when `kind` is `smart`")
    track_ids: PlaylistTrackIds | None = Field(
        default=None, description="Read when `kind` is `manual`"
    )

    @model_validator(mode="after")
    def keep_field_of_kind(self) -> Self:
        if self.kind is PlaylistKind.SMART:
            self.rule, self.track_ids = self.rule or PlaylistRule(), None
        else:
            self.rule = None
        return self


class Playlist(ApiModel):
    id: str
    venue_id: UUID
    name: str
    kind: PlaylistKind
    rule: PlaylistRule | None
    track_ids: list[str] = Field(description="A smart playlist lists its current tracks by title")


class SavedPlaylist(Playlist):
    unknown_track_ids: list[str]
