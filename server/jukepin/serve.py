"""`jukepin serve`: uvicorn with the options that the API depends on."""

import logging
from importlib import import_module
from typing import Annotated, Any

import typer
import uvicorn

UVICORN_OPTIONS: dict[str, Any] = {
    # The app logs its own requests; uvicorn's access log would include query strings.
    "access_log": False,
    "log_config": None,
    "server_header": False,
    "timeout_graceful_shutdown": 15,
    # Longer than a load balancer's usual idle timeout of 60 s, so the balancer closes first.
    "timeout_keep_alive": 75,
    # The supervisor kills a worker that is slower to start; the default of 5 s fails under load.
    "timeout_worker_healthcheck": 60,
    "ws": "jukepin.live.protocol:WriteTimeoutProtocol",
    # Clients send nothing on a socket, and compression doubles the memory of each connection.
    "ws_max_size": 1024,
    "ws_per_message_deflate": False,
}


def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Usually one for each CPU core")] = 1,
) -> None:
    """Run the production API."""
    # The import checks the settings and configures the supervisor's log. Without it, an invalid
    # setting would make every worker exit and be restarted without end.
    import_module("jukepin.main")
    if workers > 1:
        # The supervisor reports a dead worker at INFO. It serves no request, so it logs no URL.
        logging.getLogger("uvicorn.error").setLevel(logging.INFO)
    uvicorn.run("jukepin.main:app", host=host, port=port, workers=workers, **UVICORN_OPTIONS)
