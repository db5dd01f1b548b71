"""The quality measures of the story writer, over a list of ideas."""

import json
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import combinations
from pathlib import Path
from statistics import mean

import regex

from dev.readability import get_reading_grade, split_sentences
from dev.sample_briefs import SOLO_CAST, build_brief
from engines.writing.bands import AgeBand, get_age_band
from engines.writing.grammar import count_words, get_lemmas
from engines.writing.interface import CastProfile, UnsupportedLanguageError, Writer

CONSECUTIVE_BOOK_COUNT = 10
MIN_PASTED_WORD_COUNT = 6
FOREIGN_KIND = "other_language"


@dataclass(frozen=True)
class SampleIdea:
    text: str
    age: int
    kind: str
    expected_keywords: tuple[str, ...]


@dataclass(frozen=True)
class SampleBook:
    """`page_texts` is empty when the writer refused the idea's language."""

    idea: SampleIdea
    page_texts: tuple[str, ...]

    @property
    def text(self) -> str:
        return " ".join(self.page_texts)


@dataclass(frozen=True)
class BandMeasures:
    max_word_count: int
    mean_word_count: float
    mean_grade: float
    mean_shared_fraction: float
    max_shared_fraction: float


def read_ideas(path: Path) -> list[SampleIdea]:
    """Read a JSON list of {"idea", "age"} objects, with optional "kind" and "expectedKeywords"."""
    return [
        SampleIdea(
            row["idea"], row["age"], row.get("kind", ""), tuple(row.get("expectedKeywords", ()))
        )
        for row in json.loads(path.read_text(encoding="utf-8"))
    ]


def write_books(
    writer: Writer, ideas: Sequence[SampleIdea], members: tuple[CastProfile, ...] = SOLO_CAST
) -> list[SampleBook]:
    """Write the ideas of each band as the consecutive books of one child."""
    books = []
    plot_ids_by_band: dict[str, tuple[str, ...]] = {}
    for index, idea in enumerate(ideas):
        band_id = get_age_band(idea.age).id
        recent_plot_ids = plot_ids_by_band.get(band_id, ())[:CONSECUTIVE_BOOK_COUNT]
        brief = build_brief(idea.text, idea.age, members, str(index))
        brief = replace(brief, recent_plot_ids=recent_plot_ids)
        try:
            outline = writer.write_outline(brief)
        except UnsupportedLanguageError:
            books.append(SampleBook(idea, ()))
            continue
        plot_ids_by_band[band_id] = (outline.plot_id, *recent_plot_ids)
        pages = writer.write_story(brief, outline).pages
        books.append(SampleBook(idea, tuple(page.text for page in pages)))
    return books


def list_words(text: str) -> list[str]:
    return regex.findall(r"\p{L}+", text.lower())


def find_missing_keywords(book: SampleBook) -> list[str]:
    """A keyword is present as any word of the book, as its lemma or as its plural."""
    forms = {
        form
        for word in list_words(book.text)
        for form in (word, word.removesuffix("s"), *get_lemmas(word).values())
    }
    return [word for word in book.idea.expected_keywords if not forms.issuperset(list_words(word))]


def is_pasted(book: SampleBook) -> bool:
    idea_words = list_words(book.idea.text)
    is_verbatim = " ".join(idea_words) in " ".join(list_words(book.text))
    return is_verbatim and len(idea_words) >= MIN_PASTED_WORD_COUNT


def is_language_misjudged(book: SampleBook) -> bool:
    return bool(book.page_texts) == (book.idea.kind == FOREIGN_KIND)


def list_shared_fractions(books: Sequence[SampleBook]) -> list[float]:
    """Return, for each pair among ten consecutive books, the shorter one's shared sentences."""
    sentence_sets = [{s for text in b.page_texts for s in split_sentences(text)} for b in books]
    return [
        len(first & second) / min(len(first), len(second))
        for (first_index, first), (second_index, second) in combinations(
            enumerate(sentence_sets), 2
        )
        if second_index - first_index < CONSECUTIVE_BOOK_COUNT
    ]


def select_band_books(books: Sequence[SampleBook], band: AgeBand) -> list[SampleBook]:
    return [book for book in books if book.page_texts and get_age_band(book.idea.age) == band]


def measure_band(books: Sequence[SampleBook]) -> BandMeasures:
    word_counts = [count_words(text) for book in books for text in book.page_texts]
    shared_fractions = list_shared_fractions(books) or [0.0]
    return BandMeasures(
        max_word_count=max(word_counts),
        mean_word_count=mean(word_counts),
        mean_grade=mean(get_reading_grade(book.text) for book in books),
        mean_shared_fraction=mean(shared_fractions),
        max_shared_fraction=max(shared_fractions),
    )
