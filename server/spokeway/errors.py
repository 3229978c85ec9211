"""Errors that the API reports as `{code, message}`."""

from http import HTTPStatus


class ApiError(Exception):
    """Base class. Subclasses set `status` and `code`; `details` become camelCase response fields.

    `message` is technical and may hold coordinates, so it is returned but never logged.
    """

    status: HTTPStatus
    code: str

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.message = message
        self.details = details


class MalformedJsonError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "invalid_request"


class OutsidePlanningAreaError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "outside_planning_area"


class RegionNotImportedError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "region_not_imported"

    def __init__(self) -> None:
        super().__init__("No region is imported. Run: flask --app spokeway region import PATH")
