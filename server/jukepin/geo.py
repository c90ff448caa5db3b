"""Great-circle geometry."""

from dataclasses import dataclass
from math import asin, cos, pi, radians, sin, sqrt
from typing import Annotated

from pydantic import Field

EARTH_RADIUS_M = 6_371_000

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]


@dataclass(frozen=True)
class Coordinates:
    lat: float
    lng: float


def calculate_distance_m(origin: Coordinates, destination: Coordinates) -> float:
    """Return the haversine distance."""
    haversine = (
        sin(radians(destination.lat - origin.lat) / 2) ** 2
        + cos(radians(origin.lat))
        * cos(radians(destination.lat))
        * sin(radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))


def calculate_unit_vector(point: Coordinates) -> list[float]:
    lat, lng = radians(point.lat), radians(point.lng)
    return [cos(lat) * cos(lng), cos(lat) * sin(lng), sin(lat)]


def calculate_unit_chord(distance_m: float) -> float:
    """Return the distance between the unit vectors of two points that are `distance_m` apart."""
    return 2 * sin(min(distance_m / EARTH_RADIUS_M, pi) / 2)
