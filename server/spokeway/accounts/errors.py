from http import HTTPStatus

from spokeway.errors import ApiError


class UnauthorizedError(ApiError):
    """The client should refresh its access token, or sign in if it cannot."""

    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class AccountDeletedError(ApiError):
    """The client should discard the data that it holds for the user."""

    status = HTTPStatus.UNAUTHORIZED
    code = "account_deleted"


class InvalidCredentialsError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"


class InvalidIdTokenError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_id_token"


class AccountSuspendedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "account_suspended"


class EditorRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "editor_required"


class EmailTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "email_taken"


class InvalidResetCodeError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_reset_code"


class ProviderUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "provider_unavailable"


class MailUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "mail_unavailable"
