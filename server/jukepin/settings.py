"""Configuration, read from the environment."""

import json
from contextlib import suppress
from pathlib import Path
from typing import Annotated, Literal, TypeVar
from urllib.parse import urlsplit
from uuid import UUID

import limits
from pydantic import AfterValidator, BeforeValidator, Field, FilePath, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def validate_connection_url(url: str) -> str:
    """Refuse what a driver would misread, since its error would quote part of the password."""
    with suppress(ValueError):
        parts = urlsplit(url)
        # Reading `port` raises ValueError unless it is absent or a number.
        if parts.port != 0 and url.count("@") == int("@" in parts.netloc):
            return url
    raise ValueError("must be SCHEME://USER:PASSWORD@HOST:PORT; percent-encode USER and PASSWORD")


def parse_json_list(value: object) -> object:
    try:
        return json.loads(value) if isinstance(value, str) else value
    except ValueError:
        raise ValueError("must be a JSON list") from None


def validate_rate(rate: str) -> str:
    limits.parse(rate)
    return rate


ItemT = TypeVar("ItemT")

JsonList = Annotated[list[ItemT], NoDecode, BeforeValidator(parse_json_list)]
ConnectionUrl = Annotated[str, AfterValidator(validate_connection_url)]
Rate = Annotated[str, AfterValidator(validate_rate)]
"""A rate limit in the notation of the `limits` library, such as "10 per 15 minutes"."""


class ConnectionSettings(BaseSettings):
    """What migrations and the operator CLI need; they run without the API's secrets."""

    model_config = SettingsConfigDict(
        extra="ignore", env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: ConnectionUrl = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: ConnectionUrl = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "jukepin:"
    redis_timeout_sec: float = Field(default=0.25, gt=0)


class Settings(ConnectionSettings):
    session_secret: SecretStr = Field(min_length=32)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    artwork_directory: Path = Path("var/artwork")
    socket_ping_interval_sec: float = Field(default=10, gt=0, le=10)

    auth_redirect_uris: JsonList[str] = ["app.jukepin://auth/callback"]
    password_hash_rounds: int = Field(default=12, ge=4, le=31)
    password_hash_concurrency: int = Field(default=1, ge=1)
    password_hash_max_pending: int = Field(default=100, ge=1)
    reset_code_max_attempts: int = Field(default=5, ge=1)
    rate_limit_per_email_and_ip: Rate = "10 per 15 minutes"
    rate_limit_per_email: Rate = "100 per hour"
    rate_limit_forms_per_ip: Rate = "600 per 10 minutes"
    rate_limit_patron_writes: Rate = "120 per minute"

    smtp_host: str = "localhost"
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str = "Jukepin <no-reply@localhost>"
    operator_name: str = "Jukepin"
    operator_email: str | None = None

    default_currency: str = Field(default="USD", pattern=r"^[A-Z]{3}$")
    app_store_app_id: int | None = Field(default=None, gt=0)
    app_store_root_certificate_file: FilePath | None = None
    play_store_service_account_file: FilePath | None = None
    store_review_patron_ids: JsonList[UUID] = []
