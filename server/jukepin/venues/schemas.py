from typing import Annotated, Literal

from babel.numbers import is_currency
from pydantic import AfterValidator, StringConstraints

from jukepin.events import VenueEvent
from jukepin.geo import Latitude, Longitude
from jukepin.schemas import ApiModel
from jukepin.venues.models import VenueMode


def validate_currency(code: str) -> str:
    if not is_currency(code):
        raise ValueError("must be an ISO 4217 code, such as GBP")
    return code


Label = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
CurrencyCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True), AfterValidator(validate_currency)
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
