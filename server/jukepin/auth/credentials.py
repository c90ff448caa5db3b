"""Registration and the password check. `email` is always in its normalized form."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.auth.errors import EmailTakenError, InvalidCredentialsError
from jukepin.auth.models import Credential
from jukepin.auth.quotas import build_account_quotas
from jukepin.patrons.models import Patron
from jukepin.resources import Resources


async def find_credential(session: AsyncSession, email: str) -> Credential | None:
    return await session.scalar(select(Credential).where(Credential.email == email))


async def lock_credential(session: AsyncSession, subject: str) -> Credential | None:
    """Serialize sign-in, password reset and deletion. This lock precedes every other one."""
    return await session.get(
        Credential, subject, with_for_update={"key_share": True}, populate_existing=True
    )


async def register_credential(
    resources: Resources, *, email: str, password: str, display_name: str
) -> Credential:
    password_hash = await resources.password_hasher.hash_password(password)
    async with resources.transaction() as session:
        credential = await session.scalar(
            insert(Credential)
            .values(email=email, password_hash=password_hash, display_name=display_name)
            .on_conflict_do_nothing(index_elements=[Credential.email])
            .returning(Credential)
        )
    if credential is None:
        raise EmailTakenError
    return credential


async def authenticate_credential(
    resources: Resources, *, email: str, password: str, client_ip: str
) -> Credential:
    rate_limiter = resources.rate_limiter
    quotas = build_account_quotas(resources.settings, "sign-in", email=email, client_ip=client_ip)
    await rate_limiter.check_quota(quotas.per_email)
    # Counted before the check and reset by a success, so parallel guesses cannot exceed it.
    await rate_limiter.consume_quota(quotas.per_email_and_ip)

    async with resources.read() as session:
        credential = await find_credential(session, email)
    password_hash = credential.password_hash if credential else None
    is_match = await resources.password_hasher.verify_password(password, password_hash)
    if credential is None or not is_match:
        await rate_limiter.consume_quota(quotas.per_email)
        raise InvalidCredentialsError

    await rate_limiter.reset_quota(quotas.per_email_and_ip)
    return credential


async def find_patron(session: AsyncSession, subject: str) -> Patron | None:
    return await session.scalar(select(Patron).where(Patron.auth_subject == subject))


async def get_or_create_patron(session: AsyncSession, credential: Credential) -> Patron:
    """Create the profile on the first sign-in. `credential` must be locked."""
    patron = await find_patron(session, credential.subject)
    if patron is None:
        patron = Patron(auth_subject=credential.subject, display_name=credential.display_name)
        session.add(patron)
        await session.flush()
    return patron
