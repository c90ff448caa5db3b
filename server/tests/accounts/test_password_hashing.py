import asyncio
import threading

import pytest
from passlib.context import CryptContext

WAIT_TIMEOUT_SEC = 10


class StubSlowHash:
    """Stands in for bcrypt's CPU time: a verification blocks its thread until `released`."""

    def __init__(self):
        self.call_count = 0
        self.started = threading.Event()
        self.released = threading.Event()

    def verify_password(self, *_):
        self.call_count += 1
        self.started.set()
        self.released.wait(WAIT_TIMEOUT_SEC)
        return False


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"password_hash_max_pending": 3})


@pytest.fixture
async def slow_hash(patron, browser, monkeypatch):
    """Three sign-ins that wait for a hash; a fourth, refused one shows that they have arrived."""
    stub = StubSlowHash()
    monkeypatch.setattr(CryptContext, "verify", stub.verify_password)
    await browser.open_from_app("/auth/sign-in")
    sign_ins = [asyncio.create_task(browser.sign_in()) for _ in range(4)]
    stub.first_reply = await next(asyncio.as_completed(sign_ins))
    await asyncio.to_thread(stub.started.wait, WAIT_TIMEOUT_SEC)
    yield stub
    stub.released.set()
    await asyncio.gather(*sign_ins)


async def test_a_track_is_queued_while_sign_ins_wait_for_a_hash(slow_hash, patron, player):
    assert (await patron.queue_track(player, "t1")).status_code == 201


async def test_waiting_sign_ins_hold_no_database_connection(slow_hash, resources):
    assert resources.engine.pool.checkedout() == 0


async def test_one_hash_runs_at_a_time(slow_hash):
    assert slow_hash.call_count == 1


async def test_a_sign_in_beyond_the_pending_limit_is_asked_to_retry(slow_hash):
    reply = slow_hash.first_reply

    assert (reply.status_code, reply.response.headers["Retry-After"]) == (503, "5")
