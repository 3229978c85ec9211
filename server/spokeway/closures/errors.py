from http import HTTPStatus

from spokeway.errors import ApiError


class ClosureNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "closure_not_found"


class ClosureLengthError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_closure_length"
