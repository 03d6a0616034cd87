from app.errors import ApiError


class LicenseExpiredError(ApiError):
    status_code = 403
    code = "license_expired"
