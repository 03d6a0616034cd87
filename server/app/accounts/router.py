from fastapi import APIRouter, status

from app.accounts import service
from app.accounts.dependencies import ClientHost, CurrentUser
from app.accounts.errors import TOKEN_ERRORS, InvalidCredentialsError, WrongPasswordError
from app.accounts.schemas import AccountDeletionRequest, LoginRequest, PasswordLinkRequest
from app.dependencies import AppContext, DatabaseSession
from app.errors import InvalidRequestError, RateLimitedError, describe_errors
from app.licenses.schemas import LicenseStatus
from app.licenses.service import check_license
from app.organizations.errors import LastAdministratorError

router = APIRouter(prefix="/auth", tags=["accounts"], responses=describe_errors(RateLimitedError))


@router.post("/login", responses=describe_errors(InvalidCredentialsError))
def sign_in(
    session: DatabaseSession, context: AppContext, client_host: ClientHost, body: LoginRequest
) -> LicenseStatus:
    """The first sign-in starts the trial. An address on a registered domain takes a free seat."""
    user = service.authenticate_credentials(session, context, body, client_host)
    return check_license(session, context, user)


@router.post("/password-link", status_code=status.HTTP_204_NO_CONTENT)
def request_password_link(
    session: DatabaseSession,
    context: AppContext,
    client_host: ClientHost,
    body: PasswordLinkRequest,
) -> None:
    """Mails a link that creates the account or resets its password."""
    service.request_password_link(session, context, body, client_host)


@router.post(
    "/delete-account",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(
        *TOKEN_ERRORS, WrongPasswordError, InvalidRequestError, LastAdministratorError
    ),
)
def delete_account(
    session: DatabaseSession, context: AppContext, user: CurrentUser, body: AccountDeletionRequest
) -> None:
    service.delete_account(session, context, user, body.password)
