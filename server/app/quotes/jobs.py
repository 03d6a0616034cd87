from email.message import EmailMessage

from sqlalchemy.orm import Session

from app.context import Context
from app.jobs import Job
from app.mail import create_message
from app.outbox import OUTBOX_POLL_INTERVAL, send_due_mail
from app.quotes.models import Quote
from app.rendering import render_template


def send_quotes(context: Context) -> None:
    send_due_mail(context, Quote, _compose_message)


def _compose_message(_: Session, context: Context, quote: Quote) -> EmailMessage:
    return create_message(
        context.settings,
        recipient=context.settings.quote_recipient,
        reply_to=quote.user.email,
        subject=f"Quote request from {quote.user.email}",
        text=render_template("quote.txt", quote=quote),
    )


SEND_QUOTES_JOB = Job("send-quotes", OUTBOX_POLL_INTERVAL, send_quotes)
