"""Converts every exception to the body `{code, message}`, or to a page for the password link."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request, Response, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from app.accounts.password_links import PASSWORD_PAGE_PATH
from app.accounts.password_page import render_failure_page
from app.errors import ApiError, DatabaseUnavailableError, ErrorBody, ErrorCode

logger = logging.getLogger(__name__)

# The server validates these fields more strictly than the app can, so the app needs their names.
_CODES_BY_FIELD: dict[str, ErrorCode] = {"email": "invalid_email", "domain": "invalid_domain"}


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return _create_response(request, error.status_code, error.code, str(error), error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        details = error.errors()
        code = _CODES_BY_FIELD.get(details[0]["loc"][-1], "invalid_request")
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in details
        )
        return _create_response(request, status.HTTP_422_UNPROCESSABLE_CONTENT, code, message)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        is_not_found = error.status_code == status.HTTP_404_NOT_FOUND
        code: ErrorCode = "not_found" if is_not_found else "invalid_request"
        return _create_response(request, error.status_code, code, error.detail, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.error("Database unavailable: %s", error)
        return await handle_api_error(request, DatabaseUnavailableError("Database unavailable"))

    # Starlette raises the exception again after this response, so uvicorn logs the traceback.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> Response:
        return _create_response(
            request,
            status.HTTP_500_INTERNAL_SERVER_ERROR,
            "internal_error",
            "Internal server error",
        )


def _create_response(
    request: Request,
    status_code: int,
    code: ErrorCode,
    message: str,
    headers: Mapping[str, str] | None = None,
) -> Response:
    is_server_error = status_code >= status.HTTP_500_INTERNAL_SERVER_ERROR
    if is_server_error and request.url.path.endswith(PASSWORD_PAGE_PATH):
        return render_failure_page(request.query_params.get("language", ""), status_code)
    return JSONResponse(ErrorBody(code=code, message=message).model_dump(), status_code, headers)
