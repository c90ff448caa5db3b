"""The production commands say why they cannot start, a configuration error in one line."""

import asyncio
import os
import subprocess
import sys
from pathlib import Path

import psutil
import pytest
from pydantic import ValidationError

from jukepin.migration import ALEMBIC_INI_PATH
from jukepin.settings import ConnectionSettings
from tests.support.databases import format_database_url
from tests.support.waiting import wait_until

MIGRATE = ["alembic", "--config", ALEMBIC_INI_PATH, "upgrade", "head"]
SERVE = ["jukepin", "serve", "--port", "0"]
RUN_WORKER = ["celery", "--app", "jukepin.main:worker", "worker"]
LIST_VENUES = ["jukepin", "venues", "list"]


@pytest.fixture
def environment(settings):
    return os.environ | {
        "PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}",
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
    }


@pytest.fixture
def read_error_output(environment, tmp_path):
    def run_failing_command(command, **variables):
        result = subprocess.run(
            command,
            env=environment | variables,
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


async def test_the_supervisor_logs_a_worker_that_died(environment, tmp_path):
    def list_workers():
        children = psutil.Process(supervisor.pid).children()
        return [child for child in children if "--multiprocessing-fork" in child.cmdline()]

    log_path = tmp_path / "api.log"
    with log_path.open("w") as log_file:
        supervisor = await asyncio.create_subprocess_exec(
            *SERVE, "--workers=2", env=environment, stderr=log_file
        )
    try:
        await wait_until(list_workers)
        worker = list_workers()[0]
        worker.kill()
        await wait_until(lambda: "died" in log_path.read_text())
    finally:
        supervisor.terminate()
        await supervisor.wait()

    assert f'"event": "Child process [{worker.pid}] died"' in log_path.read_text()
