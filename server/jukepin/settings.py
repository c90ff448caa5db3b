"""Configuration, read from the environment."""

from pathlib import Path
from typing import Literal
from uuid import UUID

from pydantic import Field, FilePath, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class ConnectionSettings(BaseSettings):
    """What migrations and the operator CLI need; they run without the API's secrets."""

    model_config = SettingsConfigDict(
        extra="ignore", env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "jukepin:"


class Settings(ConnectionSettings):
    session_secret: SecretStr = Field(min_length=32)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    artwork_directory: Path = Path("var/artwork")
    socket_ping_interval_sec: float = Field(default=10, gt=0, le=10)

    default_currency: str = Field(default="USD", pattern=r"^[A-Z]{3}$")
    app_store_app_id: int | None = Field(default=None, gt=0)
    app_store_root_certificate_file: FilePath | None = None
    play_store_service_account_file: FilePath | None = None
    store_review_patron_ids: frozenset[UUID] = frozenset()
