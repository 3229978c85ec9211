from http import HTTPStatus

from spokeway.errors import ApiError


class PlaceNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "place_not_found"

    def __init__(self, place_id: str) -> None:
        super().__init__(f"place_id={place_id!r} does not exist")
