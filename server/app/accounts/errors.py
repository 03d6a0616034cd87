from app.errors import ApiError


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"


class InvalidTokenError(ApiError):
    status_code = 401
    code = "invalid_token"

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class WrongPasswordError(ApiError):
    """A signed-in user mistyped the password. Not 401, which would sign the user out."""

    status_code = 403
    code = "wrong_password"
