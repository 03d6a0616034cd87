from app.errors import ApiError


class CountyNotFoundError(ApiError):
    status_code = 404
    code = "county_not_found"


class CountyNotImportedError(ApiError):
    status_code = 409
    code = "county_not_imported"
