"""An SMTP server that keeps mail in memory, and a web inbox that shows it."""

import asyncio
import email
import email.policy
from email.message import EmailMessage
from html import escape

import uvicorn
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI, HTTPException
from fastapi.responses import HTMLResponse
from pydantic import BaseModel

from dev.settings import LOOPBACK_HOST, DevSettings

INBOX_HEAD = """<!doctype html><title>Jukepin mail</title>
<meta name="color-scheme" content="light dark">
<body style="font: 16px/1.8 system-ui; max-width: 720px; margin: 48px auto"><h1>Mail</h1>"""


class ReceivedMail(BaseModel):
    recipients: list[str]
    subject: str
    text: str
    html: str


class MailSink:
    def __init__(self, inbox_url: str) -> None:
        self.messages: list[ReceivedMail] = []
        self._inbox_url = inbox_url

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", EmailMessage, policy=email.policy.default
        )
        mail = ReceivedMail(
            recipients=envelope.rcpt_tos,
            subject=message.get("Subject", ""),
            text=read_body(message, "plain"),
            html=read_body(message, "html"),
        )
        url = f"{self._inbox_url}/messages/{len(self.messages)}"
        self.messages.append(mail)
        print(f"{mail.subject} (to {', '.join(mail.recipients)}): {url}", flush=True)
        return "250 OK"


def read_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body((subtype,))
    return str(part.get_content()) if part else ""


def create_inbox_app(messages: list[ReceivedMail]) -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.get("/")
    async def show_inbox() -> HTMLResponse:
        rows = [
            f'<p><a href="/messages/{index}">{escape(mail.subject)}</a>'
            f" to {escape(', '.join(mail.recipients))}</p>"
            for index, mail in enumerate(messages)
        ]
        return HTMLResponse(INBOX_HEAD + ("".join(reversed(rows)) or "<p>No mail yet.</p>"))

    @app.get("/messages")
    async def list_messages(to: str | None = None) -> list[ReceivedMail]:
        return [mail for mail in messages if to is None or to in mail.recipients]

    @app.get("/messages/{index}")
    async def show_message(index: int) -> HTMLResponse:
        if index not in range(len(messages)):
            raise HTTPException(404, f"No message has index {index}")
        return HTMLResponse(messages[index].html or f"<pre>{escape(messages[index].text)}</pre>")

    return app


async def run_mail_sink(settings: DevSettings) -> None:
    sink = MailSink(f"http://{LOOPBACK_HOST}:{settings.inbox_port}")
    smtp_server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost", enable_SMTPUTF8=True),
        LOOPBACK_HOST,
        settings.smtp_port,
    )
    config = uvicorn.Config(
        create_inbox_app(sink.messages), LOOPBACK_HOST, settings.inbox_port, log_level="warning"
    )
    async with smtp_server:
        await uvicorn.Server(config).serve()
