import asyncio

import pytest
from sqlalchemy import select

from jukepin.auth.models import Credential
from tests.support.pages import EMAIL, PASSWORD, Browser


async def test_registration_redirects_to_the_app_with_its_state(browser):
    redirect = await browser.register()

    code = redirect.redirect_query["code"]
    assert redirect.response.headers["Location"] == (
        f"app.jukepin://auth/callback?code={code}&state=state-1"
    )


async def test_a_new_patron_has_no_credits_and_no_check_in(account):
    me = await account.get_json("/me")

    assert (me["displayName"], me["creditBalance"], me["checkIn"]) == ("Sam", 0, None)


async def test_the_password_is_stored_as_a_bcrypt_hash(account, resources):
    async with resources.read() as session:
        password_hash = await session.scalar(select(Credential.password_hash))

    assert password_hash.startswith("$bcrypt-sha256$")


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("Al", "Al"),
        ("x" * 30, "x" * 30),
        ("美咲", "美咲"),
        ("Олена Ґудзь", "Олена Ґудзь"),
        ("علی\u200cرضا", "علی\u200cرضا"),
        ("प्रियंका", "प्रियंका"),
        ("DJ 🎧", "DJ 🎧"),
        ("  Mary \t\u00a0Jane ", "Mary Jane"),
        ("Zoe\u0308", "Zo\u00eb"),
        ("Sa\x00m\u202e", "Sam"),
    ],
)
async def test_display_names_are_accepted_in_any_script(browser, typed, expected):
    patron = await browser.finish_sign_in(await browser.register(display_name=typed))

    assert (await patron.get_json("/me"))["displayName"] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("display_name", " \u200b\u200d ", "Enter a display name."),
        ("display_name", " S ", "Use 2 to 30 characters."),
        ("display_name", "x" * 31, "Use 2 to 30 characters."),
        ("email", "", "Enter your e-mail."),
        ("email", "sam@example", "Enter an e-mail like name@example.com."),
        ("email", "sam@example.com\r\nBcc: a@example.com", "Enter an e-mail like"),
        ("email", "=?utf-8?q?sam=0A?=@example.com", "Enter an e-mail like"),
        ("email", "s" * 250 + "@example.com", "This e-mail is too long."),
        ("password", "1234567", "Use at least 8 characters."),
        ("password", "x" * 129, "Use at most 128 characters."),
    ],
)
async def test_an_invalid_field_is_marked_with_its_message(browser, field, value, expected_message):
    page = await browser.register(**{field: value})

    assert page.status_code == 422
    assert page.list_inputs_with("aria-invalid") == [field]
    assert expected_message in page.text


async def test_the_first_invalid_field_gets_the_focus(browser):
    page = await browser.register(email="", password="")

    assert page.list_inputs_with("autofocus") == ["email"]


async def test_a_refused_form_keeps_the_typed_name_and_email(browser):
    page = await browser.register(display_name="Sam", email="Sam@Example", password="short")

    assert page.inputs["display_name"]["value"] == "Sam"
    assert page.inputs["email"]["value"] == "Sam@Example"


async def test_a_refused_form_does_not_echo_the_password(browser):
    page = await browser.register(email="invalid")

    assert PASSWORD not in page.response.text


async def test_a_refused_form_can_be_corrected_and_sent_again(browser):
    page = await browser.register(email="invalid")

    redirect = await browser.submit_form(page, email=EMAIL, password=PASSWORD)

    assert redirect.status_code == 303


async def test_a_registered_email_is_refused_in_any_letter_case(account, browser):
    page = await browser.register(email=" SAM@example.com")

    assert page.status_code == 409
    assert "This e-mail already has an account." in page.text


async def test_concurrent_registrations_of_one_email_create_one_account(app):
    pages = await asyncio.gather(*(Browser(app).register() for _ in range(5)))

    assert sorted(page.status_code for page in pages) == [303, 409, 409, 409, 409]


async def test_a_double_tap_on_create_account_still_reaches_the_app(browser):
    await browser.register()

    assert (await browser.register()).status_code == 303


async def test_a_repeated_registration_with_another_password_is_refused(browser):
    await browser.register()

    assert (await browser.register(password="another password")).status_code == 400
