"""These tests stop real processes, so they never touch the PostgreSQL and Redis of other tests."""

from contextlib import suppress
from uuid import uuid4

import httpx
import pytest

from jukepin.credits.ledger import change_balance
from jukepin.credits.models import LedgerCause
from jukepin.patrons.service import lock_patron
from jukepin.resources import Services, open_resources
from jukepin.settings import Settings
from tests.faults.cluster import HOST, open_cluster
from tests.faults.load_balancer import RoundRobinTransport
from tests.faults.workload import CREDITS_PER_PATRON, Workload
from tests.support.drivers import Factory
from tests.support.waiting import wait_until

PATRON_COUNT = 4


@pytest.fixture(scope="package")
async def cluster():
    async with open_cluster(socket_ping_interval_sec="0.5") as cluster:
        yield cluster


@pytest.fixture
async def client(cluster):
    """A client of both API processes. Starts whatever the previous test left stopped."""

    async def is_every_api_ready():
        with suppress(httpx.TransportError):
            # Visits every pooled connection: one from before a PostgreSQL restart fails once.
            request_count = len(cluster.apis) * Settings(**cluster.variables).database_pool_size
            responses = [await client.get("/health/ready") for _ in range(request_count)]
            return all(response.json() == {"redis": True} for response in responses)

    for process in cluster.processes:
        process.start()
    transport = RoundRobinTransport(cluster.api_ports)
    async with httpx.AsyncClient(
        transport=transport, base_url=f"http://{HOST}", timeout=10
    ) as client:
        await wait_until(is_every_api_ready)
        yield client


@pytest.fixture
async def resources(cluster, client):
    async with open_resources(Settings(**cluster.variables), Services()) as resources:
        yield resources


@pytest.fixture
async def workload(cluster, client, resources):
    """A running workload, whose first requests have been acknowledged."""
    factory = Factory(client, resources)
    player = await factory.create_online_venue(mode="paid")
    # With a trailing venue item, every request is an insertion rather than an append.
    venue_item = (await player.add_item("t5")).json()
    patrons = [await factory.create_patron(checked_in_at=player) for _ in range(PATRON_COUNT)]
    for driver in patrons:
        async with resources.transaction() as session:
            patron = await lock_patron(session, driver.patron_id)
            change_balance(session, patron, CREDITS_PER_PATRON, LedgerCause.PURCHASE, uuid4())

    workload = Workload(cluster, resources, player, patrons)
    workload.acknowledged_ids.append(venue_item["id"])
    workload.start_phones()
    workload.start_requests()
    try:
        await workload.wait_for_more_requests()
        yield workload
    finally:
        await workload.close()
