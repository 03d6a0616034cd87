from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.dependencies import DatabaseSession
from app.errors import DatabaseUnavailableError, describe_errors
from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors(DatabaseUnavailableError))
def get_health(session: DatabaseSession) -> Health:
    session.execute(select(1))
    return Health(status="ok")
