from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.accounts.errors import InvalidTokenError
from app.accounts.models import User
from app.accounts.tokens import authenticate_token
from app.dependencies import AppContext, DatabaseSession

_bearer_scheme = HTTPBearer(auto_error=False)


def get_current_user(
    session: DatabaseSession,
    context: AppContext,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> User:
    if credentials is None:
        raise InvalidTokenError("The Authorization header has no bearer token")
    return authenticate_token(session, context, credentials.credentials)


async def get_client_host(request: Request) -> str:
    """Behind a trusted proxy, uvicorn takes the host from X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


CurrentUser = Annotated[User, Depends(get_current_user)]
ClientHost = Annotated[str, Depends(get_client_host)]
