import re
from unittest.mock import AsyncMock

import pytest
from sqlalchemy.exc import OperationalError

from tests.support.pages import EMAIL, PASSWORD, Browser

PAGE_PATHS = [
    "/auth/register",
    "/auth/sign-in",
    "/auth/password-reset",
    "/auth/delete-account",
    "/privacy",
]
FORM_ACTIONS = [
    "/auth/register",
    "/auth/sign-in",
    "/auth/password-reset",
    "/auth/password-reset/resend",
    "/auth/password-reset/code",
    "/auth/password-reset/password",
    "/auth/delete-account",
    "/auth/delete-account/confirm",
]
MARKUP = '"><script>alert(1)</script>'


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_a_page_cannot_be_framed(browser, path):
    headers = (await browser.open_from_app(path)).response.headers

    assert headers["X-Frame-Options"] == "DENY"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


async def test_the_policy_allows_only_own_assets_and_the_redirect_to_the_app(browser):
    page = await browser.open_from_app("/auth/sign-in")

    assert page.response.headers["Content-Security-Policy"] == (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self' app.jukepin:; frame-ancestors 'none'; base-uri 'none'"
    )


async def test_the_policy_allows_only_the_origin_of_a_web_redirect_uri(browser, settings):
    settings.auth_redirect_uris = ["https://app.example.com/callback"]

    page = await browser.open_from_app(
        "/auth/sign-in", redirect_uri="https://app.example.com/callback"
    )

    policy = page.response.headers["Content-Security-Policy"]
    assert "form-action 'self' https://app.example.com;" in policy


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "https://other.example/callback"},
        {"redirect_uri": "app.jukepin://auth/callback/other"},
        {"redirect_uri": "app.jukepin://auth/callback?next=1"},
        {"state": ""},
        {"state": "s" * 513},
        {"state": "line\n"},
        {"code_challenge": "short"},
    ],
)
async def test_a_malformed_link_shows_no_form(browser, overrides):
    page = await browser.open_from_app("/auth/sign-in", **overrides)

    assert (page.status_code, page.inputs) == (400, {})
    assert "This link doesn’t work" in page.text


@pytest.mark.parametrize("path", ["/auth/register", "/auth/sign-in"])
async def test_a_link_without_parameters_is_invalid(browser, path):
    assert (await browser.open_page(path)).status_code == 400


async def test_a_redirect_uri_changed_in_the_form_is_refused(browser):
    page = await browser.register(redirect_uri="https://other.example/callback")

    assert page.status_code == 400


@pytest.mark.parametrize("action", FORM_ACTIONS)
async def test_a_form_is_refused_with_another_browsers_csrf_token(app, browser, action):
    await browser.open_from_app("/auth/sign-in")
    other_page = await Browser(app).open_from_app("/auth/sign-in")

    response = await browser.client.post(action, data=other_page.values_by_action["/auth/sign-in"])

    assert response.status_code == 403


async def test_a_form_is_refused_with_neither_token_nor_cookie(browser):
    response = await browser.client.post("/auth/password-reset", data={"email": EMAIL})

    assert response.status_code == 403


async def test_a_form_whose_cookie_expired_succeeds_on_the_second_attempt(account, browser):
    page = await browser.open_from_app("/auth/sign-in")
    browser.client.cookies.clear()
    refusal = await browser.submit_form(page, email=EMAIL, password=PASSWORD)

    assert (await browser.submit_form(refusal, password=PASSWORD)).status_code == 303


async def test_a_second_tab_leaves_the_first_ones_form_valid(account, browser):
    page = await browser.open_from_app("/auth/sign-in")
    await browser.open_from_app("/auth/register")

    assert (await browser.submit_form(page, email=EMAIL, password=PASSWORD)).status_code == 303


async def test_over_https_the_csrf_cookie_is_bound_to_the_host(app):
    page = await Browser(app, base_url="https://test").open_page("/auth/password-reset")

    assert re.fullmatch(
        r"__Host-jukepin_csrf=[\w-]{43}; HttpOnly; Path=/; SameSite=lax; Secure",
        page.response.headers["Set-Cookie"],
    )


@pytest.mark.parametrize("field", ["display_name", "email", "state"])
async def test_markup_in_a_field_stays_text(browser, field):
    page = await browser.register(password="", **{field: MARKUP})

    assert "script" not in page.tags
    assert page.inputs[field]["value"] == MARKUP


async def test_markup_in_a_stored_display_name_stays_text(browser):
    await browser.register(display_name=MARKUP)
    form = await browser.open_page("/auth/delete-account")

    page = await browser.submit_form(form, email=EMAIL, password=PASSWORD)

    assert "script" not in page.tags
    assert MARKUP in page.text


async def test_a_link_cannot_fill_in_a_field(browser):
    page = await browser.open_from_app("/auth/sign-in", email="other@example.com")

    assert page.inputs["email"]["value"] == ""


async def test_an_oversized_form_gets_a_page_that_says_so(browser):
    page = await browser.register(display_name="x" * 70_000)

    assert page.status_code == 413
    assert "The form was too long" in page.text


async def test_a_disconnect_during_a_submission_is_no_server_error(app):
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/auth/sign-in",
        "query_string": b"",
        "headers": [(b"content-type", b"application/x-www-form-urlencoded")],
    }
    send = AsyncMock()

    await app(scope, AsyncMock(return_value={"type": "http.disconnect"}), send)

    assert send.call_args_list[0].args[0]["status"] == 400


async def test_a_database_outage_gets_a_page_that_says_so(browser, resources, monkeypatch):
    def raise_connection_error():
        raise OperationalError(None, None, ConnectionRefusedError())

    monkeypatch.setattr(resources, "read", raise_connection_error)

    page = await browser.sign_in()

    assert page.status_code == 503
    assert "We’ll be right back" in page.text


async def test_every_asset_of_a_page_is_served(browser, client):
    html = (await browser.open_page("/privacy")).response.text
    style_sheet = (await client.get("/static/pages.css")).text
    paths = set(re.findall(r'"(/static/[^"]+)"', html))
    paths |= {f"/static/{path}" for path in re.findall(r"url\('([^']+)'\)", style_sheet)}

    assert [(await client.get(path)).status_code for path in paths] == [200] * 7


async def test_the_privacy_page_names_the_operators_contact(browser, settings):
    settings.operator_email = "privacy@example.com"

    assert "mailto:privacy@example.com" in (await browser.open_page("/privacy")).links
