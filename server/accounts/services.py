"""Account settings and deletion."""

from contextlib import suppress
from typing import Any
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import Session, User
from accounts.sessions import end_session
from common.removals import schedule_removal
from common.storage import get_account_directory
from common.task_queue import enqueue_task
from credits.services import lock_balance


def get_account(*, user_id: UUID) -> User:
    return get_object_or_404(User.objects.select_related("credit_balance"), id=user_id)


def update_account(*, user_id: UUID, changes: dict[str, Any]) -> User:
    User.objects.filter(id=user_id).update(**changes)
    return get_account(user_id=user_id)


@transaction.atomic
def delete_account(*, user_id: UUID) -> None:
    """End access and free the address at once. A task removes the rows and the media."""
    User.objects.filter(id=user_id).update(email=None, deleted_at=timezone.now())
    for session in Session.objects.filter(user_id=user_id):
        end_session(user_id=user_id, session_id=session.id)
    enqueue_task("accounts.tasks.purge_deleted_accounts")


def purge_deleted_accounts() -> None:
    for user in User.objects.filter(deleted_at__isnull=False):
        # `lock_balance` raises Http404 if another worker has removed the account meanwhile.
        with suppress(Http404), transaction.atomic():
            lock_balance(user_id=user.id)
            schedule_removal(get_account_directory(user.id))
            user.delete()
