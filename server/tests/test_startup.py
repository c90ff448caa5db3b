"""Every production command reports a configuration error in one line."""

import os
import subprocess
import sys
from pathlib import Path

import pytest
from pydantic import ValidationError

from jukepin.migration import ALEMBIC_INI_PATH
from jukepin.settings import ConnectionSettings
from tests.support.databases import format_database_url

MIGRATE = ["alembic", "--config", ALEMBIC_INI_PATH, "upgrade", "head"]
SERVE = ["jukepin", "serve", "--port", "0"]
RUN_WORKER = ["celery", "--app", "jukepin.main:worker", "worker"]
LIST_VENUES = ["jukepin", "venues", "list"]


@pytest.fixture
def read_error_output(settings, tmp_path):
    def run_failing_command(command, **variables):
        defaults = {
            "DATABASE_URL": settings.database_url,
            "REDIS_URL": settings.redis_url,
            "REDIS_KEY_PREFIX": settings.redis_key_prefix,
            "SESSION_SECRET": settings.session_secret.get_secret_value(),
        }
        program, *arguments = command
        result = subprocess.run(
            [Path(sys.executable).with_name(program), *arguments],
            env=os.environ | defaults | variables,
            cwd=tmp_path,
            capture_output=True,
            text=True,
            timeout=120,
        )
        assert result.returncode == 2, result.stderr
        return result.stderr

    return run_failing_command


@pytest.mark.parametrize("command", [MIGRATE, RUN_WORKER], ids=lambda command: command[0])
def test_names_a_missing_setting(read_error_output, command):
    assert read_error_output(command, DATABASE_URL="") == "DATABASE_URL: Field required\n"


def test_names_a_list_setting_that_is_not_json(read_error_output):
    output = read_error_output(SERVE, AUTH_REDIRECT_URIS="app.jukepin://auth/callback")

    assert output == "AUTH_REDIRECT_URIS: must be a JSON list\n"


def test_names_an_incomplete_store_configuration(read_error_output):
    output = read_error_output(SERVE, APP_STORE_APP_ID="1")

    assert output == "Set both APP_STORE_APP_ID and APP_STORE_ROOT_CERTIFICATE_FILE\n"


def test_names_a_database_that_does_not_exist(read_error_output):
    output = read_error_output(MIGRATE, DATABASE_URL=format_database_url("jukepin_missing"))

    [line] = output.splitlines()
    assert line.startswith("DATABASE_URL: connection failed")


def test_asks_for_the_migrations_of_an_empty_database(read_error_output):
    output = read_error_output(LIST_VENUES, DATABASE_URL=format_database_url("postgres"))

    assert output == 'DATABASE_URL: relation "venues" does not exist; run `alembic upgrade head`\n'


@pytest.mark.parametrize("password", ["hunter@2x", "hunter/2x", "123/hunter", "hunter#2x"])
@pytest.mark.parametrize("field", ["database_url", "redis_url"])
def test_refuses_an_unencoded_password_without_quoting_it(field, password):
    urls = {"database_url": "postgresql://127.0.0.1/name", "redis_url": "redis://127.0.0.1"}
    urls[field] = urls[field].replace("//", f"//user:{password}@")

    with pytest.raises(ValidationError, match="percent-encode") as raised:
        ConnectionSettings(**urls)

    assert "hunter" not in str(raised.value)


@pytest.mark.parametrize(
    "database_url",
    ["postgresql://user:hunter%402x@[::1]:5432/name", "postgresql:///name?host=/run/postgresql"],
)
def test_accepts_a_database_url(database_url):
    settings = ConnectionSettings(database_url=database_url, redis_url="redis://127.0.0.1")

    assert settings.database_url == database_url
