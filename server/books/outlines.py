"""Story requests and their outlines, which cost no credits."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import cattrs
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from books.engine_inputs import build_brief, get_cast_names, take_snapshot
from books.errors import LanguageUnsupportedError, RegenerationLimitError
from books.models import MAX_REGENERATION_COUNT, Book, StoryRequest
from cast.ages import get_book_length
from cast.models import CastMember
from cast.services import list_members
from common.engines import get_writer
from common.errors import InvalidInputError, NotFoundError
from common.moderation import require_suitable_text
from engines.writing.interface import UnsupportedLanguageError

MAX_CAST_COUNT = 5
RECENT_PLOT_COUNT = 10
ABANDONED_REQUEST_LIFETIME = timedelta(days=7)


def create_outline(
    *,
    user_id: UUID,
    idea_text: str,
    child_id: UUID,
    cast_ids: Sequence[UUID],
    page_count: int | None = None,
) -> StoryRequest:
    cast = _get_cast(user_id, [child_id, *cast_ids])
    hero = cast[0]
    if hero.age is None or hero.book_length is None:
        raise InvalidInputError(fields={"child_id": ["Must be a child or sibling aged 2 to 12."]})
    story_request = StoryRequest(
        user_id=user_id,
        idea_text=idea_text,
        child_id=child_id,
        cast=[take_snapshot(member) for member in cast],
        target_age=hero.age,
        recent_plot_ids=_get_recent_plot_ids(user_id, child_id),
    )
    set_page_count(
        story_request, hero.book_length.default_page_count if page_count is None else page_count
    )
    require_suitable_text({"idea_text": idea_text}, allowed_names=get_cast_names(story_request))
    _write_outline(story_request)
    return story_request


@transaction.atomic
def regenerate_outline(*, user_id: UUID, request_id: UUID) -> StoryRequest:
    story_request = lock_request(user_id=user_id, request_id=request_id)
    if story_request.regeneration_count >= MAX_REGENERATION_COUNT or hasattr(story_request, "book"):
        raise RegenerationLimitError
    story_request.regeneration_count += 1
    _write_outline(story_request)
    return story_request


def lock_request(*, user_id: UUID, request_id: UUID) -> StoryRequest:
    requests = StoryRequest.objects.select_for_update()
    return get_object_or_404(requests, id=request_id, user_id=user_id)


def set_page_count(story_request: StoryRequest, page_count: int) -> None:
    page_counts = get_book_length(story_request.target_age).page_counts
    if page_count not in page_counts:
        message = f"Must be from {page_counts[0]} to {page_counts[-1]} for the hero's age."
        raise InvalidInputError(fields={"page_count": [message]})
    story_request.page_count = page_count


@transaction.atomic
def purge_abandoned_requests() -> None:
    cutoff = timezone.now() - ABANDONED_REQUEST_LIFETIME
    abandoned_requests = StoryRequest.objects.filter(book=None, created_at__lt=cutoff)
    # A locked request is being confirmed, and deleting it would delete its new book.
    locked_ids = abandoned_requests.select_for_update(of=["self"], skip_locked=True).values("id")
    abandoned_requests.filter(id__in=locked_ids).delete()


def _get_cast(user_id: UUID, cast_ids: Sequence[UUID]) -> list[CastMember]:
    unique_ids = list(dict.fromkeys(cast_ids))
    if len(unique_ids) > MAX_CAST_COUNT:
        message = f"Must hold at most {MAX_CAST_COUNT} members, including childId."
        raise InvalidInputError(fields={"cast_ids": [message]})
    members = list_members(user_id=user_id).in_bulk(unique_ids)
    if len(members) < len(unique_ids):
        raise NotFoundError
    return [members[member_id] for member_id in unique_ids]


def _get_recent_plot_ids(user_id: UUID, child_id: UUID) -> list[str]:
    books = Book.objects.filter(user_id=user_id, request__child_id=child_id).order_by("-created_at")
    return list(books.values_list("request__outline__plot_id", flat=True)[:RECENT_PLOT_COUNT])


def _write_outline(story_request: StoryRequest) -> None:
    try:
        outline = get_writer().write_outline(build_brief(story_request))
    except UnsupportedLanguageError as error:
        raise LanguageUnsupportedError from error
    story_request.outline = cattrs.unstructure(outline)
    story_request.save()
