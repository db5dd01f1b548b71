"""The rules that depend on a child's age."""

from dataclasses import dataclass

HERO_AGES = range(2, 13)
SIBLING_AGES = range(18)

DEFAULT_PAGE_COUNT_BY_AGES = {range(2, 5): 8, range(5, 9): 12, range(9, 13): 16}
MAX_PAGE_COUNT_ADJUSTMENT = 4
MIN_PAGE_COUNT = 6


@dataclass(frozen=True)
class BookLength:
    default_page_count: int
    min_page_count: int
    max_page_count: int

    @property
    def page_counts(self) -> range:
        return range(self.min_page_count, self.max_page_count + 1)


def get_book_length(age: int) -> BookLength:
    default = next(count for ages, count in DEFAULT_PAGE_COUNT_BY_AGES.items() if age in ages)
    return BookLength(
        default_page_count=default,
        min_page_count=max(MIN_PAGE_COUNT, default - MAX_PAGE_COUNT_ADJUSTMENT),
        max_page_count=default + MAX_PAGE_COUNT_ADJUSTMENT,
    )
