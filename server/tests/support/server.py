import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from jukepin.serve import UVICORN_OPTIONS


@asynccontextmanager
async def serve_app(app):
    """Serve an app whose lifespan is already running, and yield its `host:port`."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", **UVICORN_OPTIONS))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        address = f"127.0.0.1:{listener.getsockname()[1]}"
        serving = asyncio.create_task(server.serve([listener]))
        try:
            yield address
        finally:
            server.should_exit = True
            await serving
