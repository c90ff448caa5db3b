import asyncio

import pytest

from jukepin.auth.authorization_codes import compute_code_challenge
from tests.support.drivers import read_error
from tests.support.pages import EMAIL, PASSWORD, Browser


async def test_a_second_sign_in_returns_the_same_patron(account, browser):
    patron = await browser.finish_sign_in(await browser.sign_in())

    assert patron.patron_id == account.patron_id


@pytest.mark.parametrize(
    "typed", [" Sam@Example.COM ", "sam@example.com\u200b", "ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ"]
)
async def test_the_email_is_matched_however_it_is_typed(account, browser, typed):
    assert (await browser.sign_in(email=typed)).status_code == 303


async def test_an_international_domain_matches_its_ascii_form(browser):
    await browser.register(email="sam@bücher.example")

    assert (await browser.sign_in(email="sam@xn--bcher-kva.example")).status_code == 303


@pytest.mark.parametrize(
    ("email", "password"), [(EMAIL, "wrong password"), ("nobody@example.com", PASSWORD)]
)
async def test_a_wrong_password_and_an_unknown_email_get_one_message(
    account, browser, email, password
):
    page = await browser.sign_in(email, password)

    assert page.status_code == 400
    assert "That e-mail and password don’t match." in page.text


async def test_the_last_character_of_a_128_character_password_counts(browser):
    await browser.register(password="é" * 127 + "a")

    assert (await browser.sign_in(password="é" * 127 + "b")).status_code == 400
    assert (await browser.sign_in(password="é" * 127 + "a")).status_code == 303


async def test_a_password_matches_in_composed_and_decomposed_form(browser):
    await browser.register(password="caf\u00e9 au lait")

    assert (await browser.sign_in(password="cafe\u0301 au lait")).status_code == 303


async def test_a_password_is_not_cut_at_a_nul_character(browser):
    await browser.register(password="password\x00one")

    assert (await browser.sign_in(password="password\x00two")).status_code == 400


async def test_the_state_returns_unchanged(account, browser):
    page = await browser.open_from_app("/auth/sign-in", state='a&b=c "#?+%')

    redirect = await browser.submit_form(page, email=EMAIL, password=PASSWORD)

    assert redirect.redirect_query["state"] == 'a&b=c "#?+%'


async def test_the_link_from_register_to_sign_in_keeps_the_apps_request(account, browser):
    register_page = await browser.open_from_app("/auth/register")
    sign_in_page = await browser.open_page(register_page.links[0])

    redirect = await browser.submit_form(sign_in_page, email=EMAIL, password=PASSWORD)

    assert (await browser.exchange_code(redirect)).status_code == 200


def test_the_code_challenge_matches_the_example_of_rfc_7636():
    challenge = compute_code_challenge("dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk")

    assert challenge == "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


async def test_concurrent_exchanges_of_one_code_give_one_token(browser):
    redirect = await browser.register()

    responses = await asyncio.gather(*(browser.exchange_code(redirect) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


async def test_concurrent_first_sign_ins_create_one_patron(app):
    first, second = Browser(app), Browser(app)
    first_redirect, second_redirect = await first.register(), await second.sign_in()

    patrons = await asyncio.gather(
        first.finish_sign_in(first_redirect), second.finish_sign_in(second_redirect)
    )

    assert patrons[0].patron_id == patrons[1].patron_id


async def test_a_code_is_refused_with_another_verifier(browser):
    response = await browser.exchange_code(await browser.register(), codeVerifier="x" * 43)

    assert read_error(response) == (400, "invalid_authorization_code")


async def test_a_wrong_verifier_does_not_use_up_the_code(browser):
    redirect = await browser.register()
    await browser.exchange_code(redirect, codeVerifier="x" * 43)

    assert (await browser.exchange_code(redirect)).status_code == 200


@pytest.mark.parametrize(("elapsed_sec", "expected_status"), [(270, 200), (301, 400)])
async def test_a_code_expires_after_5_minutes(browser, clock, elapsed_sec, expected_status):
    redirect = await browser.register()
    clock.shift(elapsed_sec)

    assert (await browser.exchange_code(redirect)).status_code == expected_status


async def test_the_token_response_is_not_cached(browser):
    response = await browser.exchange_code(await browser.register())

    assert response.headers["Cache-Control"] == "no-store"
