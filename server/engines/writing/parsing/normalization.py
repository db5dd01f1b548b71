"""Conversion of typed or dictated text to plain, conventionally cased and spelt English."""

import unicodedata
from collections.abc import Collection

import regex

from engines.writing.data_files import DATA_DIRECTORY, read_lines
from engines.writing.grammar import CLOSED_CLASSES, WORD_CLASSES, get_lemmas
from engines.writing.lexicon import PROPER_NAMES, TERMS
from engines.writing.parsing.spelling import correct_word, is_dictionary_word

WORD_PATTERN = regex.compile(r"[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['-][\p{L}\p{N}]+)*")
EMOJI_PATTERN = regex.compile(r"\p{Extended_Pictographic}")
PUNCTUATION_MAP = str.maketrans("‘’‚`´“”„–—;\n\r", "'''''\"\"\",,...")
EMOJI_ALIASES = {"sauropod": "dinosaur", "extraterrestrial": "alien", "honeybee": "bee"}
JOB_EMOJI_WORDS = {"🚀": "astronaut", "🚒": "firefighter", "🍳": "chef", "🔬": "scientist"}
JOB_EMOJI_PATTERN = regex.compile(
    rf"[🧑👨👩]\p{{Emoji_Modifier}}?\u200d([{''.join(JOB_EMOJI_WORDS)}])"
)
PROPER_FIRST_WORDS = frozenset(name for name in PROPER_NAMES if " " not in name)
SINGLE_QUOTED_PATTERN = regex.compile(r"(?<!\w)'(\w(?:[^']|(?<=\w)'(?=\w))*)'(?!\w)")
NAMING_WORDS = frozenset({"called", "named"})
FUNCTION_WORDS = frozenset({"to", "her"}).union(*(WORD_CLASSES[name] for name in CLOSED_CLASSES))


def read_rewrites() -> list[tuple[str, regex.Pattern[str], str]]:
    rewrites = []
    for line in filter(None, read_lines(DATA_DIRECTORY / "parsing" / "rewrites.txt")):
        step, _, rule = line.partition(": ")
        pattern, _, replacement = rule.partition(" =>")
        rewrites.append((step, regex.compile(pattern, regex.IGNORECASE), replacement.strip()))
    return rewrites


REWRITES = read_rewrites()


def apply_rewrites(text: str, step: str) -> str:
    for rewrite_step, pattern, replacement in REWRITES:
        if rewrite_step == step:
            text = " ".join(pattern.sub(replacement, text).split())
    return text


def get_emoji_word(emoji: str) -> str:
    """Return the lexicon term in the Unicode name of `emoji`, or "" if it has none."""
    name = unicodedata.name(emoji, "").lower()
    head = name.partition(" with")[0]
    candidates = [head, *reversed(head.split())]
    term = next((word for word in candidates if word in TERMS or word in EMOJI_ALIASES), "")
    is_smiley = "face with" in name or "smiling" in name or "hand" in name
    return "" if is_smiley else EMOJI_ALIASES.get(term, term)


def replace_emoji(text: str) -> str:
    """Spell out each emoji, unless `text` already has its word."""
    seen_text = text.lower()

    def get_replacement(match: regex.Match[str]) -> str:
        nonlocal seen_text
        word = get_emoji_word(match[0])
        if word in seen_text:
            return " "
        seen_text += f" {word}"
        previous_words = text[: match.start()].lower().split()
        is_in_sentence = bool(previous_words) and previous_words[-1] in FUNCTION_WORDS
        return f" {word} " if is_in_sentence else f", {word} "

    return EMOJI_PATTERN.sub(get_replacement, text)


def clean_characters(text: str) -> str:
    text = JOB_EMOJI_PATTERN.sub(lambda match: f" {JOB_EMOJI_WORDS[match[1]]} ", text)
    text = replace_emoji(unicodedata.normalize("NFKC", text.translate(PUNCTUATION_MAP)))
    text = SINGLE_QUOTED_PATTERN.sub(r'"\1"', text)
    text = regex.sub(r"[\p{Cf}\p{Variation_Selector}]", "", text)
    text = regex.sub(r"(?<=\s)-+(?=\s)|(?<=\w)/(?=\w\w)", ", ", text)
    text = regex.sub(r"[^\p{L}\p{M}\p{N}'\".,!?:&+/-]", " ", text)
    return " ".join(regex.sub(r"([.!?,])[.!?,]+", r"\1 ", text).split()).strip(", ")


def restore_case(text: str, name_words: Collection[str]) -> str:
    """Lower-case dictionary words capitalised for emphasis, as a title or as the first word."""
    words = WORD_PATTERN.findall(text)
    is_title_case = len(words) > 2 and all(not word[0].islower() for word in words)
    is_title_case = is_title_case and any(
        word.lower() in FUNCTION_WORDS - {"and"} for word in words
    )

    def get_replacement(match: regex.Match[str]) -> str:
        word = match[0]
        if word.isupper() and len(word) > 1:
            return word.lower()
        is_common = word.lower() in FUNCTION_WORDS or is_dictionary_word(word.lower())
        is_first = not text[: match.start()].strip() or text[: match.start()].rstrip()[-1] in ".!?"
        is_name = word.lower() in name_words or word.lower() in PROPER_FIRST_WORDS
        is_conventional = is_title_case or (is_first and not is_name)
        return word.lower() if is_conventional and is_common else word

    return WORD_PATTERN.sub(get_replacement, text)


def correct_spelling(text: str, protected_words: Collection[str]) -> str:
    """Correct words that are neither in `protected_words` nor written or used as a name."""

    def get_replacement(match: regex.Match[str]) -> str:
        word = match[0]
        prefix = text[: match.start()].rstrip()
        previous_word = prefix.rpartition(" ")[2].lower()
        if word.lower() in protected_words or word.lower() in FUNCTION_WORDS:
            return word
        if previous_word in NAMING_WORDS:
            return word
        if word.islower():
            return correct_word(word, previous_word in {"a", "an", "the", "his", "my", "their"})
        # A keyboard capitalises the first word, which is a name if a verb or "and" follows.
        next_word = text[match.end() :].strip().partition(" ")[0].lower()
        is_subject = next_word in {"and", "is", "has"} or (
            "VERB" in get_lemmas(next_word) and next_word.endswith(("s", "ed"))
        )
        correction = correct_word(word.lower())
        is_term = correction.removesuffix("s") in TERMS and len(word) > 5
        return correction if not prefix and is_term and not is_subject else word

    return WORD_PATTERN.sub(get_replacement, text)


def normalize_text(text: str, cast_names: Collection[str]) -> str:
    """Normalise `text`, which has been through `clean_characters`."""
    name_words = {word for name in cast_names for word in WORD_PATTERN.findall(name.lower())}
    text = apply_rewrites(restore_case(text, name_words), "shorthand")
    return correct_spelling(apply_rewrites(text, "speech"), name_words)
