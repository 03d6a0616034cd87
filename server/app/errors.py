"""Errors that services raise. Each has a status and a code by which the app selects its text."""

from typing import Any, ClassVar, Literal

from app.schemas import ApiModel

ErrorCode = Literal[
    # Any route
    "invalid_request",
    "not_found",
    "rate_limited",
    "database_unavailable",
    "internal_error",
    # Accounts and licenses
    "invalid_email",
    "invalid_credentials",
    "invalid_token",
    "account_deleted",
    "wrong_password",
    "license_expired",
    # Organizations
    "not_administrator",
    "seat_limit_reached",
    "already_member",
    "member_of_other_organization",
    "last_administrator",
    "invalid_domain",
    "public_domain",
    "domain_not_own",
    "domain_taken",
    # Roads
    "county_not_found",
    "county_not_imported",
]


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    """Technical English for developers; not shown to users."""


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(self, message: str, *, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.headers = headers


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Returns the `responses` argument of a route that raises `error_types`."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types:
        codes_by_status.setdefault(error_type.status_code, []).append(error_type.code)
    return {
        status_code: {"model": ErrorBody, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }
