"""The operator CLI, with `.env` and the development defaults applied."""

from jukepin.cli import cli

from dev.backend.environment import load_environment

if __name__ == "__main__":
    load_environment()
    cli(prog_name="npm run admin --")
