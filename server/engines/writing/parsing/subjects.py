"""Resolution of a noun or a name to a lexicon entry or a cast member."""

from collections.abc import Sequence
from dataclasses import replace

from engines.writing.grammar import (
    WORD_CLASSES,
    capitalize_first,
    get_lemmas,
    list_singular_candidates,
)
from engines.writing.interface import CastProfile
from engines.writing.lexicon import (
    BRANDS,
    CHARACTERS,
    NOUN_CATEGORIES,
    PLACES,
    TERMS,
    THINGS,
    CharacterEntry,
    Entry,
    ThingEntry,
    find_curated_entry,
    find_entry,
)
from engines.writing.parsing.idea import Subject

PLACE_PREPOSITIONS = frozenset({"on", "to", "at", "in", "inside", "visit", "visits", "explore"})
FAMILY_ROLES = frozenset({"parent", "grandparent", "relative"})
KIND_BY_HONORIFIC = {"mr": "man", "sir": "knight", "dr": "doctor"} | dict.fromkeys(
    ("mrs", "ms", "miss"), "woman"
)
OCCASIONS = WORD_CLASSES["occasion"]


def get_singular(word: str) -> str:
    if word in TERMS:
        return word
    candidates = list_singular_candidates(word)
    known = [noun for noun in candidates if noun in TERMS]
    is_singular_noun = word in NOUN_CATEGORIES and "NOUN" not in get_lemmas(word)
    known += [noun for noun in candidates if noun in NOUN_CATEGORIES and not is_singular_noun]
    if known:
        return known[0]
    is_invented_plural = word.endswith("s") and not word.endswith(("ss", "us", "is"))
    return word[:-1] if is_invented_plural and word not in NOUN_CATEGORIES else word


def animate_thing(noun: str, entry: ThingEntry | None) -> CharacterEntry:
    """Return a character entry for an object that the idea treats as alive."""
    if noun in CHARACTERS:
        return CHARACTERS[noun]
    template = CHARACTERS["~vehicle" if entry and entry.kind == "vehicle" else "~object"]
    return replace(template, sound=entry.sound, look=entry.prop) if entry else template


def find_noun_entry(noun: str, preposition: str, is_animate: bool, is_first: bool) -> Entry | None:
    """`preposition` is the word before the noun phrase; `is_first` marks the idea's first noun."""
    if noun in WORD_CLASSES["empty_noun"] or noun in OCCASIONS:
        return None
    if noun in PLACES and preposition in PLACE_PREPOSITIONS:
        return PLACES[noun]
    if noun in THINGS and noun in CHARACTERS and not (is_animate or is_first):
        return THINGS[noun]
    entry = find_entry(noun) or next(filter(None, map(find_curated_entry, noun.split("-"))), None)
    if isinstance(entry, CharacterEntry):
        return entry
    if entry is None and noun not in NOUN_CATEGORIES and not get_lemmas(noun):
        is_creature = noun.isalpha() and (is_animate or is_first)
        return CHARACTERS["creature"] if is_creature else THINGS["~small"]
    if is_animate:
        return animate_thing(noun, entry if isinstance(entry, ThingEntry) else None)
    return entry


def find_relative(subject: Subject, cast: Sequence[CastProfile]) -> CastProfile | None:
    """Return the cast member whom a word such as "daddy", "her brother" or "our cat" means."""
    if not isinstance(subject.entry, CharacterEntry):
        return None
    look = subject.entry.look.split()
    for member in cast[1:]:
        is_same_role = member.role in look or (
            member.role == "sibling" and subject.noun.endswith(("sister", "brother"))
        )
        is_same_person = is_same_role and member.pronouns in look and "baby" not in look
        is_same_pet = subject.is_pet and member.appearance.species == subject.entry.artwork
        if (is_same_person or is_same_pet) and (
            subject.name or subject.noun
        ).lower() == subject.noun:
            return member
    return None


def link_family(subject: Subject, cast: Sequence[CastProfile]) -> Subject:
    has_job = any(word in CHARACTERS for word in subject.modifiers)
    if not has_job and (member := find_relative(subject, cast)):
        return replace(subject, cast_id=member.id, name=member.name, pronouns=member.pronouns)
    entry = subject.entry
    is_family = isinstance(entry, CharacterEntry) and FAMILY_ROLES & set(entry.look.split())
    if is_family and subject.name is None and not subject.is_plural:
        words = (subject.label if has_job else subject.noun).split()
        return replace(subject, name=" ".join(map(capitalize_first, words)))
    return subject


def resolve_name(name: str, preposition: str) -> Subject:
    """Return the subject for a capitalised `name` that is not in the cast."""
    lower_name = name.lower()
    first_word, last_word = lower_name.split()[0], lower_name.split()[-1]
    if brand := BRANDS.get(lower_name):
        entry = CHARACTERS[brand.kind]
        return Subject(brand.kind, brand.kind, entry, name=name, pronouns=brand.pronouns)
    if {first_word, last_word, last_word.removesuffix("s")} & OCCASIONS:
        return Subject(lower_name, name)
    kind = KIND_BY_HONORIFIC.get(first_word)
    kind = kind or next((word for word in (last_word, first_word) if word in CHARACTERS), None)
    if kind is None and (last_word in PLACES or preposition in {"in", "inside", "at"}):
        place = PLACES.get(last_word, PLACES["~outdoors"])
        phrase = place.phrase.replace("the *", "*")
        return Subject(lower_name, name, replace(place, phrase=phrase))
    if kind is None and (known_entry := find_curated_entry(get_singular(lower_name))):
        noun = get_singular(lower_name)
        return Subject(noun, lower_name, known_entry, is_plural=noun != lower_name)
    return Subject(kind or "friend", kind or "friend", CHARACTERS[kind or "friend"], name=name)
