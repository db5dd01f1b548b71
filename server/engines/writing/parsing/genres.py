"""Detection of the kinds of idea that have plots of their own, such as a treasure hunt."""

from collections.abc import Callable
from dataclasses import dataclass, replace

import regex

from engines.writing.data_files import DATA_DIRECTORY, read_blocks
from engines.writing.grammar import WORD_CLASSES, join_words
from engines.writing.lexicon import CHARACTERS, THINGS, CharacterEntry, ThingEntry
from engines.writing.parsing.idea import ParsedIdea, Reference, Subject

MAX_CLAUSE_WORD_COUNT = 9


@dataclass(frozen=True)
class Genre:
    id: str
    patterns: tuple[regex.Pattern[str], ...]
    allows_characters: bool


GENRES = {
    block["genre"][0]: Genre(
        id=block["genre"][0],
        patterns=tuple(regex.compile(pattern, regex.IGNORECASE) for pattern in block["match"]),
        allows_characters="allows" in block,
    )
    for block in read_blocks(DATA_DIRECTORY / "parsing" / "genres.txt")
}


def is_invented_character(subject: Subject) -> bool:
    """Return whether `subject` is a character other than the sun, a relative or a pet."""
    entry = subject.entry
    if not isinstance(entry, CharacterEntry) or subject.cast_id or subject.is_pet:
        return False
    return entry.kind != "sky" and not {"parent", "grandparent"} & set(entry.look.split())


def is_in_topic(subject: Subject, topic: str) -> bool:
    return bool({subject.noun, *subject.text.lower().split()} & set(topic.lower().split()))


def set_topic(idea: ParsedIdea, topic: str) -> ParsedIdea:
    """Set `topic`. The subjects that it names become abstract nouns, which fill no other slot."""
    subjects = [replace(s, entry=None) if is_in_topic(s, topic) else s for s in idea.subjects]
    return replace(idea, subjects=tuple(subjects), topic=topic)


def replace_lead_subject(idea: ParsedIdea, lead: Subject) -> ParsedIdea:
    others = [subject for subject in idea.subjects if not is_in_topic(subject, lead.noun)]
    return replace(idea, subjects=(lead, *others))


def add_definite_article(noun: str) -> str:
    """Return "the colours", but "gravity" and "Tuesday"."""
    if noun in WORD_CLASSES["occasion"]:
        return noun.title()
    return noun if noun.startswith("the ") or noun in WORD_CLASSES["mass_noun"] else f"the {noun}"


def adapt_missing(idea: ParsedIdea, topic: str) -> ParsedIdea | None:
    """Return None for a lost character or food, which the general plots are written for."""
    is_concrete = any(
        is_in_topic(subject, topic)
        and (
            subject.name
            or subject.cast_id
            or (isinstance(subject.entry, CharacterEntry) and subject.entry.kind != "sky")
            or (isinstance(subject.entry, ThingEntry) and subject.entry.kind == "food")
        )
        for subject in idea.subjects
    )
    return None if is_concrete else set_topic(idea, add_definite_article(topic))


def adapt_role(idea: ParsedIdea, topic: str) -> ParsedIdea | None:
    """Add a character who already has the child's role, to fill the plot's `friend` slot."""
    if topic not in CHARACTERS:
        return None
    return replace_lead_subject(idea, Subject(topic, topic, CHARACTERS[topic]))


def adapt_building(idea: ParsedIdea, topic: str) -> ParsedIdea:
    """Read what is built as a thing, even if it is otherwise a character or a place."""
    thing = Subject(topic, topic, THINGS.get(topic, THINGS["~large"]))
    return replace(replace_lead_subject(idea, thing), topic=topic)


def adapt_oddity(idea: ParsedIdea, _topic: str) -> ParsedIdea | None:
    """Make the idea's only clause the topic. A sun or moon in it is scenery, not a character."""
    parts = idea.events[0].parts if len(idea.events) == 1 else ()
    clause = join_words([part.text if isinstance(part, Reference) else part for part in parts])
    clause = regex.sub(r"^(?:one|the) (?:day|night) |[.!?]+$", "", clause)
    if not 0 < len(clause.split()) <= MAX_CLAUSE_WORD_COUNT:
        return None
    subjects = [
        replace(subject, entry=None) if getattr(subject.entry, "kind", "") == "sky" else subject
        for subject in idea.subjects
    ]
    return replace(idea, subjects=tuple(subjects), topic=clause)


def adapt_ride(idea: ParsedIdea, topic: str) -> ParsedIdea:
    """Read the vehicle as a thing to ride in, since a train or a car is otherwise a character."""
    named = (subject for subject in idea.subjects if subject.noun == topic)
    vehicle = replace(next(named, Subject(topic, topic)), entry=THINGS[topic])
    return replace_lead_subject(idea, vehicle)


def adapt_celebration(idea: ParsedIdea, topic: str) -> ParsedIdea:
    phrase = f"the {topic}" if topic.endswith("party") else topic.title()
    return set_topic(idea, phrase)


def adapt_treasure(idea: ParsedIdea, _topic: str) -> ParsedIdea:
    """The plot supplies the treasure and the map, which must not be used before it finds them."""
    return replace(set_topic(idea, "treasure gold map"), topic=None)


ADAPTERS: dict[str, Callable[[ParsedIdea, str], ParsedIdea | None]] = {
    "missing": adapt_missing,
    "treasure": adapt_treasure,
    "role": adapt_role,
    "building": adapt_building,
    "oddity": adapt_oddity,
    "ride": adapt_ride,
    "celebration": adapt_celebration,
}


def apply_genre(idea: ParsedIdea, text: str, hero_name: str) -> ParsedIdea:
    """Return `idea` with the first genre that fits `text`, or unchanged if none does."""
    text = regex.sub(rf"^{regex.escape(hero_name)}\b(?!')", "I", text.strip(" ."))
    text = regex.sub(r"^I is\b", "I am", text)
    for genre in GENRES.values():
        match = next(filter(None, (pattern.search(text) for pattern in genre.patterns)), None)
        if match is None:
            continue
        topic = match.groupdict().get("topic", "").lower()
        has_character = any(
            is_invented_character(subject) and not is_in_topic(subject, topic)
            for subject in idea.subjects
        )
        adapted = ADAPTERS[genre.id](idea, topic) if genre.id in ADAPTERS else idea
        if adapted and (genre.allows_characters or not has_character):
            return replace(adapted, genre=genre.id)
    return idea
