import asyncio
import json
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from jukepin.cli import cli
from tests.support.drivers import PlayerDriver

CREATE_ARGUMENTS = [
    *("create", "--name", "Café Brønd", "--address", "1 Quay Street"),
    *("--lat", "51.45", "--lng", "-2.59", "--mode", "free", "--currency", "gbp"),
]


@pytest.fixture
def run_cli(app, settings):
    async def run_venues_command(*arguments, database_url=settings.database_url):
        environment = {"DATABASE_URL": database_url, "REDIS_URL": settings.redis_url}
        return await asyncio.to_thread(
            CliRunner().invoke, cli, ["venues", *arguments], env=environment
        )

    return run_venues_command


async def test_create_prints_a_working_player_key(run_cli, client):
    output = json.loads((await run_cli(*CREATE_ARGUMENTS)).stdout)
    player = PlayerDriver(client, output["playerKey"], output["venueId"])

    assert (await player.get_json("/player/venue"))["id"] == output["venueId"]


async def test_list_prints_the_stored_fields(run_cli):
    await run_cli(*CREATE_ARGUMENTS)

    [venue] = json.loads((await run_cli("list")).stdout)

    assert (venue["name"], venue["currency"], venue["online"]) == ("Café Brønd", "GBP", False)


async def test_a_renamed_venue_is_found_by_its_new_name(run_cli, player, patron):
    await run_cli("update", player.venue_id, "--name", "The Copper Fox")

    [venue] = (await patron.get_json("/venues", q="copper"))["items"]

    assert venue["addressLine"] == "14 Quay Street"


async def test_rotate_key_revokes_the_old_key(run_cli, player):
    await run_cli("rotate-key", player.venue_id)

    assert (await player.request("GET", "/player/venue")).status_code == 401


async def test_names_an_invalid_option(run_cli, player):
    result = await run_cli("update", player.venue_id, "--lat", "91")

    assert result.exit_code == 2
    assert result.stderr == "lat: Input should be less than or equal to 90\n"


async def test_refuses_a_misspelled_currency(run_cli, player):
    result = await run_cli("update", player.venue_id, "--currency", "GPB")

    assert result.stderr.endswith("must be an ISO 4217 code, such as GBP\n")


async def test_reports_an_unknown_venue(run_cli):
    assert (await run_cli("rotate-key", str(uuid4()))).stderr == "The venue does not exist\n"


async def test_reports_a_missing_database_in_one_line(run_cli, settings):
    result = await run_cli("list", database_url=f"{settings.database_url}_missing")

    assert result.stderr.startswith("DATABASE_URL: ")
    assert result.stderr.count("\n") == 1
