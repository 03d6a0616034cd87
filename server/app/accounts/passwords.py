import unicodedata
from typing import Literal

import bcrypt

from app.settings import Settings

MIN_PASSWORD_LENGTH = 8
# bcrypt's input limit.
MAX_PASSWORD_BYTES = 72

PasswordProblem = Literal["too_short", "too_long"]


def find_password_problem(password: str) -> PasswordProblem | None:
    if len(password) < MIN_PASSWORD_LENGTH:
        return "too_short"
    if len(_encode_password(password)) > MAX_PASSWORD_BYTES:
        return "too_long"
    return None


def hash_password(settings: Settings, password: str) -> str:
    salt = bcrypt.gensalt(settings.bcrypt_rounds)
    return bcrypt.hashpw(_encode_password(password), salt).decode()


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Takes equally long if `password_hash` is None, so that timing reveals no account."""
    encoded_password = _encode_password(password)
    if len(encoded_password) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        hash_password(settings, password)
        return False
    return bcrypt.checkpw(encoded_password, password_hash.encode())


def _encode_password(password: str) -> bytes:
    """Normalizes first, because keyboards differ in whether å is one code point or two."""
    return unicodedata.normalize("NFKC", password).encode()
