"""The title, setting and character list that the parent sees."""

import re
from collections.abc import Collection, Mapping, Sequence

from titlecase import titlecase

from engines.writing.casting import Casting
from engines.writing.catalogue import Catalogue
from engines.writing.characters import Character
from engines.writing.fields import build_fields, get_place_fields
from engines.writing.grammar import add_article, capitalize_first
from engines.writing.interface import OutlineCharacter
from engines.writing.lexicon import ActivityEntry, CharacterEntry, PlaceEntry, ThingEntry
from engines.writing.parsing.idea import ParsedIdea, Subject
from engines.writing.parsing.subjects import FAMILY_ROLES
from engines.writing.plots import Plot
from engines.writing.templates import can_fill, fill_template, get_stable_hash, resolve_variants

FRIEND_LABEL_PATTERN = re.compile(r"(?:[Tt]he )?\{friend\.label\}")
MAX_TITLE_LENGTH = 80
MAX_TEXT_LENGTH = 200
KIND_SEPARATOR = ":"
MAX_KEY_PART_LENGTH = 30
ROLE_DESCRIPTIONS = {
    "child": "Joins in the adventure",
    "sibling": "Joins in the adventure",
    "parent": "Always there with a helping hand",
    "grandparent": "Has seen a thing or two, and is glad to help",
    "pet": "Never far from {hero}’s side",
    "relative": "Comes along to help",
    "other": "Comes along to help",
}
HERO_DESCRIPTIONS = (
    "Curious, kind and quick to help",
    "Full of ideas, and braver than anyone knows",
    "Notices what everyone else misses",
    "Big-hearted, and never gives up",
)


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length + 1].rpartition(" ")[0]


def fill_all(templates: Sequence[str], fields: Mapping[str, str], offset: int) -> list[str]:
    """Fill each of `templates` that `fields` can fill, rotated by `offset`."""
    texts = [
        fill_template(resolve_variants(template, offset), fields)
        for template in templates
        if can_fill(template, fields)
    ]
    return texts[offset % len(texts) :] + texts[: offset % len(texts)] if texts else []


def format_title(text: str, names: Collection[str]) -> str:
    """Apply title case to `text`, except to the words of `names`."""
    name_words = {word for name in names for word in name.split() if not word.islower()}
    title: str = titlecase(text, callback=lambda word, **_: word if word in name_words else None)
    return title.replace(" With ", " with ")


def rank_title_subject(subject: Subject) -> int:
    """Return a sort key that puts characters first and cast members last."""
    ranks: dict[type, int] = {CharacterEntry: 0, ThingEntry: 1, PlaceEntry: 2, ActivityEntry: 2}
    is_family = subject.cast_id is not None or bool(
        FAMILY_ROLES.intersection(getattr(subject.entry, "look", "").split())
    )
    is_family = is_family or (subject.noun == "friend" and not subject.name)
    return 4 if is_family and not subject.is_pet else ranks.get(type(subject.entry), 3)


def get_subject_fields(subject: Subject) -> dict[str, str]:
    """Return `{subject}` and its forms. An activity has no `.name`: "Mia and Chess" is no title."""
    label = subject.name or subject.label
    if isinstance(subject.entry, ActivityEntry):
        return {"subject": label, "subject.label": label}
    if isinstance(subject.entry, PlaceEntry):
        fields = get_place_fields(subject, subject.entry)
        return {"subject": fields[""], "subject.name": fields[""], "subject.label": fields["label"]}
    is_proper = subject.name or not subject.text.islower()
    name = label if is_proper else f"the {label}"
    return {"subject": name, "subject.name": name, "subject.label": label}


def list_titles(
    plot: Plot, casting: Casting, idea: ParsedIdea, catalogue: Catalogue, offset: int
) -> list[str]:
    """Return the possible titles, those that name the idea's main subject first."""
    subjects = [s for s in idea.subjects if s.cast_id != casting.hero.key and not plot.lessons]
    subjects.sort(key=lambda subject: max(rank_title_subject(subject), int(not plot.pages)))
    fields = build_fields(casting, {}) | (get_subject_fields(subjects[0]) if subjects else {})
    is_friend_named = casting.friend and any(s.name == casting.friend.name for s in subjects)
    templates = [
        FRIEND_LABEL_PATTERN.sub("{friend}", title) if is_friend_named else title
        for title in plot.titles
    ]
    titles = fill_all(templates, fields, offset)
    titles += fill_all(catalogue.spare_lines["title"], fields, offset)
    # A stem matches the plural too.
    stem = "".join(fields.get("subject.label", "").lower().split()[-1:])[:4]
    titles.sort(key=lambda title: stem not in title.lower())
    titles.sort(key=lambda title: len(title) > MAX_TITLE_LENGTH)
    names = [character.name for character in casting.characters]
    return [truncate_text(format_title(title, names), MAX_TITLE_LENGTH) for title in titles]


def write_setting(plot: Plot, casting: Casting, offset: int) -> str:
    setting = fill_all(plot.settings, build_fields(casting, {}), offset)[0]
    return truncate_text(setting, MAX_TEXT_LENGTH)


def write_about(plot: Plot, casting: Casting) -> str:
    return "".join(fill_all([plot.about], build_fields(casting, {}), 0)) if casting.friend else ""


def describe_character(character: Character, plot: Plot, casting: Casting) -> str:
    fields = {"hero": casting.hero.name}
    if character is casting.hero:
        return HERO_DESCRIPTIONS[get_stable_hash(plot.id) % len(HERO_DESCRIPTIONS)]
    if character is casting.lost and "lost" in plot.slots:
        return fill_template("Much loved, and remembered by {hero}", fields)
    if character.role and character is not casting.friend:
        return fill_template(ROLE_DESCRIPTIONS[character.role], fields)
    has_trait = character.modifiers or character.entry.trait[:3] == character.noun[:3]
    label = character.label if has_trait else f"{character.entry.trait} {character.noun}"
    phrase = f"the {label}" if "unique" in character.entry.look else add_article(label)
    about = write_about(plot, casting) if character is casting.friend else ""
    return capitalize_first(f"{phrase} {about[:1].lower()}{about[1:]}".strip())


def get_outline_key(character: Character) -> str:
    """An invented character's key ends with its kind, which outlasts any edit."""
    if character.cast_id:
        return character.cast_id
    parts = (character.key, character.pronouns, character.noun)
    return KIND_SEPARATOR.join(part[:MAX_KEY_PART_LENGTH] for part in parts)


def list_outline_characters(plot: Plot, casting: Casting) -> tuple[OutlineCharacter, ...]:
    return tuple(
        OutlineCharacter(
            name=format_title(character.name, ()) if character.is_nameless else character.name,
            description=truncate_text(
                describe_character(character, plot, casting), MAX_TEXT_LENGTH
            ),
            cast_id=character.cast_id,
            key=get_outline_key(character),
        )
        for character in casting.characters
    )
