import uuid

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models

from common.storage import get_account_directory
from credits.pricing import CREDITS_PER_PAGE

MAX_REGENERATION_COUNT = 3
MAX_TITLE_LENGTH = 80


def get_credit_cost(page_count: int) -> int:
    return page_count * CREDITS_PER_PAGE


class BookStatus(models.TextChoices):
    QUEUED = "queued"
    GENERATING = "generating"
    READY = "ready"
    FAILED = "failed"


class BookErrorCode(models.TextChoices):
    WRITING_FAILED = "writing_failed"
    ILLUSTRATION_FAILED = "illustration_failed"
    NARRATION_FAILED = "narration_failed"
    STORAGE_FAILED = "storage_failed"
    TIMED_OUT = "timed_out"


class StoryRequest(models.Model):
    """An idea and its outline: the proposed one, and after confirmation the edited one.

    `cast` is a list of `CastSnapshot`, hero first, and `outline` is an `Outline`, both as JSON.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    idea_text = models.TextField()
    child_id = models.UUIDField()
    cast = models.JSONField()
    target_age = models.PositiveSmallIntegerField()
    page_count = models.PositiveSmallIntegerField()
    regeneration_count = models.PositiveSmallIntegerField(default=0)
    recent_plot_ids = ArrayField(models.TextField(), default=list)
    outline = models.JSONField()
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return str(self.id)


class Book(models.Model):
    """`progressed_at` and `resume_count` detect a stall; any progress resets both."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="books")
    request = models.OneToOneField(StoryRequest, models.CASCADE, related_name="book")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    hero_name = models.TextField()
    voice_id = models.TextField()
    target_age = models.PositiveSmallIntegerField()
    page_count = models.PositiveSmallIntegerField()
    credit_cost = models.PositiveSmallIntegerField()
    status = models.TextField(choices=BookStatus, default=BookStatus.QUEUED, db_index=True)
    error_code = models.TextField(choices=BookErrorCode, null=True)
    pages_done = models.PositiveSmallIntegerField(default=0)
    cover_scene = models.JSONField(null=True)
    cover_id = models.UUIDField(null=True)
    attempt_number = models.PositiveIntegerField(default=1)
    resume_count = models.PositiveSmallIntegerField(default=0)
    progressed_at = models.DateTimeField(auto_now_add=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"])]
        constraints = [
            models.UniqueConstraint(
                name="one_generating_book_per_account",
                fields=["user"],
                condition=models.Q(status=BookStatus.GENERATING),
            )
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def directory(self) -> str:
        return f"{get_account_directory(self.user_id)}/books/{self.id}"

    @property
    def attempt_directory(self) -> str:
        return f"{self.directory}/attempt-{self.attempt_number}"

    @property
    def cover_directory(self) -> str:
        return f"{self.directory}/{self.cover_id}"

    @property
    def cover_path(self) -> str | None:
        return f"{self.cover_directory}/cover.webp" if self.cover_id else None

    @property
    def cover_thumbnail_path(self) -> str | None:
        return f"{self.cover_directory}/thumbnail.webp" if self.cover_id else None


class Page(models.Model):
    """`directory` is empty until the page's media is stored. `scene` is a `Scene` as JSON."""

    book = models.ForeignKey(Book, models.CASCADE, related_name="pages")
    index = models.PositiveSmallIntegerField()
    text = models.TextField()
    scene = models.JSONField()
    directory = models.TextField(blank=True)
    audio_duration_ms = models.PositiveIntegerField(null=True)
    word_timings = models.JSONField(default=list)

    class Meta:
        ordering = ["index"]
        constraints = [models.UniqueConstraint(name="one_page_per_index", fields=["book", "index"])]

    def __str__(self) -> str:
        return f"{self.book_id} page {self.index}"

    @property
    def image_path(self) -> str:
        return f"{self.directory}/portrait.webp"

    @property
    def landscape_image_path(self) -> str:
        return f"{self.directory}/landscape.webp"

    @property
    def audio_path(self) -> str | None:
        return None if self.audio_duration_ms is None else f"{self.directory}/narration.m4a"
