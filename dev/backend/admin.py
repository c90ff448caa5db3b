"""The operator CLI, with `.env` and the development defaults applied."""

from dev.backend.environment import load_environment
from jukepin.cli import cli

if __name__ == "__main__":
    load_environment()
    cli(prog_name="npm run admin --")
