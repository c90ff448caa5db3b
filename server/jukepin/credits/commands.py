"""`jukepin credits ...`."""

import json

import typer

from jukepin.commands import run_command
from jukepin.credits.ledger import find_balance_mismatches

cli = typer.Typer(help="Check patrons' credits.", no_args_is_help=True)


@cli.command("audit")
def audit_balances() -> None:
    """Print the balances that differ from their ledger sum as JSON, and exit 1 if there is one."""
    mismatches = [
        {
            "patronId": str(mismatch.patron_id),
            "creditBalance": mismatch.credit_balance,
            "ledgerSum": mismatch.ledger_sum,
        }
        for mismatch in run_command(find_balance_mismatches)
    ]
    typer.echo(json.dumps({"mismatches": mismatches}))
    if mismatches:
        raise typer.Exit(1)
