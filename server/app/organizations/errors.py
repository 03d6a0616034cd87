from app.errors import ApiError


class NotAdministratorError(ApiError):
    status_code = 403
    code = "not_administrator"


class SeatLimitReachedError(ApiError):
    """The only organization error with status 409, which the app shows as "seat limit reached"."""

    status_code = 409
    code = "seat_limit_reached"


class AlreadyMemberError(ApiError):
    status_code = 422
    code = "already_member"


class MemberOfOtherOrganizationError(ApiError):
    status_code = 422
    code = "member_of_other_organization"


class LastAdministratorError(ApiError):
    status_code = 422
    code = "last_administrator"


class PublicDomainError(ApiError):
    status_code = 422
    code = "public_domain"


class DomainNotOwnError(ApiError):
    status_code = 422
    code = "domain_not_own"


class DomainTakenError(ApiError):
    status_code = 422
    code = "domain_taken"
