"""The assignment of an idea's subjects and the cast to the slots of one plot."""

from collections.abc import Sequence
from dataclasses import replace

from engines.writing.casting import (
    Casting,
    build_default_subject,
    find_implied_place,
    find_main_character,
    get_kind,
    list_subjects,
    singularize_place,
)
from engines.writing.characters import (
    Character,
    build_cast_character,
    build_invented_character,
    choose_name,
    choose_pronouns,
)
from engines.writing.grammar import capitalize_first
from engines.writing.interface import StoryBrief
from engines.writing.lexicon import (
    ACTIVITIES,
    CHARACTERS,
    NAME_POOLS,
    PLACES,
    ActivityEntry,
    CharacterEntry,
    Entry,
    PlaceEntry,
    ThingEntry,
)
from engines.writing.parsing.idea import ParsedIdea, Subject
from engines.writing.parsing.noun_phrases import OWNER_WORDS
from engines.writing.plots import Plot, Slot
from engines.writing.templates import get_stable_hash

MAX_CHARACTER_COUNT = 8
MAX_NAME_LENGTH = 30
RELATION_NOUNS = ("brother", "sister", "cousin", "friend", "teacher")


class Caster:
    """Casts plots for one outline of one request. The attempt number has no effect."""

    def __init__(self, brief: StoryBrief, idea: ParsedIdea) -> None:
        self.brief = brief
        self.idea = idea
        self.offset = get_stable_hash(brief.request_id) + brief.regeneration_count

    def choose_default(self, slot_name: str, terms: Sequence[str]) -> Subject:
        subjects = [build_default_subject(slot_name, term) for term in terms]
        allowed = [subject for subject in subjects if subject.noun not in self.idea.excluded_words]
        return (allowed or subjects)[self.offset % len(allowed or subjects)]

    def fill_slot(self, plot: Plot, slot_name: str, entry_type: type) -> Subject | None:
        slot = plot.slots.get(slot_name)
        if slot is None:
            return None
        for subject in list_subjects(self.idea, entry_type):
            if slot.accepts_kind(get_kind(subject)):
                return subject
        return self.choose_default(slot_name, slot.defaults) if slot.defaults else None

    def find_activity(self, plot: Plot) -> Subject | None:
        """Prefer a named activity, then the one that a named thing is for ("bike": cycling)."""
        props = {getattr(thing.entry, "prop", "") for thing in list_subjects(self.idea, ThingEntry)}
        names = [name for name, entry in ACTIVITIES.items() if entry.prop and entry.prop in props]
        if names and "activity" in plot.slots and not list_subjects(self.idea, ActivityEntry):
            return build_default_subject("activity", names[0])
        return self.fill_slot(plot, "activity", ActivityEntry)

    def choose_place(self, slot: Slot, residents: Sequence[Entry | None]) -> Subject:
        """Prefer a named place, then the habitat of the first of `residents` that has one."""
        habitats = [
            build_default_subject("place", entry.place)
            for entry in residents
            if isinstance(entry, CharacterEntry | ActivityEntry)
        ][:1]
        is_habitat_optional = bool(habitats) and habitats[0].noun in {"meadow", "park", "garden"}
        if is_habitat_optional and self.brief.regeneration_count % 2:
            habitats = []
        if implied_place := find_implied_place(self.idea.subjects):
            habitats.insert(bool(habitats) and get_kind(habitats[0]) != "outdoor", implied_place)
        if self.idea.topic in PLACES:
            habitats = [build_default_subject("place", self.idea.topic)]
        for place in (*list_subjects(self.idea, PlaceEntry), *habitats):
            if slot.accepts_kind(get_kind(place)) and place.noun not in self.idea.excluded_words:
                return singularize_place(place)
        return self.choose_default("place", slot.defaults)

    def build_character(
        self, key: str, subject: Subject, characters: Sequence[Character], is_retold: bool
    ) -> Character:
        entry = subject.entry if isinstance(subject.entry, CharacterEntry) else CHARACTERS["friend"]
        seed = f"{self.brief.request_id}/{key}"
        taken_names = {other.name.lower() for other in characters}
        taken_names |= {other.key for other in self.idea.subjects} | self.idea.excluded_words
        pronouns = choose_pronouns(subject, entry, seed)
        name = choose_name(entry, pronouns, self.offset + len(characters), taken_names)
        is_heros = subject.determiner in {"my", "our"} or (
            subject.determiner in OWNER_WORDS and all(other.cast_id for other in characters)
        )
        if is_heros and subject.noun.endswith(RELATION_NOUNS):
            name = f"{characters[0].name}’s {subject.noun}"
        elif (is_retold and not key.startswith("companion")) or "unique" in entry.look:
            name = f"the {subject.noun}"
        if len(name) > MAX_NAME_LENGTH:
            name = capitalize_first(subject.noun)
        return build_invented_character(
            key, (subject.name or name)[:MAX_NAME_LENGTH], subject, seed
        )

    def list_invented_subjects(
        self, plot: Plot, friend: Subject | None, lost: Subject | None
    ) -> dict[str, Subject]:
        """Return the subjects to add to the cast, by outline key, most important first."""
        is_retold = not plot.pages
        subjects = {subject.key: subject for subject in (friend, lost) if subject}
        for subject in list_subjects(self.idea, CharacterEntry):
            if not (is_retold and subject.is_plural):
                subjects.setdefault(subject.key, subject)
        is_plot_fixed = is_retold or (bool(plot.lessons) and "lost" not in plot.slots)
        if is_plot_fixed and self.brief.regeneration_count:
            companion = self.choose_default("friend", NAME_POOLS["companion"])
            if companion.noun not in {subject.noun for subject in subjects.values()}:
                subjects[f"companion {companion.noun}"] = companion
        return {key: subject for key, subject in subjects.items() if not subject.cast_id}

    def choose_vehicle(self, thing: Subject | None) -> Subject | None:
        """Return a named vehicle other than `thing`, or a rocket for a trip to space."""
        vehicles = [s for s in self.idea.subjects if getattr(s.entry, "vehicle", "")]
        is_space_trip = "journey" in self.idea.themes and "space" in map(
            get_kind, self.idea.subjects
        )
        if is_space_trip and not vehicles and "rocket" not in self.idea.excluded_words:
            return build_default_subject("thing", "rocket")
        return next((vehicle for vehicle in vehicles if vehicle != thing), None)

    def list_residents(self, slot: Slot) -> list[str]:
        """Return the creatures that suit `slot` if the idea is set at sea or in space."""
        kinds = [get_kind(place) for place in list_subjects(self.idea, PlaceEntry)[:1]]
        nouns = [noun for kind in kinds for noun in NAME_POOLS.get(f"resident {kind}", ())]
        return [
            noun for noun in nouns if slot.defaults and slot.accepts_kind(CHARACTERS[noun].kind)
        ]

    def cast_plot(self, plot: Plot) -> Casting:
        friend = find_main_character(self.idea) if "friend" in plot.slots else None
        if friend and friend.is_plural and not plot.pages:
            friend = None
        friend_slot = plot.slots.get("friend")
        if friend_slot and not (friend and friend_slot.accepts_kind(get_kind(friend))):
            defaults = self.list_residents(friend_slot) or friend_slot.defaults
            friend = self.choose_default("friend", defaults) if defaults else None
        is_own_lesson = "lost" in plot.slots or self.idea.lesson == "separation"
        lost = self.idea.lost if is_own_lesson else None
        if lost is None and "lost" in plot.slots:
            lost = self.choose_default("lost", plot.slots["lost"].defaults)
        characters = [build_cast_character(member) for member in self.brief.cast]
        for key, subject in self.list_invented_subjects(plot, friend, lost).items():
            if len(characters) < MAX_CHARACTER_COUNT:
                characters.append(self.build_character(key, subject, characters, not plot.pages))
        characters_by_key = {character.key: character for character in characters}
        activity = self.find_activity(plot)
        main_character = find_main_character(self.idea)
        residents = [
            subject.entry
            for subject in (main_character, *list_subjects(self.idea, ActivityEntry), activity)
            if subject and not plot.lessons
        ]
        thing = self.fill_slot(plot, "thing", ThingEntry)
        casting = Casting(
            characters=tuple(characters),
            place=self.choose_place(plot.slots["place"], residents),
            friend=characters_by_key.get(friend.key) if friend else None,
            lost=characters_by_key.get(lost.key) if lost else None,
            thing=thing,
            vehicle=self.choose_vehicle(thing) if plot.pages else None,
            activity=activity,
            excluded_words=self.idea.excluded_words,
        )
        return self.fill_phrases(plot, casting)

    def fill_phrases(self, plot: Plot, casting: Casting) -> Casting:
        phrases = {}
        for name, stated in (("goal", self.idea.goal), ("topic", self.idea.topic)):
            if slot := plot.slots.get(name):
                phrases[name] = stated or slot.defaults[self.offset % len(slot.defaults)]
        return replace(casting, goal=phrases.get("goal"), topic=phrases.get("topic"))
