"""Commands that the CLI sends to the running simulator, one per WebSocket connection."""

from typing import Literal

import httpx
from pydantic import ValidationError
from websockets.asyncio.server import ServerConnection

from dev.player.api import PlayerApiError, QueueSnapshot
from dev.player.config import CamelModel, VenueMode
from dev.player.simulator import PlayerSimulator

Action = Literal[
    "status",
    "finish",
    "skip",
    "reject",
    "stop-heartbeats",
    "resume-heartbeats",
    "playlist",
    "close",
    "schedule",
    "mode",
]


class Command(CamelModel):
    action: Action
    venue: str | None = None
    """A venue's slug, or a part of it that matches one venue. None selects every venue."""
    reason: str = ""
    playlist_id: str = ""
    mode: VenueMode = "free"


class CommandReply(CamelModel):
    is_error: bool = False
    output: str


class CommandError(Exception):
    pass


async def handle_connection(socket: ServerConnection, simulators: list[PlayerSimulator]) -> None:
    try:
        command = Command.model_validate_json(await socket.recv())
        selected = select_simulators(simulators, command.venue)
        lines = [await run_command(simulator, command) for simulator in selected]
        reply = CommandReply(output="\n".join(lines))
    except (CommandError, PlayerApiError, ValidationError) as error:
        reply = CommandReply(is_error=True, output=str(error))
    except httpx.TransportError as error:
        reply = CommandReply(is_error=True, output=f"The API is unreachable: {error!r}")
    await socket.send(reply.model_dump_json())


def select_simulators(
    simulators: list[PlayerSimulator], venue: str | None
) -> list[PlayerSimulator]:
    if venue is None:
        return simulators
    fragment = "-".join(venue.lower().split())
    exact_matches = [simulator for simulator in simulators if fragment == simulator.config.slug]
    matches = exact_matches or [
        simulator for simulator in simulators if fragment in simulator.config.slug
    ]
    if len(matches) != 1:
        slugs = ", ".join(simulator.config.slug for simulator in matches or simulators)
        raise CommandError(f"venue {venue!r} must match exactly one of: {slugs}")
    return matches


async def run_command(simulator: PlayerSimulator, command: Command) -> str:
    """Apply `command`, and return the venue's resulting status line."""
    async with simulator.lock:
        await apply_command(simulator, command)
        await simulator.step()
        snapshot = await simulator.api.get_queue()
    simulator.wake()
    return format_status(simulator, snapshot)


async def apply_command(simulator: PlayerSimulator, command: Command) -> None:
    api = simulator.api
    match command.action:
        case "status":
            pass
        case "finish":
            await api.finish_item(get_playing_item_id(await api.get_queue()))
        case "skip":
            await api.reject_item(get_playing_item_id(await api.get_queue()), command.reason)
        case "reject":
            await api.reject_item(get_next_request_id(await api.get_queue()), command.reason)
        case "stop-heartbeats":
            simulator.set_connected(False)
        case "resume-heartbeats":
            simulator.set_connected(True)
        case "playlist":
            playlist_ids = [playlist.id for playlist in simulator.config.playlists]
            if command.playlist_id not in playlist_ids:
                raise CommandError(
                    f"playlist {command.playlist_id!r} must be one of: {', '.join(playlist_ids)}"
                )
            simulator.switch_playlist(command.playlist_id)
        case "close":
            simulator.switch_playlist(None)
        case "schedule":
            simulator.follow_schedule()
        case "mode":
            await api.set_mode(command.mode)


def get_playing_item_id(snapshot: QueueSnapshot) -> str:
    if snapshot.now_playing is None:
        raise CommandError("The venue has no playing track")
    return snapshot.now_playing.queue_item_id


def get_next_request_id(snapshot: QueueSnapshot) -> str:
    for item in snapshot.queue:
        if item.source == "patron":
            return item.id
    raise CommandError("The venue has no pending request")


def format_status(simulator: PlayerSimulator, snapshot: QueueSnapshot) -> str:
    state = "online" if snapshot.online else "offline"
    columns = [f"{simulator.config.slug:<20}", f"{state:<7}", snapshot.mode]
    if snapshot.online and snapshot.now_playing:
        request_count = sum(item.source == "patron" for item in snapshot.queue)
        track = snapshot.now_playing.track
        columns += [f"requests: {request_count}", f"{track.title} by {track.artist}"]
    if not simulator.is_connected:
        columns.append("(heartbeats stopped)")
    return "  ".join(columns)
