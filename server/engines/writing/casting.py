"""Who and what fills a plot's slots, and the look-ups that choose them."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace

from engines.scene import TimeOfDay, Weather
from engines.writing.characters import (
    Character,
)
from engines.writing.lexicon import (
    ACTIVITIES,
    CHARACTERS,
    NAME_POOLS,
    PLACE_NAME_BY_CUE,
    PLACES,
    PROPER_NAMES,
    THINGS,
    CharacterEntry,
    Entry,
)
from engines.writing.parsing.idea import ParsedIdea, Subject
from engines.writing.parsing.subjects import get_singular

DEFAULT_TABLES: dict[str, Mapping[str, Entry]] = {
    "place": PLACES,
    "friend": CHARACTERS,
    "lost": CHARACTERS,
    "thing": THINGS,
    "activity": ACTIVITIES,
}


@dataclass(frozen=True)
class Casting:
    """`characters` are those of the outline, hero first; `friend` and `lost` are among them.

    `vehicle` carries the cast when they travel. `time_of_day` and `weather` replace
    the daylight and the clear sky of scenes at `place`.
    """

    characters: tuple[Character, ...]
    place: Subject
    friend: Character | None = None
    lost: Character | None = None
    thing: Subject | None = None
    activity: Subject | None = None
    vehicle: Subject | None = None
    goal: str | None = None
    topic: str | None = None
    excluded_words: frozenset[str] = frozenset()
    time_of_day: TimeOfDay | None = None
    weather: Weather | None = None

    @property
    def hero(self) -> Character:
        return self.characters[0]

    @property
    def supporting_characters(self) -> list[Character]:
        return [other for other in self.characters[1:] if other not in (self.friend, self.lost)]


def list_subjects(idea: ParsedIdea, entry_type: type) -> list[Subject]:
    return [subject for subject in idea.subjects if isinstance(subject.entry, entry_type)]


def get_kind(subject: Subject) -> str:
    return getattr(subject.entry, "kind", "")


def choose_local(casting: Casting) -> str:
    """Return a small creature of the place that is neither a character nor excluded."""
    taken_nouns = casting.excluded_words | {
        noun for other in casting.characters for noun in (other.noun, other.entry.artwork)
    }
    spare_nouns = NAME_POOLS[f"local {get_kind(casting.place)}"]
    nouns = [getattr(casting.place.entry, "local", ""), *spare_nouns]
    return next((noun for noun in nouns if noun not in taken_nouns), nouns[-1])


def find_main_character(idea: ParsedIdea) -> Subject | None:
    """Return the idea's first invented character, or a pet that it opens with."""
    for subject in list_subjects(idea, CharacterEntry):
        is_family = {"parent", "grandparent"} & set(getattr(subject.entry, "look", "").split())
        is_opening_pet = subject.is_pet and subject is idea.subjects[0]
        if is_opening_pet or not (subject.cast_id or subject.is_pet or is_family):
            return subject
    return None


def build_default_subject(slot_name: str, term: str) -> Subject:
    """Return the subject for `term`, which is a lexicon noun with any adjectives before it."""
    table = DEFAULT_TABLES[slot_name]
    words = term.replace("_", " ").split()
    for index in range(len(words)):
        text = " ".join(words[index:])
        noun = text.lower() if text.lower() in table else get_singular(text)
        if noun in table:
            text = PROPER_NAMES.get(noun, text) if slot_name == "place" else text
            return Subject(noun, text, table[noun], tuple(words[:index]), noun != text.lower())
    raise KeyError(f"the lexicon has no {slot_name} named {term!r}")


def find_implied_place(subjects: Sequence[Subject]) -> Subject | None:
    """Return the place where one of `subjects` belongs: a fridge implies the kitchen."""
    names = [PLACE_NAME_BY_CUE[s.noun] for s in subjects if s.noun in PLACE_NAME_BY_CUE]
    return build_default_subject("place", names[0]) if names else None


def singularize_place(place: Subject) -> Subject:
    """Make "volcanoes" one volcano. "The woods" and "the mountains" are already one place."""
    is_several = place.is_plural and place.noun not in {"wood", "mountain", "hill"}
    return replace(place, text=place.noun, is_plural=False) if is_several else place
