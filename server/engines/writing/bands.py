"""The three age bands and their limits."""

from dataclasses import dataclass


@dataclass(frozen=True)
class AgeBand:
    """`id` names the band's data files. `max_note_word_count` bounds a sentence that is quoted
    from the idea or from an edit.
    """

    id: str
    max_age: int
    min_page_count: int
    default_page_count: int
    max_page_count: int
    max_word_count: int
    max_note_word_count: int


AGE_BANDS = (
    AgeBand("2-4", 4, 6, 8, 12, 25, 14),
    AgeBand("5-8", 8, 8, 12, 16, 60, 28),
    AgeBand("9-12", 12, 12, 16, 20, 120, 45),
)


def get_age_band(age: int) -> AgeBand:
    return next((band for band in AGE_BANDS if age <= band.max_age), AGE_BANDS[-1])
