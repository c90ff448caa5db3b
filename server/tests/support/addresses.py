"""The PostgreSQL and Redis servers under test, from the environment or the repository's .env."""

import os
from pathlib import Path

from dotenv import dotenv_values

DOTENV_VALUES = dotenv_values(Path(__file__).parents[3] / ".env")


def read_address(name, default):
    return os.environ.get(name) or DOTENV_VALUES.get(name) or default


DATABASE_URL = read_address("DATABASE_URL", "postgresql://127.0.0.1:5432/jukepin")
REDIS_URL = read_address("REDIS_URL", "redis://127.0.0.1:6379")
