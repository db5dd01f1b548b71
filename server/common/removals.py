"""Deletion of media, repeated until it has succeeded."""

import logging
from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from common.models import PendingRemoval
from common.storage import StorageError, delete_directory
from common.task_queue import enqueue_task

logger = logging.getLogger(__name__)


def schedule_removal(directory: str) -> None:
    PendingRemoval.objects.create(directory=directory)
    enqueue_task("common.tasks.remove_directory", directory=directory)


def complete_pending_removals() -> None:
    """Delete each directory again once no task that predates its removal can still write to it."""
    cutoff = timezone.now() - timedelta(seconds=settings.CELERY_TASK_TIME_LIMIT)
    for removal in PendingRemoval.objects.filter(created_at__lt=cutoff).iterator():
        try:
            delete_directory(removal.directory)
        except StorageError:
            logger.exception("The removal of %s failed", removal.directory)
        else:
            removal.delete()
