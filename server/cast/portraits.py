"""Reference portraits, which a worker draws after any change to a member's appearance."""

import logging
from uuid import UUID, uuid4

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from cast.appearance import derive_appearance
from cast.models import CastMember, PortraitStatus
from common.engines import get_illustrator
from common.removals import schedule_removal
from common.storage import read_file, save_file
from common.task_queue import enqueue_task
from common.updates import publish_cast_update

logger = logging.getLogger(__name__)

PORTRAIT_SIZE_PX = 512


def request_portrait(member: CastMember) -> None:
    """Save `member` with a new portrait request, which supersedes any that is running."""
    member.portrait_status = PortraitStatus.PENDING
    member.portrait_request_id = uuid4()
    member.portrait_requested_at = timezone.now()
    member.save()
    _enqueue_portrait(member)
    publish_cast_update(user_id=member.user_id, cast_id=member.id)


def draw_portrait(*, member_id: UUID, request_id: UUID) -> None:
    pending_member = _get_pending_members().filter(id=member_id, portrait_request_id=request_id)
    member = pending_member.first()
    if member is None:
        return
    portrait_id = uuid4()
    try:
        derive_appearance(member, photo=read_file(member.photo_path) if member.photo_path else None)
        portrait = get_illustrator().draw_portrait(member.appearance, PORTRAIT_SIZE_PX)
        save_file(member.get_portrait_path(portrait_id), portrait)
    except Exception:
        logger.exception("The portrait of cast member %s failed", member_id)
        pending_member.update(portrait_status=PortraitStatus.FAILED)
    else:
        _store_portrait(pending_member, member, portrait_id)
    publish_cast_update(user_id=member.user_id, cast_id=member_id)


def recover_stalled_portraits() -> None:
    cutoff = timezone.now() - settings.STALL_TIMEOUT
    for member in _get_pending_members().filter(portrait_requested_at__lt=cutoff):
        # Restarting the timeout keeps a backlog from growing by a duplicate on every run.
        CastMember.objects.filter(id=member.id).update(portrait_requested_at=timezone.now())
        _enqueue_portrait(member)


@transaction.atomic
def _store_portrait(
    pending_member: QuerySet[CastMember], member: CastMember, portrait_id: UUID
) -> None:
    """Replace the stored portrait, or discard the new one if its request was superseded."""
    is_current = pending_member.update(
        derived_appearance=member.derived_appearance,
        is_face_missing=member.is_face_missing,
        portrait_id=portrait_id,
        portrait_status=PortraitStatus.READY,
    )
    if unused_portrait_id := member.portrait_id if is_current else portrait_id:
        schedule_removal(f"{member.directory}/{unused_portrait_id}")


def _get_pending_members() -> QuerySet[CastMember]:
    return CastMember.objects.filter(portrait_status=PortraitStatus.PENDING)


def _enqueue_portrait(member: CastMember) -> None:
    enqueue_task(
        "cast.tasks.draw_portrait", member_id=member.id, request_id=member.portrait_request_id
    )
