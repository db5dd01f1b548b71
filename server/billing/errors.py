from common.errors import ApiError


class ReceiptInvalidError(ApiError):
    status_code = 400
    code = "receipt_invalid"
    message = "The store does not confirm this receipt for this productId."


class ReceiptAlreadyUsedError(ApiError):
    status_code = 409
    code = "receipt_already_used"
    message = "The receipt was credited to another account."


class BillingUnavailableError(ApiError):
    status_code = 503
    code = "billing_unavailable"
    message = "Receipts cannot be verified."
