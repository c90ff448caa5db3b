import hmac

from jukepin.settings import Settings


def compute_digest(settings: Settings, purpose: str, value: str) -> str:
    """Key the hash with the server's secret, since short codes and addresses can be guessed."""
    key = settings.session_secret.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
