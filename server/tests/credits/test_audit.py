import asyncio
import json

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from jukepin.cli import cli
from jukepin.patrons.models import Patron
from tests.support.credits import buy_credits


@pytest.fixture
def run_audit(settings):
    async def run_audit_command():
        environment = {"DATABASE_URL": settings.database_url, "REDIS_URL": settings.redis_url}
        result = await asyncio.to_thread(
            CliRunner().invoke, cli, ["credits", "audit"], env=environment
        )
        return result.exit_code, json.loads(result.stdout)["mismatches"]

    return run_audit_command


async def overwrite_balances(resources, credit_balance):
    async with resources.transaction() as session:
        await session.execute(update(Patron).values(credit_balance=credit_balance))


async def test_passes_when_every_balance_equals_its_ledger(run_audit, factory, buyer):
    await buy_credits(buyer)
    await factory.create_patron()

    assert await run_audit() == (0, [])


async def test_reports_a_balance_that_differs_from_its_ledger(run_audit, resources, buyer):
    await buy_credits(buyer)
    await overwrite_balances(resources, 4)

    expected_mismatch = {"patronId": str(buyer.patron_id), "creditBalance": 4, "ledgerSum": 5}
    assert await run_audit() == (1, [expected_mismatch])


async def test_reports_a_balance_that_has_no_ledger_entry(run_audit, resources, buyer):
    await overwrite_balances(resources, 3)

    expected_mismatch = {"patronId": str(buyer.patron_id), "creditBalance": 3, "ledgerSum": 0}
    assert await run_audit() == (1, [expected_mismatch])
