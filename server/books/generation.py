"""The steps that make a book: its text first, then its cover and pages in parallel.

Each step is safe to repeat. It works without a lock, writes to a directory of its own, and keeps
the result only if its attempt is still running and no other worker has finished that step.
"""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import cattrs
from django.db import transaction

from books.engine_inputs import build_brief, build_prompt, get_cast_names, load_outline
from books.lifecycle import Attempt, fail_attempt, record_progress
from books.models import Book, BookErrorCode, Page
from common.engines import get_illustrator, get_moderator, get_narrator, get_writer
from common.removals import schedule_removal
from common.storage import StorageError, save_file
from engines.narration.interface import Narration, NarrationError
from engines.scene import Scene
from engines.writing.interface import Story

logger = logging.getLogger(__name__)

MAX_NARRATION_TRY_COUNT = 3
MAX_SILENT_PAGE_COUNT = 1


class StepFailedError(Exception):
    """A step failed, and its attempt is marked failed and refunded."""


def advance_book(attempt: Attempt) -> None:
    """Write the story if the book has none, and enqueue each step that is not done."""
    book = attempt.get_book()
    if book is None:
        return
    if not book.pages.exists():
        with _fail_attempt_on_error(attempt, BookErrorCode.WRITING_FAILED):
            story = _write_story(book)
        _store_story(attempt, story)
    if book.cover_id is None:
        attempt.enqueue_task("books.tasks.make_cover")
    for page_index in book.pages.filter(directory="").values_list("index", flat=True):
        attempt.enqueue_task("books.tasks.make_page", page_index=page_index)


def make_cover(attempt: Attempt) -> None:
    book = attempt.get_book()
    if book is None or book.cover_id:
        return
    book.cover_id = uuid4()
    with _fail_attempt_on_error(attempt, BookErrorCode.ILLUSTRATION_FAILED):
        scene = cattrs.structure(book.cover_scene, Scene)
        images = get_illustrator().draw_cover(build_prompt(book.request, scene))
        save_file(str(book.cover_path), images.full)
        save_file(str(book.cover_thumbnail_path), images.thumbnail)

    with transaction.atomic():
        locked_book = attempt.lock_book()
        if locked_book is None or locked_book.cover_id:
            schedule_removal(book.cover_directory)
            return
        locked_book.cover_id = book.cover_id
        record_progress(locked_book)


def make_page(attempt: Attempt, *, page_index: int) -> None:
    book = attempt.get_book()
    page = book.pages.filter(index=page_index, directory="").first() if book else None
    if book is None or page is None:
        return
    page.directory = f"{book.attempt_directory}/{uuid4()}"
    with _fail_attempt_on_error(attempt, BookErrorCode.ILLUSTRATION_FAILED):
        _illustrate_page(book, page)
    with _fail_attempt_on_error(attempt, BookErrorCode.NARRATION_FAILED):
        _narrate_page(book, page)
    _store_page(attempt, page)


def _write_story(book: Book) -> Story:
    outline = load_outline(book.request)
    brief = build_brief(book.request, attempt_number=book.attempt_number)
    story = get_writer().write_story(brief, outline)
    if len(story.pages) != book.page_count:
        raise ValueError(f"The story has {len(story.pages)} pages, not {book.page_count}")
    names = [*get_cast_names(book.request), *(item.name for item in outline.characters)]
    if get_moderator().is_flagged("\n".join(page.text for page in story.pages), names):
        raise ValueError("Moderation flagged the finished text")
    return story


@transaction.atomic
def _store_story(attempt: Attempt, story: Story) -> None:
    book = attempt.lock_book()
    if book is None or book.pages.exists():
        return
    Page.objects.bulk_create(
        Page(book=book, index=index, text=page.text, scene=cattrs.unstructure(page.scene))
        for index, page in enumerate(story.pages)
    )
    book.cover_scene = cattrs.unstructure(story.cover)
    record_progress(book)


def _illustrate_page(book: Book, page: Page) -> None:
    prompt = build_prompt(book.request, cattrs.structure(page.scene, Scene), page_index=page.index)
    images = get_illustrator().draw_page(prompt)
    save_file(page.image_path, images.portrait)
    save_file(page.landscape_image_path, images.landscape)


def _narrate_page(book: Book, page: Page) -> None:
    if narration := _narrate_with_retries(book, page):
        page.audio_duration_ms = narration.duration_ms
        page.word_timings = cattrs.unstructure(narration.word_timings)
        save_file(str(page.audio_path), narration.audio)


def _narrate_with_retries(book: Book, page: Page) -> Narration | None:
    for _ in range(MAX_NARRATION_TRY_COUNT):
        try:
            return get_narrator().narrate_text(page.text, book.voice_id)
        except NarrationError:
            logger.warning("Narration of %s failed", page, exc_info=True)
    return None


@transaction.atomic
def _store_page(attempt: Attempt, page: Page) -> None:
    book = attempt.lock_book()
    if book is None or not book.pages.filter(id=page.id, directory="").exists():
        schedule_removal(page.directory)
        return
    page.save()
    silent_pages = book.pages.exclude(directory="").filter(audio_duration_ms=None)
    if silent_pages.count() > MAX_SILENT_PAGE_COUNT:
        fail_attempt(attempt, BookErrorCode.NARRATION_FAILED)
    else:
        record_progress(book)


@contextmanager
def _fail_attempt_on_error(attempt: Attempt, error_code: BookErrorCode) -> Iterator[None]:
    """Wrap engine and storage calls only: after a database error the book resumes instead."""
    try:
        yield
    except Exception as error:
        is_storage_error = isinstance(error, StorageError)
        fail_attempt(attempt, BookErrorCode.STORAGE_FAILED if is_storage_error else error_code)
        raise StepFailedError(f"Book {attempt.book_id} failed") from error
