"""A left-to-right part-of-speech tagger for the short clauses in which ideas are written."""

from engines.writing.grammar import WORD_CLASSES, get_lemmas
from engines.writing.lexicon import DOMINANT_PARTS_OF_SPEECH, NOUN_CATEGORIES
from engines.writing.parsing.tokens import SENTENCE_ENDS, Token, get_token, is_term
from engines.writing.parsing.verbs import NOMINAL_TAGS, Candidate, ClauseState, is_verb
from engines.writing.parsing.word_forms import (
    get_closed_class,
    get_verb_form,
    get_verb_lemma,
    is_mostly_verb,
)

CAUSATIVE_VERBS = frozenset({"help", "make", "let", "watch", "see", "hear"})
ADJECTIVE_SUFFIXES = ("y", "ful", "less", "ous", "ish", "ic", "ed")


def get_open_class(token: Token, next_tag: str) -> str:
    """Return noun, adjective or adverb for `token`, which is not a verb."""
    lemmas = get_lemmas(token.word)
    dominant = DOMINANT_PARTS_OF_SPEECH.get(token.word)
    precedes_noun = next_tag in {"", "noun"}
    if token.word in WORD_CLASSES["animate_adjective"] and (
        precedes_noun or not lemmas.get("VERB")
    ):
        return "adjective"
    if is_term(token.word):
        return "adjective" if precedes_noun and token.word in {"giant", "orange"} else "noun"
    if token.word.endswith("ly") and "ADV" in lemmas and dominant != "adjective":
        return "adverb"
    is_participle = get_verb_form(token.word) in {"gerund", "past", "participle"}
    if next_tag == "verb" and "NOUN" in lemmas:
        return "noun"
    if dominant == "adjective" or ("ADJ" in lemmas and "NOUN" not in lemmas):
        return "adjective"
    is_unlisted = not lemmas and token.word not in NOUN_CATEGORIES
    is_modifier = (
        is_participle
        or "ADJ" in lemmas
        or (is_unlisted and token.word.endswith(ADJECTIVE_SUFFIXES))
    )
    return "adjective" if is_modifier and precedes_noun else "noun"


def is_finite(token: Token, previous: Token, state: ClauseState) -> bool:
    is_inflected = token.tag != "verb" or get_verb_form(token.word) == "present"
    if previous.tag in {"to", "modal"} or (
        previous.tag in {"auxiliary", "preposition", "verb"} and not is_inflected
    ):
        return False
    if previous.word in {"do", "does", "did"}:
        return False
    form = get_verb_form(token.word) if token.tag == "verb" else "present"
    last_verb = state.last_verb
    is_in_gerund = last_verb is not None and get_verb_form(last_verb.word) == "gerund"
    if form == "present" or (form == "past" and not state.has_finite_verb and not is_in_gerund):
        return True
    if form != "base":
        return False
    if last_verb and (previous.tag == "conjunction" or previous.word == ","):
        return last_verb.is_finite and last_verb.tag != "modal"
    is_caused = last_verb is not None and get_verb_lemma(last_verb.word) in CAUSATIVE_VERBS
    return state.has_subject and not (state.has_finite_verb and is_caused)


def resolve_closed_class(token: Token, previous: Token, following: Token, tag: str) -> str:
    """Return the tag of a function word that has several, or "" to tag it as an open word."""
    is_before_word = get_closed_class(following) in {"", "noun"}
    if token.word == "her" and (
        not is_before_word or (is_mostly_verb(following.word) and not is_term(following.word))
    ):
        is_caused = get_verb_lemma(previous.word) in CAUSATIVE_VERBS
        return "pronoun" if is_caused or not is_before_word else tag
    if token.word == "like" and previous.tag in {"subject_pronoun", "modal", "to", "relative"}:
        return ""
    if token.word in {"back", "round", "can", "will"} and previous.tag == "determiner":
        return "adjective" if is_before_word else "noun"
    return tag


def update_state(state: ClauseState, token: Token) -> ClauseState:
    if token.text in SENTENCE_ENDS:
        return ClauseState()
    if token.tag in {"verb", "auxiliary", "modal"}:
        return ClauseState(
            state.has_subject, state.has_finite_verb or token.is_finite, last_verb=token
        )
    if token.tag in {"relative", "subordinator", "subject_pronoun"}:
        return ClauseState(has_subject=token.tag != "subordinator", last_verb=state.last_verb)
    if token.tag == "conjunction" or token.text == ",":
        return ClauseState(last_verb=state.last_verb)
    if token.tag in NOMINAL_TAGS | {"pronoun"}:
        state.has_subject = True
    return state


def is_transitive_verb(tokens: list[Token], index: int) -> bool:
    """Return whether the word is like "SWAPS the sugar", which makes the word before it a noun."""
    has_object = get_closed_class(get_token(tokens, index + 1)) in {"determiner", "possessive"}
    return has_object and get_verb_form(get_token(tokens, index).word) == "present"


def tag_tokens(tokens: list[Token]) -> None:
    """Set `tag` and `is_finite` on each of `tokens`."""
    state = ClauseState()
    previous = get_token(tokens, -1)
    for index, token in enumerate(tokens):
        following = get_token(tokens, index + 1)
        next_tag = "verb" if is_transitive_verb(tokens, index + 1) else get_closed_class(following)
        token.tag = resolve_closed_class(token, previous, following, get_closed_class(token))
        if not token.tag:
            form = get_verb_form(token.word)
            is_action = form and is_verb(Candidate(token.word, form, following), previous, state)
            token.tag = "verb" if is_action else get_open_class(token, next_tag)
        if token.tag in {"verb", "auxiliary", "modal"}:
            token.is_finite = is_finite(token, previous, state)
        if token.is_quoted:
            previous = token if token.text != '"' else Token("it", "pronoun")
            continue
        state = update_state(state, token)
        state.is_subject_singular |= token.word in {"a", "an"} and previous.text in SENTENCE_ENDS
        if token.tag != "adverb":
            previous = token
