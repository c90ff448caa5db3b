import asyncio
import logging
from typing import Annotated

import typer
from websockets.sync.client import connect

from dev.player.commands import Command, CommandReply
from dev.player.config import VenueMode
from dev.player.replay import ReplayServer
from dev.player.runner import run_players
from dev.ports import exit_if_port_in_use
from dev.settings import LOOPBACK_HOST, DevSettings

cli = typer.Typer(
    help="Simulates venue players.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)

Venue = Annotated[str, typer.Argument(help="A slug from `status`, or a unique part of one.")]
Reason = Annotated[str, typer.Option(help="Shown to the patron.")]


def send_command(command: Command) -> None:
    port = DevSettings().player_port
    try:
        with connect(f"ws://{LOOPBACK_HOST}:{port}", proxy=None) as socket:
            socket.send(command.model_dump_json())
            reply = CommandReply.model_validate_json(socket.recv())
    except ConnectionRefusedError:
        raise SystemExit(
            f"No simulator listens on PLAYER_PORT {port}. Run `npm run dev`."
        ) from None
    if reply.is_error:
        raise SystemExit(reply.output)
    typer.echo(reply.output)


@cli.command("status")
def show_status() -> None:
    """List every venue with its state and playing track."""
    send_command(Command(action="status"))


@cli.command("finish")
def finish_track(venue: Venue) -> None:
    """Finish the playing track and start the next."""
    send_command(Command(action="finish", venue=venue))


@cli.command("skip")
def skip_track(venue: Venue, reason: Reason = "Skipped by staff") -> None:
    """Reject the playing track and start the next."""
    send_command(Command(action="skip", venue=venue, reason=reason))


@cli.command("reject")
def reject_request(venue: Venue, reason: Reason = "Played earlier tonight") -> None:
    """Reject the first pending request."""
    send_command(Command(action="reject", venue=venue, reason=reason))


@cli.command("stop-heartbeats")
def stop_heartbeats(venue: Venue) -> None:
    """Simulate a lost connection. The venue goes offline 120 s after its last heartbeat."""
    send_command(Command(action="stop-heartbeats", venue=venue))


@cli.command("resume-heartbeats")
def resume_heartbeats(venue: Venue) -> None:
    """Reconnect and recover from the gap."""
    send_command(Command(action="resume-heartbeats", venue=venue))


@cli.command("playlist")
def switch_playlist(venue: Venue, playlist_id: str) -> None:
    """Play a playlist until the next schedule change. Also brings an offline venue online."""
    send_command(Command(action="playlist", venue=venue, playlist_id=playlist_id))


@cli.command("close")
def close_venue(venue: Venue) -> None:
    """Go offline at once, until the next schedule change."""
    send_command(Command(action="close", venue=venue))


@cli.command("schedule")
def follow_schedule(venue: Venue) -> None:
    """Return to the schedule after `playlist` or `close`."""
    send_command(Command(action="schedule", venue=venue))


@cli.command("mode")
def set_mode(venue: Venue, mode: VenueMode) -> None:
    """Make requests free or paid."""
    send_command(Command(action="mode", venue=venue, mode=mode))


@cli.command("run")
def run_simulator() -> None:
    """Run the players in DEV_DATA_DIRECTORY/players.json. `npm run dev` does this."""
    logging.basicConfig(format="%(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)
    with exit_if_port_in_use("PLAYER_PORT"):
        asyncio.run(run_players(DevSettings()))


@cli.command("replay")
def serve_replay(
    port: Annotated[int, typer.Option(help="0 selects a free port.")] = 0,
    interval_sec: Annotated[float, typer.Option(help="Delay before each event.")] = 0.1,
) -> None:
    """Serve fixed events with drops and gaps, and print the server's URL."""

    async def serve_forever() -> None:
        server = await ReplayServer(interval_sec).start(port)
        bound_port = next(iter(server.sockets)).getsockname()[1]
        typer.echo(f"http://{LOOPBACK_HOST}:{bound_port}")
        await server.serve_forever()

    asyncio.run(serve_forever())


if __name__ == "__main__":
    cli(prog_name="npm run player --")
