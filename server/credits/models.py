import uuid

from django.conf import settings
from django.db import models
from django.db.models import Q


class CreditSource(models.TextChoices):
    """Declared in spending order."""

    SUBSCRIPTION = "subscription"
    FREE = "free"
    PACK = "pack"


class TransactionKind(models.TextChoices):
    SIGNUP_GRANT = "signup_grant"
    PACK = "pack"
    SUBSCRIPTION_GRANT = "subscription_grant"
    BOOK_RESERVE = "book_reserve"
    BOOK_REFUND = "book_refund"


class CreditBalance(models.Model):
    """The ledger's sum for each `CreditSource`. PostgreSQL checks that none is negative."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, models.CASCADE, primary_key=True, related_name="credit_balance"
    )
    subscription = models.PositiveIntegerField(default=0)
    free = models.PositiveIntegerField(default=0)
    pack = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return f"{self.total} credits"

    @property
    def total(self) -> int:
        return self.subscription + self.free + self.pack


class CreditTransaction(models.Model):
    """One source's part of an event. A trigger refuses any update but clearing `description`.

    The rows of one event share `event_id`, which is the `id` of the first of them. `ref_id` is a
    book's id or the hash of a store transaction.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    event_id = models.UUIDField(db_index=True)
    kind = models.TextField(choices=TransactionKind)
    source = models.TextField(choices=CreditSource)
    delta = models.IntegerField()
    ref_id = models.TextField(null=True, db_index=True)
    description = models.TextField(blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"])]
        constraints = [
            models.UniqueConstraint(
                name="one_signup_grant_per_account",
                fields=["user"],
                condition=Q(kind=TransactionKind.SIGNUP_GRANT),
            ),
            models.UniqueConstraint(
                name="one_grant_per_store_transaction",
                fields=["ref_id"],
                condition=Q(kind__in=[TransactionKind.PACK, TransactionKind.SUBSCRIPTION_GRANT]),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.kind} {self.delta:+} {self.source}"
