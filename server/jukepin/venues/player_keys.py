"""The secret with which a venue's player calls the Player API."""

import hashlib
import secrets
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from jukepin.errors import UnauthorizedError
from jukepin.resources import Resources
from jukepin.venues.models import Venue

SELECT_VENUE_ID = select(Venue.id).where(Venue.player_key_hash == bindparam("key_hash"))


@dataclass(frozen=True)
class PlayerIdentity:
    venue_id: UUID
    key_hash: bytes


def hash_player_key(player_key: str) -> bytes:
    """A key has 256 random bits, so it needs neither a salt nor a slow hash."""
    return hashlib.sha256(player_key.encode()).digest()


def issue_player_key(venue: Venue) -> str:
    player_key = f"jkp_{secrets.token_urlsafe(32)}"
    venue.player_key_hash = hash_player_key(player_key)
    return player_key


async def authenticate_player(resources: Resources, player_key: str) -> PlayerIdentity:
    key_hash = hash_player_key(player_key)
    async with resources.read() as session:
        venue_id = await session.scalar(SELECT_VENUE_ID, {"key_hash": key_hash})
    if venue_id is None:
        raise UnauthorizedError
    return PlayerIdentity(venue_id, key_hash)
