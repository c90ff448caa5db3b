"""Account deletion without the app, which Google Play requires at a web address."""

from fastapi import Response

from jukepin.accounts.deletion import delete_account
from jukepin.accounts.deletion_tokens import create_deletion_token, verify_deletion_token
from jukepin.auth.credentials import authenticate_credential, find_patron
from jukepin.errors import ApiError
from jukepin.pages.forms import DeletionForm, SignInForm
from jukepin.pages.page import HostedPageDep, render_template
from jukepin.pages.routing import create_page_router

router = create_page_router()


@router.get("/auth/delete-account")
@router.get("/auth/delete-account/confirm")
async def show_deletion_form(page: HostedPageDep) -> Response:
    return page.render_form("delete_sign_in.html")


@router.post("/auth/delete-account")
async def submit_deletion_form(page: HostedPageDep) -> Response:
    try:
        form = await page.accept_form(SignInForm)
        credential = await authenticate_credential(
            page.resources, email=form.email, password=form.password, client_ip=page.client_ip
        )
    except ApiError as error:
        return page.render_error("delete_sign_in.html", error)

    async with page.resources.read() as session:
        patron = await find_patron(session, credential.subject)
    return page.render_form(
        "delete_confirm.html",
        display_name=credential.display_name,
        credit_balance=patron.credit_balance if patron else 0,
        deletion_token=create_deletion_token(page.resources.settings, credential),
    )


@router.post("/auth/delete-account/confirm")
async def submit_deletion_confirmation(page: HostedPageDep) -> Response:
    try:
        form = await page.accept_form(DeletionForm)
        credential = await verify_deletion_token(
            page.resources, email=form.email, token=form.deletion_token
        )
    except ApiError as error:
        return page.render_error("delete_sign_in.html", error)
    await delete_account(page.resources, credential.subject)
    return render_template("delete_done.html", {})


@router.get("/auth/delete-account/cancelled")
async def show_deletion_cancelled() -> Response:
    return render_template("delete_cancelled.html", {})
