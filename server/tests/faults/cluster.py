"""A private deployment on loopback: PostgreSQL, Redis, two API processes, a worker and beat."""

import os
import secrets
import shutil
import signal
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from jukepin.migration import upgrade_database
from tests.support.waiting import wait_until

HOST = "127.0.0.1"
BIN_DIRECTORY = Path(sys.executable).parent


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def find_postgres_program(name):
    """Debian keeps the server's programs off PATH."""
    debian_paths = sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))
    path = shutil.which(name) or (debian_paths and debian_paths[-1])
    assert path, f"PostgreSQL's {name} must be on PATH"
    return path


class Process:
    def __init__(self, command, log_path, stop_signal=signal.SIGTERM, **options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.stop_signal = stop_signal
        self.options = options
        self.popen = None

    def start(self):
        """Start the process unless it is running."""
        if self.popen is None or self.popen.poll() is not None:
            with self.log_path.open("ab") as log_file:
                self.popen = subprocess.Popen(
                    self.command, stdout=log_file, stderr=log_file, **self.options
                )

    def stop(self, stop_signal=None):
        if self.popen:
            self.popen.send_signal(stop_signal or self.stop_signal)
            self.popen.wait(timeout=60)


def create_postgres(directory, port):
    # PostgreSQL refuses to run as root.
    user = "postgres" if os.geteuid() == 0 else None
    data_directory = directory / "postgres"
    data_directory.mkdir()
    if user:
        directory.chmod(0o755)
        shutil.chown(data_directory, user)
    initdb_options = ["--username=jukepin", "--auth=trust", "--encoding=UTF8", "--no-sync"]
    subprocess.run(
        [find_postgres_program("initdb"), *initdb_options, data_directory],
        user=user,
        cwd=directory,
        check=True,
        capture_output=True,
    )
    options = ["-D", data_directory, "-h", HOST, "-p", port, "-k", data_directory]
    return Process(
        [find_postgres_program("postgres"), *options],
        directory / "postgres.log",
        # An immediate shutdown, which makes the next start run crash recovery.
        stop_signal=signal.SIGQUIT,
        user=user,
        cwd=directory,
    )


class Cluster:
    def __init__(self, directory, settings):
        postgres_port, redis_port = find_free_port(), find_free_port()
        self.redis_port = redis_port
        self.directory = directory
        self.variables = {
            "database_url": f"postgresql://jukepin@{HOST}:{postgres_port}/postgres",
            "redis_url": f"redis://{HOST}:{redis_port}",
            "session_secret": secrets.token_urlsafe(32),
            **settings,
        }
        self.environment = os.environ | {
            name.upper(): value for name, value in self.variables.items()
        }
        self.postgres = create_postgres(directory, postgres_port)
        self.redis = self.create_process(
            "redis", ["redis-server", "--bind", HOST, "--port", redis_port, "--save", ""]
        )
        self.api_ports = [find_free_port(), find_free_port()]
        self.apis = [
            self.create_process(f"api-{port}", [BIN_DIRECTORY / "jukepin", "serve", "--port", port])
            for port in self.api_ports
        ]
        celery = [BIN_DIRECTORY / "celery", "--app", "jukepin.main:worker"]
        self.worker = self.create_process("worker", [*celery, "worker", "--concurrency=1"])
        self.beat = self.create_process("beat", [*celery, "beat"])

    def create_process(self, name, command):
        log_path = self.directory / f"{name}.log"
        return Process(command, log_path, cwd=self.directory, env=self.environment)

    @property
    def processes(self):
        return [self.postgres, self.redis, *self.apis, self.worker, self.beat]

    def is_postgres_accepting(self):
        with suppress(psycopg.OperationalError), psycopg.connect(self.variables["database_url"]):
            return True
        return False

    def is_redis_listening(self):
        with socket.socket() as connection:
            return connection.connect_ex((HOST, self.redis_port)) == 0

    def run_credit_audit(self):
        """Return the exit code of `jukepin credits audit`."""
        command = [BIN_DIRECTORY / "jukepin", "credits", "audit"]
        return subprocess.run(command, env=self.environment, check=False).returncode


@asynccontextmanager
async def open_cluster(**settings):
    """Start and migrate PostgreSQL alone; on exit, stop whatever runs."""
    with TemporaryDirectory() as directory:
        cluster = Cluster(Path(directory), settings)
        try:
            cluster.postgres.start()
            await wait_until(cluster.is_postgres_accepting)
            upgrade_database(cluster.variables["database_url"])
            yield cluster
        finally:
            for process in reversed(cluster.processes):
                process.stop()
