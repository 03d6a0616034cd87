from typing import Literal

from fastapi import APIRouter

from app.dependencies import AppContext, DatabaseSession
from app.errors import DatabaseUnavailableError, describe_errors
from app.roads.sync import get_mirror_age
from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]
    mirror_age_seconds: int | None
    """How far the road network is behind NVDB; null until a county is imported."""


@router.get("/health", responses=describe_errors(DatabaseUnavailableError))
def get_health(session: DatabaseSession, context: AppContext) -> Health:
    age = get_mirror_age(session, context.get_current_time())
    age_seconds = None if age is None else round(age.total_seconds())
    return Health(status="ok", mirror_age_seconds=age_seconds)
