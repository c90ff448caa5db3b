"""The three steps of a password reset: the address, the mailed code, the new password."""

from fastapi import Response

from jukepin.auth.errors import InvalidResetCodeError
from jukepin.auth.password_reset import (
    RESEND_INTERVAL,
    request_password_reset,
    reset_password,
    verify_reset_code,
)
from jukepin.errors import ApiError
from jukepin.pages.forms import NewPasswordForm, ResetCodeForm, ResetRequestForm
from jukepin.pages.page import HostedPageDep, render_template
from jukepin.pages.routing import create_page_router
from jukepin.rate_limits import RateLimitedError

router = create_page_router()


# A later step's address is reached by GET when the browser restores or shares the tab.
@router.get("/auth/password-reset")
@router.get("/auth/password-reset/{step}")
async def show_reset_request_form(page: HostedPageDep) -> Response:
    return page.render_form("reset_request.html")


@router.post("/auth/password-reset")
async def submit_reset_request_form(page: HostedPageDep) -> Response:
    try:
        form = await page.accept_form(ResetRequestForm)
        await request_password_reset(page.resources, email=form.email, client_ip=page.client_ip)
    except ApiError as error:
        return page.render_error("reset_request.html", error)
    return page.render_form("reset_code.html")


@router.post("/auth/password-reset/resend")
async def submit_resend_form(page: HostedPageDep) -> Response:
    try:
        form = await page.accept_form(ResetRequestForm)
        is_new_code = await request_password_reset(
            page.resources, email=form.email, client_ip=page.client_ip
        )
    except ApiError as error:
        return page.render_error("reset_code.html", error)
    if not is_new_code:
        message = "You asked for one just now. Give it half a minute, then try again."
        too_soon_error = RateLimitedError(RESEND_INTERVAL.total_seconds(), message)
        return page.render_error("reset_code.html", too_soon_error)
    return page.render_form("reset_code.html", notice="Done. Only the newest code works.")


@router.post("/auth/password-reset/code")
async def submit_reset_code_form(page: HostedPageDep) -> Response:
    try:
        form = await page.accept_form(ResetCodeForm)
        await verify_reset_code(page.resources, email=form.email, code=form.code)
    except ApiError as error:
        return page.render_error("reset_code.html", error)
    return page.render_form("reset_password.html")


@router.post("/auth/password-reset/password")
async def submit_new_password_form(page: HostedPageDep) -> Response:
    try:
        form = await page.accept_form(NewPasswordForm)
        await reset_password(
            page.resources,
            email=form.email,
            code=form.code,
            password=form.password,
            client_ip=page.client_ip,
        )
    except InvalidResetCodeError as error:
        # The previous step accepted this code, so it has expired or a double tap has used it.
        message = "That code is used or expired. If you just saved a password, sign in with it."
        return page.render_form(
            "reset_request.html", status_code=error.status_code, error_message=message
        )
    except ApiError as error:
        return page.render_error("reset_password.html", error)
    if page.authorization is None:
        return render_template("reset_done.html", {})
    return page.render_form("sign_in.html", notice="Password changed. Sign in with the new one.")
