import asyncio
from typing import Annotated

import typer
import uvicorn

from dev.backend import provisioning
from dev.backend.environment import load_environment
from dev.backend.mail_sink import run_mail_sink
from dev.backend.main import create_dev_worker
from dev.backend.seed.loader import TEST_EMAIL, TEST_PASSWORD, load_seed, write_players_file
from dev.ports import exit_if_port_in_use
from dev.settings import LOOPBACK_HOST, REPOSITORY_ROOT, DevSettings
from jukepin.commands import exit_on_expected_error
from jukepin.serve import UVICORN_OPTIONS
from jukepin.settings import Settings

cli = typer.Typer(
    help="Runs the server with development stand-ins.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@cli.command("prepare")
def prepare_database(seed: bool = True) -> None:
    """Check PostgreSQL and Redis, then create, migrate and seed the database."""
    settings, dev_settings = Settings(), DevSettings()
    provisioning.check_redis(settings.redis_url)
    provisioning.create_missing_database(settings.database_url)
    provisioning.migrate_database(settings.database_url)
    dev_settings.dev_data_directory.mkdir(parents=True, exist_ok=True)
    if seed:
        asyncio.run(load_seed(settings, dev_settings))
        write_players_file(dev_settings)
        typer.echo(
            f"Preview   {dev_settings.preview_origins[0]}\n"
            f"API       {dev_settings.api_url}\n"
            f"Mail      http://{LOOPBACK_HOST}:{dev_settings.inbox_port}\n"
            f"Sign in   {TEST_EMAIL} / {TEST_PASSWORD}"
        )


@cli.command("drop")
def drop_database() -> None:
    """Drop the database of DATABASE_URL and delete the Redis keys under REDIS_KEY_PREFIX."""
    provisioning.drop_stored_data(Settings())


@cli.command("api")
def run_api(
    reload: Annotated[bool, typer.Option(help="Restart when server code changes.")] = False,
) -> None:
    """Run the API on API_HOST and API_PORT."""
    dev_settings = DevSettings()
    uvicorn.run(
        "dev.backend.main:create_dev_app",
        factory=True,
        host=dev_settings.api_host,
        port=dev_settings.api_port,
        reload=reload,
        reload_dirs=[str(REPOSITORY_ROOT / "server" / "jukepin")] if reload else None,
        **UVICORN_OPTIONS,
    )


@cli.command("worker")
def run_worker() -> None:
    """Run the Celery worker."""
    create_dev_worker().start(
        ["--quiet", "worker", "--pool=solo", "--without-mingle", "--without-gossip"]
    )


@cli.command("beat")
def run_beat() -> None:
    """Run Celery beat."""
    create_dev_worker().start(["--quiet", "beat", "--scheduler=celery.beat:Scheduler"])


@cli.command("mail")
def run_mail() -> None:
    """Run the SMTP sink on SMTP_PORT and its inbox on INBOX_PORT."""
    with exit_if_port_in_use("SMTP_PORT"):
        asyncio.run(run_mail_sink(DevSettings()))


def main() -> None:
    try:
        with exit_on_expected_error():
            load_environment()
            cli()
    except provisioning.ProvisioningError as error:
        raise SystemExit(str(error)) from None


if __name__ == "__main__":
    main()
