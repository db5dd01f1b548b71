"""Conversion of a clause's verbs to the past tense."""

from collections.abc import Sequence
from itertools import pairwise

from engines.writing.grammar import inflect_verb
from engines.writing.parsing.tokens import Token
from engines.writing.parsing.word_forms import get_verb_form, get_verb_lemma

PAST_AUXILIARIES = {
    **dict.fromkeys(("is", "am"), "was"),
    **dict.fromkeys(("has", "have"), "had"),
    **dict.fromkeys(("hasn't", "haven't"), "hadn't"),
    **dict.fromkeys(("don't", "doesn't"), "didn't"),
    **dict.fromkeys(("will", "shall"), "would"),
    "are": "were",
    "isn't": "wasn't",
    "aren't": "weren't",
    "can": "could",
    "can't": "couldn't",
    "cannot": "could not",
    "won't": "wouldn't",
    "must": "had to",
    "may": "might",
    "tomorrow": "the next day",
    "tonight": "that night",
    "today": "that day",
    "yesterday": "the day before",
}


def get_past_text(token: Token) -> str:
    if token.is_quoted:
        return token.text
    if token.tag != "verb":
        is_shifted = token.is_finite or token.word.startswith(("to", "yester"))
        return PAST_AUXILIARIES.get(token.word, token.text) if is_shifted else token.text
    lemma = get_verb_lemma(token.word)
    if not token.is_finite or lemma is None or get_verb_form(token.word) == "past":
        return token.text
    return inflect_verb(lemma, "VBD")


def promote_gerund(clause: Sequence[Token]) -> None:
    """Make "a dog riding a bike" a full clause, by marking its gerunds as finite."""
    if any(token.is_finite for token in clause):
        return
    is_promoted = False
    for previous, token in pairwise(clause):
        follows_subject = previous.tag in {"noun", "name", "pronoun", "subject_pronoun"}
        is_eligible = previous.tag == "conjunction" if is_promoted else follows_subject
        if token.tag == "verb" and get_verb_form(token.word) == "gerund" and is_eligible:
            token.is_finite = is_promoted = True
