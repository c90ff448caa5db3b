import errno
from collections.abc import Iterator
from contextlib import contextmanager


@contextmanager
def exit_if_port_in_use(variable_name: str) -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno != errno.EADDRINUSE:
            raise
        raise SystemExit(f"Set {variable_name} to a free port: {error.strerror}") from None
