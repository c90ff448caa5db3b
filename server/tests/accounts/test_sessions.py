from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from jukepin.auth.models import AuthorizationCode, AuthSession, PasswordReset
from jukepin.events import enqueue_task
from jukepin.worker import INTERVAL_SEC_BY_TASK
from tests.support.drivers import Driver, read_error
from tests.support.mail import run_queued_tasks
from tests.support.sockets import subscribe_to_venue


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


async def test_the_token_subject_is_the_patrons_auth_subject(account):
    assert read_claims(account.token)["sub"] == (await account.get_json("/me"))["authSubject"]


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(89, 200), (91, 401)])
async def test_a_token_expires_after_90_days(account, clock, elapsed_days, expected_status):
    clock.shift(timedelta(days=elapsed_days))

    assert (await account.request("GET", "/me")).status_code == expected_status


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_a_token_without_the_servers_signature_is_refused(account, client, key, algorithm):
    driver = Driver(client, jwt.encode(read_claims(account.token), key, algorithm))

    assert read_error(await driver.request("GET", "/me")) == (401, "unauthorized")


async def test_me_describes_the_current_check_in(patron, player):
    me = await patron.get_json("/me")

    assert me["checkIn"]["venueId"] == player.venue_id
    assert me["currentCheckInId"] == me["checkIn"]["id"]


async def test_logout_revokes_the_token(account):
    assert (await account.request("POST", "/auth/logout")).status_code == 204

    assert read_error(await account.request("GET", "/me")) == (401, "unauthorized")


async def test_logout_leaves_another_device_signed_in(account, browser):
    other_device = await browser.finish_sign_in(await browser.sign_in())

    await account.request("POST", "/auth/logout")

    assert (await other_device.request("GET", "/me")).status_code == 200


async def test_logout_ends_the_check_in(account, browser, player):
    await account.check_in(player)
    await account.request("POST", "/auth/logout")

    patron = await browser.finish_sign_in(await browser.sign_in())

    me = await patron.get_json("/me")
    assert (me["checkIn"], me["lastCheckIn"]["endReason"]) == (None, "logged_out")


async def test_logout_closes_the_open_socket(patron, player, socket_url):
    async with subscribe_to_venue(socket_url, patron, player) as socket:
        await patron.request("POST", "/auth/logout")

        assert await socket.wait_for_close_code() == 4401


@pytest.mark.parametrize(
    ("elapsed", "expected_row_counts"),
    [
        (timedelta(minutes=4), [1, 1, 1]),
        (timedelta(minutes=6), [0, 1, 1]),
        (timedelta(minutes=16), [0, 0, 1]),
        (timedelta(days=91), [0, 0, 0]),
    ],
)
async def test_cleanup_deletes_only_expired_codes_and_sessions(
    account, browser, resources, clock, elapsed, expected_row_counts
):
    await browser.sign_in()
    await browser.request_reset()
    clock.shift(elapsed)

    async with resources.transaction() as session:
        enqueue_task(session, "auth.delete_expired")
    await run_queued_tasks(resources)

    async with resources.read() as session:
        row_counts = [
            await session.scalar(select(func.count()).select_from(model))
            for model in (AuthorizationCode, PasswordReset, AuthSession)
        ]
    assert row_counts == expected_row_counts


def test_beat_schedules_the_cleanup_every_10_minutes():
    assert INTERVAL_SEC_BY_TASK["auth.delete_expired"] == 600
