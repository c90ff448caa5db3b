"""Carries the password check of the hosted deletion page over to its confirmation step."""

from datetime import timedelta

import jwt

from jukepin.auth.credentials import find_credential
from jukepin.auth.digests import compute_digest
from jukepin.auth.models import Credential
from jukepin.auth.sessions import TOKEN_ALGORITHM
from jukepin.clock import get_now
from jukepin.errors import ApiError
from jukepin.resources import Resources
from jukepin.settings import Settings

DELETION_TOKEN_LIFETIME = timedelta(minutes=10)


class InvalidDeletionTokenError(ApiError):
    status_code = 400
    code = "invalid_deletion_token"
    message = "That confirmation has expired, or the account is already deleted."


def derive_signing_key(settings: Settings, credential: Credential) -> jwt.Key:
    """Bind the token to the salted password hash, so that a password reset revokes it."""
    secret = compute_digest(settings, "deletion-token", credential.password_hash)
    return jwt.Key.from_secret(secret, TOKEN_ALGORITHM)


def create_deletion_token(settings: Settings, credential: Credential) -> str:
    claims = {"exp": get_now() + DELETION_TOKEN_LIFETIME}
    return jwt.encode(claims, derive_signing_key(settings, credential), TOKEN_ALGORITHM)


async def verify_deletion_token(resources: Resources, *, email: str, token: str) -> Credential:
    async with resources.read() as session:
        credential = await find_credential(session, email)
    if credential is None:
        raise InvalidDeletionTokenError
    try:
        jwt.decode(token, derive_signing_key(resources.settings, credential), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise InvalidDeletionTokenError from error
    return credential
