"""The parameters with which the app opens a hosted page, and the redirect back to the app."""

from collections.abc import Mapping
from urllib.parse import urlencode, urlsplit

from pydantic import BaseModel, Field, ValidationError

from jukepin.settings import Settings


class InvalidLinkError(Exception):
    """A parameter is missing or malformed, or `redirect_uri` is not in the allowlist."""


class AuthorizationRequest(BaseModel):
    redirect_uri: str
    state: str = Field(pattern=r"^[\x20-\x7e]{1,512}$")
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")

    def build_redirect_url(self, code: str) -> str:
        separator = "&" if urlsplit(self.redirect_uri).query else "?"
        return f"{self.redirect_uri}{separator}{urlencode({'code': code, 'state': self.state})}"


def parse_authorization_request(
    settings: Settings, values: Mapping[str, str]
) -> AuthorizationRequest | None:
    """Return None for a page that was opened outside the app, with none of the parameters."""
    if not any(name in values for name in AuthorizationRequest.model_fields):
        return None
    try:
        authorization = AuthorizationRequest.model_validate(values)
    except ValidationError:
        raise InvalidLinkError from None
    if authorization.redirect_uri not in settings.auth_redirect_uris:
        raise InvalidLinkError
    return authorization
