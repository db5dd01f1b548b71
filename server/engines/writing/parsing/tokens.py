"""Splitting of normalised text into tokens, with multi-word terms and names joined."""

from collections.abc import Sequence
from dataclasses import dataclass

import regex

from engines.writing.grammar import WORD_CLASSES, capitalize_first, list_singular_candidates
from engines.writing.interface import CastProfile
from engines.writing.lexicon import BRANDS, PROPER_NAMES, TERMS
from engines.writing.parsing.normalization import (
    FUNCTION_WORDS,
    NAMING_WORDS,
    PUNCTUATION_MAP,
    WORD_PATTERN,
)
from engines.writing.parsing.spelling import is_dictionary_word

TOKEN_PATTERN = regex.compile(
    rf"(?i:\b(?:mrs?|ms|dr)\b\.?)|{WORD_PATTERN.pattern}|[.,!?:\"]|(?<=s)'(?= )"
)
MAX_TERM_WORD_COUNT = 6
MAX_WORD_LENGTH = 30
HONORIFICS = frozenset({"mr", "mrs", "ms", "miss", "dr"})
ARTICLES = frozenset({"a", "an", "the"})
SENTENCE_ENDS = frozenset(".!?")


@dataclass
class Token:
    """`tag` is a word class, or one of name, noun, adjective, verb, to, genitive, naming and
    punctuation.

    `is_finite` marks a verb that carries its clause's tense.
    """

    text: str
    tag: str = ""
    cast_id: str | None = None
    is_finite: bool = False
    is_quoted: bool = False

    @property
    def word(self) -> str:
        return self.text.lower()


def get_token(tokens: Sequence[Token], index: int) -> Token:
    """Return a full stop for an `index` outside `tokens`."""
    return tokens[index] if 0 <= index < len(tokens) else Token(".", "punctuation")


def split_words(text: str) -> list[str]:
    words = []
    for word in TOKEN_PATTERN.findall(text):
        if word.lower().endswith("'s") and word.lower() != "let's":
            words += [word[:-2], "'s"]
        else:
            words.append(word.rstrip(".") or word)
    return [word for word in words if len(word) <= MAX_WORD_LENGTH]


def index_cast_names(cast: Sequence[CastProfile]) -> dict[str, CastProfile]:
    """Map each member's full name and given name, in lower case, to the member."""
    members_by_name: dict[str, CastProfile] = {}
    for member in cast:
        words = split_words(member.name.translate(PUNCTUATION_MAP).lower())
        members_by_name.setdefault(" ".join(words), member)
        if words and words[0] not in WORD_CLASSES["title"]:
            members_by_name.setdefault(words[0], member)
    return members_by_name


def is_term(phrase: str) -> bool:
    return any(form in TERMS for form in (phrase, *list_singular_candidates(phrase)))


def match_phrase(
    phrase: str, previous_word: str, members_by_name: dict[str, CastProfile]
) -> Token | None:
    """Return the token for `phrase` if it is a cast name, a known proper name or a term."""
    lower_phrase = phrase.lower()
    is_ordinary_word = lower_phrase in FUNCTION_WORDS or is_dictionary_word(lower_phrase)
    is_common_noun = previous_word in ARTICLES and is_ordinary_word
    member = members_by_name.get(lower_phrase)
    if member and not is_common_noun and not (phrase.islower() and lower_phrase in FUNCTION_WORDS):
        return Token(member.name, "name", member.id)
    if lower_phrase in BRANDS and not (is_ordinary_word and phrase.islower()):
        return Token(PROPER_NAMES[lower_phrase] if phrase.islower() else phrase, "name")
    if lower_phrase in WORD_CLASSES["acronym"]:
        return Token(phrase.upper(), "adjective")
    if lower_phrase in WORD_CLASSES["proper_adjective"]:
        return Token(capitalize_first(lower_phrase), "adjective")
    if lower_phrase in PROPER_NAMES and lower_phrase in TERMS:
        return Token(PROPER_NAMES[lower_phrase], "noun")
    return Token(lower_phrase, "noun") if " " in phrase and is_term(lower_phrase) else None


def is_name(word: str, previous_word: str) -> bool:
    lower_word = word.lower()
    if lower_word in FUNCTION_WORDS or not word[0].isalpha():
        return False
    if previous_word in NAMING_WORDS | HONORIFICS or lower_word in HONORIFICS - {"miss"}:
        return True
    if word[0].islower():
        return False
    if previous_word in SENTENCE_ENDS | {"", '"', ":"}:
        return not all(map(is_dictionary_word, lower_word.split("-")))
    return not (is_term(lower_word) and previous_word in ARTICLES)


def tokenize_text(text: str, cast: Sequence[CastProfile]) -> list[Token]:
    words = split_words(text)
    members_by_name = index_cast_names(cast)
    tokens: list[Token] = []
    index, is_quoted = 0, False
    has_balanced_quotes = words.count('"') % 2 == 0
    while index < len(words):
        previous_word = words[index - 1].lower() if index else ""
        for length in range(min(MAX_TERM_WORD_COUNT, len(words) - index), 0, -1):
            phrase = " ".join(words[index : index + length])
            if token := match_phrase(phrase, previous_word, members_by_name):
                break
        else:
            is_proper = is_name(phrase, previous_word)
            token = Token(capitalize_first(phrase), "name") if is_proper else Token(phrase.lower())
        index += length
        if token.text == '"' and not has_balanced_quotes:
            continue
        token.is_quoted = is_quoted or token.text == '"'
        is_quoted ^= token.text == '"'
        if token.is_quoted and not token.tag:
            token.text = phrase
        if tokens and token.tag == tokens[-1].tag == "name" and not tokens[-1].cast_id:
            previous_text = tokens.pop().text
            token.text = token.text if token.cast_id else f"{previous_text} {token.text}"
        if token.tag == "name" and previous_word in NAMING_WORDS:
            tokens[-1].tag = "naming"
        tokens.append(token)
    return tokens
