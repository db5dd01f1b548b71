"""The interface that a store integration implements. `RECEIPT_VERIFIER` names its class."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class VerifiedReceipt:
    """`expires_at` is set for a subscription and None for a pack."""

    product_id: str
    transaction_id: str
    expires_at: datetime | None = None


class ReceiptVerifier(Protocol):
    def verify_receipt(self, *, platform: str, product_id: str, receipt: str) -> VerifiedReceipt:
        """Raises `ReceiptInvalidError`, or `BillingUnavailableError` if the store is down."""
