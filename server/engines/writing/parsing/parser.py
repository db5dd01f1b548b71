"""From a parent's idea to a `ParsedIdea`."""

from collections.abc import Sequence
from dataclasses import replace
from functools import lru_cache

from engines.writing.data_files import DATA_DIRECTORY, read_word_lists
from engines.writing.grammar import WORD_CLASSES, get_lemmas
from engines.writing.interface import CastProfile
from engines.writing.lexicon import ACTIVITIES, ACTIVITY_NAME_BY_VERB, CHARACTERS, CharacterEntry
from engines.writing.parsing.clauses import find_clauses
from engines.writing.parsing.events import EventBuilder, is_character
from engines.writing.parsing.exclusions import extract_exclusions
from engines.writing.parsing.goals import find_goal
from engines.writing.parsing.idea import Event, ParsedIdea, Subject
from engines.writing.parsing.lessons import Lesson, find_feeling_clause, find_lesson
from engines.writing.parsing.mentions import Mention, find_mentions
from engines.writing.parsing.normalization import apply_rewrites, clean_characters, normalize_text
from engines.writing.parsing.tagger import get_verb_lemma, tag_tokens
from engines.writing.parsing.tokens import Token, tokenize_text

THEME_WORDS = read_word_lists(DATA_DIRECTORY / "parsing" / "themes.txt")
GENERIC_CHARACTER_NOUNS = frozenset({"friend", "best friend", "creature", "pet", "animal"})
MIN_PLOT_EVENT_COUNT = 3
PARSE_CACHE_SIZE = 256


def read_tokens(text: str, cast: Sequence[CastProfile]) -> list[Token]:
    tokens = tokenize_text(text, cast)
    tag_tokens(tokens)
    return tokens


def read_phrase(text: str) -> tuple[list[Token], list[Mention]]:
    """Analyse a field of the outline, which has none of an idea's framing."""
    tokens = read_tokens(normalize_text(clean_characters(text), ()), ())
    return tokens, find_mentions(tokens, ())


def collect_subjects(mentions: Sequence[Mention], tokens: Sequence[Token]) -> list[Subject]:
    """Return each subject once. "X is the mayor" describes X and adds no character."""
    subjects: dict[str, Subject] = {}
    previous: Subject | None = None
    for mention in mentions:
        subject = mention.subject
        is_repeat = subject.name is None and any(
            subject.noun == earlier.noun for earlier in subjects.values()
        )
        if mention.is_predicate and isinstance(subject.entry, CharacterEntry) and not subject.name:
            if previous and previous.noun in GENERIC_CHARACTER_NOUNS and previous.key in subjects:
                subjects[previous.key] = replace(subject, name=previous.name)
        elif subject.noun not in WORD_CLASSES["empty_noun"] and not is_repeat:
            subjects.setdefault(subject.key, subject)
        previous = subject
    for token in tokens:
        name = ACTIVITY_NAME_BY_VERB.get(get_verb_lemma(token.word) or "")
        if name and token.tag == "verb":
            subjects.setdefault(name, Subject(name, name, ACTIVITIES[name]))
    return list(subjects.values())


def find_themes(tokens: Sequence[Token]) -> frozenset[str]:
    words = {form for token in tokens for form in (token.word, *get_lemmas(token.word).values())}
    return frozenset(theme for theme, cues in THEME_WORDS.items() if words.intersection(cues))


def build_events(builder: EventBuilder) -> tuple[Event, ...]:
    return tuple(filter(None, map(builder.build_event, find_clauses(builder.tokens))))


def is_about_invented_character(mentions: Sequence[Mention], tokens: Sequence[Token]) -> bool:
    """Return whether the idea opens with a creature ("a dragon who is scared of the dark")."""
    if not mentions or any(token.tag != "punctuation" for token in tokens[: mentions[0].start]):
        return False
    subject = mentions[0].subject
    is_creature = isinstance(subject.entry, CharacterEntry) and subject.entry.artwork != "human"
    is_indefinite = tokens[mentions[0].start].word in {"a", "an", "the"}
    is_relative = subject.noun.startswith(("baby", "new")) or subject.noun in {"child", "toddler"}
    return (
        is_character(subject)
        and not is_relative
        and (is_creature or is_indefinite)
        and (not subject.is_pet and not subject.is_plural)
    )


def apply_lesson(
    idea: ParsedIdea, lesson: Lesson, text: str, cast: Sequence[CastProfile]
) -> ParsedIdea:
    """Keep only the child's own feeling as an event, since the rest is the parent's framing."""
    tokens = read_tokens(find_feeling_clause(text), cast)
    events = build_events(EventBuilder(tokens, find_mentions(tokens, cast), cast))
    lost = None
    if lesson.id.startswith("loss"):
        characters = [s for s in idea.subjects if is_character(s) and s.cast_id != cast[0].id]
        is_person_lost = lesson.id == "loss_person"
        lost = next(
            (s for s in characters if (getattr(s.entry, "kind", "") == "person") == is_person_lost),
            Subject("pet", "pet", CHARACTERS["pet"]),
        )
    return replace(
        idea,
        events=events,
        goal=None,
        lesson=lesson.id,
        topic=lesson.find_topic(text),
        lost=lost,
    )


@lru_cache(PARSE_CACHE_SIZE)
def parse_idea(idea_text: str, cast: tuple[CastProfile, ...]) -> ParsedIdea:
    """`cast[0]` is the child whom "I" and "me" mean."""
    text = normalize_text(clean_characters(idea_text), [member.name for member in cast])
    text, excluded_words = extract_exclusions(text)
    tokens = read_tokens(apply_rewrites(text, "framing"), cast)
    mentions = find_mentions(tokens, cast)
    builder = EventBuilder(tokens, mentions, cast)
    events = build_events(builder)
    subjects = [
        replace(subject, pronouns=subject.pronouns or builder.pronouns_by_key.get(subject.key))
        for subject in collect_subjects(mentions, tokens)
    ]
    clauses = find_clauses(tokens)
    goal, is_goal_stated = find_goal(tokens[clauses[0].start : clauses[0].stop] if clauses else [])
    is_fiction = is_about_invented_character(mentions, tokens)
    idea = ParsedIdea(
        subjects=tuple(subjects),
        events=events,
        themes=find_themes(tokens),
        excluded_words=excluded_words - {subject.noun for subject in subjects},
        goal=goal if is_fiction else None,
        is_goal_stated=is_goal_stated,
    )
    lesson = find_lesson(text)
    if lesson is None or (is_fiction and lesson.needs_child):
        return idea
    is_parents_voice = any(token.word in {"we", "our", "us", "help", "teach"} for token in tokens)
    is_plot = sum(not event.is_state for event in events) >= MIN_PLOT_EVENT_COUNT
    return idea if is_plot and not is_parents_voice else apply_lesson(idea, lesson, text, cast)
