from typing import Annotated, Literal

from pydantic import StringConstraints

from jukepin.events import VenueEvent
from jukepin.geo import Latitude, Longitude
from jukepin.schemas import ApiModel
from jukepin.venues.models import VenueMode

Label = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
CurrencyCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{3}$")
]


class VenueProfile(ApiModel):
    """The fields that the operator sets."""

    name: Label
    address_line: Label
    lat: Latitude
    lng: Longitude
    mode: VenueMode
    currency: CurrencyCode


class ModeChangedEvent(VenueEvent):
    type: Literal["modeChanged"] = "modeChanged"
    mode: VenueMode


class VenueOnlineEvent(VenueEvent):
    type: Literal["venueOnline"] = "venueOnline"
    online: bool
