"""Noun phrases in tagged tokens, each read as a `Subject`."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from engines.writing.grammar import WORD_CLASSES
from engines.writing.lexicon import (
    CHARACTERS,
    ActivityEntry,
    CharacterEntry,
    PlaceEntry,
    ThingEntry,
    find_curated_entry,
    find_entry,
)
from engines.writing.parsing.idea import Subject
from engines.writing.parsing.normalization import NAMING_WORDS
from engines.writing.parsing.subjects import (
    find_noun_entry,
    get_singular,
    resolve_name,
)
from engines.writing.parsing.tokens import SENTENCE_ENDS, Token, get_token
from engines.writing.parsing.word_forms import get_verb_lemma

MAX_MODIFIER_COUNT = 2
OWNER_WORDS = frozenset({"my", "our", "his", "her", "their"})
RELATIVE_DAYS = frozenset({"yesterday", "today", "tonight", "tomorrow"})
PET_KINDS = frozenset({"animal", "water"})
DISCARDED_MODIFIERS = frozenset({"same", "own", "whole", "first", "last", "next", "pet", "best"})


@dataclass(frozen=True)
class Mention:
    """`start` and `end` delimit the phrase's tokens.

    `is_descriptive` marks a phrase that refers to nobody: "is a PIRATE", "a DRAGON egg".
    """

    start: int
    end: int
    subject: Subject
    is_descriptive: bool = False


def is_compound(first: Token, second: Token, has_determiner: bool) -> bool:
    """Return whether the adjacent nouns name one subject ("robot dog") and not two."""
    first_entry, second_entry = (
        find_curated_entry(get_singular(token.word)) for token in (first, second)
    )
    if first.word != get_singular(first.word) or second.word in RELATIVE_DAYS:
        return False
    if first_entry is None or isinstance(second_entry, CharacterEntry):
        return True
    if isinstance(first_entry, CharacterEntry):
        return isinstance(find_entry(get_singular(second.word)), CharacterEntry)
    if isinstance(first_entry, ActivityEntry) or (
        isinstance(first_entry, ThingEntry | PlaceEntry)
        and find_entry(get_singular(second.word)) is None
    ):
        return False
    is_same_kind = getattr(first_entry, "kind", None) == getattr(second_entry, "kind", "")
    is_material = isinstance(first_entry, ThingEntry) and isinstance(second_entry, PlaceEntry)
    return has_determiner or is_same_kind or is_material


def find_head_index(tokens: Sequence[Token], index: int, has_determiner: bool) -> int:
    """Return the index of the head of the compound noun that starts at `index`."""
    is_pair = get_token(tokens, index + 1).tag == "noun"
    is_joined = is_pair and is_compound(tokens[index], tokens[index + 1], has_determiner)
    third = get_token(tokens, index + 2)
    is_abstract_triple = (
        is_joined
        and third.tag == "noun"
        and not any(find_entry(get_singular(token.word)) for token in tokens[index : index + 3])
    )
    return index + is_joined + is_abstract_triple


def find_phrase_start(tokens: Sequence[Token], index: int, min_index: int) -> int:
    while index > min_index and (
        tokens[index - 1].tag == "adjective"
        or (tokens[index - 1].word in {"very", "really"} and tokens[index].tag == "adjective")
        or (tokens[index - 1].text == "," and get_token(tokens, index - 2).tag == "adjective")
    ):
        index -= 1
    has_opener = get_token(tokens, index - 1).tag in {"determiner", "possessive", "number"}
    return index - (has_opener and index > min_index)


def find_next_verb(tokens: Sequence[Token], index: int) -> str | None:
    """Return the lemma of the verb whose subject ends before `index`."""
    while get_token(tokens, index).tag in {"relative", "adverb", "modal"}:
        index += 1
    token = get_token(tokens, index)
    return get_verb_lemma(token.word) if token.tag == "verb" else None


def is_animate(tokens: Sequence[Token], start: int, end: int) -> bool:
    following = get_token(tokens, end)
    is_feeling = any(
        token.word in WORD_CLASSES["animate_adjective"] for token in tokens[start : end - 1]
    )
    is_clause_subject = get_token(tokens, start - 1).tag in {"punctuation", "conjunction"}
    is_acting = is_clause_subject and find_next_verb(tokens, end) in WORD_CLASSES["animate_verb"]
    has_feeling = following.tag == "auxiliary" and any(
        token.word in WORD_CLASSES["animate_adjective"] for token in tokens[end + 1 : end + 3]
    )
    is_feeling = is_feeling or (has_feeling and is_clause_subject)
    is_known = find_curated_entry(get_singular(tokens[end - 1].word)) is not None
    return (is_feeling and is_known) or is_acting or following.word == "who"


def read_noun_phrase(tokens: Sequence[Token], index: int, min_index: int) -> Mention:
    start = find_phrase_start(tokens, index, min_index)
    head_index = find_head_index(tokens, index, tokens[start].tag in {"determiner", "possessive"})
    head = tokens[head_index]
    noun = get_singular(head.word)
    end = head_index + 1
    is_first = not any(token.tag in {"noun", "name", "verb"} for token in tokens[:start])
    preposition = get_token(tokens, start - 1).word
    is_favourite = (
        get_verb_lemma(preposition) in WORD_CLASSES["stative_verb"] and noun in CHARACTERS
    )
    entry = find_noun_entry(
        noun, preposition, is_animate(tokens, start, end), is_first or is_favourite
    )
    modifiers = [
        token.text
        for token in tokens[start:head_index]
        if token.tag in {"adjective", "noun"} and token.word not in DISCARDED_MODIFIERS
    ]
    is_owned = tokens[start].word in OWNER_WORDS or preposition == "'s"
    subject = Subject(
        noun=noun,
        text=head.text,
        entry=entry,
        modifiers=tuple(dict.fromkeys(modifiers))[-MAX_MODIFIER_COUNT:],
        is_plural=noun != head.word or noun in WORD_CLASSES["plural_only"],
        determiner=tokens[start].word if tokens[start].tag in {"determiner", "possessive"} else "",
        is_pet=is_owned and isinstance(entry, CharacterEntry) and entry.kind in PET_KINDS,
    )
    following = get_token(tokens, end)
    is_used_as_name = start == head_index and following.is_finite and following.word.endswith("s")
    if is_used_as_name and isinstance(entry, CharacterEntry) and preposition in SENTENCE_ENDS:
        subject = replace(subject, name=None if subject.is_plural else head.text.title())
    name_index = end + (get_token(tokens, end).word in NAMING_WORDS)
    name = get_token(tokens, name_index)
    if name.tag == "name" and (isinstance(entry, CharacterEntry) or name_index > end):
        named_entry = find_noun_entry(noun, "", is_animate=True, is_first=True)
        subject = replace(subject, entry=named_entry, name=name.text, cast_id=name.cast_id)
        end = name_index + 1
    return Mention(start, end, subject)


def read_name_phrase(tokens: Sequence[Token], index: int, min_index: int) -> Mention:
    name = tokens[index]
    start = find_phrase_start(tokens, index, min_index)
    if name.cast_id:
        return Mention(index, index + 1, Subject("", "", name=name.text, cast_id=name.cast_id))
    noun_index = index + 2 + (get_token(tokens, index + 2).tag == "adjective")
    if get_token(tokens, index + 1).word == "the" and get_token(tokens, noun_index).tag == "noun":
        apposition = read_noun_phrase(tokens, noun_index, index + 1)
        if isinstance(apposition.subject.entry, CharacterEntry):
            return Mention(start, apposition.end, replace(apposition.subject, name=name.text))
    preposition = get_token(tokens, start - 1).word
    is_destination = get_token(tokens, start - 2).word in WORD_CLASSES["motion_word"]
    subject = resolve_name(
        name.text, "in" if preposition == "to" and is_destination else preposition
    )
    modifiers = tuple(token.word for token in tokens[start:index] if token.tag == "adjective")
    return Mention(start, index + 1, replace(subject, modifiers=modifiers[-MAX_MODIFIER_COUNT:]))
