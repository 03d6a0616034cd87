from typing import ClassVar

from app.errors import ApiError, ErrorCode


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"


class InvalidTokenError(ApiError):
    status_code = 401
    code: ClassVar[ErrorCode] = "invalid_token"

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class AccountDeletedError(InvalidTokenError):
    """The app responds by deleting the user's references and photos."""

    code = "account_deleted"


class WrongPasswordError(ApiError):
    """A signed-in user mistyped the password. Not 401, which would sign the user out."""

    status_code = 403
    code = "wrong_password"


TOKEN_ERRORS = (InvalidTokenError, AccountDeletedError)
