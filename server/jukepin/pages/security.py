"""The CSRF token and the security headers of the hosted pages."""

import hmac
import re
import secrets
from urllib.parse import urlsplit

from fastapi import Request, Response

from jukepin.errors import ApiError

CSRF_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{43}")


class CsrfError(ApiError):
    status_code = 403
    code = "csrf_failed"
    message = "This page has expired. Try again, and allow cookies if it keeps happening."


def get_csrf_cookie_name(request: Request) -> str:
    # The prefix stops sibling subdomains from setting the cookie; browsers allow it on HTTPS only.
    return "__Host-jukepin_csrf" if request.url.is_secure else "jukepin_csrf"


def get_or_create_csrf_token(request: Request) -> str:
    """Reuse the cookie's token, so that a second tab does not invalidate the first one's form."""
    token = request.cookies.get(get_csrf_cookie_name(request), "")
    return token if CSRF_TOKEN_PATTERN.fullmatch(token) else secrets.token_urlsafe(32)


def set_csrf_cookie(request: Request, response: Response, token: str) -> None:
    response.set_cookie(
        get_csrf_cookie_name(request),
        token,
        secure=request.url.is_secure,
        httponly=True,
        samesite="lax",
    )


def verify_csrf_token(request: Request, submitted_token: str) -> None:
    """Another site can post a form here, but cannot read the cookie to repeat its value."""
    expected_token = get_or_create_csrf_token(request)
    if not hmac.compare_digest(submitted_token.encode(), expected_token.encode()):
        raise CsrfError


def build_security_headers(redirect_uri: str | None) -> dict[str, str]:
    form_targets = ["'self'"]
    if redirect_uri:
        # Browsers apply form-action to the redirect that follows the submission too.
        url = urlsplit(redirect_uri)
        is_web_url = url.scheme in ("http", "https")
        form_targets.append(f"{url.scheme}://{url.netloc}" if is_web_url else f"{url.scheme}:")
    directives = [
        "default-src 'none'",
        "style-src 'self'",
        "font-src 'self'",
        "img-src 'self'",
        f"form-action {' '.join(form_targets)}",
        "frame-ancestors 'none'",
        "base-uri 'none'",
    ]
    return {
        "Content-Security-Policy": "; ".join(directives),
        "X-Frame-Options": "DENY",
        "X-Content-Type-Options": "nosniff",
        "Referrer-Policy": "no-referrer",
    }
