import uuid
from datetime import timedelta

from django.contrib.auth.base_user import AbstractBaseUser
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from engines.narration.interface import DEFAULT_VOICE_ID

NARRATION_SPEEDS = (0.8, 1.0, 1.2)
SUBSCRIPTION_GRACE_PERIOD = timedelta(days=7)


class SubscriptionStatus(models.TextChoices):
    NONE = "none"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class User(AbstractBaseUser):
    """An account. Deletion sets `deleted_at` and clears `email`; a task then removes the row."""

    password = None  # type: ignore[assignment]
    last_login = None

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True, null=True)
    voice_id = models.TextField(default=DEFAULT_VOICE_ID)
    narration_speed = models.FloatField(default=1.0)
    subscription_renews_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)
    deleted_at = models.DateTimeField(null=True, db_index=True)

    USERNAME_FIELD = "email"

    def __str__(self) -> str:
        return str(self.id)

    @property
    def subscription_status(self) -> SubscriptionStatus:
        if self.subscription_renews_at is None:
            return SubscriptionStatus.NONE
        time_since_expiry = timezone.now() - self.subscription_renews_at
        if time_since_expiry < timedelta(0):
            return SubscriptionStatus.ACTIVE
        if time_since_expiry < SUBSCRIPTION_GRACE_PERIOD:
            return SubscriptionStatus.GRACE
        return SubscriptionStatus.EXPIRED


class Session(models.Model):
    """One signed-in device. A token is valid only while the row that its `jti` names exists."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    refreshed_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return str(self.id)


class SignInChallenge(models.Model):
    """An address's current code, with the send and failure times that its limits count."""

    email = models.EmailField(primary_key=True)
    code_hash = models.TextField(blank=True)
    code_failure_count = models.PositiveSmallIntegerField(default=0)
    send_times = ArrayField(models.DateTimeField(), default=list)
    failure_times = ArrayField(models.DateTimeField(), default=list)
    updated_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return f"Challenge updated at {self.updated_at}"
