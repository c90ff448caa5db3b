"""One request to a hosted page: its submitted values, and the ways to answer it."""

from collections.abc import Mapping
from dataclasses import dataclass
from ipaddress import IPv6Address, IPv6Network
from pathlib import Path
from typing import Annotated, TypeVar
from urllib.parse import urlencode

from fastapi import Depends, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, FileSystemLoader
from pydantic import ValidationError

from jukepin.auth.errors import EmailTakenError, InvalidResetCodeError
from jukepin.auth.password_reset import RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MIN
from jukepin.auth.quotas import build_form_quota
from jukepin.errors import ApiError, InvalidRequestError
from jukepin.pages.authorization import (
    AuthorizationRequest,
    InvalidLinkError,
    parse_authorization_request,
)
from jukepin.pages.forms import PASSWORD_MIN_LENGTH, Form
from jukepin.pages.security import (
    build_security_headers,
    get_or_create_csrf_token,
    set_csrf_cookie,
    verify_csrf_token,
)
from jukepin.resources import Resources, ResourcesDep

FormT = TypeVar("FormT", bound=Form)

FIELD_BY_ERROR_TYPE: Mapping[type[ApiError], str] = {
    EmailTakenError: "email",
    InvalidResetCodeError: "code",
}

environment = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals.update(
    PASSWORD_MIN_LENGTH=PASSWORD_MIN_LENGTH,
    RESET_CODE_LENGTH=RESET_CODE_LENGTH,
    RESET_CODE_LIFETIME_MIN=RESET_CODE_LIFETIME_MIN,
)


class InvalidFormError(InvalidRequestError):
    def __init__(self, field_errors: Mapping[str, str]) -> None:
        super().__init__()
        self.field_errors = field_errors


def render_template(
    template_name: str,
    context: Mapping[str, object],
    *,
    status_code: int = 200,
    redirect_uri: str | None = None,
) -> Response:
    html = environment.get_template(template_name).render(context, status_code=status_code)
    return HTMLResponse(html, status_code, build_security_headers(redirect_uri))


def get_client_ip(request: Request) -> str:
    """Return an IPv6 client's /64 network, since one subscriber holds all of its addresses."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


@dataclass(frozen=True)
class HostedPage:
    request: Request
    resources: Resources
    values: Mapping[str, str]
    authorization: AuthorizationRequest | None
    client_ip: str

    def require_authorization(self) -> AuthorizationRequest:
        if self.authorization is None:
            raise InvalidLinkError
        return self.authorization

    async def accept_form(self, form_type: type[FormT]) -> FormT:
        """Check the CSRF token, the fields and the IP address's quota, in that order."""
        verify_csrf_token(self.request, self.values.get("csrf_token", ""))
        try:
            form = form_type.model_validate(
                {name: self.values.get(name, "") for name in form_type.model_fields}
            )
        except ValidationError as error:
            messages = {str(item["loc"][0]): str(item["ctx"]["error"]) for item in error.errors()}
            raise InvalidFormError(messages) from None
        quota = build_form_quota(self.resources.settings, self.client_ip)
        await self.resources.rate_limiter.consume_quota(quota)
        return form

    def render_form(
        self, template_name: str, *, status_code: int = 200, **context: object
    ) -> Response:
        csrf_token = get_or_create_csrf_token(self.request)
        fields = self.authorization.model_dump() if self.authorization else {}
        form_context = {
            "csrf_token": csrf_token,
            "authorization_fields": fields,
            "authorization_query": f"?{urlencode(fields)}" if fields else "",
            "values": self.values,
            "field_errors": {},
        }
        response = render_template(
            template_name,
            form_context | context,
            status_code=status_code,
            redirect_uri=fields.get("redirect_uri"),
        )
        set_csrf_cookie(self.request, response, csrf_token)
        return response

    def render_error(self, template_name: str, error: ApiError) -> Response:
        """Show the form again, with the message beside its field or else above the form."""
        field_errors: Mapping[str, str] = {}
        if isinstance(error, InvalidFormError):
            field_errors = error.field_errors
        elif field_name := FIELD_BY_ERROR_TYPE.get(type(error)):
            field_errors = {field_name: error.message}
        response = self.render_form(
            template_name,
            status_code=error.status_code,
            field_errors=field_errors,
            error_message=None if field_errors else error.message,
        )
        response.headers.update(error.headers or {})
        return response

    def redirect_to_app(self, code: str) -> Response:
        url = self.require_authorization().build_redirect_url(code)
        return RedirectResponse(url, status_code=303, headers=build_security_headers(None))


async def load_hosted_page(request: Request, resources: ResourcesDep) -> HostedPage:
    if request.method == "POST":
        form_data = await request.form(max_files=0)
        values = {name: value for name, value in form_data.items() if isinstance(value, str)}
    else:
        # Only these, so that a link cannot put text of its author's choice on a page.
        query = request.query_params
        values = {name: query[name] for name in AuthorizationRequest.model_fields if name in query}
    authorization = parse_authorization_request(resources.settings, values)
    return HostedPage(request, resources, values, authorization, get_client_ip(request))


HostedPageDep = Annotated[HostedPage, Depends(load_hosted_page)]
