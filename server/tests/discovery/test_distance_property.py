import random

import pytest
from sqlalchemy import text

from jukepin.discovery.service import list_venues_by_distance
from jukepin.geo import Coordinates, calculate_distance_m
from jukepin.venues.administration import create_venue
from jukepin.venues.schemas import VenueProfile

REGIONS = {
    "antimeridian": ((-1, 1), (179, 181)),
    "north pole": ((89, 90), (-180, 180)),
    "south pole": ((-90, -89), (-180, 180)),
    "high latitude": ((77, 79), (10, 20)),
    "whole globe": ((-90, 90), (-180, 180)),
}


def generate_point(generator, region):
    lat_range, lng_range = REGIONS[region]
    lng = (generator.uniform(*lng_range) + 180) % 360 - 180
    return Coordinates(generator.uniform(*lat_range), lng)


def find_nearest_points(points, origin, radius_m):
    in_range = [point for point in points if calculate_distance_m(origin, point) <= radius_m]
    return sorted(in_range, key=lambda point: calculate_distance_m(origin, point))[:200]


@pytest.mark.parametrize("region", REGIONS)
async def test_results_equal_plain_haversine(resources, region):
    generator = random.Random(region)
    points = [generate_point(generator, region) for _ in range(250)]
    fields = {"name": "Venue", "address_line": "Street", "mode": "free", "currency": "GBP"}

    async with resources.transaction() as session:
        for point in points:
            await create_venue(session, VenueProfile(**fields, lat=point.lat, lng=point.lng))
        # With so few rows the planner would skip the index, which is what is under test.
        await session.execute(text("SET LOCAL enable_seqscan = off"))

        for _ in range(30):
            origin = generate_point(generator, region)
            radius_m = 10 ** generator.uniform(4, 7.5)
            venues = await list_venues_by_distance(session, origin, radius_m, "")

            actual_points = [Coordinates(venue.lat, venue.lng) for venue in venues]
            assert actual_points == find_nearest_points(points, origin, radius_m)
