"""Extraction of verb phrases: what a character wants to do, and what one does."""

from collections.abc import Sequence

from engines.writing.grammar import WORD_CLASSES, join_words
from engines.writing.lexicon import THINGS
from engines.writing.parsing.tokens import Token, get_token
from engines.writing.parsing.word_forms import get_verb_lemma

MAX_GOAL_WORD_COUNT = 6
WISH_VERBS = frozenset({"want", "wish", "dream", "hope", "long"})
EFFORT_VERBS = frozenset({"learn", "try", "need"})
INABILITY_MODALS = frozenset({"can't", "cannot", "couldn't"})
POOR_ADJECTIVES = frozenset({"bad", "terrible", "rubbish", "hopeless", "awful"})
NOUN_PHRASE_TAGS = frozenset({"determiner", "noun", "adjective"})
PHRASE_END_TAGS = frozenset({"punctuation", "conjunction", "subordinator", "relative"})
FIRST_PERSON_WORDS = frozenset({"i", "me", "my", "we", "us", "our"})


def read_verb_phrase(clause: Sequence[Token], index: int, verb: str | None = None) -> list[str]:
    """Return the words from `index` to the end of the phrase, with `verb` or its lemma first."""
    token = get_token(clause, index)
    if token.tag != "verb":
        return []
    words = [verb or get_verb_lemma(token.word) or token.word]
    for later in clause[index + 1 :]:
        if later.tag in PHRASE_END_TAGS:
            break
        words.append(later.text.replace("'", "’"))
    return words


def find_goal(clause: Sequence[Token]) -> tuple[str | None, bool]:
    """Return the goal in `clause`, and whether the clause says no more than that it is wished."""
    index = next((index for index, token in enumerate(clause) if token.is_finite), None)
    if index is None:
        return None, False
    lemma = get_verb_lemma(clause[index].word)
    words: list[str] = []
    if lemma in WISH_VERBS | EFFORT_VERBS and get_token(clause, index + 1).word in {"to", "of"}:
        words = read_verb_phrase(clause, index + 2)
    elif clause[index].word in INABILITY_MODALS:
        words = read_verb_phrase(clause, index + 1)
    elif lemma in WISH_VERBS and get_token(clause, index + 1).tag in NOUN_PHRASE_TAGS:
        words = read_verb_phrase(clause, index, "have")
    elif (
        get_token(clause, index + 1).word in POOR_ADJECTIVES
        and get_token(clause, index + 2).word == "at"
    ):
        words = ["be", "good", "at", *(token.text for token in clause[index + 3 :])]
    elif lemma == "have" and get_token(clause, index + 1).word == "lost":
        words = read_verb_phrase(clause, index + 1, "find")
    elif lemma == "lose":
        words = read_verb_phrase(clause, index, "find")
    elif lemma in WORD_CLASSES["job_verb"]:
        words = read_verb_phrase(clause, index)
    # Other plots are written for a lost object.
    is_lost_object = words[:1] == ["find"] and lemma not in WISH_VERBS and words[-1] in THINGS
    if (
        not words
        or is_lost_object
        or len(words) > MAX_GOAL_WORD_COUNT
        or FIRST_PERSON_WORDS & set(words)
    ):
        return None, False
    is_whole_clause = index + 2 + len(words) >= len(clause)
    is_stated = lemma in WISH_VERBS | EFFORT_VERBS | WORD_CLASSES["job_verb"]
    return join_words(words), is_whole_clause and is_stated


def find_action(predicate: Sequence[Token]) -> str | None:
    """Return `predicate` in the base form, if it is one short verb phrase with no pronoun."""
    words = read_verb_phrase(predicate, 0)
    is_self_contained = not any(
        token.tag in {"pronoun", "possessive", "subject_pronoun"} or token.is_finite
        for token in predicate[1:]
    )
    is_whole = len(words) == len(predicate) and 1 < len(words) <= MAX_GOAL_WORD_COUNT
    is_deliberate = bool(words) and words[0] not in WORD_CLASSES["involuntary_verb"]
    return join_words(words) if is_self_contained and is_whole and is_deliberate else None
