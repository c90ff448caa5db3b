import pytest

from tests.support.credits import buy_credits


@pytest.fixture(autouse=True)
def bypass_proxy(monkeypatch):
    """Keep the store libraries' requests on loopback, whatever proxy the environment names."""
    monkeypatch.setenv("no_proxy", "127.0.0.1")


@pytest.fixture
async def buyer(factory):
    """A patron with no credits and no check-in."""
    return await factory.create_patron()


@pytest.fixture
async def paid_player(factory):
    return await factory.create_online_venue(mode="paid")


@pytest.fixture
async def funded_patron(factory, paid_player):
    """A patron with 5 credits who is checked in at the venue of `paid_player`."""
    patron = await factory.create_patron(checked_in_at=paid_player)
    await buy_credits(patron)
    return patron
