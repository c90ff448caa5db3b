"""`jukepin venues ...`. Results are JSON on standard output."""

import json
from typing import Annotated, Any
from uuid import UUID

import typer
from sqlalchemy import select

from jukepin.commands import run_command
from jukepin.venues import administration
from jukepin.venues.models import Venue, VenueMode
from jukepin.venues.schemas import VenueProfile
from jukepin.venues.service import is_venue_online

cli = typer.Typer(help="Manage venues and their player keys.", no_args_is_help=True)


def describe_venue(venue: Venue) -> dict[str, Any]:
    profile = VenueProfile.model_validate(venue).model_dump(mode="json")
    return {"venueId": str(venue.id), **profile, "online": is_venue_online(venue)}


def print_json(value: Any) -> None:
    typer.echo(json.dumps(value, ensure_ascii=False))


@cli.command("create")
def create_venue(
    name: Annotated[str, typer.Option()],
    address: Annotated[str, typer.Option()],
    lat: Annotated[float, typer.Option()],
    lng: Annotated[float, typer.Option()],
    mode: Annotated[VenueMode, typer.Option()],
    currency: Annotated[str, typer.Option(help="ISO 4217 code, such as GBP")],
) -> None:
    """Create a venue and print its id and player key. The key cannot be shown again."""
    venue, player_key = run_command(
        lambda session: administration.create_venue(
            session,
            VenueProfile(
                name=name, address_line=address, lat=lat, lng=lng, mode=mode, currency=currency
            ),
        )
    )
    print_json({"venueId": str(venue.id), "playerKey": player_key})


@cli.command("list")
def list_venues() -> None:
    """Print every venue, ordered by name."""
    venues = run_command(lambda session: session.scalars(select(Venue).order_by(Venue.search_name)))
    print_json([describe_venue(venue) for venue in venues])


@cli.command("update")
def update_venue(
    venue_id: UUID,
    name: str | None = None,
    address: str | None = None,
    lat: float | None = None,
    lng: float | None = None,
    mode: VenueMode | None = None,
    currency: str | None = None,
) -> None:
    """Change the given fields and print the venue."""
    options = {
        "name": name,
        "address_line": address,
        "lat": lat,
        "lng": lng,
        "mode": mode,
        "currency": currency,
    }
    changes = {field: value for field, value in options.items() if value is not None}
    venue = run_command(lambda session: administration.update_venue(session, venue_id, changes))
    print_json(describe_venue(venue))


@cli.command("rotate-key")
def rotate_player_key(venue_id: UUID) -> None:
    """Replace the player key. The old one stops working at once."""
    player_key = run_command(lambda session: administration.rotate_player_key(session, venue_id))
    print_json({"venueId": str(venue_id), "playerKey": player_key})
