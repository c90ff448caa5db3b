"""Creates whichever seed records are missing. The simulator uploads the libraries."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.backend.seed.venues import VENUES, SeedVenue
from dev.backend.stand_ins import DEV_BILLING_PROVIDER, StubReceiptVerifier
from dev.player.config import PLAYERS_FILE_ADAPTER
from dev.settings import DevSettings
from jukepin.auth.credentials import get_or_create_patron, register_credential
from jukepin.auth.errors import EmailTakenError
from jukepin.credits.purchases import redeem_transaction
from jukepin.credits.receipts import ReceiptClaim
from jukepin.resources import Resources, Services, open_resources
from jukepin.settings import Settings
from jukepin.venues.administration import create_venue
from jukepin.venues.models import Venue, VenueMode
from jukepin.venues.player_keys import hash_player_key
from jukepin.venues.schemas import VenueProfile

TEST_EMAIL = "sam@example.com"
TEST_PASSWORD = "jukepin-dev"


async def load_seed(settings: Settings, dev_settings: DevSettings) -> None:
    async with open_resources(settings, Services()) as resources:
        await create_test_patron(resources)
        async with resources.transaction() as session:
            for seed_venue in VENUES:
                await upsert_venue(session, seed_venue, dev_settings)


def write_players_file(dev_settings: DevSettings) -> None:
    configs = [venue.build_player_config(dev_settings.seed_time_zone) for venue in VENUES]
    dev_settings.players_file.write_bytes(PLAYERS_FILE_ADAPTER.dump_json(configs))


async def upsert_venue(
    session: AsyncSession, seed_venue: SeedVenue, dev_settings: DevSettings
) -> None:
    """Create the venue, or only move it if it exists, so that it follows the seed's center."""
    lat, lng = seed_venue.calculate_position(
        dev_settings.seed_latitude, dev_settings.seed_longitude
    )
    if venue := await session.get(Venue, seed_venue.id):
        venue.lat, venue.lng = lat, lng
        return

    profile = VenueProfile(
        name=seed_venue.name,
        address_line=seed_venue.address_line,
        lat=lat,
        lng=lng,
        mode=VenueMode(seed_venue.mode),
        currency="GBP",
    )
    venue, _ = await create_venue(session, profile)
    venue.id = seed_venue.id
    venue.player_key_hash = hash_player_key(seed_venue.player_key)


async def create_test_patron(resources: Resources) -> None:
    try:
        credential = await register_credential(
            resources, email=TEST_EMAIL, password=TEST_PASSWORD, display_name="Sam Rivera"
        )
    except EmailTakenError:
        return
    async with resources.transaction() as session:
        patron = await get_or_create_patron(session, credential)
        claim = ReceiptClaim(receipt=f"seed-{patron.id}", pack_id="credits_12", patron_id=patron.id)
        await redeem_transaction(
            session,
            patron_id=patron.id,
            billing_provider=DEV_BILLING_PROVIDER,
            transaction=await StubReceiptVerifier().verify_receipt(claim),
            review_patron_ids=[],
        )
