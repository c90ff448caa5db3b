"""Development defaults for the server's settings, which have none in production."""

import json
import os

from dotenv import dotenv_values

from dev.settings import LOOPBACK_HOST, REPOSITORY_ROOT, DevSettings

APP_REDIRECT_URI = "app.jukepin://auth/callback"


def load_environment() -> None:
    """Fill each unset or empty variable from `.env`, or else from the defaults."""
    dev_settings = DevSettings()
    preview_uris = [f"{origin}/" for origin in dev_settings.preview_origins]
    defaults = {
        "DATABASE_URL": f"postgresql://{LOOPBACK_HOST}:5432/jukepin_dev",
        "REDIS_URL": f"redis://{LOOPBACK_HOST}:6379",
        "REDIS_KEY_PREFIX": "jukepin-dev:",
        "SESSION_SECRET": "development-only-session-secret-0123456789",
        "LOG_LEVEL": "WARNING",
        "AUTH_REDIRECT_URIS": json.dumps([APP_REDIRECT_URI, *preview_uris]),
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(dev_settings.smtp_port),
        "SMTP_SECURITY": "none",
        "DEFAULT_CURRENCY": "GBP",
        "ARTWORK_DIRECTORY": str(dev_settings.dev_data_directory / "artwork"),
    }
    for source in (dotenv_values(REPOSITORY_ROOT / ".env"), defaults):
        for name, value in source.items():
            if value and not os.environ.get(name):
                os.environ[name] = value
