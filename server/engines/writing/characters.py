"""The characters of one book, and how invented ones are named and drawn."""

import random
from collections.abc import Collection
from dataclasses import dataclass, replace
from typing import get_args

from engines.appearance import (
    COAT_COLORS,
    COSTUMES,
    HAIR_COLORS,
    HUMAN_SPECIES,
    OUTFIT_COLORS,
    OUTFITS,
    SKIN_TONES,
    AgeGroup,
    Appearance,
)
from engines.writing.grammar import WORD_CLASSES, add_article
from engines.writing.interface import CastProfile
from engines.writing.lexicon import CHARACTERS, NAME_POOLS, THINGS, CharacterEntry
from engines.writing.parsing.idea import Subject

HAIR_STYLES_BY_PRONOUNS = {
    "she": ("bob", "long", "braids", "bun", "ponytail", "puffs"),
    "he": ("short", "crop", "spiky", "curls", "afro", "locs"),
    "they": ("curls", "short", "locs", "bob"),
}
TALL_HAIR_STYLES = {"puffs", "afro", "bun", "spiky"}
COLOR_SYNONYMS = {"gray": "grey", "silver": "grey", "gold": "golden", "blonde": "blond"}
PROP_IDS = frozenset(entry.prop for entry in THINGS.values() if entry.prop)
MAX_UNABRIDGED_NAME_WORD_COUNT = 2


@dataclass(frozen=True)
class Character:
    """`appearance` is None when no artwork is near enough. `role` is a cast role, or "".

    `notes` are sentences from a description that the parent wrote.
    """

    key: str
    name: str
    noun: str
    entry: CharacterEntry
    pronouns: str
    appearance: Appearance | None
    modifiers: tuple[str, ...] = ()
    role: str = ""
    cast_id: str | None = None
    notes: tuple[str, ...] = ()

    @property
    def label(self) -> str:
        return " ".join((*self.modifiers, self.noun))

    @property
    def is_nameless(self) -> bool:
        return self.name.startswith("the ")

    @property
    def is_self_explanatory(self) -> bool:
        """Whether the name needs no "the fox" after it."""
        is_plain_person = self.noun in {"friend", "child", "person", "man", "woman"}
        is_family = bool(self.role) and self.role != "pet"
        return bool(self.cast_id) or is_plain_person or is_family or self.noun in self.name.lower()

    @property
    def prop(self) -> str | None:
        """The prop that a person holds, or that stands for an object with no figure."""
        return next((word for word in self.entry.look.split() if word in PROP_IDS), None)

    @property
    def introduction(self) -> str:
        if self.is_nameless:
            is_unique = "unique" in self.entry.look
            return f"the {self.label}" if is_unique else add_article(self.label)
        if self.is_self_explanatory and not (self.noun == "friend" and self.modifiers):
            return self.name
        return f"{add_article(self.label)} called {self.name}"


def shorten_name(name: str) -> str:
    """Return the first word of a long `name`, or its first two if it starts with a title."""
    words = name.split()
    if len(words) <= MAX_UNABRIDGED_NAME_WORD_COUNT or "’s " in name:
        return name
    has_title = words[0].lower().rstrip(".") in WORD_CLASSES["title"]
    return " ".join(words[: 1 + has_title])


def build_appearance(
    entry: CharacterEntry, pronouns: str, words: Collection[str], seed: str
) -> Appearance | None:
    """`words` are the lower-case words that describe the character."""
    if not entry.artwork:
        return None
    cues = [COLOR_SYNONYMS.get(word, word) for word in (*words, *entry.look.split())]
    if entry.artwork != HUMAN_SPECIES:
        coat_color = next((word for word in cues if word in COAT_COLORS), None)
        return Appearance(species=entry.artwork, coat_color=coat_color)
    generator = random.Random(seed)
    age_groups: list[AgeGroup] = [group for group in get_args(AgeGroup) if group in cues]
    age_group: AgeGroup = "elder" if "old" in cues else age_groups[0]
    natural_hair_color = generator.choice(("black", "brown", "chestnut"))
    hair_colors = [word for word in cues if word in HAIR_COLORS and "hair" in cues]
    outfit_colors = [word for word in cues if word in OUTFIT_COLORS]
    return Appearance(
        age_group=age_group,
        skin_tone=generator.choice(list(SKIN_TONES)),
        hair_style=generator.choice(HAIR_STYLES_BY_PRONOUNS[pronouns]),
        hair_color=[*hair_colors, "grey" if age_group == "elder" else natural_hair_color][0],
        outfit=next(
            (word for word in entry.look.split() if word in (*COSTUMES, *OUTFITS)), "jumper"
        ),
        outfit_color=[*outfit_colors, generator.choice(list(OUTFIT_COLORS))][0],
        has_glasses="glasses" in cues,
        has_beard="beard" in cues or (age_group == "elder" and "wizard" in cues),
        has_freckles="freckles" in cues,
        has_wheelchair="wheelchair" in cues,
    )


def vary_hair(character: Character, cast: Collection[CastProfile]) -> Character:
    """Change an invented person's hair if it is a cast member's, or too tall for their hat."""
    appearance = character.appearance
    if appearance is None or appearance.species != HUMAN_SPECIES:
        return character
    taken_styles = {member.appearance.hair_style for member in cast}
    taken_styles |= TALL_HAIR_STYLES if appearance.outfit in COSTUMES else set()
    styles = (appearance.hair_style, *HAIR_STYLES_BY_PRONOUNS[character.pronouns])
    style = next((style for style in styles if style not in taken_styles), styles[0])
    return replace(character, appearance=replace(appearance, hair_style=style))


def get_species_entry(species: str) -> tuple[str, CharacterEntry]:
    noun = "person" if species == HUMAN_SPECIES else species.replace("_", " ")
    return noun, CHARACTERS.get(noun, CHARACTERS["pet"])


def build_cast_character(member: CastProfile) -> Character:
    noun, entry = get_species_entry(member.appearance.species)
    return Character(
        key=member.id,
        name=" ".join(member.name.split()),
        noun=noun,
        entry=replace(entry, look=""),
        pronouns=member.pronouns,
        appearance=member.appearance,
        role=member.role,
        cast_id=member.id,
    )


def choose_pronouns(subject: Subject, entry: CharacterEntry, seed: str) -> str:
    stated = next((word for word in entry.look.split() if word in {"he", "she"}), None)
    if subject.name and entry.kind == "person":
        return subject.pronouns or stated or "they"
    return subject.pronouns or stated or random.Random(seed).choice(("he", "she"))


def choose_name(
    entry: CharacterEntry, pronouns: str, offset: int, taken_names: Collection[str]
) -> str:
    pool = NAME_POOLS[pronouns if entry.kind == "person" else entry.kind]
    names = [name for name in pool + NAME_POOLS["animal"] if name.lower() not in taken_names]
    return names[offset % min(len(pool), len(names))]


def build_invented_character(key: str, name: str, subject: Subject, seed: str) -> Character:
    """`subject.entry` is a `CharacterEntry`. Equal values of `seed` give the same look."""
    entry = subject.entry if isinstance(subject.entry, CharacterEntry) else CHARACTERS["friend"]
    pronouns = choose_pronouns(subject, entry, seed)
    family_roles = [
        role for role in ("parent", "grandparent", "relative") if role in entry.look.split()
    ]
    return Character(
        key=key,
        name=name,
        noun=subject.noun,
        entry=entry,
        pronouns=pronouns,
        appearance=build_appearance(entry, pronouns, subject.modifiers, seed),
        modifiers=subject.modifiers,
        role="pet" if subject.is_pet else "".join(family_roles[-1:]),
    )
