"""Password reset by a mailed code.

An unknown address gets a PasswordReset row and a task too, so that neither a reply nor its
timing shows whether an account exists.
"""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.auth.credentials import find_patron, lock_credential
from jukepin.auth.digests import compute_digest
from jukepin.auth.errors import InvalidResetCodeError
from jukepin.auth.models import AuthorizationCode, Credential, PasswordReset
from jukepin.auth.quotas import build_account_quotas
from jukepin.auth.sessions import revoke_patron_sessions
from jukepin.clock import get_now
from jukepin.events import enqueue_task
from jukepin.mail.messages import build_message
from jukepin.mail.sender import send_message
from jukepin.rate_limits import RateLimitedError
from jukepin.resources import Resources

RESET_CODE_LENGTH = 8
RESET_CODE_LIFETIME_MIN = 15
RESEND_INTERVAL = timedelta(seconds=30)
SEND_RESET_CODE_TASK = "auth.send_reset_code"


async def request_password_reset(resources: Resources, *, email: str, client_ip: str) -> bool:
    """Replace the address's code and enqueue its mail; return False within RESEND_INTERVAL."""
    quotas = build_account_quotas(resources.settings, "reset", email=email, client_ip=client_ip)
    await resources.rate_limiter.consume_quota(quotas.per_email_and_ip)
    await resources.rate_limiter.consume_quota(quotas.per_email)

    now = get_now()
    email_digest = compute_digest(resources.settings, "email", email)
    # FOR KEY SHARE waits for a concurrent deletion, which would violate the foreign key.
    subject_query = (
        select(Credential.subject)
        .where(Credential.email == email)
        .with_for_update(read=True, key_share=True)
    )
    values = {
        "subject": subject_query.scalar_subquery(),
        "code_digest": None,
        "failure_count": 0,
        "created_at": now,
        "expires_at": now + timedelta(minutes=RESET_CODE_LIFETIME_MIN),
    }
    async with resources.transaction() as session:
        # A double tap must not invalidate the code that the first tap has sent.
        written_digest = await session.scalar(
            insert(PasswordReset)
            .values(email_digest=email_digest, **values)
            .on_conflict_do_update(
                index_elements=[PasswordReset.email_digest],
                set_=values,
                where=PasswordReset.created_at <= now - RESEND_INTERVAL,
            )
            .returning(PasswordReset.email_digest)
        )
        if written_digest is None:
            return False
        enqueue_task(session, SEND_RESET_CODE_TASK, email_digest=email_digest, requested_at=now)
    return True


async def send_reset_code(resources: Resources, email_digest: str, requested_at: datetime) -> None:
    """Generate the code here, in the worker, so that it never passes through the broker.

    A retry whose request was replaced does nothing, or it would invalidate the newer code.
    """
    code = "".join(secrets.choice("0123456789") for _ in range(RESET_CODE_LENGTH))
    async with resources.transaction() as session:
        subject = await session.scalar(
            update(PasswordReset)
            .where(
                PasswordReset.email_digest == email_digest,
                PasswordReset.created_at == requested_at,
                PasswordReset.expires_at > get_now(),
            )
            .values(code_digest=compute_digest(resources.settings, "reset-code", code))
            .returning(PasswordReset.subject)
        )
        credential = await session.get(Credential, subject) if subject else None
    if credential is None:
        return

    # The display name is left out: anyone can register a stranger's address with any name.
    message = build_message(
        resources.settings,
        recipient=credential.email,
        subject="Your Jukepin password reset code",
        template_name="reset_code",
        context={"code": code, "lifetime_min": RESET_CODE_LIFETIME_MIN},
    )
    await send_message(resources.settings, message, recipient=credential.email)


async def verify_reset_code(resources: Resources, *, email: str, code: str) -> str:
    """Return the subject of the account that `code` resets, without using up the code."""
    settings = resources.settings
    async with resources.transaction() as session:
        reset = await lock_password_reset(session, compute_digest(settings, "email", email))
        if reset is not None:
            if reset.failure_count >= settings.reset_code_max_attempts:
                resend_delay = reset.created_at + RESEND_INTERVAL - get_now()
                raise RateLimitedError(
                    resend_delay.total_seconds(), "Too many wrong codes. Send yourself a new one."
                )
            code_digest = compute_digest(settings, "reset-code", code)
            if reset.subject and hmac.compare_digest(reset.code_digest or "", code_digest):
                return reset.subject
            reset.failure_count += 1
    raise InvalidResetCodeError


async def reset_password(
    resources: Resources, *, email: str, code: str, password: str, client_ip: str
) -> None:
    """Use up `code`, replace the password, and revoke everything that the old one granted."""
    settings = resources.settings
    subject = await verify_reset_code(resources, email=email, code=code)
    password_hash = await resources.password_hasher.hash_password(password)

    async with resources.transaction() as session:
        credential = await lock_credential(session, subject)
        deleted_subject = await session.scalar(
            delete(PasswordReset)
            .where(
                PasswordReset.subject == subject,
                PasswordReset.code_digest == compute_digest(settings, "reset-code", code),
            )
            .returning(PasswordReset.subject)
        )
        if credential is None or deleted_subject is None:
            raise InvalidResetCodeError
        credential.password_hash = password_hash
        await session.execute(delete(AuthorizationCode).where(AuthorizationCode.subject == subject))
        if patron := await find_patron(session, subject):
            await revoke_patron_sessions(session, patron.id)

    # Failed guesses at the old password must not lock the owner out of the new one.
    quotas = build_account_quotas(settings, "sign-in", email=email, client_ip=client_ip)
    await resources.rate_limiter.reset_quota(quotas.per_email_and_ip)
    await resources.rate_limiter.reset_quota(quotas.per_email)


async def lock_password_reset(session: AsyncSession, email_digest: str) -> PasswordReset | None:
    return await session.scalar(
        select(PasswordReset)
        .where(PasswordReset.email_digest == email_digest, PasswordReset.expires_at > get_now())
        .with_for_update()
    )
