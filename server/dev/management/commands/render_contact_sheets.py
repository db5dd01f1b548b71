from pathlib import Path
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser
from django.utils.text import slugify
from PIL import Image

from books.models import Book, BookStatus
from dev.contact_sheets.artwork import SHEET_RENDERERS
from dev.contact_sheets.books import IllustratedBook, generate_book, load_book, render_book_sheets
from dev.contact_sheets.family import FAMILY
from engines.writing.interface import StoryBrief, UnsupportedLanguageError

DEFAULT_OUTPUT_DIRECTORY = settings.BASE_DIR / "var" / "contact-sheets"


class Command(BaseCommand):
    help = "Render contact sheets of the artwork (the default), a new book or a stored book."

    def add_arguments(self, parser: CommandParser) -> None:
        source = parser.add_mutually_exclusive_group()
        source.add_argument(
            "--artwork", nargs="+", choices=list(SHEET_RENDERERS), default=list(SHEET_RENDERERS)
        )
        source.add_argument("--idea", help="write and illustrate a book from this idea")
        source.add_argument("--book-id", type=UUID, help="use the images of a stored book")
        parser.add_argument("--age", type=int, default=5, help="the reader's age, with --idea")
        parser.add_argument("--page-count", type=int, default=10, help="with --idea")
        parser.add_argument(
            "--cast", nargs="+", choices=list(FAMILY), default=["maya", "dog"], help="hero first"
        )
        parser.add_argument("--output-directory", type=Path, default=DEFAULT_OUTPUT_DIRECTORY)

    def handle(self, *args: Any, **options: Any) -> None:
        sheets: dict[str, Image.Image]
        if options["idea"] or options["book_id"]:
            book = _generate_book(options) if options["idea"] else _load_book(options["book_id"])
            sheets = {
                f"{slugify(book.title)}-{orientation}": sheet
                for orientation, sheet in render_book_sheets(book).items()
            }
        else:
            sheets = {name: SHEET_RENDERERS[name]() for name in options["artwork"]}
        options["output_directory"].mkdir(parents=True, exist_ok=True)
        for name, sheet in sheets.items():
            path = options["output_directory"] / f"{name}.jpg"
            sheet.save(path, quality=90)
            self.stdout.write(str(path))


def _generate_book(options: dict[str, Any]) -> IllustratedBook:
    idea, cast = options["idea"], tuple(FAMILY[cast_id] for cast_id in options["cast"])
    try:
        return generate_book(StoryBrief(idea, idea, cast, options["age"], options["page_count"]))
    except UnsupportedLanguageError as error:
        raise CommandError("--idea must be in English.") from error


def _load_book(book_id: UUID) -> IllustratedBook:
    book = Book.objects.filter(id=book_id, status=BookStatus.READY).first()
    if book is None:
        raise CommandError(f"No ready book has the id {book_id}.")
    return load_book(book)
