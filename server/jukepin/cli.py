"""The operator CLI, installed as `jukepin`."""

import sys

import structlog
import typer

from jukepin.credits import commands as credits
from jukepin.serve import serve_api
from jukepin.venues import commands as venues

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(credits.cli, name="credits")
cli.add_typer(venues.cli, name="venues")
cli.command("serve")(serve_api)


@cli.callback()
def configure_output() -> None:
    """Operate a Jukepin server. Reads DATABASE_URL and REDIS_URL."""
    # Standard output is reserved for results.
    structlog.configure(logger_factory=lambda: structlog.PrintLogger(sys.stderr))
