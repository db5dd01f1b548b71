"""Classification of a clause by what kind of moment it is."""

from collections.abc import Sequence
from itertools import pairwise

from engines.writing.data_files import DATA_DIRECTORY, read_word_lists
from engines.writing.grammar import WORD_CLASSES
from engines.writing.parsing.tense import get_past_text
from engines.writing.parsing.tokens import Token, get_token
from engines.writing.parsing.word_forms import get_verb_lemma

BEAT_WORDS = read_word_lists(DATA_DIRECTORY / "parsing" / "beats.txt")
SETBACK_WORDS = frozenset({"not", "no", "never", "only", "nobody", "didn't", "wasn't", "keep"})
DEFAULT_BEAT = "other"


def is_incidental(clause: Sequence[Token], index: int) -> bool:
    """Return whether the word is like "BROKEN compass", "to DANCE" or "by EATING"."""
    token = clause[index]
    if token.tag == "adjective":
        return get_token(clause, index + 1).tag == "noun"
    return token.tag == "verb" and get_token(clause, index - 1).tag in {"to", "preposition"}


def classify_beat(clause: Sequence[Token]) -> str:
    tokens = [token for index, token in enumerate(clause) if not is_incidental(clause, index)]
    words = {get_past_text(token).lower() for token in tokens} | {token.word for token in tokens}
    words |= {get_verb_lemma(token.word) or "" for token in tokens if token.is_finite}
    if any(first.word == "too" and second.tag == "adjective" for first, second in pairwise(clause)):
        return "trouble"
    main_verb = next((token for token in clause if token.is_finite), clause[0])
    default_beat = "background" if main_verb.tag == "auxiliary" else DEFAULT_BEAT
    if clause[0].word == "but" and words & SETBACK_WORDS:
        return "trouble"
    return next((beat for beat, cues in BEAT_WORDS.items() if words & set(cues)), default_beat)


def is_state(tokens: Sequence[Token], verb_index: int) -> bool:
    """Return whether the verb describes how things are, and so is no step of a plot."""
    return (
        get_verb_lemma(tokens[verb_index].word) in WORD_CLASSES["stative_verb"]
        and get_token(tokens, verb_index + 1).tag != "verb"
        and get_token(tokens, verb_index - 1).word != "there"
    )
