"""Single-use links: the one mechanism for sign-up, password reset and invitation."""

import hashlib
import secrets
from datetime import timedelta
from urllib.parse import urlencode

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.accounts.models import PasswordLink
from app.context import Context
from app.languages import Language
from app.organizations.models import Organization

PASSWORD_PAGE_PATH = "/auth/set-password"
LINK_LIFETIME_HOURS = 24
INVITATION_LIFETIME_DAYS = 7


def queue_password_link(
    session: Session,
    context: Context,
    email: str,
    language: Language,
    inviting_organization: Organization | None = None,
) -> PasswordLink:
    """Stores a link for the mail job to send."""
    now = context.get_current_time()
    if inviting_organization is None:
        lifetime = timedelta(hours=LINK_LIFETIME_HOURS)
    else:
        lifetime = timedelta(days=INVITATION_LIFETIME_DAYS)
    link = PasswordLink(
        email=email,
        language=language,
        inviting_organization=inviting_organization,
        send_at=now,
        expires_at=now + lifetime,
    )
    session.add(link)
    return link


def issue_link_url(context: Context, link: PasswordLink) -> str:
    """Assigns a new token to `link` and returns the only copy of it, inside the URL."""
    token = secrets.token_urlsafe(32)
    link.token_hash = _hash_token(token)
    base_url = str(context.settings.public_url).rstrip("/")
    query = urlencode({"token": token, "language": link.language})
    return f"{base_url}{PASSWORD_PAGE_PATH}?{query}"


def find_link_address(session: Session, context: Context, token: str) -> str | None:
    """Returns the address of `token`, or None if it is unknown, used or expired."""
    return session.scalar(
        select(PasswordLink.email).where(
            PasswordLink.token_hash == _hash_token(token),
            PasswordLink.expires_at > context.get_current_time(),
        )
    )


def consume_link(session: Session, email: str, token: str) -> bool:
    """Revokes all links of `email`. Returns False if a concurrent request consumed `token`."""
    statement = delete(PasswordLink).where(PasswordLink.email == email)
    return _hash_token(token) in session.scalars(statement.returning(PasswordLink.token_hash)).all()


def _hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()
