"""Delivery over SMTP. Errors omit the server's reply text, which may quote the recipient."""

from email.message import EmailMessage

import aiosmtplib

from jukepin.settings import Settings

SMTP_TIMEOUT_SEC = 15
FIRST_PERMANENT_REPLY_CODE = 500


class TransientMailError(Exception):
    """The SMTP server is unreachable or has answered 4xx; a retry may succeed."""


class PermanentMailError(Exception):
    """The SMTP server has answered 5xx or lacks a required extension."""


async def send_message(settings: Settings, message: EmailMessage, *, recipient: str) -> None:
    password = settings.smtp_password
    try:
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SEC,
        )
    except aiosmtplib.SMTPRecipientsRefused as error:
        raise build_reply_error(error.recipients[0]) from None
    except aiosmtplib.SMTPResponseException as error:
        raise build_reply_error(error) from None
    except OSError as error:
        address = f"{settings.smtp_host}:{settings.smtp_port}"
        raise TransientMailError(f"The SMTP connection to {address} failed: {error}") from None
    except aiosmtplib.SMTPException as error:
        raise PermanentMailError(f"The SMTP session failed: {error}") from None


def build_reply_error(reply: aiosmtplib.SMTPResponseException) -> Exception:
    description = f"The SMTP server answered {reply.code} ({type(reply).__name__})"
    if reply.code >= FIRST_PERMANENT_REPLY_CODE:
        return PermanentMailError(description)
    return TransientMailError(description)
