import hashlib
from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.contrib.auth import get_user_model
from django.db import transaction

from billing.errors import BillingUnavailableError, ReceiptAlreadyUsedError, ReceiptInvalidError
from billing.models import StoreTransaction
from billing.products import PRODUCTS, Product
from billing.verification import ReceiptVerifier, VerifiedReceipt
from common.engines import load_engine
from credits import services as credits


def redeem_receipt(*, user_id: UUID, platform: str, product_id: str, receipt: str) -> None:
    """Credit a receipt once, to the first account that presents it."""
    verified_receipt = _verify_receipt(platform, product_id, receipt)
    product = PRODUCTS[product_id]
    # The hash is unkeyed so that it still matches after SECRET_KEY changes.
    transaction_key = f"{platform}:{verified_receipt.transaction_id}"
    transaction_hash = hashlib.sha256(transaction_key.encode()).hexdigest()

    with transaction.atomic():
        credits.lock_balance(user_id=user_id)
        store_transaction, is_new = StoreTransaction.objects.get_or_create(
            transaction_hash=transaction_hash, defaults={"user_id": user_id}
        )
        if store_transaction.user_id != user_id:
            raise ReceiptAlreadyUsedError
        if not is_new:
            return
        if verified_receipt.expires_at:
            _renew_subscription(user_id, product, verified_receipt.expires_at, transaction_hash)
        else:
            credits.grant_pack(
                user_id=user_id,
                credit_count=product.credit_count,
                ref_id=transaction_hash,
                description=product.id,
            )


def _verify_receipt(platform: str, product_id: str, receipt: str) -> VerifiedReceipt:
    if not settings.RECEIPT_VERIFIER:
        raise BillingUnavailableError
    verifier: ReceiptVerifier = load_engine(settings.RECEIPT_VERIFIER)
    verified_receipt = verifier.verify_receipt(
        platform=platform, product_id=product_id, receipt=receipt
    )
    if verified_receipt.product_id != product_id:
        raise ReceiptInvalidError
    return verified_receipt


def _renew_subscription(
    user_id: UUID, product: Product, expires_at: datetime, transaction_hash: str
) -> None:
    """Only a later expiry is a renewal, so restoring an older receipt grants nothing."""
    user = get_user_model().objects.get(id=user_id)
    if user.subscription_renews_at and expires_at <= user.subscription_renews_at:
        return
    user.subscription_renews_at = expires_at
    user.save(update_fields=["subscription_renews_at"])
    credits.top_up_subscription(
        user_id=user_id,
        allowance=product.credit_count,
        ref_id=transaction_hash,
        description=product.id,
    )
