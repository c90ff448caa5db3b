from starlette.requests import HTTPConnection

from jukepin.errors import UnauthorizedError


def read_bearer_token(connection: HTTPConnection) -> str:
    """Read `Authorization: Bearer` from an HTTP request or a WebSocket handshake."""
    scheme, _, token = connection.headers.get("authorization", "").partition(" ")
    if scheme.lower() != "bearer" or not token:
        raise UnauthorizedError
    return token
