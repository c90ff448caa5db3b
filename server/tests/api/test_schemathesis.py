"""Generated requests, valid and invalid, never get a 500 or a response outside openapi.json."""

import asyncio
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
EXAMPLE_COUNT = 20


def check_no_internal_error(context, response, case):
    """A 503 is declared, and is the right answer from a store that is not configured."""
    assert response.status_code != 500, response.text


CHECKS = [
    check_no_internal_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.mark.parametrize(
    ("operation", "mode"),
    [
        pytest.param(operation, mode, id=f"{operation.label} {mode.value}")
        for operation in OPERATIONS
        for mode in schemathesis.GenerationMode
        # The health probes take no input that could be invalid.
        if mode.is_positive or not operation.path.startswith("/health")
    ],
)
async def test_responses_conform_to_the_schema(socket_url, player, patron, operation, mode):
    driver = player if operation.path.startswith("/player/") else patron
    # Random ids would stop every request at its first lookup.
    item_id = (await player.add_item("t1")).json()["id"]
    known_ids = {"venue_id": player.venue_id, "item_id": item_id}

    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        suppress_health_check=list(hypothesis.HealthCheck),
        phases=[hypothesis.Phase.generate],
    )
    @hypothesis.given(operation.as_strategy(generation_mode=mode))
    def send_case(case):
        for name in known_ids.keys() & case.path_parameters.keys():
            case.path_parameters[name] = known_ids[name]
        if isinstance(case.body, dict) and "venueId" in case.body:
            case.body["venueId"] = player.venue_id
        case.call_and_validate(
            base_url=socket_url.replace("ws://", "http://"),
            headers=driver.headers,
            checks=CHECKS,
            allow_redirects=False,
        )

    await asyncio.to_thread(send_case)
