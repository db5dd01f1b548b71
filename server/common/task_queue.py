import logging
from typing import Any

from celery import current_app
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_task(task_name: str, **arguments: Any) -> None:
    """Send the task `task_name` once the current transaction commits.

    A broker failure does not fail the caller, because a periodic job finds the same work in
    PostgreSQL. Tasks are sent by name, since each task module imports its service module.
    """

    def send_task() -> None:
        try:
            current_app.signature(task_name, kwargs=arguments).apply_async(retry=False)
        except OperationalError:
            logger.warning("The broker did not accept task %s", task_name, exc_info=True)

    transaction.on_commit(send_task)
