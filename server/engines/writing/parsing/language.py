"""Detection of ideas that are not in English, from word frequencies."""

import unicodedata
from collections.abc import Collection

import regex
from wordfreq import get_frequency_dict

from engines.writing.lexicon import BRANDS, TERMS
from engines.writing.parsing.normalization import apply_rewrites
from engines.writing.parsing.spelling import correct_word

LATIN_SCRIPT_LANGUAGES = (
    *("es", "fr", "de", "it", "pt", "nl", "pl", "sv", "da"),
    *("tr", "id", "ro", "fi", "cs", "hu", "vi", "fil"),
)
ENGLISH_FREQUENCIES = get_frequency_dict("en", "small")
FOREIGN_FREQUENCIES = [get_frequency_dict(code, "small") for code in LATIN_SCRIPT_LANGUAGES]
UNLISTED_FREQUENCY = 2e-7
FOREIGN_FREQUENCY_RATIO = 12
MIN_FOREIGN_WORD_COUNT = 2
FUNCTION_WORD_FREQUENCY = 5e-4


def is_latin_script(word: str) -> bool:
    return "LATIN" in unicodedata.name(word[0], "")


def is_foreign_in(words: list[str], foreign_frequencies: dict[str, float]) -> bool:
    """Return whether most of the telling words of `words` belong to one foreign language."""
    foreign_words, english_word_count = [], 0
    for word in words:
        english_frequency = ENGLISH_FREQUENCIES.get(word.lower(), UNLISTED_FREQUENCY)
        foreign_frequency = foreign_frequencies.get(word.lower(), UNLISTED_FREQUENCY)
        is_misspelt_term = (
            word.lower() not in foreign_frequencies and correct_word(word.lower()) in TERMS
        )
        if is_misspelt_term or word.lower() in TERMS or english_frequency > 3 * foreign_frequency:
            english_word_count += 1
        elif foreign_frequency > FOREIGN_FREQUENCY_RATIO * english_frequency:
            foreign_words.append((word, foreign_frequency))
    # A run of capitalised rare words is a name, in any language.
    has_common_word = any(
        word.islower() or frequency > FUNCTION_WORD_FREQUENCY for word, frequency in foreign_words
    )
    return (
        has_common_word
        and len(foreign_words) >= MIN_FOREIGN_WORD_COUNT
        and len(foreign_words) > 1.5 * english_word_count
    )


def is_english(text: str, cast_names: Collection[str]) -> bool:
    """Return False only on positive evidence of another language."""
    name_words = {word for name in cast_names for word in regex.findall(r"\w+", name.lower())}
    text = apply_rewrites(text.lower() if text.isupper() else text, "shorthand")
    words = [
        word
        for word in regex.findall(r"\p{L}[\p{L}\p{M}]*", text)
        if word.lower() not in name_words and word.lower() not in BRANDS
    ]
    latin_words = [word for word in words if is_latin_script(word)]
    if len("".join(latin_words)) * 2 < len("".join(words)):
        return False
    return not any(is_foreign_in(latin_words, frequencies) for frequencies in FOREIGN_FREQUENCIES)
