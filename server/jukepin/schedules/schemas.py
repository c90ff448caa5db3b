from datetime import datetime
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from jukepin.events import VenueEvent
from jukepin.schemas import ApiModel, ExternalId

MAX_SLOT_COUNT = 336
# `localtime` is the host's own zone, which can differ between API hosts.
TIME_ZONES = available_timezones() - {"localtime"}


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONES:
        raise ValueError("must be an IANA time zone name, such as Europe/Lisbon")
    return name


LocalTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class ScheduleSlot(ApiModel):
    weekday: int = Field(ge=1, le=7, description="The day of `startTime`; Monday is 1")
    start_time: LocalTime
    end_time: LocalTime = Field(description="On the next day when not after `startTime`")
    playlist_id: ExternalId


class Schedule(ApiModel):
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]
    slots: list[ScheduleSlot] = Field(max_length=MAX_SLOT_COUNT)


class UpcomingSlot(ApiModel):
    starts_at: datetime
    ends_at: datetime
    playlist_name: str


class ActivePlaylist(ApiModel):
    id: str
    name: str
    ends_at: datetime | None = Field(description="Null when it plays outside its schedule")


class PlaylistChangedEvent(VenueEvent):
    type: Literal["playlistChanged"] = "playlistChanged"
    active_playlist: ActivePlaylist | None
    closes_at: datetime | None
