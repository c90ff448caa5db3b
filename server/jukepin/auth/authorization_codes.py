"""The one-time code that a hosted page hands to the app, bound to it by PKCE (RFC 7636)."""

import base64
import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import delete, exists, select

from jukepin.auth.credentials import get_or_create_patron, lock_credential
from jukepin.auth.digests import compute_digest
from jukepin.auth.errors import InvalidAuthorizationCodeError, InvalidCredentialsError
from jukepin.auth.models import AuthorizationCode, Credential
from jukepin.auth.sessions import create_session_token
from jukepin.clock import get_now
from jukepin.resources import Resources

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)


def compute_code_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")


async def issue_authorization_code(
    resources: Resources, credential: Credential, code_challenge: str
) -> str:
    code = secrets.token_urlsafe(32)
    async with resources.transaction() as session:
        # The password was checked without a lock, so a reset may have committed since.
        current = await lock_credential(session, credential.subject)
        if current is None or current.password_hash != credential.password_hash:
            raise InvalidCredentialsError
        session.add(
            AuthorizationCode(
                code_digest=compute_digest(resources.settings, "authorization-code", code),
                subject=credential.subject,
                code_challenge=code_challenge,
                expires_at=get_now() + AUTHORIZATION_CODE_LIFETIME,
            )
        )
    return code


async def has_authorization_code(resources: Resources, *, email: str, code_challenge: str) -> bool:
    condition = exists().where(
        AuthorizationCode.subject == Credential.subject,
        AuthorizationCode.code_challenge == code_challenge,
        Credential.email == email,
    )
    async with resources.read() as session:
        return bool(await session.scalar(select(condition)))


async def exchange_authorization_code(
    resources: Resources, *, code: str, code_verifier: str
) -> str:
    """Return a session token. A wrong verifier leaves the code usable by the real app."""
    conditions = (
        AuthorizationCode.code_digest
        == compute_digest(resources.settings, "authorization-code", code),
        AuthorizationCode.code_challenge == compute_code_challenge(code_verifier),
        AuthorizationCode.expires_at > get_now(),
    )
    async with resources.transaction() as session:
        subject = await session.scalar(select(AuthorizationCode.subject).where(*conditions))
        credential = await lock_credential(session, subject) if subject else None
        # Only the deletion decides: a concurrent exchange or reset may have held the lock.
        deleted_subject = await session.scalar(
            delete(AuthorizationCode).where(*conditions).returning(AuthorizationCode.subject)
        )
        if credential is None or deleted_subject is None:
            raise InvalidAuthorizationCodeError
        patron = await get_or_create_patron(session, credential)
        return create_session_token(session, resources.settings, patron)
