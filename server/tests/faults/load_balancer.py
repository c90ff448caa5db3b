from itertools import cycle

import httpx

from tests.faults.cluster import HOST


class RoundRobinTransport(httpx.AsyncHTTPTransport):
    """Spreads requests over the API processes, with no health check and no retry."""

    def __init__(self, ports):
        super().__init__()
        self.ports = cycle(ports)

    async def handle_async_request(self, request):
        request.url = request.url.copy_with(host=HOST, port=next(self.ports))
        return await super().handle_async_request(request)
