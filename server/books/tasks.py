from uuid import UUID

from celery import shared_task

from books import generation, lifecycle, outlines
from books.lifecycle import Attempt


@shared_task
def advance_book(book_id: UUID, attempt_number: int) -> None:
    generation.advance_book(Attempt(book_id, attempt_number))


@shared_task
def make_cover(book_id: UUID, attempt_number: int) -> None:
    generation.make_cover(Attempt(book_id, attempt_number))


@shared_task
def make_page(book_id: UUID, attempt_number: int, page_index: int) -> None:
    generation.make_page(Attempt(book_id, attempt_number), page_index=page_index)


@shared_task
def recover_stalled_books() -> None:
    lifecycle.recover_stalled_books()


@shared_task
def purge_abandoned_requests() -> None:
    outlines.purge_abandoned_requests()
