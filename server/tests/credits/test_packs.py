from uuid import uuid4

import pytest

from tests.support.drivers import read_error


async def test_lists_three_packs_in_the_currency_of_the_venue(factory, buyer):
    player = await factory.create_venue(currency="EUR")

    packs = await buyer.get_json("/credit-packs", venueId=player.venue_id)

    assert packs["items"] == [
        {"id": "credits_5", "credits": 5, "priceMinor": 299, "currency": "EUR"},
        {"id": "credits_12", "credits": 12, "priceMinor": 599, "currency": "EUR"},
        {"id": "credits_30", "credits": 30, "priceMinor": 1299, "currency": "EUR"},
    ]


async def test_uses_the_default_currency_without_a_venue(buyer):
    packs = await buyer.get_json("/credit-packs")

    assert packs["items"][0]["currency"] == "USD"


@pytest.mark.parametrize(("currency", "expected_price_minor"), [("JPY", 299), ("KWD", 2990)])
async def test_scales_the_price_to_the_decimals_of_the_currency(
    factory, buyer, currency, expected_price_minor
):
    player = await factory.create_venue(currency=currency)

    packs = await buyer.get_json("/credit-packs", venueId=player.venue_id)

    assert packs["items"][0]["priceMinor"] == expected_price_minor


async def test_refuses_an_unknown_venue(buyer):
    response = await buyer.request("GET", "/credit-packs", params={"venueId": str(uuid4())})

    assert read_error(response) == (404, "venue_not_found")
