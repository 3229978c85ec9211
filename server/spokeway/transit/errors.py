from http import HTTPStatus

from spokeway.errors import ApiError


class StopNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "stop_not_found"

    def __init__(self, stop_id: str) -> None:
        super().__init__(f"stop_id={stop_id!r} does not exist")


class DeparturesUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "departures_unavailable"


class DeparturesNotConfiguredError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "departures_not_configured"

    def __init__(self) -> None:
        super().__init__("Set efa_url under [departures] in region.toml, or the setting EFA_URL")
