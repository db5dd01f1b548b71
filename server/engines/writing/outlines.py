"""The title, setting and character list that the parent sees."""

from collections.abc import Collection, Mapping, Sequence

from titlecase import titlecase

from engines.writing.casting import Casting
from engines.writing.catalogue import Catalogue
from engines.writing.characters import Character
from engines.writing.fields import build_fields
from engines.writing.grammar import add_article, capitalize_first
from engines.writing.interface import OutlineCharacter
from engines.writing.parsing.idea import ParsedIdea
from engines.writing.plots import Plot
from engines.writing.templates import can_fill, fill_template, resolve_variants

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
HERO_DESCRIPTION = "The hero of the story"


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
    return title


def list_titles(
    plot: Plot, casting: Casting, idea: ParsedIdea, catalogue: Catalogue, offset: int
) -> list[str]:
    """Return the possible titles, those that name the idea's first subject first."""
    subjects = [s for s in idea.subjects if s.cast_id != casting.hero.key and not plot.lessons]
    subjects.sort(key=lambda subject: subject.entry is None or subject.cast_id is not None)
    fields = build_fields(casting, {})
    if subjects:
        subject = subjects[0]
        is_proper = subject.name or not subject.text.islower()
        fields["subject"] = subject.name or (subject.text if is_proper else f"the {subject.label}")
    titles = fill_all(plot.titles, fields, offset)
    titles += fill_all(catalogue.spare_lines["title"], fields, offset)
    keywords = [(subject.name or subject.noun).lower() for subject in subjects[:1]]
    titles.sort(key=lambda title: not all(keyword in title.lower() for keyword in keywords))
    names = [character.name for character in casting.characters]
    titles.sort(key=lambda title: len(title) > MAX_TITLE_LENGTH)
    return [truncate_text(format_title(title, names), MAX_TITLE_LENGTH) for title in titles]


def write_setting(plot: Plot, casting: Casting, offset: int) -> str:
    setting = fill_all(plot.settings, build_fields(casting, {}), offset)[0]
    return truncate_text(setting, MAX_TEXT_LENGTH)


def write_about(plot: Plot, casting: Casting) -> str:
    return "".join(fill_all([plot.about], build_fields(casting, {}), 0)) if casting.friend else ""


def describe_character(character: Character, plot: Plot, casting: Casting) -> str:
    fields = {"hero": casting.hero.name}
    if character is casting.hero:
        return HERO_DESCRIPTION
    if character is casting.lost:
        return fill_template("Much loved, and remembered by {hero}", fields)
    if character.role and character is not casting.friend:
        return fill_template(ROLE_DESCRIPTIONS[character.role], fields)
    has_trait = character.modifiers or character.entry.trait in character.noun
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
