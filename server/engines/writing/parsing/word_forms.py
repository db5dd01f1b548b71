"""What a word can be, before its context is considered."""

from engines.writing.grammar import CLOSED_CLASSES, WORD_CLASSES, get_lemmas, inflect_verb
from engines.writing.lexicon import DOMINANT_PARTS_OF_SPEECH
from engines.writing.parsing.tokens import Token


def get_verb_lemma(word: str) -> str | None:
    prefix, hyphen, stem = word.rpartition("-")
    lemma = get_lemmas(stem).get("VERB")
    return prefix + hyphen + lemma if lemma and (not prefix or prefix == "ice") else None


def get_verb_form(word: str) -> str | None:
    """Return base, present, gerund, past or participle, or None if `word` is not a verb."""
    lemma = get_verb_lemma(word)
    if lemma is None:
        return None
    if word == lemma:
        return "base"
    if word.endswith("ing"):
        return "gerund"
    if word.endswith("s"):
        return "present"
    is_past = word.endswith(("ed", "t")) or word == inflect_verb(lemma, "VBD")
    return "past" if is_past else "participle"


def is_mostly_verb(word: str) -> bool:
    lemma = get_verb_lemma(word) or ""
    is_never_noun = "NOUN" not in get_lemmas(word) or lemma in {"go", "do", "be"}
    return bool(lemma) and (is_never_noun or DOMINANT_PARTS_OF_SPEECH.get(lemma) == "verb")


def get_closed_class(token: Token) -> str:
    """Return the tag that `token` has in any context, or "" for an open-class word."""
    if token.tag:
        return token.tag
    fixed_tags = {"to": "to", "'s": "genitive", "'": "genitive", "her": "possessive"}
    if token.word in fixed_tags:
        return fixed_tags[token.word]
    if not token.word[0].isalnum():
        return "punctuation"
    if token.word.isdigit():
        return "number"
    return next((label for label in CLOSED_CLASSES if token.word in WORD_CLASSES[label]), "")
