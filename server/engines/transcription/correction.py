"""Replacement of misheard words with the similar-sounding names and words that are expected."""

import re
from collections.abc import Iterable, Mapping, Sequence
from difflib import get_close_matches
from functools import lru_cache
from itertools import pairwise

from anyascii import anyascii
from wordfreq import zipf_frequency

WORD_PATTERN = re.compile(r"[^\W\d_]+")
# Zipf frequencies: "the" is 7.7, "dragon" 4.4, "Maya" 3.7 and "triceratops" 2.3.
MAX_UNKNOWN_WORD_FREQUENCY = 2.0
MAX_NAME_FREQUENCY = 4.0
MIN_KNOWN_WORD_SIMILARITY = 0.9
MIN_UNKNOWN_WORD_SIMILARITY = 0.75

# Applied in order, these map different spellings of one sound to the same letters.
SPELLING_RULES = (
    (r"[^a-z]", ""),
    (r"ph", "f"),
    (r"c(?=[eiy])|z", "s"),
    (r"ch(?=[lr])|ck|c(?!h)|q", "k"),
    (r"x", "ks"),
    (r"(?<![cst])h(?![aeiouy])", ""),
    (r"e[eay]|ie|y|(?<=o)e$", "i"),
    (r"o[ou]", "u"),
    (r"(.)\1+", r"\1"),
)


def correct_text(text: str, names: Sequence[str], vocabulary: Iterable[str]) -> str:
    """A word that the recogniser wrote as an ordinary English word is never replaced."""
    names_by_key = _index_by_sound(names)
    expected_words_by_key = _index_by_sound(vocabulary) | names_by_key
    name_parts = {part for name in names for part in WORD_PATTERN.findall(name)}

    text = _join_split_words(text, expected_words_by_key)

    def correct_word(match: re.Match[str]) -> str:
        word = match[0]
        if word in name_parts:
            return word
        frequency = zipf_frequency(word, "en")
        if frequency < MAX_UNKNOWN_WORD_FREQUENCY:
            return _find_similar_word(word, expected_words_by_key, MIN_UNKNOWN_WORD_SIMILARITY)
        is_sentence_start = not re.search(r"[\w,] $", text[: match.start()])
        is_capitalized = word.istitle() and len(word) > 1
        if is_capitalized and (frequency < MAX_NAME_FREQUENCY or not is_sentence_start):
            return _find_similar_word(word, names_by_key, MIN_KNOWN_WORD_SIMILARITY)
        return word

    return WORD_PATTERN.sub(correct_word, text)


def _join_split_words(text: str, words_by_key: Mapping[str, str]) -> str:
    """Restores an expected word that the recogniser wrote in two parts, as in "tricer atops"."""
    for pair in pairwise(WORD_PATTERN.findall(text)):
        frequency = min(zipf_frequency(word, "en") for word in pair)
        joined_word = words_by_key.get(_get_sound_key("".join(pair)))
        if joined_word and frequency < MAX_UNKNOWN_WORD_FREQUENCY:
            text = text.replace(" ".join(pair), joined_word)
    return text


def _index_by_sound(phrases: Iterable[str]) -> dict[str, str]:
    words = sorted(word for phrase in phrases for word in WORD_PATTERN.findall(phrase))
    return {_get_sound_key(word): word for word in words}


def _find_similar_word(word: str, words_by_key: Mapping[str, str], min_similarity: float) -> str:
    keys = get_close_matches(_get_sound_key(word), words_by_key, n=1, cutoff=min_similarity)
    return words_by_key[keys[0]] if keys else word


@lru_cache(maxsize=20_000)
def _get_sound_key(word: str) -> str:
    key = anyascii(word).lower()
    for pattern, replacement in SPELLING_RULES:
        key = re.sub(pattern, replacement, key)
    return key
