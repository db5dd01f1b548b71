from typing import Any

from celery import shared_task
from celery.signals import worker_init

from common import removals, storage
from common.engines import preload_engines


@worker_init.connect
def prepare_worker(**kwargs: Any) -> None:
    preload_engines()


@shared_task
def remove_directory(directory: str) -> None:
    storage.delete_directory(directory)


@shared_task
def complete_pending_removals() -> None:
    removals.complete_pending_removals()
