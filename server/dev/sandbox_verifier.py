from datetime import timedelta

from django.utils import timezone

from billing.errors import ReceiptInvalidError
from billing.products import PRODUCTS
from billing.verification import VerifiedReceipt

SUBSCRIPTION_PERIOD = timedelta(days=30)


class SandboxReceiptVerifier:
    """Accepts platform `sandbox` with the receipt `sandbox:<transactionId>`."""

    def verify_receipt(self, *, platform: str, product_id: str, receipt: str) -> VerifiedReceipt:
        prefix, _, transaction_id = receipt.partition(":")
        if platform != "sandbox" or prefix != "sandbox" or not transaction_id:
            raise ReceiptInvalidError
        is_subscription = PRODUCTS[product_id].kind == "subscription"
        expires_at = timezone.now() + SUBSCRIPTION_PERIOD if is_subscription else None
        return VerifiedReceipt(product_id, transaction_id, expires_at)
