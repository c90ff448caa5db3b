"""Session tokens: signed, and backed by a row so that they can be revoked."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.auth.models import AuthSession
from jukepin.clock import get_now
from jukepin.errors import UnauthorizedError
from jukepin.events import format_patron_topic, request_socket_recheck
from jukepin.patrons.models import Patron
from jukepin.resources import Resources
from jukepin.settings import Settings

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"

SELECT_PATRON_ID = select(AuthSession.patron_id).where(AuthSession.id == bindparam("session_id"))


@dataclass(frozen=True)
class PatronIdentity:
    patron_id: UUID
    session_id: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.session_secret.get_secret_value(), TOKEN_ALGORITHM)


def create_session_token(session: AsyncSession, settings: Settings, patron: Patron) -> str:
    """Add a session for `patron`, whose row must already be flushed, and return its token."""
    auth_session = AuthSession(
        id=uuid4(), patron_id=patron.id, expires_at=get_now() + SESSION_LIFETIME
    )
    session.add(auth_session)
    claims = {
        "sub": patron.auth_subject,
        "sid": str(auth_session.id),
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)


async def authenticate_patron(resources: Resources, token: str) -> PatronIdentity:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(resources.settings),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error

    session_id = UUID(claims["sid"])
    async with resources.read() as session:
        patron_id = await session.scalar(SELECT_PATRON_ID, {"session_id": session_id})
    if patron_id is None:
        raise UnauthorizedError
    return PatronIdentity(patron_id, session_id)


async def revoke_session(session: AsyncSession, identity: PatronIdentity) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == identity.session_id))
    request_socket_recheck(session, format_patron_topic(identity.patron_id))


async def revoke_patron_sessions(session: AsyncSession, patron_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.patron_id == patron_id))
    request_socket_recheck(session, format_patron_topic(patron_id))
