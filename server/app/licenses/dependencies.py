from app.accounts.dependencies import CurrentUser
from app.accounts.errors import TOKEN_ERRORS
from app.accounts.models import User
from app.context import Context
from app.dependencies import AppContext
from app.licenses.errors import LicenseExpiredError
from app.licenses.rules import evaluate_license

LICENSE_ERRORS = (*TOKEN_ERRORS, LicenseExpiredError)


async def require_license(context: AppContext, user: CurrentUser) -> None:
    """Admits a request with a valid token and an unexpired trial or site license."""
    check_license(context, user)


def check_license(context: Context, user: User) -> None:
    assert user.trial is not None, "A token is issued only after the trial has started"
    current_license = evaluate_license(user.trial, user.organization, context.get_current_time())
    if current_license.state == "expired":
        raise LicenseExpiredError(f"The license expired at {current_license.expires_at}")
