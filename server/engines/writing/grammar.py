"""English articles, inflection and pronouns."""

import re
from collections.abc import Sequence
from functools import lru_cache

import inflect
from lemminflect import getAllLemmas, getInflection

from engines.writing.data_files import DATA_DIRECTORY, read_word_lists

WORD_CLASSES = {
    label: frozenset(words)
    for label, words in read_word_lists(DATA_DIRECTORY / "parsing" / "word_classes.txt").items()
}
CLOSED_CLASSES = (
    *("determiner", "possessive", "subject_pronoun", "pronoun", "relative", "conjunction"),
    *("subordinator", "auxiliary", "modal", "preposition", "adverb", "number"),
)
PRONOUN_FIELDS = (
    "they",
    "them",
    "their",
    "theirs",
    "themself",
    "they_were",
    "they_are",
    "they_have",
)
PRONOUN_FORMS = {
    "she": ("she", "her", "her", "hers", "herself", "she was", "she is", "she has"),
    "he": ("he", "him", "his", "his", "himself", "he was", "he is", "he has"),
    "they": ("they", "them", "their", "theirs", "themself", "they were", "they are", "they have"),
    "it": ("it", "it", "its", "its", "itself", "it was", "it is", "it has"),
}
BRITISH_VERB_FORMS = {
    "traveled": "travelled",
    "traveling": "travelling",
    "practiced": "practised",
    "practicing": "practising",
    "pedaled": "pedalled",
    "snorkeled": "snorkelled",
    "wetted": "wet",
    "pedaling": "pedalling",
}
INFLECT_ENGINE = inflect.engine()
CACHE_SIZE = 8192


def get_pronoun_forms(pronouns: str) -> dict[str, str]:
    return dict(zip(PRONOUN_FIELDS, PRONOUN_FORMS[pronouns], strict=True))


@lru_cache(CACHE_SIZE)
def get_article(phrase: str) -> str:
    """Return "a" or "an" for `phrase`."""
    first_word = re.search(r"[A-Za-z0-9-]+", phrase)
    return INFLECT_ENGINE.a(first_word[0]).split()[0] if first_word else "a"


def add_article(phrase: str) -> str:
    return f"{get_article(phrase)} {phrase}"


@lru_cache(CACHE_SIZE)
def get_lemmas(word: str) -> dict[str, str]:
    """Return the dictionary lemma of `word` for each universal part-of-speech tag it can have."""
    return {tag: lemmas[0] for tag, lemmas in getAllLemmas(word).items()}


@lru_cache(CACHE_SIZE)
def inflect_verb(phrase: str, penn_tag: str) -> str:
    """Inflect the verb that starts `phrase`, which is in its base form."""
    verb, space, rest = phrase.partition(" ")
    prefix, hyphen, stem = verb.rpartition("-")
    forms = getInflection(stem, penn_tag) if stem else ()
    form = forms[0] if forms else stem
    return prefix + hyphen + BRITISH_VERB_FORMS.get(form, form) + space + rest


def get_verb_forms(phrase: str) -> tuple[str, str, str]:
    """Return the base, past and present participle forms of the verb phrase `phrase`."""
    return phrase, inflect_verb(phrase, "VBD"), inflect_verb(phrase, "VBG")


@lru_cache(CACHE_SIZE)
def pluralize_noun(noun: str) -> str:
    return INFLECT_ENGINE.plural_noun(noun)


def list_singular_candidates(noun: str) -> list[str]:
    """Return the possible singular forms of `noun`, whose last word may be a plural."""
    prefix, space, word = noun.rpartition(" ")
    candidates = [get_lemmas(word).get("NOUN", word)]
    for suffix, replacement in (("s", ""), ("es", ""), ("ies", "y"), ("men", "man"), ("ves", "f")):
        if word.endswith(suffix) and not word.endswith("ss"):
            candidates.append(word.removesuffix(suffix) + replacement)
    return [prefix + space + candidate for candidate in candidates if candidate != word]


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def join_names(names: Sequence[str]) -> str:
    return " and ".join(filter(None, (", ".join(names[:-1]), names[-1])))


def count_words(text: str) -> int:
    return len(text.split())


def join_words(words: Sequence[str]) -> str:
    """Join `words` with spaces, except around punctuation, and curl the quotation marks."""
    text, is_quote_open = "", False
    for word in filter(None, words):
        word = word.replace("'", "’") if word.startswith("'") else word
        is_closing = word in {",", ".", "!", "?", ":", "’s", "’"} or (word == '"' and is_quote_open)
        separator = "" if is_closing or text.endswith("“") or not text else " "
        if word == '"':
            is_quote_open = not is_quote_open
            word = "“" if is_quote_open else "”"
        text += separator + word
    return text
