from fastapi import APIRouter

from app.accounts.dependencies import CurrentUser
from app.accounts.errors import TOKEN_ERRORS
from app.dependencies import AppContext, DatabaseSession
from app.errors import describe_errors
from app.licenses.schemas import LicenseStatus
from app.licenses.service import check_license

router = APIRouter(tags=["license"])


@router.get("/license", responses=describe_errors(*TOKEN_ERRORS))
def get_license(session: DatabaseSession, context: AppContext, user: CurrentUser) -> LicenseStatus:
    """Renews the token and, like a sign-in, takes a free seat of the user's domain."""
    return check_license(session, context, user)
