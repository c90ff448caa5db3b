import asyncio
import socket

import pytest
from pydantic import ValidationError

from jukepin.app import create_app
from jukepin.settings import Settings
from tests.support.drivers import Driver, read_error
from tests.support.pages import Browser


@pytest.fixture
async def app_without_redis(app, settings, services):
    """A second API worker on the same database, whose Redis refuses connections."""
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{unlistening_socket.getsockname()[1]}"
        changes = {"redis_url": redis_url, "rate_limit_patron_writes": "1 per minute"}
        worker_app = create_app(settings.model_copy(update=changes), services)
        async with worker_app.router.lifespan_context(worker_app):
            yield worker_app


async def fail_sign_ins(browser, count):
    return [(await browser.sign_in(password="wrong password")).status_code for _ in range(count)]


async def test_the_eleventh_failed_sign_in_is_rate_limited(account, browser):
    assert await fail_sign_ins(browser, 11) == [400] * 10 + [429]


async def test_the_right_password_is_refused_past_the_limit(account, browser):
    await fail_sign_ins(browser, 10)

    assert (await browser.sign_in()).status_code == 429


async def test_a_rate_limited_page_says_when_to_retry(account, browser):
    await fail_sign_ins(browser, 10)

    page = await browser.sign_in()

    assert "Too many attempts. Try again in 15 minutes." in page.text
    assert 840 < int(page.response.headers["Retry-After"]) <= 900


async def test_concurrent_guesses_get_ten_attempts_in_all(account, app):
    pages = await asyncio.gather(*(Browser(app).sign_in(password="wrong") for _ in range(14)))

    assert sorted(page.status_code for page in pages) == [400] * 10 + [429] * 4


async def test_successful_sign_ins_are_not_counted(account, browser, settings):
    settings.rate_limit_per_email = "5 per hour"

    assert [(await browser.sign_in()).status_code for _ in range(12)] == [303] * 12


async def test_failures_elsewhere_do_not_lock_out_the_owner(account, browser, app):
    await fail_sign_ins(Browser(app, ip="203.0.113.2"), 11)

    assert (await browser.sign_in()).status_code == 303


async def test_failures_do_not_lock_out_others_at_the_same_ip_address(browser):
    await browser.register(email="alex@example.com")
    await fail_sign_ins(browser, 11)

    assert (await browser.sign_in(email="alex@example.com")).status_code == 303


async def test_failures_from_many_ip_addresses_share_the_limit_per_email(account, app, settings):
    settings.rate_limit_per_email = "3 per hour"
    for index in range(3):
        await fail_sign_ins(Browser(app, ip=f"198.51.100.{index}"), 1)

    assert (await Browser(app, ip="198.51.100.9").sign_in()).status_code == 429


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 303),
        ("::ffff:198.51.100.1", "::ffff:198.51.100.2", 303),
    ],
)
async def test_an_ipv6_network_counts_as_one_address(
    account, app, first_ip, second_ip, expected_status
):
    await fail_sign_ins(Browser(app, ip=first_ip), 10)

    assert (await Browser(app, ip=second_ip).sign_in()).status_code == expected_status


async def test_the_deletion_page_shares_the_sign_in_limit(account, browser):
    await fail_sign_ins(browser, 10)
    form = await browser.open_page("/auth/delete-account")

    page = await browser.submit_form(form, email="sam@example.com", password="wrong password")

    assert page.status_code == 429


async def test_the_eleventh_reset_request_is_rate_limited(browser):
    pages = [await browser.request_reset() for _ in range(11)]

    assert [page.status_code for page in pages] == [200] * 10 + [429]


async def test_300_patrons_register_from_one_ip_address(browser):
    form = await browser.open_from_app("/auth/register")

    statuses = set()
    for index in range(300):
        values = {"display_name": "Sam", "email": f"{index}@example.com", "password": "12345678"}
        statuses.add((await browser.submit_form(form, **values)).status_code)

    assert statuses == {303}


async def test_registrations_past_the_limit_per_ip_address_are_refused(browser, settings):
    settings.rate_limit_forms_per_ip = "2 per minute"

    pages = [await browser.register(email=f"{index}@example.com") for index in range(3)]

    assert [page.status_code for page in pages] == [303, 303, 429]


async def test_redis_keys_hold_no_email_or_ip_address(browser, resources, settings):
    await fail_sign_ins(browser, 1)

    keys = await resources.redis.keys(f"{settings.redis_key_prefix}rate-limit*")

    assert len(keys) == 3
    assert [key for key in keys if b"example.com" in key or b"203.0.113" in key] == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/checkins"),
        ("DELETE", "/checkins/current"),
        ("POST", "/purchases"),
        ("POST", "/auth/logout"),
        ("DELETE", "/me"),
    ],
)
async def test_patron_writes_share_one_limit(account, settings, method, path):
    settings.rate_limit_patron_writes = "1 per minute"
    await account.check_out()

    assert read_error(await account.request(method, path)) == (429, "rate_limited")


async def test_the_write_limit_is_per_patron(account, factory, settings):
    settings.rate_limit_patron_writes = "1 per minute"
    await account.check_out()

    assert (await (await factory.create_patron()).check_out()).status_code == 204


async def test_queueing_is_exempt_from_the_write_limit(account, player, settings):
    settings.rate_limit_patron_writes = "1 per minute"
    await account.check_in(player)

    assert (await account.queue_track(player, "t1")).status_code == 201


async def test_without_redis_a_patron_registers_and_signs_in(app_without_redis):
    browser = Browser(app_without_redis)

    response = await browser.exchange_code(await browser.register())

    assert response.status_code == 200


async def test_without_redis_failed_sign_ins_are_still_limited(account, app_without_redis):
    assert await fail_sign_ins(Browser(app_without_redis), 11) == [400] * 10 + [429]


async def test_without_redis_patron_writes_are_not_limited(account, app_without_redis):
    driver = Driver(Browser(app_without_redis).client, account.token)

    responses = [await driver.request("DELETE", "/checkins/current") for _ in range(3)]

    assert [response.status_code for response in responses] == [204] * 3


def test_a_malformed_rate_is_refused_at_start_up(settings):
    with pytest.raises(ValidationError, match="rate_limit_per_email"):
        Settings(**settings.model_dump() | {"rate_limit_per_email": "often"})
