from common.errors import ApiError
from engines.transcription.interface import MAX_RECORDING_SECONDS


class AudioInvalidError(ApiError):
    status_code = 400
    code = "audio_invalid"
    message = "audio cannot be decoded as a recording."


class AudioTooLongError(ApiError):
    status_code = 400
    code = "audio_too_long"
    message = f"audio is longer than {MAX_RECORDING_SECONDS} seconds."


class RegenerationLimitError(ApiError):
    status_code = 409
    code = "regeneration_limit"
    message = "The outline has no regenerations left, or is already a book."


class BookNotFailedError(ApiError):
    status_code = 409
    code = "book_not_failed"
    message = "Only a book with status failed can be retried."


class BookNotReadyError(ApiError):
    status_code = 409
    code = "book_not_ready"
    message = "Only a book with status ready has pages."


class LanguageUnsupportedError(ApiError):
    status_code = 422
    code = "language_unsupported"
    message = "ideaText is not in English."


class SpeechMissingError(ApiError):
    status_code = 422
    code = "no_speech"
    message = "audio holds no recognisable speech."
