"""Every test runs against a migrated PostgreSQL database and real Redis, with real commits."""

import secrets
from datetime import UTC, datetime

import httpx
import hypothesis
import pytest
import time_machine
from sqlalchemy import delete

import jukepin.models  # noqa: F401
from jukepin.app import create_app
from jukepin.database import Base
from jukepin.resources import Services
from jukepin.settings import Settings
from tests.support.addresses import REDIS_URL
from tests.support.credits import FAKE_PROVIDER, FakeReceiptVerifier
from tests.support.databases import create_temporary_database
from tests.support.drivers import Factory
from tests.support.server import serve_app

REFERENCE_TABLES = {"credit_packs", "places"}

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(database_url):
    """Override this fixture, or `services`, in a test module to change the app under test."""
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        redis_key_prefix=f"jukepin-test-{secrets.token_hex(6)}:",
        # A busy test machine must not look like a Redis outage.
        redis_timeout_sec=10,
        session_secret=secrets.token_urlsafe(32),
    )


@pytest.fixture
def services():
    return Services(receipt_verifiers={FAKE_PROVIDER: FakeReceiptVerifier()})


@pytest.fixture
async def app(settings, services):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app
        await delete_test_data(app.state.resources)


async def delete_test_data(resources):
    async with resources.transaction() as session:
        for table in reversed(Base.metadata.sorted_tables):
            if table.name not in REFERENCE_TABLES:
                await session.execute(delete(table))
    async for key in resources.redis.scan_iter(f"{resources.settings.redis_key_prefix}*"):
        await resources.redis.delete(key)


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
async def client(app):
    """An HTTP client with no credentials."""
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://test"
    ) as client:
        yield client


@pytest.fixture
async def socket_url(app):
    """The `ws://` address of the app on a real loopback port."""
    async with serve_app(app) as address:
        yield f"ws://{address}"


@pytest.fixture
def clock():
    """A running clock that `shift(seconds)` and `move_to(datetime)` move."""
    with time_machine.travel(datetime.now(UTC)) as traveller:
        yield traveller


@pytest.fixture
def factory(client, resources):
    return Factory(client, resources)


@pytest.fixture
async def player(factory):
    """An online, free venue whose active playlist holds tracks t1, t2 and t3 of t1 to t5."""
    return await factory.create_online_venue()


@pytest.fixture
async def patron(factory, player):
    """A patron who is checked in at the venue of `player`."""
    return await factory.create_patron(checked_in_at=player)
