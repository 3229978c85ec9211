from http import HTTPStatus

from spokeway.errors import ApiError


class LineTooLongError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "line_too_long"


class LineNotMatchedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "line_not_matched"
