from common.errors import ApiError


class CodeInvalidError(ApiError):
    status_code = 400
    code = "code_invalid"
    message = "The code is wrong, expired or already used."


class ResendThrottledError(ApiError):
    status_code = 429
    code = "resend_throttled"
    message = "A code was sent to this address too recently or too often."


class TooManyAttemptsError(ApiError):
    status_code = 429
    code = "too_many_attempts"
    message = "Too many wrong codes were submitted for this address."


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
    message = "The mail server did not accept the message."
