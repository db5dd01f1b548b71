"""A book's status changes: queued, generating, then ready or failed.

An account generates one book at a time, so a long queue of its own cannot delay other accounts.
"""

from dataclasses import dataclass
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from books.models import Book, BookErrorCode, BookStatus
from common.removals import schedule_removal
from common.task_queue import enqueue_task
from common.updates import publish_book_update
from credits import services as credits

MAX_RESUME_COUNT = 5


@dataclass(frozen=True)
class Attempt:
    """One paid run of a book. A worker may write only while its attempt is still running."""

    book_id: UUID
    number: int

    def get_book(self) -> Book | None:
        return self._filter_running_book().select_related("request").first()

    def lock_book(self) -> Book | None:
        """Lock the account and then the book, in the order that `lock_balance` requires."""
        if book := self._filter_running_book().first():
            credits.lock_balance(user_id=book.user_id)
        return self._filter_running_book().select_for_update(of=["self"]).first()

    def enqueue_task(self, task_name: str, **arguments: int) -> None:
        enqueue_task(task_name, book_id=self.book_id, attempt_number=self.number, **arguments)

    def _filter_running_book(self) -> QuerySet[Book]:
        return Book.objects.filter(
            id=self.book_id,
            attempt_number=self.number,
            status=BookStatus.GENERATING,
            user__deleted_at=None,
        )


def queue_book(book: Book) -> None:
    """Reserve the book's credits and save it as queued, inside the caller's transaction."""
    credits.reserve_credits(
        user_id=book.user_id, book_id=book.id, credit_count=book.credit_cost, description=book.title
    )
    book.status = BookStatus.QUEUED
    book.error_code = None
    _save_progress(book)
    start_next_book(user_id=book.user_id)


def start_next_book(*, user_id: UUID) -> None:
    """Start the account's oldest queued book if none is generating. Requires the account's lock."""
    books = Book.objects.filter(user_id=user_id)
    if books.filter(status=BookStatus.GENERATING).exists():
        return
    if book := books.filter(status=BookStatus.QUEUED).order_by("created_at").first():
        book.status = BookStatus.GENERATING
        _save_progress(book)
        Attempt(book.id, book.attempt_number).enqueue_task("books.tasks.advance_book")


def record_progress(book: Book) -> None:
    """Save the locked `book`, and mark it ready if its cover and all its pages are stored."""
    book.pages_done = book.pages.exclude(directory="").count()
    if book.cover_id and book.pages_done == book.page_count:
        book.status = BookStatus.READY
    _save_progress(book)
    if book.status == BookStatus.READY:
        start_next_book(user_id=book.user_id)


@transaction.atomic
def fail_attempt(attempt: Attempt, error_code: BookErrorCode) -> None:
    """Mark the book failed and refund it in one transaction. A repeat changes nothing."""
    book = attempt.lock_book()
    if book is None:
        return
    book.pages.all().delete()
    schedule_removal(book.attempt_directory)
    book.status = BookStatus.FAILED
    book.error_code = error_code
    book.pages_done = 0
    _save_progress(book)
    credits.refund_reservation(user_id=book.user_id, book_id=book.id, description=book.title)
    start_next_book(user_id=book.user_id)


def recover_stalled_books() -> None:
    """Enqueue the remaining work of each stalled book, or fail one that never progresses."""
    cutoff = timezone.now() - settings.STALL_TIMEOUT
    stalled_books = Book.objects.filter(status=BookStatus.GENERATING, progressed_at__lt=cutoff)
    for book_id, attempt_number in stalled_books.values_list("id", "attempt_number"):
        attempt = Attempt(book_id, attempt_number)
        with transaction.atomic():
            book = attempt.lock_book()
            if book is None or book.progressed_at >= cutoff:
                continue
            if book.resume_count >= MAX_RESUME_COUNT:
                fail_attempt(attempt, BookErrorCode.TIMED_OUT)
                continue
            book.resume_count += 1
            book.progressed_at = timezone.now()
            book.save()
            attempt.enqueue_task("books.tasks.advance_book")


def _save_progress(book: Book) -> None:
    book.progressed_at = timezone.now()
    book.resume_count = 0
    book.save()
    publish_book_update(user_id=book.user_id, book_id=book.id)
