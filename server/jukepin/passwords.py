"""Password hashing, off the event loop and with bounded concurrency."""

import asyncio
import logging
import unicodedata
from collections.abc import Callable
from typing import TypeVar

from passlib.context import CryptContext

from jukepin.errors import ApiError
from jukepin.settings import Settings

ResultT = TypeVar("ResultT")

# passlib logs a traceback when it cannot read the version of bcrypt 4.1 and later.
logging.getLogger("passlib.handlers.bcrypt").setLevel(logging.ERROR)


class HashingOverloadedError(ApiError):
    status_code = 503
    code = "hashing_overloaded"
    message = "Lots of people are signing in right now. Try again in a moment."


def normalize_password(password: str) -> str:
    """Map the encodings that different keyboards give one character to a single form."""
    return unicodedata.normalize("NFKC", password)


class PasswordHasher:
    """One hash takes about 0.3 s of CPU, so callers must hold no database connection."""

    def __init__(self, settings: Settings) -> None:
        # Plain bcrypt would ignore everything after a password's first 72 bytes.
        self._context = CryptContext(
            schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=settings.password_hash_rounds
        )
        self._semaphore = asyncio.Semaphore(settings.password_hash_concurrency)
        self._max_pending_count = settings.password_hash_max_pending
        self._pending_count = 0

    async def hash_password(self, password: str) -> str:
        return await self._run_in_thread(lambda: self._context.hash(normalize_password(password)))

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        """A `password_hash` of None costs one hash too, so timing reveals no unknown address."""
        return await self._run_in_thread(
            lambda: self._context.verify(normalize_password(password), password_hash)
        )

    async def _run_in_thread(self, function: Callable[[], ResultT]) -> ResultT:
        if self._pending_count >= self._max_pending_count:
            raise HashingOverloadedError(headers={"Retry-After": "5"})
        self._pending_count += 1
        try:
            async with self._semaphore:
                return await asyncio.to_thread(function)
        finally:
            self._pending_count -= 1
