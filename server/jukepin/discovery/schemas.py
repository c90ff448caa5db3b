from datetime import datetime
from uuid import UUID

from pydantic import Field

from jukepin.schedules.schemas import UpcomingSlot
from jukepin.schemas import ApiModel, ItemList
from jukepin.venues.models import VenueMode


class Venue(ApiModel):
    id: UUID
    name: str
    address_line: str
    lat: float
    lng: float
    mode: VenueMode
    online: bool = Field(description="The player is online and its heartbeat is recent")
    active_playlist_id: str | None
    active_playlist_name: str | None
    last_heartbeat_at: datetime | None
    next_open_at: datetime | None = Field(description="In the past while a slot is running")


class VenueList(ItemList[Venue]):
    pass


class VenueDetail(Venue):
    time_zone: str
    upcoming_slots: list[UpcomingSlot]
