"""Runs an operator command's use case, and reports any command's expected failure in one line."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from psycopg.errors import InsufficientPrivilege, UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.connections import Connections
from jukepin.errors import ApiError
from jukepin.settings import ConnectionSettings

ResultT = TypeVar("ResultT")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise SystemExit(2)


def describe_validation_error(error: ValidationError) -> str:
    """Name each invalid field; a setting is named by its environment variable."""
    format_name = str.upper if error.title.endswith("Settings") else str
    return "; ".join(
        f"{format_name(str(item['loc'][0]))}: {item['msg'].removeprefix('Value error, ')}"
        for item in error.errors()
    )


@contextmanager
def exit_on_expected_error() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        exit_with_error(describe_validation_error(error))
    except SettingsError as error:
        exit_with_error(str(error))
    except ApiError as error:
        exit_with_error(error.message)
    except (OperationalError, ProgrammingError) as error:
        message = f"DATABASE_URL: {str(error.orig).splitlines()[0]}"
        if isinstance(error.orig, UndefinedTable | UndefinedColumn):
            exit_with_error(f"{message}; run `alembic upgrade head`")
        if isinstance(error, OperationalError) or isinstance(error.orig, InsufficientPrivilege):
            exit_with_error(message)
        raise


def run_command(use_case: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    async def run_in_transaction() -> ResultT:
        connections = Connections(ConnectionSettings())
        try:
            async with connections.transaction() as session:
                return await use_case(session)
        finally:
            await connections.close()

    with exit_on_expected_error():
        return asyncio.run(run_in_transaction())
