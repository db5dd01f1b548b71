"""The subjects of an idea that asks for a lesson."""

from dataclasses import replace

from engines.writing.interface import CastProfile
from engines.writing.lexicon import CHARACTERS
from engines.writing.parsing.events import is_character
from engines.writing.parsing.idea import ParsedIdea, Subject
from engines.writing.parsing.lessons import Lesson

FRAMING_NOUNS = frozenset({"child", "kid", "toddler", "friend", "twin", "tantrum", "meltdown"})
SLOT_LESSON_IDS = frozenset({"sharing", "trying_again"})
HOME_LOCATIONS = frozenset({"living_room", "bedroom", "kitchen"})


def find_lost(idea: ParsedIdea, lesson: Lesson, text: str, hero: CastProfile) -> Subject | None:
    """Return who is away, or who has died: the first person or animal, as `lesson` requires."""
    if lesson.id == "separation":
        topic = lesson.find_topic(text)
        return next((s for s in idea.subjects if topic in {s.noun, (s.name or "").lower()}), None)
    if not lesson.id.startswith("loss"):
        return None
    characters = [s for s in idea.subjects if is_character(s) and s.cast_id != hero.id]
    is_person_lost = lesson.id == "loss_person"
    for subject in characters:
        is_named_only = subject.name is not None and subject.noun in {"", "friend"}
        if is_named_only and not is_person_lost and len(characters) == 1:
            return replace(subject, noun="pet", text="pet", entry=CHARACTERS["pet"])
        if (getattr(subject.entry, "kind", "person") == "person") == is_person_lost:
            return subject
    return Subject("pet", "pet", CHARACTERS["pet"])


def list_lesson_subjects(idea: ParsedIdea, lesson: Lesson, text: str) -> list[Subject]:
    """Drop the parent's framing, and keep the lesson's own words ("teeth") out of the slots."""
    matches = [match[0].lower() for pattern in lesson.patterns if (match := pattern.search(text))]
    lesson_text = " ".join((*matches, lesson.find_topic(text) or ""))
    subjects = []
    for subject in idea.subjects:
        is_home = getattr(subject.entry, "location", "") in HOME_LOCATIONS
        is_vague = subject.entry is None and not (
            subject.determiner or subject.cast_id or subject.is_plural
        )
        is_lesson_word = subject.text in lesson_text and lesson.id not in SLOT_LESSON_IDS
        if subject.name or not (is_home or is_vague or subject.noun in FRAMING_NOUNS):
            is_abstract = is_lesson_word and not subject.name
            subjects.append(replace(subject, entry=None) if is_abstract else subject)
    return subjects
