"""Extraction of the things that a parent asks to leave out."""

import regex

from engines.writing.lexicon import CHARACTERS, TERMS
from engines.writing.parsing.normalization import FUNCTION_WORDS, WORD_PATTERN
from engines.writing.parsing.subjects import get_singular

EXCLUSION_PATTERN = regex.compile(
    r"(?:(?:^|(?<=[.!?,:])\s*|\b(?:but|and|with absolutely) )(?:(?:absolutely|definitely|just) )?"
    r"(?:no(?! one\b)(?: more)?|not(?: about)?|nothing(?: with| about| too)?|without(?! an? ))"
    r"|(?<=\b(?:story|one)) (?:without|with no)"
    r"|\b(?:but |and )?(?:don't|do not) (?:include|mention|put in|add|use|make it|want any)"
    r"|\b(?:leave out|avoid|anything but|anything except)"
    r"|,? (?:but |and )?(?:(?:he|she) )?hates anything)"
    r" ((?:(?! but )[^.!?,])+(?:, \w+(?=,| or ))*(?:,? or \w+)?)",
    regex.IGNORECASE,
)
DISLIKE_PATTERN = regex.compile(
    r"(?<=\b(?:loves|likes|into|about)\b[^.]*),? (?:but|and|,) ?(?:he |she )?"
    r"(?:hates|doesn't like|not|is scared of|is afraid of) ([^.!?,]+)",
    regex.IGNORECASE,
)
MAX_EXCLUSION_WORD_COUNT = 6


def expand_word(word: str) -> set[str]:
    """Return `word` and the other names of the same creature: "dog" also excludes "puppy"."""
    entry = CHARACTERS.get(word)
    if entry is None or entry.artwork != word.replace(" ", "_"):
        return {word, *(term for term in TERMS if term.endswith(f" {word}"))}
    return {name for name, other in CHARACTERS.items() if other.artwork == entry.artwork}


def extract_exclusions(text: str) -> tuple[str, frozenset[str]]:
    """Return `text` without its exclusions, and the singular nouns that they name."""
    excluded_words: set[str] = set()

    def remove_exclusion(match: regex.Match[str]) -> str:
        words = WORD_PATTERN.findall(match[1].lower())
        if len(words) > MAX_EXCLUSION_WORD_COUNT or words[:1] == ["to"]:
            return match[0]
        for word in set(words) - FUNCTION_WORDS:
            excluded_words.update(expand_word(get_singular(word)))
        return ""

    for pattern in (DISLIKE_PATTERN, EXCLUSION_PATTERN):
        text = pattern.sub(remove_exclusion, text)
    return text, frozenset(excluded_words)
