"""The hosted pages: server-rendered HTML that needs no script."""

from pathlib import Path

from fastapi import Response
from fastapi.staticfiles import StaticFiles

from jukepin.auth.sessions import SESSION_LIFETIME
from jukepin.pages import deletion, password_reset, sign_in
from jukepin.pages.page import render_template
from jukepin.pages.routing import create_page_router
from jukepin.resources import ResourcesDep

static_files = StaticFiles(directory=Path(__file__).parent / "static")

router = create_page_router()
router.include_router(sign_in.router)
router.include_router(password_reset.router)
router.include_router(deletion.router)


@router.get("/privacy")
async def show_privacy_notice(resources: ResourcesDep) -> Response:
    context = {
        "operator_name": resources.settings.operator_name,
        "operator_email": resources.settings.operator_email,
        "session_lifetime_days": SESSION_LIFETIME.days,
    }
    return render_template("privacy.html", context)
