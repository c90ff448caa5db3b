import pytest

from jukepin.resources import Services
from tests.support.credits import FAKE_PROVIDER, FakeReceiptVerifier, buy_credits
from tests.support.pages import EMAIL, PASSWORD, Browser


@pytest.fixture
def services():
    return Services(receipt_verifiers={FAKE_PROVIDER: FakeReceiptVerifier()})


async def open_confirmation(browser, password=PASSWORD):
    form = await browser.open_page("/auth/delete-account")
    return await browser.submit_form(form, email=EMAIL, password=password)


async def test_the_confirmation_states_the_credits_that_will_be_lost(account, browser):
    await buy_credits(account)

    assert "You will lose 5 credits" in (await open_confirmation(browser)).text


async def test_nothing_is_deleted_before_the_confirmation(account, browser):
    await open_confirmation(browser)

    assert (await account.request("GET", "/me")).status_code == 200


async def test_confirming_deletes_the_account(account, browser):
    page = await browser.submit_form(await open_confirmation(browser))

    assert "Account deleted" in page.text
    assert (await account.request("GET", "/me")).status_code == 401


async def test_an_account_that_never_opened_the_app_is_deleted(browser):
    await browser.register()

    await browser.submit_form(await open_confirmation(browser))

    assert (await browser.sign_in()).status_code == 400


async def test_a_wrong_password_gets_no_confirmation(account, browser):
    page = await open_confirmation(browser, password="wrong password")

    assert page.status_code == 400
    assert "deletion_token" not in page.inputs


async def test_a_confirmation_does_not_delete_another_account(account, browser, app):
    await Browser(app).register(email="alex@example.com")

    page = await browser.submit_form(await open_confirmation(browser), email="alex@example.com")

    assert page.status_code == 400


async def test_a_session_token_is_no_confirmation(account, browser):
    page = await browser.submit_form(await open_confirmation(browser), deletion_token=account.token)

    assert page.status_code == 400


async def test_a_confirmation_expires_after_10_minutes(account, browser, clock):
    confirmation = await open_confirmation(browser)
    clock.shift(10 * 60 + 1)

    assert (await browser.submit_form(confirmation)).status_code == 400


async def test_a_password_reset_revokes_a_confirmation(password_page, browser):
    confirmation = await open_confirmation(browser)
    await browser.submit_form(password_page, password="battery staple")

    assert (await browser.submit_form(confirmation)).status_code == 400
