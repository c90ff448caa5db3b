from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

REPOSITORY_ROOT = Path(__file__).parent.parent
LOOPBACK_HOST = "127.0.0.1"


class DevSettings(BaseSettings):
    """Settings of the development processes, from the environment or `.env`."""

    model_config = SettingsConfigDict(
        env_file=REPOSITORY_ROOT / ".env", env_ignore_empty=True, extra="ignore"
    )

    api_host: str = LOOPBACK_HOST
    api_port: int = 8000
    preview_port: int = 8082
    player_port: int = 8765
    smtp_port: int = 1025
    inbox_port: int = 8025
    dev_data_directory: Path = REPOSITORY_ROOT / "var"
    seed_latitude: float = Field(default=51.4510, ge=-85, le=85)
    seed_longitude: float = Field(default=-2.5950, ge=-180, le=180)
    seed_time_zone: str = "Europe/London"

    @property
    def api_url(self) -> str:
        """The API's address for processes on this machine."""
        host = LOOPBACK_HOST if self.api_host == "0.0.0.0" else self.api_host
        return f"http://{host}:{self.api_port}"

    @property
    def preview_origins(self) -> list[str]:
        return [f"http://{host}:{self.preview_port}" for host in ("localhost", LOOPBACK_HOST)]

    @property
    def players_file(self) -> Path:
        return self.dev_data_directory / "players.json"
