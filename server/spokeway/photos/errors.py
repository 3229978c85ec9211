from http import HTTPStatus

from spokeway.errors import ApiError


class PhotoTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "photo_too_large"


class InvalidPhotoError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_photo"


class PhotoNotFoundError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "photo_not_found"
