from email.message import EmailMessage

from sqlalchemy import delete
from sqlalchemy.orm import Session

from app.accounts.models import PasswordLink
from app.accounts.password_links import issue_link_url
from app.accounts.queries import find_user
from app.accounts.translations import MAIL_TEXTS, LinkPurpose
from app.context import Context
from app.jobs import Job
from app.mail import create_message
from app.outbox import OUTBOX_POLL_INTERVAL, send_due_mail
from app.rendering import render_template


def send_password_links(context: Context) -> None:
    """Deletes expired links first, which also ends the retries for an undeliverable address."""
    with context.engine.begin() as connection:
        now = context.get_current_time()
        connection.execute(delete(PasswordLink).where(PasswordLink.expires_at <= now))
    send_due_mail(context, PasswordLink, _compose_message)


def _compose_message(session: Session, context: Context, link: PasswordLink) -> EmailMessage:
    text = MAIL_TEXTS[link.language, _get_purpose(session, link)]
    organization_name = link.inviting_organization.name if link.inviting_organization else None
    values = {
        "language": link.language,
        "text": text,
        "introduction": text.introduction.format(organization=organization_name),
        "url": issue_link_url(context, link),
    }
    return create_message(
        context.settings,
        recipient=link.email,
        subject=text.subject,
        text=render_template("password_link_mail.txt", **values),
        html=render_template("password_link_mail.html", **values),
    )


def _get_purpose(session: Session, link: PasswordLink) -> LinkPurpose:
    if link.inviting_organization is not None:
        return "invitation"
    user = find_user(session, link.email)
    return "registration" if user is None or user.password_hash is None else "reset"


SEND_PASSWORD_LINKS_JOB = Job("send-password-links", OUTBOX_POLL_INTERVAL, send_password_links)
