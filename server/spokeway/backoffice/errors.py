from http import HTTPStatus

from spokeway.errors import ApiError


class ImportRunningError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "import_running"


class NodeNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "node_not_found"


class ReportNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "report_not_found"


class AuthorNotSuspendableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "author_not_suspendable"
