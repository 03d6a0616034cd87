"""Stand-in for the SMTP server: keeps mail in memory and serves it as a page and as JSON."""

import re
from email.message import EmailMessage
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from app.rendering import template_environment
from app.schemas import ApiModel

_PAGE_TEMPLATE_PATH = Path(__file__).with_name("inbox.html")


class InboxMessage(ApiModel):
    to: str
    reply_to: str | None
    subject: str
    text: str
    link: str | None


def parse_message(message: EmailMessage) -> InboxMessage:
    body = message.get_body(preferencelist=("plain",))
    assert body is not None, "Every message has a plain-text part"
    text = body.get_content()
    link_match = re.search(r"^https?://\S+", text, re.MULTILINE)
    return InboxMessage(
        to=message["To"],
        reply_to=message["Reply-To"],
        subject=message["Subject"],
        text=text,
        link=link_match[0] if link_match else None,
    )


def create_inbox_router(sent_mail: list[EmailMessage]) -> APIRouter:
    router = APIRouter(prefix="/dev")
    template = template_environment.from_string(_PAGE_TEMPLATE_PATH.read_text(encoding="utf-8"))

    @router.get("/mail")
    def list_mail() -> list[InboxMessage]:
        return [parse_message(message) for message in reversed(sent_mail)]

    @router.get("/inbox")
    def show_inbox() -> HTMLResponse:
        html = template.render(language="en", nonce="", messages=list_mail())
        return HTMLResponse(html, headers={"Refresh": "5"})

    return router
