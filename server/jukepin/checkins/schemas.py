from datetime import datetime
from uuid import UUID

from jukepin.checkins.models import EndReason
from jukepin.geo import Latitude, Longitude
from jukepin.schemas import ApiModel


class CheckInCreate(ApiModel):
    venue_id: UUID
    lat: Latitude
    lng: Longitude


class CheckIn(ApiModel):
    id: UUID
    patron_id: UUID
    venue_id: UUID
    venue_name: str
    created_at: datetime
    expires_at: datetime
    ended_at: datetime | None


class LastCheckIn(ApiModel):
    venue_id: UUID
    venue_name: str
    ended_at: datetime
    end_reason: EndReason


class CheckInState(ApiModel):
    check_in: CheckIn | None = None
    last_check_in: LastCheckIn | None = None
