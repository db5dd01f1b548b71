"""Reports the story writer's quality measures for a file of ideas."""

from argparse import ArgumentParser
from collections.abc import Sequence
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from common.engines import get_moderator, get_writer
from dev.sample_briefs import FAMILY_CAST, SOLO_CAST
from dev.story_measures import (
    SampleBook,
    find_missing_keywords,
    is_language_misjudged,
    is_pasted,
    measure_band,
    read_ideas,
    select_band_books,
    write_books,
)
from engines.writing.bands import AGE_BANDS


class Command(BaseCommand):
    help = __doc__

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("path", type=Path, help="JSON: [{idea, age, kind, expectedKeywords}]")
        parser.add_argument("--family", action="store_true", help="cast five members, not one")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            ideas = read_ideas(options["path"])
        except (OSError, ValueError, KeyError, TypeError) as error:
            raise CommandError(f"Cannot read ideas from {options['path']}: {error!r}") from error
        books = write_books(get_writer(), ideas, FAMILY_CAST if options["family"] else SOLO_CAST)
        self.report_bands(books)
        written_books = [book for book in books if book.page_texts]
        self.report_keywords(written_books)
        self.report_books("Language misjudged", [b for b in books if is_language_misjudged(b)])
        is_flagged = get_moderator().is_flagged
        self.report_books("Ideas flagged", [b for b in books if is_flagged(b.idea.text)])
        self.report_books("Books flagged", [b for b in written_books if is_flagged(b.text)])

    def report_bands(self, books: Sequence[SampleBook]) -> None:
        for band in AGE_BANDS:
            if band_books := select_band_books(books, band):
                measures = measure_band(band_books)
                self.stdout.write(
                    f"Ages {band.id}: {len(band_books)} books; words a page, mean "
                    f"{measures.mean_word_count:.1f}, max {measures.max_word_count}; "
                    f"grade {measures.mean_grade:.1f}; shared sentences, mean "
                    f"{measures.mean_shared_fraction:.1%}, worst {measures.max_shared_fraction:.1%}"
                )

    def report_keywords(self, books: Sequence[SampleBook]) -> None:
        failures = [book for book in books if find_missing_keywords(book) or is_pasted(book)]
        passed_count = len(books) - len(failures)
        self.stdout.write(
            f"Every key word present, idea not pasted: {passed_count} of {len(books)}"
        )
        for book in failures:
            reason = ", ".join(find_missing_keywords(book)) or "pasted"
            self.stdout.write(f"  {reason}: {book.idea.text}")

    def report_books(self, heading: str, books: Sequence[SampleBook]) -> None:
        self.stdout.write(f"{heading}: {len(books)}")
        for book in books:
            self.stdout.write(f"  {book.idea.text}")
