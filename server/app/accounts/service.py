from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.accounts.addresses import remove_subaddress
from app.accounts.errors import InvalidCredentialsError, WrongPasswordError
from app.accounts.models import PasswordLink, User, UserTombstone
from app.accounts.password_links import queue_password_link
from app.accounts.passwords import hash_password, verify_password
from app.accounts.queries import find_user, lock_or_create_user
from app.accounts.schemas import LoginRequest, PasswordLinkRequest
from app.context import Context
from app.organizations.seats import release_seat
from app.rate_limits import RateLimit, enforce_rate_limit, reset_rate_limit

PASSWORD_ATTEMPTS_PER_ADDRESS = RateLimit("passwords-per-address", 10, timedelta(minutes=15))
LINKS_PER_MAILBOX = RateLimit("links-per-mailbox", 5, timedelta(hours=1))
# A whole crew can share one IP address, in an office or behind a mobile carrier's NAT.
SIGN_INS_PER_HOST = RateLimit("sign-ins-per-host", 60, timedelta(minutes=1))
LINKS_PER_HOST = RateLimit("links-per-host", 60, timedelta(hours=1))


def authenticate_credentials(
    session: Session, context: Context, request: LoginRequest, client_host: str
) -> User:
    enforce_rate_limit(session, context, SIGN_INS_PER_HOST, client_host)
    user = _find_user_by_credentials(session, context, request.email, request.password)
    if user is None:
        raise InvalidCredentialsError("No account has this email and password")
    return user


def request_password_link(
    session: Session, context: Context, request: PasswordLinkRequest, client_host: str
) -> None:
    """Does not look the account up, so neither the response nor its timing reveals one."""
    enforce_rate_limit(session, context, LINKS_PER_HOST, client_host)
    enforce_rate_limit(session, context, LINKS_PER_MAILBOX, remove_subaddress(request.email))
    queue_password_link(session, context, request.email, request.language)


def set_password(session: Session, context: Context, email: str, password: str) -> User:
    """Creates the account if necessary, and ends all its sessions."""
    password_hash = hash_password(context.settings, password)
    user = lock_or_create_user(session, email)
    user.password_hash = password_hash
    user.session_version += 1
    reset_rate_limit(session, context, PASSWORD_ATTEMPTS_PER_ADDRESS, email)
    return user


def delete_account(session: Session, context: Context, user: User, password: str) -> None:
    """Deletes every row with the user's address. Trials and seat removals hold only its hash."""
    if _find_user_by_credentials(session, context, user.email, password) is None:
        raise WrongPasswordError("The password does not match the account")
    if user.organization is not None:
        release_seat(session, user.organization, user.id)
    session.execute(delete(PasswordLink).where(PasswordLink.email == user.email))
    session.execute(insert(UserTombstone).values(user_id=user.id).on_conflict_do_nothing())
    session.delete(user)


def _find_user_by_credentials(
    session: Session, context: Context, email: str, password: str
) -> User | None:
    enforce_rate_limit(session, context, PASSWORD_ATTEMPTS_PER_ADDRESS, email)
    user = find_user(session, email)
    if not verify_password(context.settings, password, user.password_hash if user else None):
        return None
    reset_rate_limit(session, context, PASSWORD_ATTEMPTS_PER_ADDRESS, email)
    session.commit()
    return user
