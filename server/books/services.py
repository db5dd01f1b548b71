"""What a parent does with books: confirm an outline, retry, rename, delete and read."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

import cattrs
from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from books.engine_inputs import get_cast_names, load_cast, load_outline, take_snapshot
from books.errors import BookNotFailedError, BookNotReadyError
from books.lifecycle import queue_book, start_next_book
from books.models import Book, BookStatus, Page, StoryRequest, get_credit_cost
from books.outlines import lock_request, set_page_count
from cast.services import list_members
from common.errors import InvalidInputError
from common.moderation import require_suitable_text
from common.removals import schedule_removal
from common.updates import publish_book_update
from credits import services as credits
from engines.writing.interface import Outline, OutlineCharacter


def list_books(*, user_id: UUID) -> QuerySet[Book]:
    return Book.objects.filter(user_id=user_id).defer("cover_scene")


def get_book(*, user_id: UUID, book_id: UUID) -> Book:
    return get_object_or_404(list_books(user_id=user_id), id=book_id)


def list_pages(*, user_id: UUID, book_id: UUID) -> QuerySet[Page]:
    book = get_book(user_id=user_id, book_id=book_id)
    if book.status != BookStatus.READY:
        raise BookNotReadyError
    return book.pages.defer("scene")


@transaction.atomic
def create_book(
    *,
    user_id: UUID,
    request_id: UUID,
    title: str,
    setting: str,
    characters: Sequence[OutlineCharacter],
    page_count: int | None = None,
) -> tuple[Book, bool]:
    """Return the request's one book and whether it is new. Only a new book reserves credits."""
    credits.lock_balance(user_id=user_id)
    story_request = lock_request(user_id=user_id, request_id=request_id)
    if hasattr(story_request, "book"):
        return story_request.book, False

    if page_count is not None:
        set_page_count(story_request, page_count)
    outline = replace(
        load_outline(story_request), title=title, setting=setting, characters=tuple(characters)
    )
    _validate_outline(story_request, outline)
    story_request.outline = cattrs.unstructure(outline)
    _refresh_cast_snapshots(story_request)
    story_request.save()

    hero_id = str(story_request.child_id)
    book = Book(
        user_id=user_id,
        request=story_request,
        title=title,
        hero_name=next(item.name for item in characters if item.cast_id == hero_id),
        voice_id=story_request.user.voice_id,
        target_age=story_request.target_age,
        page_count=story_request.page_count,
        credit_cost=get_credit_cost(story_request.page_count),
    )
    queue_book(book)
    return book, True


@transaction.atomic
def retry_book(*, user_id: UUID, book_id: UUID) -> Book:
    book = _lock_book(user_id, book_id)
    if book.status != BookStatus.FAILED:
        raise BookNotFailedError
    book.attempt_number += 1
    # Each attempt writes its own story, which the previous cover may not depict.
    if book.cover_id:
        schedule_removal(book.cover_directory)
        book.cover_id = None
    queue_book(book)
    return book


@transaction.atomic
def rename_book(*, user_id: UUID, book_id: UUID, title: str) -> Book:
    book = _lock_book(user_id, book_id)
    require_suitable_text({"title": title}, allowed_names=get_cast_names(book.request))
    book.title = title
    book.save(update_fields=["title"])
    publish_book_update(user_id=user_id, book_id=book_id)
    return book


@transaction.atomic
def delete_book(*, user_id: UUID, book_id: UUID) -> None:
    """Delete the book with its idea and outline. An unfinished book is stopped and refunded."""
    book = _lock_book(user_id, book_id)
    if book.status != BookStatus.READY:
        credits.refund_reservation(user_id=user_id, book_id=book_id, description="")
    credits.clear_book_descriptions(book_id=book_id)
    schedule_removal(book.directory)
    book.request.delete()
    start_next_book(user_id=user_id)
    publish_book_update(user_id=user_id, book_id=book_id)


def _lock_book(user_id: UUID, book_id: UUID) -> Book:
    credits.lock_balance(user_id=user_id)
    return get_object_or_404(Book.objects.select_for_update(), id=book_id, user_id=user_id)


def _validate_outline(story_request: StoryRequest, outline: Outline) -> None:
    cast_ids = [character.cast_id for character in outline.characters if character.cast_id]
    requested_ids = {member.profile.id for member in load_cast(story_request)}
    if str(story_request.child_id) not in cast_ids:
        raise InvalidInputError(fields={"characters": ["Must include the hero."]})
    if len(cast_ids) != len(requested_ids.intersection(cast_ids)):
        message = "Each castId must be one of the request's members and occur once."
        raise InvalidInputError(fields={"characters": [message]})

    text_by_field = {"title": outline.title, "setting": outline.setting}
    for index, character in enumerate(outline.characters):
        text_by_field[f"characters.{index}.name"] = character.name
        text_by_field[f"characters.{index}.description"] = character.description
    require_suitable_text(text_by_field, allowed_names=get_cast_names(story_request))


def _refresh_cast_snapshots(story_request: StoryRequest) -> None:
    """Pick up the portraits and edits that were made since the outline was proposed."""
    members = {str(member.id): member for member in list_members(user_id=story_request.user_id)}
    story_request.cast = [
        take_snapshot(members[snapshot["profile"]["id"]])
        if snapshot["profile"]["id"] in members
        else snapshot
        for snapshot in story_request.cast
    ]
