from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from jukepin.credits.schemas import BalanceEvent
from jukepin.queue.schemas import (
    NowPlaying,
    NowPlayingEvent,
    QueueEvent,
    RequestUpdatedEvent,
    UpNextItem,
)
from jukepin.schedules.schemas import ActivePlaylist, PlaylistChangedEvent
from jukepin.schemas import ApiModel
from jukepin.venues.models import VenueMode
from jukepin.venues.schemas import ModeChangedEvent, VenueOnlineEvent


class QueueSnapshot(ApiModel):
    version: int
    server_time: datetime
    online: bool
    mode: VenueMode
    active_playlist: ActivePlaylist | None
    closes_at: datetime | None
    now_playing: NowPlaying | None
    queue: list[UpNextItem]


class LiveSnapshot(QueueSnapshot):
    own_request_ids: list[UUID]


class PingEvent(ApiModel):
    type: Literal["ping"] = "ping"
    version: int
    online: bool
    server_time: datetime


class SocketEvent(
    RootModel[
        Annotated[
            QueueEvent
            | NowPlayingEvent
            | PlaylistChangedEvent
            | ModeChangedEvent
            | VenueOnlineEvent
            | BalanceEvent
            | RequestUpdatedEvent
            | PingEvent,
            Field(discriminator="type"),
        ]
    ]
):
    """A message on `/venues/{id}/events` or `/player/events`."""
