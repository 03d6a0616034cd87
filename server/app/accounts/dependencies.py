from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.accounts.errors import InvalidTokenError
from app.accounts.models import User
from app.accounts.tokens import authenticate_token
from app.dependencies import AppContext, DatabaseSession

_bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    if credentials is None:
        raise InvalidTokenError("The Authorization header has no bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_user(session: DatabaseSession, context: AppContext, token: BearerToken) -> User:
    return authenticate_token(session, context, token)


async def get_client_host(request: Request) -> str:
    """Behind a trusted proxy, uvicorn takes the host from X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


CurrentUser = Annotated[User, Depends(get_current_user)]
ClientHost = Annotated[str, Depends(get_client_host)]
