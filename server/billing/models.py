from django.conf import settings
from django.db import models


class StoreTransaction(models.Model):
    """A verified transaction. It outlives its account, so that its receipt is never reused."""

    transaction_hash = models.TextField(primary_key=True)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+")

    def __str__(self) -> str:
        return self.transaction_hash
