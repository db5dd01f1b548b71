"""Errors that the API reports as `{code, message, fields?}`. Each app adds its own subclasses."""

from collections.abc import Mapping, Sequence
from datetime import timedelta


class ApiError(Exception):
    status_code: int
    code: str
    message: str

    def __init__(
        self,
        *,
        fields: Mapping[str, Sequence[str]] | None = None,
        retry_after: timedelta | None = None,
    ) -> None:
        super().__init__(self.message)
        self.fields = fields
        self.retry_after = retry_after


class InvalidInputError(ApiError):
    status_code = 400
    code = "validation_error"
    message = "The request is invalid."


class NotAuthenticatedError(ApiError):
    status_code = 401
    code = "not_authenticated"
    message = "The bearer token is missing, invalid, expired or ended."


class SignatureInvalidError(ApiError):
    status_code = 403
    code = "signature_invalid"
    message = "The URL's signature is invalid or expired."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "The resource does not exist."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    message = "The request body exceeds the size limit."


class FlaggedError(ApiError):
    status_code = 422
    code = "flagged"
    message = "The text did not pass child-safety moderation."


class ThrottledError(ApiError):
    status_code = 429
    code = "throttled"
    message = "The rate limit is exceeded."


class ServerError(ApiError):
    status_code = 500
    code = "server_error"
    message = "The server failed to handle the request."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "The database, cache or storage is unavailable."
