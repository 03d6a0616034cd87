from fastapi import APIRouter, status

from app.accounts.dependencies import CurrentUser
from app.accounts.errors import InvalidCredentialsError, InvalidTokenError, WrongPasswordError
from app.accounts.schemas import AccountDeletionRequest, LoginRequest, PasswordLinkRequest
from app.errors import InvalidRequestError, RateLimitedError, describe_errors
from app.licenses.schemas import LicenseStatus
from app.organizations.errors import LastAdministratorError

router = APIRouter(prefix="/auth", tags=["accounts"], responses=describe_errors(RateLimitedError))


@router.post("/login", responses=describe_errors(InvalidCredentialsError))
def sign_in(body: LoginRequest) -> LicenseStatus:
    """The first sign-in starts the trial. An address on a registered domain takes a free seat."""
    raise NotImplementedError


@router.post("/password-link", status_code=status.HTTP_204_NO_CONTENT)
def request_password_link(body: PasswordLinkRequest) -> None:
    """Mails a link that creates the account or resets its password."""
    raise NotImplementedError


@router.post(
    "/delete-account",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(
        InvalidTokenError, WrongPasswordError, InvalidRequestError, LastAdministratorError
    ),
)
def delete_account(body: AccountDeletionRequest, user: CurrentUser) -> None:
    raise NotImplementedError
