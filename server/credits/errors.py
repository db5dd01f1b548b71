from common.errors import ApiError


class InsufficientCreditsError(ApiError):
    status_code = 402
    code = "insufficient_credits"
    message = "creditBalance is lower than the book's creditCost."
