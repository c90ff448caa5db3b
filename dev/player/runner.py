import asyncio
import logging
from contextlib import suppress
from functools import partial

import httpx
from websockets.asyncio.server import serve

from dev.player.api import PlayerApi, create_http_client
from dev.player.commands import handle_connection
from dev.player.config import PLAYERS_FILE_ADAPTER
from dev.player.library_sync import ArtworkUploader
from dev.player.simulator import PlayerSimulator
from dev.settings import LOOPBACK_HOST, DevSettings

HEALTH_POLL_INTERVAL_SEC = 0.5

logger = logging.getLogger(__name__)


async def run_players(settings: DevSettings) -> None:
    configs = PLAYERS_FILE_ADAPTER.validate_json(settings.players_file.read_bytes())
    uploader = ArtworkUploader()
    async with create_http_client(settings.api_url) as client:
        simulators = [
            PlayerSimulator(PlayerApi(client, config.player_key), config, uploader)
            for config in configs
        ]
        handler = partial(handle_connection, simulators=simulators)
        # `origins=[None]` refuses connections from web pages, which always send an Origin header.
        async with serve(handler, LOOPBACK_HOST, settings.player_port, origins=[None]):
            await wait_for_api(client)
            logger.info("Simulating %d players. Commands: npm run player -- --help", len(configs))
            await asyncio.gather(*(simulator.run() for simulator in simulators))


async def wait_for_api(client: httpx.AsyncClient) -> None:
    while True:
        with suppress(httpx.TransportError):
            if (await client.get("/health")).is_success:
                return
        await asyncio.sleep(HEALTH_POLL_INTERVAL_SEC)
