"""Builds a message from a pair of templates, one text and one HTML."""

from collections.abc import Mapping
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from jukepin.clock import get_now
from jukepin.settings import Settings

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"

environment = Environment(
    loader=FileSystemLoader(TEMPLATE_DIRECTORY),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
)


def build_message(
    settings: Settings,
    *,
    recipient: str,
    subject: str,
    template_name: str,
    context: Mapping[str, object],
) -> EmailMessage:
    sender_domain = parseaddr(settings.mail_sender)[1].rpartition("@")[2]
    mark_content_id = make_msgid("mark", domain=sender_domain)
    text = environment.get_template(f"{template_name}.txt").render(context)
    html = environment.get_template(f"{template_name}.html").render(
        context, subject=subject, mark_url=f"cid:{mark_content_id.strip('<>')}"
    )

    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = format_datetime(get_now())
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")

    # Mail clients block remote images and do not draw SVG, so the mark is an attached PNG.
    _, html_part = message.iter_parts()
    html_part.add_related(
        (TEMPLATE_DIRECTORY / "mark.png").read_bytes(), "image", "png", cid=mark_content_id
    )
    return message
