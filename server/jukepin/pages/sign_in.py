"""The register and sign-in pages."""

from fastapi import Response

from jukepin.auth.authorization_codes import has_authorization_code, issue_authorization_code
from jukepin.auth.credentials import authenticate_credential, register_credential
from jukepin.auth.errors import EmailTakenError
from jukepin.auth.models import Credential
from jukepin.errors import ApiError
from jukepin.pages.forms import RegisterForm, SignInForm
from jukepin.pages.page import HostedPage, HostedPageDep
from jukepin.pages.routing import create_page_router

router = create_page_router()


@router.get("/auth/register")
async def show_register_form(page: HostedPageDep) -> Response:
    page.require_authorization()
    return page.render_form("register.html")


@router.post("/auth/register")
async def submit_register_form(page: HostedPageDep) -> Response:
    code_challenge = page.require_authorization().code_challenge
    try:
        form = await page.accept_form(RegisterForm)
        credential = await register_once(page, form, code_challenge)
        code = await issue_authorization_code(page.resources, credential, code_challenge)
    except ApiError as error:
        return page.render_error("register.html", error)
    return page.redirect_to_app(code)


async def register_once(page: HostedPage, form: RegisterForm, code_challenge: str) -> Credential:
    """Sign in on a double tap, whose first response the browser has discarded."""
    resources = page.resources
    try:
        return await register_credential(
            resources, email=form.email, password=form.password, display_name=form.display_name
        )
    except EmailTakenError:
        if not await has_authorization_code(
            resources, email=form.email, code_challenge=code_challenge
        ):
            raise
    return await authenticate_credential(
        resources, email=form.email, password=form.password, client_ip=page.client_ip
    )


@router.get("/auth/sign-in")
async def show_sign_in_form(page: HostedPageDep) -> Response:
    page.require_authorization()
    return page.render_form("sign_in.html")


@router.post("/auth/sign-in")
async def submit_sign_in_form(page: HostedPageDep) -> Response:
    code_challenge = page.require_authorization().code_challenge
    try:
        form = await page.accept_form(SignInForm)
        credential = await authenticate_credential(
            page.resources, email=form.email, password=form.password, client_ip=page.client_ip
        )
        code = await issue_authorization_code(page.resources, credential, code_challenge)
    except ApiError as error:
        return page.render_error("sign_in.html", error)
    return page.redirect_to_app(code)
