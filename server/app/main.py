"""Application factory. Production runs `uvicorn --factory app.main:create_production_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.gzip import GZipMiddleware

from app.accounts.jobs import SEND_PASSWORD_LINKS_JOB
from app.accounts.password_page import router as password_page_router
from app.accounts.router import router as accounts_router
from app.body_limit import BodyLimitMiddleware
from app.context import Context, create_context
from app.database import MAX_REQUEST_CONNECTIONS
from app.error_handlers import add_error_handlers
from app.errors import InvalidRequestError, describe_errors
from app.health.router import router as health_router
from app.jobs import schedule_jobs
from app.licenses.router import router as licenses_router
from app.logs import configure_logging
from app.organizations.router import router as organizations_router
from app.quotes.jobs import SEND_QUOTES_JOB
from app.quotes.router import router as quotes_router
from app.rate_limits import DELETE_EXPIRED_COUNTERS_JOB
from app.roads.jobs import EXPIRE_TOMBSTONES_JOB, UPDATE_MIRROR_JOB
from app.roads.router import corridor_router
from app.roads.router import router as roads_router
from app.settings import load_settings

MAX_REQUEST_BODY_BYTES = 32 * 1024
GZIP_LEVEL = 5

ROUTERS = (
    accounts_router,
    password_page_router,
    licenses_router,
    organizations_router,
    quotes_router,
    corridor_router,
    roads_router,
    health_router,
)
JOBS = (
    SEND_PASSWORD_LINKS_JOB,
    SEND_QUOTES_JOB,
    DELETE_EXPIRED_COUNTERS_JOB,
    UPDATE_MIRROR_JOB,
    EXPIRE_TOMBSTONES_JOB,
)


def create_api() -> FastAPI:
    """Returns the routes and middleware without a context, which suffices for OpenAPI."""
    api = FastAPI(
        title="Rodestein",
        version="1.0.0",
        openapi_url=None,
        lifespan=_run_jobs,
        responses=describe_errors(InvalidRequestError),
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    for router in ROUTERS:
        api.include_router(router)
    add_error_handlers(api)
    api.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    api.add_middleware(BodyLimitMiddleware, max_body_bytes=MAX_REQUEST_BODY_BYTES)
    return api


def create_app(context: Context) -> FastAPI:
    configure_logging()
    app = create_api()
    app.state.context = context
    app.state.connection_semaphore = anyio.Semaphore(MAX_REQUEST_CONNECTIONS)
    return app


def create_production_app() -> FastAPI:
    return create_app(create_context(load_settings()))


@asynccontextmanager
async def _run_jobs(app: FastAPI) -> AsyncIterator[None]:
    with schedule_jobs(app.state.context, JOBS):
        yield
