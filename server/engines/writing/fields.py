"""The values of the placeholders in plot files."""

from collections.abc import Mapping, Sequence

from engines.writing.casting import Casting, choose_local
from engines.writing.characters import Character
from engines.writing.data_files import split_list
from engines.writing.grammar import (
    WORD_CLASSES,
    add_article,
    get_pronoun_forms,
    get_verb_forms,
    join_names,
    pluralize_noun,
)
from engines.writing.lexicon import CHARACTERS, ActivityEntry, PlaceEntry, ThingEntry
from engines.writing.parsing.idea import Subject
from engines.writing.parsing.subjects import get_singular

Fields = dict[str, str]

IDIOMATIC_PHRASES = {"on the sea": "out at sea"}


def add_prefix(prefix: str, fields: Mapping[str, str]) -> Fields:
    """Name `fields` as placeholders. The field "" is the bare `{prefix}`."""
    return {f"{prefix}.{name}" if name else prefix: value for name, value in fields.items()}


def get_verb_fields(names: tuple[str, str, str], phrase: str) -> Fields:
    return dict(zip(names, get_verb_forms(phrase), strict=True))


def get_number_fields(is_plural: bool) -> Fields:
    return {
        "was": "were" if is_plural else "was",
        **get_pronoun_forms("they" if is_plural else "it"),
    }


def get_character_fields(character: Character) -> Fields:
    entry = character.entry
    pronoun_forms = get_pronoun_forms(character.pronouns)
    traits = [word for word in character.modifiers if word in WORD_CLASSES["animate_adjective"]]
    skill = entry.skill.replace(" its ", f" {pronoun_forms['their']} ")
    return {
        "": character.name,
        "was": "was",
        "intro": character.introduction,
        "kind": character.noun,
        "label": character.label,
        "trait": [*traits, entry.trait][0],
        "sound": entry.sound,
        "part": entry.part,
        "food": entry.food,
        "home": entry.home,
        **pronoun_forms,
        **get_verb_fields(("move", "moved", "moving"), entry.move),
        **get_verb_fields(("skill", "skilled", "skilling"), skill),
    }


def get_group_fields(characters: Sequence[Character], names: Sequence[str]) -> Fields:
    """Return the fields of `{helper}` or `{pet}`, with `characters` called by `names`."""
    fields = get_character_fields(characters[0])
    if len(characters) > 1:
        fields |= get_number_fields(is_plural=True) | {"move": "go", "moved": "went"}
    return fields | {"": join_names(names)}


def get_use_phrase(subject: Subject) -> str:
    """Return what a child does with `subject`, as a verb phrase in its base form."""
    entry = subject.entry
    if isinstance(entry, ThingEntry):
        return entry.use.replace("*", subject.label)
    if isinstance(entry, ActivityEntry):
        return entry.do.replace("*", subject.text)
    if isinstance(entry, PlaceEntry):
        return f"explore {get_place_fields(subject, entry)['']}"
    return f"play with {subject.name or f'the {subject.label}'}"


def get_item_fields(subject: Subject) -> Fields:
    return get_verb_fields(("use", "used", "using"), get_use_phrase(subject))


def get_thing_fields(thing: Subject, entry: ThingEntry) -> Fields:
    is_plural = thing.is_plural or entry.number == "plural"
    is_countable = not is_plural and not entry.number
    return {
        "": f"the {thing.text}",
        "a": add_article(thing.label) if is_countable else f"some {thing.label}",
        "name": thing.text,
        "label": thing.label,
        "sound": entry.sound,
        **get_number_fields(is_plural),
        **get_item_fields(thing),
    }


def get_activity_fields(activity: Subject, entry: ActivityEntry) -> Fields:
    return {
        "": activity.text,
        "label": activity.text,
        "gear": entry.gear,
        **get_verb_fields(("do", "did", "doing"), get_use_phrase(activity)),
        **get_verb_fields(("trick", "tricked", "tricking"), entry.trick),
    }


def get_place_fields(place: Subject, entry: PlaceEntry) -> Fields:
    is_phrase_fixed = "*" not in entry.phrase or place.text.startswith(("under", "bottom"))
    phrase = entry.phrase.replace("*", place.label)
    if place.modifiers and not is_phrase_fixed and "the" not in entry.phrase:
        phrase = entry.phrase.replace(
            "*", f"the {place.label}" if place.text.islower() else place.text
        )
    name = phrase.partition(" ")[2]
    spots = split_list(entry.spots)
    return {
        "": name,
        "in": IDIOMATIC_PHRASES.get(phrase, phrase),
        "to": f"to {name}",
        "label": "deep blue sea" if is_phrase_fixed else place.label,
        "high": entry.high.replace("*", place.text),
        "ground": entry.ground,
        "path": entry.path,
        "sight": entry.sight,
        "find": entry.find,
        "finds": pluralize_noun(entry.find),
        "sound": entry.sound,
        "smell": entry.smell,
        **{f"spot{number}": spot for number, spot in enumerate(spots, 1)},
        **{f"the_spot{n}": f"the {spot.partition(' ')[2]}" for n, spot in enumerate(spots, 1)},
    }


def get_topic_fields(topic: str) -> Fields:
    last_word = topic.split()[-1].lower()
    is_plural = last_word.endswith("s") and (
        get_singular(last_word) != last_word or (last_word in WORD_CLASSES["plural_only"])
    )
    fields = {"": topic, "name": topic, "label": topic, **get_number_fields(is_plural)}
    look = CHARACTERS[last_word].look.split() if last_word in CHARACTERS else []
    for pronouns in {"he", "she"}.intersection(look):
        fields |= get_pronoun_forms(pronouns)
    return fields


def get_roles(casting: Casting, extras: Mapping[str, Character]) -> dict[str, Character]:
    """Return the characters that plot files can name, by role."""
    others = casting.supporting_characters
    roles = {
        "hero": casting.hero,
        "friend": casting.friend,
        "lost": casting.lost,
        "grownup": next((c for c in others if c.role in {"parent", "grandparent"}), None),
        "sibling": next((c for c in others if c.role in {"sibling", "child"}), None),
    }
    return {**{role: character for role, character in roles.items() if character}, **extras}


def build_fields(casting: Casting, extras: Mapping[str, Character]) -> Fields:
    fields: Fields = {}
    for role, character in get_roles(casting, extras).items():
        fields |= add_prefix(role, get_character_fields(character))
    place, thing, activity = casting.place, casting.thing, casting.activity
    if isinstance(place.entry, PlaceEntry):
        fields |= add_prefix("place", get_place_fields(place, place.entry))
        fields["place.locals"] = pluralize_noun(choose_local(casting))
    if thing and isinstance(thing.entry, ThingEntry):
        fields |= add_prefix("thing", get_thing_fields(thing, thing.entry))
    if activity and isinstance(activity.entry, ActivityEntry):
        fields |= add_prefix("activity", get_activity_fields(activity, activity.entry))
    if casting.vehicle:
        fields["vehicle"] = " ".join((*casting.vehicle.modifiers, casting.vehicle.noun))
    if casting.goal:
        fields |= add_prefix("goal", get_verb_fields(("", "did", "doing"), casting.goal))
    if casting.topic and casting.lost:
        fields |= add_prefix(
            "topic", get_character_fields(casting.lost) | {"label": casting.lost.name}
        )
    elif casting.topic:
        fields |= add_prefix("topic", get_topic_fields(casting.topic))
    return fields
