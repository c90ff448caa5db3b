from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from fastapi import Header
from pydantic import Field

from jukepin.events import VenueEvent
from jukepin.library.schemas import Track
from jukepin.queue.models import QueueItemSource, QueueItemStatus
from jukepin.schemas import ApiModel, ExternalId, Page

IdempotencyKey = Annotated[ExternalId, Header(alias="Idempotency-Key")]


class RequestCreate(ApiModel):
    venue_id: UUID
    track_id: ExternalId
    expected_credits: int = Field(ge=0, le=1, description="The cost that the patron was shown")


class QueueItem(ApiModel):
    id: UUID
    venue_id: UUID
    track_id: str
    track: Track
    source: QueueItemSource
    patron_id: UUID | None = Field(description="Null unless the caller is that patron")
    requested_at: datetime
    status: QueueItemStatus
    reject_reason: str | None
    credits_spent: int
    refunded: bool


class RequestRecord(QueueItem):
    venue_name: str


class RequestPage(Page[RequestRecord]):
    pass


class UpNextItem(ApiModel):
    id: UUID
    track: Track
    source: QueueItemSource


class NowPlaying(ApiModel):
    queue_item_id: UUID
    track: Track
    started_at: datetime


class AddedItem(ApiModel):
    item: UpNextItem
    before_queue_item_id: UUID | None


class QueueEvent(VenueEvent):
    type: Literal["queue"] = "queue"
    added_items: list[AddedItem] = Field(default_factory=list)
    removed_item_ids: list[UUID] = Field(default_factory=list)


class NowPlayingEvent(VenueEvent):
    type: Literal["nowPlaying"] = "nowPlaying"
    now_playing: NowPlaying | None


class RequestUpdatedEvent(ApiModel):
    type: Literal["requestUpdated"] = "requestUpdated"
    item: QueueItem
