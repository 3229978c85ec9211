from http import HTTPStatus

from spokeway.errors import ApiError


class TourNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "tour_not_found"

    def __init__(self, tour_id: str) -> None:
        super().__init__(f"tour_id={tour_id!r} does not exist")


class NotTourOwnerError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "not_tour_owner"


class VersionConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "version_conflict"


class TourLimitReachedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "tour_limit_reached"


class FavoriteLimitReachedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "favorite_limit_reached"


class TooShortToPublishError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "too_short_to_publish"


class TermsNotAcceptedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "terms_not_accepted"


class ExperienceNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "experience_not_found"


class ExperienceExistsError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "experience_exists"


class UserNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "user_not_found"


class SelfBlockError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "cannot_block_self"
