import asyncio

import pytest

from jukepin.auth.authorization_codes import issue_authorization_code
from jukepin.auth.credentials import authenticate_credential
from jukepin.auth.errors import InvalidCredentialsError
from tests.support.drivers import read_error
from tests.support.mail import run_queued_tasks
from tests.support.pages import EMAIL, PASSWORD, Browser
from tests.support.sockets import subscribe_to_venue

NEW_PASSWORD = "battery staple"
UNKNOWN_EMAIL = "nobody@example.com"
RESEND_ACTION = "/auth/password-reset/resend"


def build_wrong_code(mailbox):
    return f"{(int(mailbox.read_latest_code()) + 1) % 10**8:08}"


async def test_the_new_password_signs_in(password_page, browser):
    await browser.submit_form(password_page, password=NEW_PASSWORD)

    assert (await browser.sign_in(password=NEW_PASSWORD)).status_code == 303


async def test_the_old_password_is_refused(password_page, browser):
    await browser.submit_form(password_page, password=NEW_PASSWORD)

    assert (await browser.sign_in(password=PASSWORD)).status_code == 400


async def test_a_reset_revokes_the_old_token(password_page, browser, account):
    await browser.submit_form(password_page, password=NEW_PASSWORD)

    assert read_error(await account.request("GET", "/me")) == (401, "unauthorized")


async def test_a_reset_closes_the_open_socket(password_page, browser, account, player, socket_url):
    await account.check_in(player)
    async with subscribe_to_venue(socket_url, account, player) as socket:
        await browser.submit_form(password_page, password=NEW_PASSWORD)

        assert await socket.wait_for_close_code() == 4401


async def test_a_reset_revokes_an_unexchanged_sign_in_code(password_page, browser):
    redirect = await browser.sign_in()

    await browser.submit_form(password_page, password=NEW_PASSWORD)

    assert (await browser.exchange_code(redirect)).status_code == 400


async def test_a_sign_in_that_a_reset_overtakes_gets_no_code(password_page, browser, resources):
    credential = await authenticate_credential(
        resources, email=EMAIL, password=PASSWORD, client_ip="203.0.113.9"
    )
    await browser.submit_form(password_page, password=NEW_PASSWORD)

    with pytest.raises(InvalidCredentialsError):
        await issue_authorization_code(resources, credential, "c" * 43)


async def test_a_reset_begun_in_the_app_leads_back_to_the_app(account, browser, resources, mailbox):
    sign_in_page = await browser.open_from_app("/auth/sign-in")
    page = await browser.submit_form(await browser.open_page(sign_in_page.links[0]), email=EMAIL)
    await run_queued_tasks(resources)
    page = await browser.submit_form(page, code=mailbox.read_latest_code())
    page = await browser.submit_form(page, password=NEW_PASSWORD)

    patron = await browser.finish_sign_in(await browser.submit_form(page, password=NEW_PASSWORD))

    assert patron.patron_id == account.patron_id


async def test_a_reset_lifts_the_sign_in_rate_limit(password_page, browser):
    for _ in range(10):
        await browser.sign_in(password="wrong password")

    await browser.submit_form(password_page, password=NEW_PASSWORD)

    assert (await browser.sign_in(password=NEW_PASSWORD)).status_code == 303


async def test_a_known_and_an_unknown_address_get_the_same_page(account, browser):
    known = await browser.request_reset(EMAIL)
    unknown = await browser.request_reset(UNKNOWN_EMAIL)

    assert (known.status_code, unknown.status_code) == (200, 200)
    assert unknown.response.text.replace(UNKNOWN_EMAIL, EMAIL) == known.response.text


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
async def test_the_sixth_code_is_rate_limited_for_any_address(account, browser, email):
    page = await browser.request_reset(email)

    replies = [await browser.submit_form(page, code="00000000") for _ in range(6)]

    assert [reply.status_code for reply in replies] == [400, 400, 400, 400, 400, 429]


async def test_concurrent_guesses_get_five_attempts_in_all(code_page, browser, mailbox):
    code = build_wrong_code(mailbox)

    replies = await asyncio.gather(*(browser.submit_form(code_page, code=code) for _ in range(8)))

    assert sorted(reply.status_code for reply in replies) == [400] * 5 + [429] * 3


async def test_the_right_code_is_refused_after_five_wrong_ones(code_page, browser, mailbox):
    for _ in range(5):
        await browser.submit_form(code_page, code=build_wrong_code(mailbox))

    page = await browser.submit_form(code_page, code=mailbox.read_latest_code())

    assert page.status_code == 429
    assert "Too many wrong codes." in page.text


async def test_the_last_step_checks_the_code_again(password_page, browser, mailbox):
    page = await browser.submit_form(
        password_page, code=build_wrong_code(mailbox), password=NEW_PASSWORD
    )

    assert page.status_code == 400


async def test_a_code_does_not_reset_another_account(password_page, browser, app, resources):
    await Browser(app).register(email="alex@example.com")
    await browser.request_reset("alex@example.com")
    await run_queued_tasks(resources)

    page = await browser.submit_form(password_page, email="alex@example.com", password=NEW_PASSWORD)

    assert page.status_code == 400


async def test_concurrent_uses_of_one_code_reset_once(password_page, browser):
    pages = await asyncio.gather(
        *(browser.submit_form(password_page, password=f"password {index}") for index in range(3))
    )

    assert sorted(page.status_code for page in pages) == [200, 400, 400]


async def test_a_double_tap_on_save_says_that_the_password_may_be_saved(password_page, browser):
    await browser.submit_form(password_page, password=NEW_PASSWORD)

    page = await browser.submit_form(password_page, password=NEW_PASSWORD)

    assert "If you just saved a password, sign in with it." in page.text


async def test_a_code_expires_after_15_minutes(code_page, browser, mailbox, clock):
    clock.shift(15 * 60 + 1)

    page = await browser.submit_form(code_page, code=mailbox.read_latest_code())

    assert page.status_code == 400


@pytest.mark.parametrize("digits", ["0123456789", "٠١٢٣٤٥٦٧٨٩", "０１２３４５６７８９"])
async def test_a_code_is_read_with_spaces_and_in_any_script(code_page, browser, mailbox, digits):
    code = mailbox.read_latest_code().translate(str.maketrans("0123456789", digits))

    page = await browser.submit_form(code_page, code=f" {code[:4]} {code[4:]} ")

    assert "Set a new password" in page.text


async def test_a_short_new_password_does_not_use_up_the_code(password_page, browser):
    refusal = await browser.submit_form(password_page, password="short")

    page = await browser.submit_form(refusal, password=NEW_PASSWORD)

    assert (refusal.status_code, page.status_code) == (422, 200)


async def test_a_new_code_replaces_the_previous_one(code_page, browser, mailbox, resources, clock):
    old_code = mailbox.read_latest_code()
    clock.shift(31)
    await browser.submit_form(code_page, RESEND_ACTION)
    await run_queued_tasks(resources)

    old_reply = await browser.submit_form(code_page, code=old_code)
    new_reply = await browser.submit_form(code_page, code=mailbox.read_latest_code())

    assert (old_reply.status_code, new_reply.status_code) == (400, 200)


async def test_a_repeated_request_within_30_seconds_sends_no_second_mail(
    code_page, browser, mailbox, resources
):
    await browser.submit_form(code_page, RESEND_ACTION)
    await run_queued_tasks(resources)

    assert len(mailbox.messages) == 1
