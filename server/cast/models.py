import uuid

from django.conf import settings
from django.db import models

from cast.ages import HERO_AGES, BookLength, get_book_length
from common.storage import get_account_directory
from engines.appearance import Appearance

MAX_NAME_LENGTH = 30
MAX_NOTE_LENGTH = 200


class Role(models.TextChoices):
    CHILD = "child"
    SIBLING = "sibling"
    PARENT = "parent"
    GRANDPARENT = "grandparent"
    PET = "pet"
    OTHER = "other"


class Pronouns(models.TextChoices):
    SHE = "she"
    HE = "he"
    THEY = "they"


class PortraitStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class CastMember(models.Model):
    """A family member who can star in books.

    `derived_appearance` holds the `Appearance` fields read from the photo and the note.
    `chosen_appearance` holds only those that the parent set, and takes precedence.
    `retained_appearance` holds the colours of a removed photo, which replace the defaults.
    `is_look_reviewed` is True once the parent has adjusted the look after the latest photo.
    `portrait_request_id` identifies the latest request, and `portrait_id` the stored portrait.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    role = models.TextField(choices=Role)
    age = models.PositiveSmallIntegerField(null=True)
    pronouns = models.TextField(choices=Pronouns, default=Pronouns.THEY)
    appearance_note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    default_outfit_color = models.TextField()
    derived_appearance = models.JSONField(default=dict)
    chosen_appearance = models.JSONField(default=dict)
    retained_appearance = models.JSONField(default=dict)
    is_face_missing = models.BooleanField(default=False)
    is_look_reviewed = models.BooleanField(default=False)
    photo_id = models.UUIDField(null=True)
    portrait_id = models.UUIDField(null=True)
    portrait_status = models.TextField(
        choices=PortraitStatus, default=PortraitStatus.NONE, db_index=True
    )
    portrait_request_id = models.UUIDField(null=True)
    portrait_requested_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["created_at"]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def appearance(self) -> Appearance:
        return Appearance(**{**self.derived_appearance, **self.chosen_appearance})

    @property
    def needs_look_review(self) -> bool:
        return self.is_face_missing and not self.is_look_reviewed

    @property
    def can_be_hero(self) -> bool:
        return self.age in HERO_AGES

    @property
    def book_length(self) -> BookLength | None:
        return get_book_length(self.age) if self.age and self.can_be_hero else None

    @property
    def directory(self) -> str:
        return f"{get_account_directory(self.user_id)}/cast/{self.id}"

    @property
    def photo_path(self) -> str | None:
        return self.get_photo_path(self.photo_id) if self.photo_id else None

    @property
    def portrait_path(self) -> str | None:
        return self.get_portrait_path(self.portrait_id) if self.portrait_id else None

    def get_photo_path(self, photo_id: uuid.UUID) -> str:
        return f"{self.directory}/{photo_id}/photo.jpg"

    def get_portrait_path(self, portrait_id: uuid.UUID) -> str:
        return f"{self.directory}/{portrait_id}/portrait.webp"
