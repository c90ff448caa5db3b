import json
from pathlib import Path

import pytest

from jukepin.geo import Coordinates, calculate_distance_m

# The app's haversine is tested against the same file.
CASES = json.loads((Path(__file__).parents[2] / "test/fixtures/distances.json").read_bytes())


@pytest.mark.parametrize("case", CASES)
def test_calculates_the_haversine_distance(case):
    distance_m = calculate_distance_m(Coordinates(**case["from"]), Coordinates(**case["to"]))

    assert distance_m == pytest.approx(case["distanceM"], abs=0.01)
