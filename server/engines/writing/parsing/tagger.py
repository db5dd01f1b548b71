"""A left-to-right part-of-speech tagger for the short clauses in which ideas are written."""

from dataclasses import dataclass

from engines.writing.grammar import WORD_CLASSES, get_lemmas, inflect_verb
from engines.writing.lexicon import ACTIVITIES, DOMINANT_PARTS_OF_SPEECH, NOUN_CATEGORIES, PLACES
from engines.writing.parsing.tokens import SENTENCE_ENDS, Token, is_term

CLOSED_CLASSES = (
    *("determiner", "possessive", "subject_pronoun", "pronoun", "relative", "conjunction"),
    *("subordinator", "auxiliary", "modal", "preposition", "adverb", "number"),
)
NOUN_PHRASE_OPENERS = frozenset({"determiner", "possessive", "genitive", "adjective", "number"})
NOMINAL_TAGS = frozenset({"noun", "name"})
OBJECT_OPENERS = frozenset({"determiner", "possessive", "pronoun", "name", "number"})
OBJECT_PRONOUNS = frozenset({"me", "him", "her", "us", "them"})
CAUSATIVE_VERBS = frozenset({"help", "make", "let", "watch", "see", "hear"})
ADJECTIVE_SUFFIXES = ("y", "ful", "less", "ous", "ish", "ic", "ed")


@dataclass
class ClauseState:
    """`last_verb` is the latest verb of the sentence; the other fields describe the clause."""

    has_subject: bool = False
    has_finite_verb: bool = False
    last_verb: Token | None = None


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
    is_never_noun = "NOUN" not in get_lemmas(word)
    return bool(lemma) and (is_never_noun or DOMINANT_PARTS_OF_SPEECH.get(lemma) == "verb")


def get_closed_class(token: Token) -> str:
    """Return the tag that `token` has in any context, or "" for an open-class word."""
    if token.tag:
        return token.tag
    fixed_tags = {"to": "to", "'s": "genitive", "her": "possessive"}
    if token.word in fixed_tags:
        return fixed_tags[token.word]
    if not token.word[0].isalnum():
        return "punctuation"
    if token.word.isdigit():
        return "number"
    return next((label for label in CLOSED_CLASSES if token.word in WORD_CLASSES[label]), "")


def is_verb(token: Token, previous: Token, next_tag: str, state: ClauseState) -> bool:
    form = get_verb_form(token.word)
    if form is None or previous.tag in NOUN_PHRASE_OPENERS - {"number"}:
        return previous.word in {"all", "both"} and form is not None and is_mostly_verb(token.word)
    takes_object = next_tag in OBJECT_OPENERS
    is_likely = is_mostly_verb(token.word) and not is_term(token.word)
    if previous.tag in {"modal", "subject_pronoun", "relative"}:
        return True
    if previous.tag == "to":
        is_destination = token.word in PLACES or token.word in {"bed", "work", "town"}
        return form == "base" and (takes_object or not is_destination)
    if previous.tag == "auxiliary":
        is_adjective = DOMINANT_PARTS_OF_SPEECH.get(token.word) == "adjective"
        return form not in {"base", "present"} and not is_adjective
    if previous.tag in NOMINAL_TAGS | {"pronoun"}:
        if state.has_finite_verb:
            return (
                takes_object
                and form != "present"
                or is_likely
                and form != "base"
                or (is_likely and previous.tag != "noun")
            )
        if form == "present":
            return is_likely or next_tag not in {"punctuation", "conjunction", "relative"}
        is_plural_subject = previous.word.endswith("s") or previous.tag != "noun"
        is_followed = next_tag in {"preposition", "to", "adverb"} and not is_term(token.word)
        return is_likely or takes_object or form == "past" or (is_plural_subject and is_followed)
    if previous.tag == "conjunction" or previous.word == ",":
        is_parallel = state.last_verb is not None and form == get_verb_form(state.last_verb.word)
        return takes_object or (is_parallel and (is_likely or next_tag in {"preposition", "to"}))
    if form == "gerund":
        return takes_object or (token.word not in ACTIVITIES and next_tag != "")
    if previous.tag == "verb":
        return is_likely and form != "present" and (form != "past" or next_tag != "")
    return previous.tag != "preposition" and takes_object


def get_open_class(token: Token, next_tag: str) -> str:
    """Return noun, adjective or adverb for `token`, which is not a verb."""
    lemmas = get_lemmas(token.word)
    dominant = DOMINANT_PARTS_OF_SPEECH.get(token.word)
    precedes_noun = next_tag in {"", "noun"}
    if token.word in WORD_CLASSES["animate_adjective"] and precedes_noun:
        return "adjective"
    if is_term(token.word):
        return "adjective" if precedes_noun and token.word in {"giant", "orange"} else "noun"
    if token.word.endswith("ly") and "ADV" in lemmas and dominant != "adjective":
        return "adverb"
    is_participle = get_verb_form(token.word) in {"gerund", "past", "participle"}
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
    if previous.tag in {"to", "modal", "auxiliary", "preposition", "verb"}:
        return False
    form = get_verb_form(token.word) if token.tag == "verb" else "present"
    last_verb = state.last_verb
    if form == "present" or (form == "past" and not state.has_finite_verb):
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
        return ClauseState(state.has_subject, state.has_finite_verb or token.is_finite, token)
    if token.tag in {"relative", "subordinator", "subject_pronoun"}:
        return ClauseState(token.tag != "subordinator", False, state.last_verb)
    if token.tag == "conjunction" or token.text == ",":
        return ClauseState(False, False, state.last_verb)
    if token.tag in NOMINAL_TAGS | {"pronoun"}:
        state.has_subject = True
    return state


def tag_tokens(tokens: list[Token]) -> None:
    """Set `tag` and `is_finite` on each of `tokens`."""
    state = ClauseState()
    previous = boundary = Token(".", "punctuation")
    for token, following in zip(tokens, [*tokens[1:], boundary], strict=False):
        next_tag = get_closed_class(following)
        token.tag = resolve_closed_class(token, previous, following, get_closed_class(token))
        if not token.tag:
            is_action = is_verb(token, previous, next_tag, state)
            token.tag = "verb" if is_action else get_open_class(token, next_tag)
        if token.tag in {"verb", "auxiliary", "modal"}:
            token.is_finite = is_finite(token, previous, state)
        state = update_state(state, token)
        if token.tag != "adverb":
            previous = token
