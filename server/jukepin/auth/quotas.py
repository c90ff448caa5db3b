"""The rate limits of accounts. Keys hold digests, so Redis stores no e-mail or IP address."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from jukepin.auth.digests import compute_digest
from jukepin.rate_limits import Quota
from jukepin.settings import Settings


@dataclass(frozen=True)
class AccountQuotas:
    per_email_and_ip: Quota
    """Low: stops one client, without locking out the account's owner elsewhere."""

    per_email: Quota
    """Higher: stops guesses that are spread over many IP addresses."""


def build_account_quotas(
    settings: Settings, action: Literal["sign-in", "reset"], *, email: str, client_ip: str
) -> AccountQuotas:
    email_key = f"{action}:{compute_digest(settings, 'email', email)}"
    ip_digest = compute_digest(settings, "ip", client_ip)
    return AccountQuotas(
        per_email_and_ip=Quota(f"{email_key}:{ip_digest}", settings.rate_limit_per_email_and_ip),
        per_email=Quota(email_key, settings.rate_limit_per_email),
    )


def build_form_quota(settings: Settings, client_ip: str) -> Quota:
    ip_digest = compute_digest(settings, "ip", client_ip)
    return Quota(f"form:{ip_digest}", settings.rate_limit_forms_per_ip)


def build_patron_write_quota(settings: Settings, patron_id: UUID) -> Quota:
    return Quota(
        f"patron-write:{patron_id}", settings.rate_limit_patron_writes, has_memory_fallback=False
    )
