"""Reads and submits the hosted pages as a browser does."""

import secrets
from html.parser import HTMLParser
from urllib.parse import parse_qsl, urlsplit
from uuid import UUID

import httpx

from jukepin.auth.authorization_codes import compute_code_challenge
from tests.support.drivers import PatronDriver, read_json

REDIRECT_URI = "app.jukepin://auth/callback"
EMAIL = "sam@example.com"
PASSWORD = "correct horse"


class Page(HTMLParser):
    def __init__(self, response):
        super().__init__()
        self.response = response
        self.status_code = response.status_code
        self.tags = []
        self.links = []
        self.inputs = {}
        self.values_by_action = {}
        self.text_parts = []
        self.feed(response.text)
        self.text = " ".join("".join(self.text_parts).split())

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        self.tags.append(tag)
        if tag == "a":
            self.links.append(attributes["href"])
        elif tag == "form":
            self.form_values = self.values_by_action[attributes["action"]] = {}
        elif tag == "input":
            self.inputs[attributes["name"]] = attributes
            self.form_values[attributes["name"]] = attributes.get("value", "")

    def handle_data(self, data):
        self.text_parts.append(data)

    def list_inputs_with(self, attribute):
        return [name for name, attributes in self.inputs.items() if attribute in attributes]

    @property
    def redirect_query(self):
        assert self.status_code == 303, self.text
        return dict(parse_qsl(urlsplit(self.response.headers["Location"]).query))


class Browser:
    """Has cookies, an IP address and a PKCE verifier of its own."""

    def __init__(self, app, ip="203.0.113.1", base_url="http://test"):
        transport = httpx.ASGITransport(app, client=(ip, 50000))
        self.client = httpx.AsyncClient(transport=transport, base_url=base_url)
        self.code_verifier = secrets.token_urlsafe(32)

    async def open_page(self, path):
        return Page(await self.client.get(path))

    async def open_from_app(self, path, **overrides):
        params = {
            "redirect_uri": REDIRECT_URI,
            "state": "state-1",
            "code_challenge": compute_code_challenge(self.code_verifier),
        }
        return Page(await self.client.get(path, params=params | overrides))

    async def submit_form(self, page, action=None, **values):
        """Submit the form that posts to `action`, or else the page's first form."""
        action = action or next(iter(page.values_by_action))
        return Page(await self.client.post(action, data=page.values_by_action[action] | values))

    async def register(self, **values):
        defaults = {"display_name": "Sam", "email": EMAIL, "password": PASSWORD}
        return await self.submit_form(
            await self.open_from_app("/auth/register"), **defaults | values
        )

    async def sign_in(self, email=EMAIL, password=PASSWORD):
        page = await self.open_from_app("/auth/sign-in")
        return await self.submit_form(page, email=email, password=password)

    async def request_reset(self, email=EMAIL):
        return await self.submit_form(await self.open_page("/auth/password-reset"), email=email)

    async def exchange_code(self, redirect, **overrides):
        body = {"code": redirect.redirect_query["code"], "codeVerifier": self.code_verifier}
        return await self.client.post("/auth/token", json=body | overrides)

    async def finish_sign_in(self, redirect):
        """Do what the app does with the redirect, and return the signed-in patron."""
        token = read_json(await self.exchange_code(redirect))["token"]
        patron = PatronDriver(self.client, token, patron_id=None)
        patron.patron_id = UUID((await patron.get_json("/me"))["id"])
        return patron
