"""Session tokens: signed JWTs that name a user and a session version."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload

from app.accounts.errors import AccountDeletedError, InvalidTokenError
from app.accounts.models import User, UserTombstone
from app.context import Context

TOKEN_LIFETIME = timedelta(days=90)
_ALGORITHM = "HS256"
# Built once, because nearly every request runs it.
_SELECT_USER = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .options(joinedload(User.trial), joinedload(User.organization))
)


def issue_token(context: Context, user: User) -> str:
    claims = {
        "sub": str(user.id),
        "ver": user.session_version,
        "exp": context.get_current_time() + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, context.settings.token_secret.get_secret_value(), _ALGORITHM)


def authenticate_token(session: Session, context: Context, token: str) -> User:
    secret = context.settings.token_secret.get_secret_value()
    try:
        # PyJWT would compare `exp` with the system clock; it is compared with the context's below.
        claims = jwt.decode(token, secret, [_ALGORITHM], options={"verify_exp": False})
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError("The bearer token is malformed or has a wrong signature") from error

    user_id = UUID(claims["sub"])
    user = session.scalar(_SELECT_USER, {"user_id": user_id})
    if user is None and session.get(UserTombstone, user_id) is not None:
        raise AccountDeletedError("The bearer token belongs to a deleted account")
    if user is None or user.session_version != claims["ver"]:
        raise InvalidTokenError("The bearer token was revoked")
    if claims["exp"] <= context.get_current_time().timestamp():
        raise InvalidTokenError("The bearer token has expired")
    return user
