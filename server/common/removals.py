"""Deletion of media, repeated until it has succeeded."""

from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from common.models import PendingRemoval
from common.storage import delete_directory
from common.task_queue import enqueue_task


def schedule_removal(directory: str) -> None:
    PendingRemoval.objects.create(directory=directory)
    enqueue_task("common.tasks.remove_directory", directory=directory)


def complete_pending_removals() -> None:
    """Delete each directory again once no task that predates its removal can still write to it."""
    cutoff = timezone.now() - timedelta(seconds=settings.CELERY_TASK_TIME_LIMIT)
    for removal in PendingRemoval.objects.filter(created_at__lt=cutoff).iterator():
        delete_directory(removal.directory)
        removal.delete()
