from fastapi import APIRouter

from app.accounts.dependencies import CurrentUser
from app.accounts.errors import InvalidTokenError
from app.errors import describe_errors
from app.licenses.schemas import LicenseStatus

router = APIRouter(tags=["license"])


@router.get("/license", responses=describe_errors(InvalidTokenError))
def get_license(user: CurrentUser) -> LicenseStatus:
    """Renews the token and, like a sign-in, takes a free seat of the user's domain."""
    raise NotImplementedError
