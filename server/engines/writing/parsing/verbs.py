"""The decision whether a word that can be a verb is one in its context."""

from dataclasses import dataclass

from engines.writing.grammar import WORD_CLASSES, get_lemmas
from engines.writing.lexicon import ACTIVITIES, DOMINANT_PARTS_OF_SPEECH, PLACES
from engines.writing.parsing.tokens import Token, is_term
from engines.writing.parsing.word_forms import (
    get_closed_class,
    get_verb_form,
    get_verb_lemma,
    is_mostly_verb,
)

NOUN_PHRASE_OPENERS = frozenset({"determiner", "possessive", "genitive"})
NOMINAL_TAGS = frozenset({"noun", "name"})
OBJECT_OPENERS = frozenset({"determiner", "possessive", "pronoun", "name", "number"})


@dataclass
class ClauseState:
    """`last_verb` is the latest verb of the sentence; the other fields describe the clause."""

    has_subject: bool = False
    has_finite_verb: bool = False
    is_subject_singular: bool = False
    last_verb: Token | None = None


@dataclass(frozen=True)
class Candidate:
    """A word that can be a verb, with the evidence for it."""

    word: str
    form: str
    following: Token

    @property
    def next_tag(self) -> str:
        return get_closed_class(self.following)

    @property
    def is_likely(self) -> bool:
        return is_mostly_verb(self.word) and not is_term(self.word)

    @property
    def takes_object(self) -> bool:
        return self.next_tag in OBJECT_OPENERS

    @property
    def takes_complement(self) -> bool:
        is_object = is_term(self.word) and get_verb_lemma(self.word) not in PLACES
        return self.next_tag in {"preposition", "to", "adverb"} and not is_object


def is_verb_after_noun(candidate: Candidate, previous: Token, state: ClauseState) -> bool:
    is_last = candidate.next_tag in {"punctuation", "conjunction", "relative"}
    if candidate.takes_object or (candidate.form == "gerund" and previous.tag != "noun"):
        return True
    if previous.word in WORD_CLASSES["occasion"] and "NOUN" in get_lemmas(candidate.word):
        return candidate.is_likely
    if state.has_finite_verb:
        is_bare = {"present": is_last, "base": previous.tag == "noun"}.get(candidate.form, False)
        return candidate.is_likely and not is_bare
    if candidate.form == "present":
        following = candidate.following.word
        is_plural_subject = (
            not candidate.next_tag
            and get_verb_form(following) == "base"
            and is_mostly_verb(following)
            and "NOUN" in get_lemmas(candidate.word)
            and previous.tag == "noun"
            and not state.is_subject_singular
        )
        return not is_plural_subject and (candidate.is_likely or not is_last)
    if candidate.form == "base" and state.is_subject_singular:
        return candidate.word in {"go", "do"} or "NOUN" not in get_lemmas(candidate.word)
    is_plural = previous.word.endswith("s") or previous.tag != "noun"
    is_after_gerund = state.last_verb is not None and state.last_verb.word.endswith("ing")
    if is_after_gerund and not is_plural and "NOUN" in get_lemmas(candidate.word):
        return False
    is_agreeing = is_plural and (
        candidate.takes_complement or not candidate.next_tag or state.last_verb is not None
    )
    return (
        candidate.is_likely
        or candidate.form == "past"
        or (is_agreeing and not is_term(candidate.word))
    )


def is_verb_after_conjunction(candidate: Candidate, state: ClauseState) -> bool:
    last_verb = state.last_verb
    is_parallel = (candidate.form == "present" and candidate.next_tag == "to") or (
        last_verb is not None and candidate.form in {get_verb_form(last_verb.word), "present"}
    )
    is_gerund_clause = candidate.form == "gerund" and candidate.takes_complement
    is_supported = (
        candidate.is_likely or candidate.takes_complement or candidate.following.word == "home"
    )
    return candidate.takes_object or is_gerund_clause or (is_parallel and is_supported)


def is_verb(candidate: Candidate, previous: Token, state: ClauseState) -> bool:
    word, form = candidate.word, candidate.form
    if previous.tag in NOUN_PHRASE_OPENERS or (previous.tag == "number" and previous.word != "one"):
        return previous.word in {"all", "both"} and is_mostly_verb(word)
    if word == "being" or previous.tag in {"modal", "subject_pronoun", "relative"}:
        return True
    if previous.tag == "to":
        is_destination = word in PLACES or word in {"bed", "work", "town"}
        return form == "base" and (candidate.takes_object or not is_destination)
    if previous.tag == "auxiliary":
        return form not in {"base", "present"} and DOMINANT_PARTS_OF_SPEECH.get(word) != "adjective"
    if previous.tag in NOMINAL_TAGS | {"pronoun"}:
        return is_verb_after_noun(candidate, previous, state)
    if previous.tag == "conjunction" or previous.word == ",":
        return is_verb_after_conjunction(candidate, state)
    if previous.tag == "adjective":
        is_infinitive_host = candidate.is_likely and candidate.next_tag == "to"
        return state.has_finite_verb and (candidate.takes_object or is_infinitive_host)
    if form == "gerund":
        return candidate.takes_object or (word not in ACTIVITIES and candidate.next_tag != "")
    if previous.tag == "verb":
        is_attribute = form == "present" or (form == "past" and not candidate.next_tag)
        return candidate.is_likely and not is_attribute
    is_elided_subject = previous.text == "." and form == "present" and candidate.is_likely
    return previous.tag != "preposition" and (
        candidate.takes_object or (is_elided_subject and candidate.takes_complement)
    )
